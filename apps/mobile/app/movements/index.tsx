export { ExportableMovementsScreen as default } from '../../src/features/data';
