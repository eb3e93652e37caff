export { CategoriesScreen } from './categories-screen';
export { EditCategoryScreen, NewCategoryScreen } from './category-form';
export { CategoryPicker } from './category-picker';
export { toCategoryOption, useNoCategoryOption } from './category-options';
export { CategoryTile } from './category-tile';
export { useCategories, useCategory } from './queries';
export { useCategoriesSummary } from './use-categories-summary';
