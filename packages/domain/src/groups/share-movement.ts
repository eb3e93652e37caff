import { v5 as createUuidV5 } from 'uuid';
import { movementDefinition, type Movement } from '../money/movement';
import { getMemberShare, type EntryContent } from './entries';
import type { GroupSummary } from './responses';

export function getShareMovementId(groupId: string, expenseId: string): string {
  return createUuidV5(`share:${expenseId}`, groupId);
}

/** Returns the personal expense that stands for the share of `member` in `entry`. A payment or no share gives none. */
export function produceShareMovements(
  group: Pick<GroupSummary, 'id' | 'currency'>,
  member: { id: string; shareCategoryId: string | null },
  entry: EntryContent & { createdAt: string },
): Omit<Movement, 'updatedAt'>[] {
  const amountMinor = getMemberShare(entry, member.id);
  if (entry.kind === 'payment' || amountMinor === 0) return [];
  return [
    {
      ...movementDefinition.defaults,
      id: getShareMovementId(group.id, entry.id),
      deleted: false,
      type: 'expense',
      amountMinor,
      currency: group.currency,
      categoryId: member.shareCategoryId,
      date: entry.date,
      note: entry.description,
      createdAt: entry.createdAt,
      groupId: group.id,
    },
  ];
}
