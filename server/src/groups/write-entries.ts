import {
  createExpenseEntry,
  getEntryTransfer,
  listChangedFields,
  splitIntoChunks,
  type ActivityDetails,
  type EntryContent,
  type ExpenseEdit,
  type GroupEntry,
  type SharedExpenseInput,
} from '@libreta/domain';
import { HttpError } from '../http/http-error';
import { updateBalances } from './balances';
import type { GroupState } from './group-state';
import { createIdConflictError, type GroupWriter } from './group-writer';
import { findEntry, getLiveEntry, matchEntry } from './read-entries';
import { enqueueShareSync } from './share-movements';
import { groupEntries } from './tables';

/** Keeps a statement below PostgreSQL's 65,535 parameters. */
const INSERT_BATCH_SIZE = 1_000;

export function toExpenseEntry({ members }: GroupState, expense: SharedExpenseInput): EntryContent {
  const memberIds = members.map(({ id }) => id);
  return createExpenseEntry(expense, memberIds);
}

function describeEntry(entry: EntryContent): ActivityDetails {
  const { description: name, amountMinor, payerMemberId: memberId } = entry;
  const transfer = getEntryTransfer(entry);
  return transfer ? { amountMinor, memberId, toMemberId: transfer.toMemberId } : { amountMinor, name };
}

function requireVersion(entry: GroupEntry, expectedVersion = entry.version): void {
  if (entry.version !== expectedVersion) {
    throw new HttpError(409, 'expense_changed', `Expected version=${expectedVersion}, found ${entry.version}`);
  }
}

async function insertEntries(writer: GroupWriter, entries: readonly EntryContent[]): Promise<void> {
  await updateBalances(writer, entries);
  for (const batch of splitIntoChunks(entries, INSERT_BATCH_SIZE)) {
    await writer.transaction
      .insert(groupEntries)
      .values(batch.map((entry) => ({ ...entry, groupId: writer.group.id, createdAt: writer.timestamp })));
  }
}

async function reportEntryChange(
  writer: GroupWriter,
  entry: EntryContent,
  activityKind: `${EntryContent['kind']}_${'added' | 'deleted'}` | 'expense_changed',
  details?: ActivityDetails,
): Promise<void> {
  await writer.logActivity(activityKind, { ...describeEntry(entry), ...details });
  const currentMembers = writer.members.filter(({ isRemoved }) => !isRemoved);
  if (entry.kind === 'expense') await enqueueShareSync(writer, currentMembers, entry.id);
}

/** Adds any number of `entries`, whose ids must be new and distinct, as one item of the activity log. */
export async function importEntries(writer: GroupWriter, entries: readonly EntryContent[]): Promise<void> {
  await insertEntries(writer, entries);
  await writer.logActivity('entries_imported', { entryCount: entries.length });
  await enqueueShareSync(writer, writer.members);
}

/** A repeated request returns the stored entry; the same id with other content is refused. */
export async function addEntry(writer: GroupWriter, entry: EntryContent): Promise<GroupEntry> {
  const storedEntry = await findEntry(writer.transaction, writer.group.id, entry.id);
  if (storedEntry) {
    if (listChangedFields(storedEntry, entry).length === 0) return storedEntry;
    throw createIdConflictError(entry.id);
  }
  await insertEntries(writer, [entry]);
  await reportEntryChange(writer, entry, `${entry.kind}_added`);
  return { ...entry, version: 1 };
}

export async function editExpense(writer: GroupWriter, id: string, edit: ExpenseEdit): Promise<GroupEntry> {
  const storedEntry = await getLiveEntry(writer.transaction, writer.group.id, 'expense', id);
  const entry = { ...toExpenseEntry(writer, { ...edit, id }), version: storedEntry.version + 1 };
  const changedFields = listChangedFields(storedEntry, entry);
  if (changedFields.length === 0) return storedEntry;
  requireVersion(storedEntry, edit.version);

  await updateBalances(writer, [entry], [storedEntry]);
  await writer.transaction.update(groupEntries).set(entry).where(matchEntry(writer.group.id, id));
  await reportEntryChange(writer, entry, 'expense_changed', {
    changedFields,
    previousName: storedEntry.description,
    previousAmountMinor: storedEntry.amountMinor,
  });
  return entry;
}

export async function deleteEntry(
  writer: GroupWriter,
  kind: EntryContent['kind'],
  id: string,
  expectedVersion?: number,
): Promise<void> {
  const { transaction, group } = writer;
  if ((await findEntry(transaction, group.id, id))?.deleted) return;
  const entry = await getLiveEntry(transaction, group.id, kind, id);
  requireVersion(entry, expectedVersion);
  await updateBalances(writer, [], [entry]);
  await transaction.update(groupEntries).set({ deleted: true }).where(matchEntry(group.id, id));
  await reportEntryChange(writer, entry, `${kind}_deleted`);
}
