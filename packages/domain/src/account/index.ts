export * from './calendar-link';
export * from './preferences';
export * from './sign-in';
export * from './user-id';
