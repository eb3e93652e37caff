export * from './preferences';
export * from './sign-in';
