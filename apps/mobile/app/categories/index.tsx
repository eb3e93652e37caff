export { CategoriesScreen as default } from '../../src/features/categories';
