import {
  completeRecord,
  createDefaultCategories,
  EPOCH_TIMESTAMP,
  getNextTimestamp,
  isTimeZone,
  type SignInRequest,
  type User,
} from '@libreta/domain';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { QueryRunner } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { runUserTransaction } from '../database/user-transaction';
import { RecordWriter } from '../sync/record-writer';
import type { Identity } from './google-verifier';
import { users } from './tables';
import { chooseUserId } from './user-ids';

type DeviceSettings = Pick<SignInRequest, 'language' | 'timeZone'>;
type UserRow = typeof users.$inferSelect;

/** The defaults are stamped just after the epoch, so that any edit wins over them whatever its device's clock says. */
async function writeDefaultRecords(writer: RecordWriter, { language = 'es', timeZone }: DeviceSettings): Promise<void> {
  const updatedAt = getNextTimestamp(EPOCH_TIMESTAMP, 0);
  const preferences = {
    id: writer.userId,
    updatedAt,
    deleted: false,
    ...(timeZone && isTimeZone(timeZone) && { timeZone }),
  };
  await writer.upsertRecords('preferences', [completeRecord('preferences', preferences, undefined)]);
  await writer.upsertRecords(
    'categories',
    createDefaultCategories(writer.userId, language).map((category) => ({ ...category, updatedAt })),
  );
}

async function upsertUserRow(
  transaction: QueryRunner,
  { subject: googleSub, displayName }: Identity,
  nowMs: number,
): Promise<UserRow> {
  const updateName = (): Promise<UserRow[]> =>
    transaction.update(users).set({ displayName }).where(eq(users.googleSub, googleSub)).returning();
  const [existingUser] = await updateName();
  if (existingUser) return existingUser;

  const id = await chooseUserId(transaction, googleSub);
  // A concurrent sign-in conflicts on both `id` and `googleSub`, and ON CONFLICT DO UPDATE handles only one index.
  await transaction
    .insert(users)
    .values({ id, googleSub, displayName, createdAt: new Date(nowMs).toISOString() })
    .onConflictDoNothing();
  return getOnlyRow(await updateName());
}

/** Finds the user by `identity.subject`, or creates it together with its preferences and default categories. */
export function upsertUser(context: ServerContext, identity: Identity, device: DeviceSettings): Promise<User> {
  return runUserTransaction(context.database, identity.subject, async (transaction) => {
    const nowMs = context.getNowMs();
    const { id, displayName, createdAt, lastSyncedAt } = await upsertUserRow(transaction, identity, nowMs);
    return RecordWriter.runLocked(transaction, id, nowMs, async (writer) => {
      if (lastSyncedAt === 0) await writeDefaultRecords(writer, device);
      const { defaultCurrency, theme, calendarLinked } = await writer.getPreferences();
      return { id, displayName, createdAt, defaultCurrency, theme, calendarLinked };
    });
  });
}
