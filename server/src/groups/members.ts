import { randomUUID } from 'node:crypto';
import type { Guest, MembershipChanges } from '@libreta/domain';
import { and, eq } from 'drizzle-orm';
import { HttpError } from '../http/http-error';
import { replaceJoinCode } from './group-lifecycle';
import type { MemberRow } from './group-state';
import { appendMembers, createIdConflictError, updateMember, type GroupWriter } from './group-writer';
import { enqueueShareSync } from './share-movements';
import { groupActivities } from './tables';

/** Clears everything in a member's row that belongs to an account. */
export const GUEST_FIELDS = {
  userId: null,
  role: 'member',
  paymentAlias: '',
  countsShareAsSpending: false,
  shareCategoryId: null,
} as const;

/** Skips a guest that is already in the group, so that a request can be repeated, and refuses its id with another name. */
export async function addGuests(writer: GroupWriter, guests: readonly Guest[]): Promise<void> {
  const conflictingGuest = guests.find((guest) =>
    writer.members.some(({ id, guestName }) => id === guest.id && guestName !== guest.guestName.trim()),
  );
  if (conflictingGuest) throw createIdConflictError(conflictingGuest.id);
  const newGuests = guests
    .filter((guest) => !writer.members.some(({ id }) => id === guest.id))
    .map(({ id, guestName }) => ({ id, guestName: guestName.trim(), isClaimable: true }));
  if (newGuests.length === 0) return;
  await appendMembers(writer.transaction, writer, newGuests);
  for (const { guestName } of newGuests) await writer.logActivity('guest_added', { name: guestName });
}

export async function renameGuest(writer: GroupWriter, memberId: string, guestName: string): Promise<void> {
  const guest = writer.getCurrentMember(memberId);
  if (guest.userId) throw new HttpError(409, 'guest_unavailable', 'memberId belongs to an account holder');
  if (guest.name === guestName) return;
  await writer.logActivity('guest_renamed', { name: guestName, previousName: guest.name });
  await updateMember(writer.transaction, guest, { guestName });
}

export async function updateMembership(writer: GroupWriter, changes: MembershipChanges): Promise<void> {
  const { actor } = writer;
  const {
    paymentAlias = actor.paymentAlias,
    countsShareAsSpending = actor.countsShareAsSpending,
    shareCategoryId = actor.shareCategoryId,
  } = changes;
  if (paymentAlias !== actor.paymentAlias) await writer.logActivity('payment_alias_changed');
  if (countsShareAsSpending !== actor.countsShareAsSpending || shareCategoryId !== actor.shareCategoryId) {
    await enqueueShareSync(writer, [{ userId: actor.userId, countsShareAsSpending: true }]);
  }
  await updateMember(writer.transaction, actor, { paymentAlias, countsShareAsSpending, shareCategoryId });
}

/** Makes the earliest other account holder the owner. Returns false, and changes nothing, when there is none. */
export async function transferOwnership(writer: GroupWriter, owner: MemberRow): Promise<boolean> {
  const successor = writer.members.find((member) => member !== owner && member.userId && !member.isRemoved);
  if (!successor) return false;
  await updateMember(writer.transaction, owner, { role: 'member' });
  await updateMember(writer.transaction, successor, { role: 'owner' });
  await writer.logActivity('owner_changed', { memberId: successor.id });
  return true;
}

/** Any member can leave or remove a guest; only the owner removes another account holder. */
export async function removeMember(writer: GroupWriter, memberId: string): Promise<void> {
  if (writer.members.some(({ id, isRemoved }) => id === memberId && isRemoved)) return;
  const member = writer.getCurrentMember(memberId);
  const isLeaving = member === writer.actor;
  if (member.userId && !isLeaving) writer.requireOwner();
  if (member.netMinor !== 0) throw new HttpError(409, 'member_has_balance', 'netMinor of the member must be 0');
  if (member.role === 'owner' && !(await transferOwnership(writer, member))) {
    throw new HttpError(409, 'last_account_holder', 'The only account holder cannot leave; delete the group');
  }
  await updateMember(writer.transaction, member, { isRemoved: true, isClaimable: false, paymentAlias: '' });
  if (!isLeaving) await replaceJoinCode(writer);
  await writer.logActivity(isLeaving ? 'member_left' : 'member_removed', { memberId });
  await enqueueShareSync(writer, [member]);
}

/** Returns the history of `memberId` to its guest. The account holder stays, as a new member without history. */
export async function undoGuestClaim(writer: GroupWriter, memberId: string): Promise<void> {
  writer.requireOwner();
  const member = writer.getCurrentMember(memberId);
  const { userId, guestName, role, paymentAlias } = member;
  if (!userId || !guestName) throw new HttpError(409, 'claim_not_found', 'memberId has not taken over a guest');

  const newMemberId = randomUUID();
  await enqueueShareSync(writer, [member]);
  await updateMember(writer.transaction, member, { ...GUEST_FIELDS, isClaimable: true });
  await appendMembers(writer.transaction, writer, [{ id: newMemberId, userId, role, paymentAlias }]);
  await writer.logActivity('claim_undone', { memberId: newMemberId, name: guestName });
  await writer.transaction
    .update(groupActivities)
    .set({ actorMemberId: newMemberId })
    .where(and(eq(groupActivities.groupId, writer.group.id), eq(groupActivities.actorMemberId, memberId)));
}
