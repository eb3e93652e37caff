export * from '@libreta/server/database/local-postgres';
