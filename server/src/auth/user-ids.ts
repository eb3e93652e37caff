import { deriveUserId } from '@libreta/domain';
import { eq } from 'drizzle-orm';
import type { QueryRunner } from '../database/connection';
import { deletedUsers } from './tables';

/**
 * Returns the id for a new account of `googleSub`. It is derived, so that an account newer than a restored backup
 * gets its id again and its devices find their local data; it is never the id of a deleted account.
 */
export async function chooseUserId(queryRunner: QueryRunner, googleSub: string): Promise<string> {
  for (let accountIndex = 0; ; accountIndex++) {
    const id = deriveUserId(googleSub, accountIndex);
    if ((await queryRunner.$count(deletedUsers, eq(deletedUsers.id, id))) === 0) return id;
  }
}

export async function retireUserId(transaction: QueryRunner, id: string): Promise<void> {
  await transaction.insert(deletedUsers).values({ id }).onConflictDoNothing();
}
