export { CategoriesScreen } from './categories-screen';
export { EditCategoryScreen, NewCategoryScreen } from './category-form';
export { CategoryPicker } from './category-picker';
export { CategoryTile, toCategoryOption } from './category-tile';
export { useCategories, useCategory } from './queries';
export { useCategoriesSummary } from './use-categories-summary';
