export { EditMovementScreen, NewMovementScreen } from './movement-form';
export { MovementRow } from './movement-row';
export { MovementsScreen } from './movements-screen';
export { NoMovementsState } from './no-movements-state';
export { useMovementPages, useRecentMovements, useStoredMovement } from './queries';
export { listMovements, sumMovements } from './read-movements';
export { useMovementsSummary } from './use-movements-summary';
export { deleteMovement, saveMovement } from './mutations';
export { NO_CATEGORY_ID, type MovementFilter } from './movement-filter';
