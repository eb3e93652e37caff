export { NewCategoryScreen as default } from '../../../src/features/categories';
