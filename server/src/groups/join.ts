import { randomUUID } from 'node:crypto';
import { normalizeJoinCode, type GroupDetail, type JoinPreview, type JoinRequest } from '@libreta/domain';
import { eq } from 'drizzle-orm';
import { lockUser } from '../auth/lock-user';
import type { QueryRunner } from '../database/connection';
import { HttpError } from '../http/http-error';
import { listMembers, toGroupDetail, toNamedMember, type GroupState } from './group-state';
import { appendMembers, GroupWriter, requireMemberCapacity, updateMember } from './group-writer';
import { GUEST_FIELDS } from './members';
import { enqueueShareSync } from './share-movements';
import { groups } from './tables';

async function readInvitedGroup(
  queryRunner: QueryRunner,
  code: string,
  { isLocking = false } = {},
): Promise<Omit<GroupState, 'actor'>> {
  const query = queryRunner
    .select()
    .from(groups)
    .where(eq(groups.joinCode, normalizeJoinCode(code)));
  const [group] = await (isLocking ? query.for('update') : query);
  if (!group) throw new HttpError(404, 'join_code_unknown', 'code matches no group');
  return { group, members: await listMembers(queryRunner, group.id) };
}

export async function previewJoin(snapshot: QueryRunner, userId: string, code: string): Promise<JoinPreview> {
  const { group, members } = await readInvitedGroup(snapshot, code);
  const currentMembers = members.filter(({ isRemoved }) => !isRemoved);
  return {
    id: group.id,
    name: group.name,
    currency: group.currency,
    memberCount: currentMembers.length,
    isMember: currentMembers.some((member) => member.userId === userId),
    guests: currentMembers.filter(({ isClaimable }) => isClaimable).map(toNamedMember),
  };
}

/** Adds `userId` to the group: as the chosen guest, as the member that they once were, or as a new member. */
export async function joinGroup(
  transaction: QueryRunner,
  userId: string,
  { code, guestMemberId }: JoinRequest,
  nowMs: number,
): Promise<GroupDetail> {
  await lockUser(transaction, userId);
  const state = await readInvitedGroup(transaction, code, { isLocking: true });
  const ownMember = state.members.find((member) => member.userId === userId);
  if (ownMember && !ownMember.isRemoved) return toGroupDetail({ ...state, actor: ownMember });

  const guest = state.members.find(({ id, isClaimable }) => id === guestMemberId && isClaimable);
  if (guest) {
    if (ownMember) await updateMember(transaction, ownMember, { ...GUEST_FIELDS, guestName: ownMember.name });
    await updateMember(transaction, guest, { userId, isClaimable: false });
  } else if (guestMemberId) {
    throw new HttpError(409, 'guest_unavailable', 'guestMemberId matches no guest that can be taken over');
  } else if (ownMember) {
    requireMemberCapacity(state.members, 1);
    await updateMember(transaction, ownMember, { isRemoved: false });
  } else {
    await appendMembers(transaction, state, [{ id: randomUUID(), userId }]);
  }

  return GroupWriter.runLocked(transaction, userId, state.group.id, nowMs, async (writer) => {
    await writer.logActivity(guest ? 'guest_claimed' : 'member_joined', { name: guest?.name });
    await enqueueShareSync(writer, [writer.actor]);
    return toGroupDetail(writer);
  });
}
