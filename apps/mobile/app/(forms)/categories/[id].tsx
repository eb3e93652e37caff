export { EditCategoryScreen as default } from '../../../src/features/categories';
