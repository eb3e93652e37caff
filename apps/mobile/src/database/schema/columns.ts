import { integer, text } from 'drizzle-orm/sqlite-core';

export const flag = () => integer({ mode: 'boolean' }).notNull();

export const syncColumns = { id: text().primaryKey(), updatedAt: text().notNull(), deleted: flag() };
