import { MAX_GROUP_MEMBER_COUNT, type ActivityDetails, type ActivityKind } from '@libreta/domain';
import { and, eq } from 'drizzle-orm';
import type { QueryRunner } from '../database/connection';
import { HttpError } from '../http/http-error';
import { publishGroupChange } from '../sync/change-notifications';
import {
  listMembers,
  listMemberUserIds,
  readGroupState,
  type GroupRow,
  type GroupState,
  type MemberRow,
} from './group-state';
import { groupActivities, groupMembers, groups } from './tables';

type NewMember = Omit<typeof groupMembers.$inferInsert, 'groupId' | 'joinIndex'>;

/** For a request that is repeated, after a lost response, with a draft that has changed since. */
export function createIdConflictError(id: string): HttpError {
  return new HttpError(409, 'entry_exists', `id=${id} is already stored with other content`);
}

export function requireMemberCapacity(members: readonly MemberRow[], addedCount: number): void {
  if (members.filter(({ isRemoved }) => !isRemoved).length + addedCount > MAX_GROUP_MEMBER_COUNT) {
    throw new HttpError(409, 'too_many_members', `A group holds at most ${MAX_GROUP_MEMBER_COUNT} members`);
  }
}

/** Appends `newMembers` to the group and to `members`. `transaction` must hold the lock on the group's row. */
export async function appendMembers(
  transaction: QueryRunner,
  { group, members }: Omit<GroupState, 'actor'>,
  newMembers: readonly NewMember[],
): Promise<void> {
  requireMemberCapacity(members, newMembers.length);
  await transaction
    .insert(groupMembers)
    .values(newMembers.map((member, index) => ({ ...member, groupId: group.id, joinIndex: members.length + index })));
  members.push(...(await listMembers(transaction, group.id)).slice(members.length));
}

/** Updates the stored row and `member`. `transaction` must hold the lock on the group's row. */
export async function updateMember(
  transaction: QueryRunner,
  member: MemberRow,
  changedFields: Partial<NewMember>,
): Promise<void> {
  await transaction
    .update(groupMembers)
    .set(changedFields)
    .where(and(eq(groupMembers.groupId, member.groupId), eq(groupMembers.id, member.id)));
  Object.assign(member, changedFields);
}

/** Writes one group while its transaction holds the lock on the group's row, and mirrors each write in its state. */
export class GroupWriter implements GroupState {
  readonly group: GroupRow;
  readonly members: MemberRow[];
  readonly actor: MemberRow;
  readonly timestamp: string;

  private constructor(
    readonly transaction: QueryRunner,
    state: GroupState,
    nowMs: number,
  ) {
    this.group = state.group;
    this.members = state.members;
    this.actor = state.actor;
    this.timestamp = new Date(nowMs).toISOString();
  }

  /** Locks the group, checks that `userId` is a member, runs `work`, and wakes the devices of every member. */
  static async runLocked<Result>(
    transaction: QueryRunner,
    userId: string,
    groupId: string,
    nowMs: number,
    work: (writer: GroupWriter) => Promise<Result>,
  ): Promise<Result> {
    const writer = await GroupWriter.lockGroup(transaction, userId, groupId, nowMs);
    // Listed before `work`, so that a member whom it removes is told too.
    const userIds = listMemberUserIds(writer.members);
    const result = await work(writer);
    await publishGroupChange(transaction, userIds);
    return result;
  }

  /** For a transaction that writes several groups and then calls `publishGroupChange` once. */
  static async lockGroup(
    transaction: QueryRunner,
    userId: string,
    groupId: string,
    nowMs: number,
  ): Promise<GroupWriter> {
    const state = await readGroupState(transaction, userId, groupId, { isLocking: true });
    const writer = new GroupWriter(transaction, state, nowMs);
    await writer.updateGroup({ revision: state.group.revision + 1 });
    return writer;
  }

  requireOwner(): void {
    if (this.actor.role !== 'owner') throw new HttpError(403, 'owner_required', 'The request needs role=owner');
  }

  getCurrentMember(memberId: string): MemberRow {
    const member = this.members.find(({ id, isRemoved }) => id === memberId && !isRemoved);
    if (!member) throw new HttpError(404, 'member_not_found', 'memberId matches no current member of the group');
    return member;
  }

  async updateGroup(changedFields: Partial<GroupRow>): Promise<void> {
    await this.transaction.update(groups).set(changedFields).where(eq(groups.id, this.group.id));
    Object.assign(this.group, changedFields);
  }

  async logActivity(kind: ActivityKind, details: ActivityDetails = {}): Promise<void> {
    await this.transaction
      .insert(groupActivities)
      .values({ groupId: this.group.id, kind, actorMemberId: this.actor.id, createdAt: this.timestamp, details });
  }
}
