export { DataScreen, useDataSummary } from './data-screen';
export { ExportableMovementsScreen } from './export/export-controls';
export { ImportScreen } from './import/import-screen';
export { SplitwiseScreen } from './splitwise/splitwise-screen';
