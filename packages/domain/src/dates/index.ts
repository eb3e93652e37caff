export * from './calendar-date';
export * from './due-status';
export * from './periods';
export * from './recurrence';
export * from './time-zone';
