export * from './backup-format';
export * from './restore-rules';
