export * from './calendar-date';
export * from './periods';
export * from './recurrence';
export * from './time-zone';
