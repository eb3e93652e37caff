export * from './calendar-event';
export * from './month-grid';
export * from './reminder-time';
export * from './task-draft';
export * from './task-series';
export * from './task';
