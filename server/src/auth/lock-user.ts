import { eq } from 'drizzle-orm';
import type { QueryRunner } from '../database/connection';
import { createUnauthorizedError } from './require-session';
import { users } from './tables';

/** Serializes gaining a membership with deleting the account. It precedes the lock on any group. */
export async function lockUser(transaction: QueryRunner, userId: string): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw createUnauthorizedError();
}
