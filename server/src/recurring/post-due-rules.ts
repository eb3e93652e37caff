import {
  getErrorCode,
  groupByKey,
  produceRuleMovements,
  reconcileGeneratedRecords,
  type CalendarDate,
  type EntityName,
  type EntityRecord,
} from '@libreta/domain';
import { inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { runTransaction } from '../database/connection';
import { BatchWriter } from '../sync/batch-writer';
import { selectOwnedRecords, type OwnedRecord } from '../sync/entity-tables';
import { writeUserRecords } from '../sync/record-writer';
import { preferences, recurringRules } from '../sync/tables';
import { updateRuleProgress, type UserRules } from './rule-progress';
import { createTodayResolver } from './today-resolver';

/** About 1,000 ordinary rules. It bounds memory, and the time for which a page blocks the process's requests. */
const MAX_PAGE_BYTES = 500_000;

function groupByOwner<Name extends EntityName>(rows: OwnedRecord<Name>[]): Map<string, EntityRecord<Name>[]> {
  const groups = [...groupByKey(rows, ({ userId }) => userId)];
  return new Map(groups.map(([userId, userRows]) => [userId, userRows.map(({ record }) => record)]));
}

/** Reads the next page of due rules. Users with no rule in the page are left out. */
async function readDueRules(
  { transaction }: BatchWriter,
  owners: { userId: string; today: CalendarDate }[],
): Promise<UserRules[]> {
  const isInPage = sql`(user_id, id) in (
    select user_id, id from (
      select user_id, id, byte_count, sum(byte_count) over (order by user_id, id) as page_byte_count
      from ${recurringRules}, json_to_recordset(${JSON.stringify(owners)}) as owner("userId" uuid, today date)
      where user_id = owner."userId" and next_due_date <= owner.today
    ) as due
    where page_byte_count <= greatest(${MAX_PAGE_BYTES}, byte_count)
  )`;
  const rulesByUserId = groupByOwner(await selectOwnedRecords(transaction, 'recurringRules', isInPage));
  return owners.flatMap((owner) => {
    const rules = rulesByUserId.get(owner.userId);
    return rules ? { ...owner, rules } : [];
  });
}

/** Writes only the occurrences after `lastPostedDate`, so the cost does not grow with a rule's age. */
async function writeOccurrences(batch: BatchWriter, ruleLists: UserRules[]): Promise<void> {
  const producedRows = ruleLists.flatMap(({ userId, today, rules }) =>
    rules
      .flatMap((rule) => produceRuleMovements(rule, today, rule.lastPostedDate))
      .map((record) => ({ userId, record })),
  );
  const keys = JSON.stringify(producedRows.map(({ userId, record }) => ({ userId, id: record.id })));
  const isProduced = sql`(user_id, id) in (select * from json_to_recordset(${keys}) as key("userId" uuid, id uuid))`;
  const storedByUserId = groupByOwner(await selectOwnedRecords(batch.transaction, 'movements', isProduced));
  const writes = [...groupByOwner<'movements'>(producedRows)].flatMap(([userId, movements]) =>
    reconcileGeneratedRecords('movements', movements, storedByUserId.get(userId) ?? []).map((record) => ({
      userId,
      record,
    })),
  );
  await batch.upsertRecords('movements', writes);
}

/** The rules are read under their users' locks, so a concurrent or repeated job finds none due. */
async function postLockedUsers(batch: BatchWriter): Promise<string[]> {
  const userIds = batch.listLockedUserIds();
  const getToday = createTodayResolver(batch.nowMs);
  const timeZones = await batch.transaction
    .select({ userId: preferences.userId, timeZone: preferences.timeZone })
    .from(preferences)
    .where(inArray(preferences.userId, userIds));
  const owners = timeZones.map(({ userId, timeZone }) => ({ userId, today: getToday(timeZone) }));
  for (;;) {
    const ruleLists = await readDueRules(batch, owners);
    if (ruleLists.length === 0) return userIds;
    await writeOccurrences(batch, ruleLists);
    await updateRuleProgress(batch, ruleLists);
  }
}

/**
 * Posts the due rules of `userIds` in one transaction, which waits for no user's lock. The users that it skips, or all
 * of them if it fails, then get a transaction each; a failure for one is thrown after the others are posted.
 */
export async function postDueRules(context: ServerContext, { userIds }: { userIds: string[] }): Promise<void> {
  const postedUserIds = await runTransaction(context.database, (transaction) =>
    BatchWriter.runLocked(transaction, { userIds, nowMs: context.getNowMs(), skipsLocked: true }, postLockedUsers),
  ).catch((error: unknown): string[] => {
    context.logger.warn({ err: error }, 'Posting failed for a batch of users; retrying each');
    return [];
  });

  const errors: unknown[] = [];
  for (const userId of userIds.filter((id) => !postedUserIds.includes(id))) {
    await writeUserRecords(context, userId, ({ batch }) => postLockedUsers(batch)).catch((error: unknown) => {
      // `unauthorized` means that the account was deleted after the job was enqueued.
      if (getErrorCode(error) !== 'unauthorized') errors.push(error);
    });
  }
  if (errors.length > 0) {
    throw new Error(`Posting failed for ${errors.length} of ${userIds.length} users`, { cause: errors[0] });
  }
}
