export { TransferMenuButton } from './transfer-menu-button';
export { EditTransferScreen, NewTransferScreen } from './transfer-screens';
export { useTransfersSummary } from './use-transfers-summary';
