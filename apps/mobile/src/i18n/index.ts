export * from './common-texts';
export * from './dates';
export * from './i18n';
export * from './numbers';
