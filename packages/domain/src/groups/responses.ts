import type { CalendarDate } from '../dates/calendar-date';
import type { Currency } from '../money/currency';
import type { MembershipChanges } from './requests';
import type { Transfer } from './settlement';

export interface GroupSummary {
  id: string;
  name: string;
  currency: Currency;
  /** The caller's net; positive when the others owe the caller. */
  netMinor: number;
  /** Increases with every write to the group. */
  revision: number;
}

export interface GroupMember {
  id: string;
  /** Null for a guest. */
  userId: string | null;
  name: string;
  role: 'owner' | 'member';
  netMinor: number;
  joinIndex: number;
  /** Empty unless the caller is this member or owes them in the settlement. */
  paymentAlias: string;
  /** The guest whose history this account holder took over. */
  claimedGuestName: string | null;
}

export type NamedMember = Pick<GroupMember, 'id' | 'name' | 'joinIndex'>;

export interface GroupDetail extends GroupSummary {
  joinCode: string;
  /** Current members, in join order. */
  members: GroupMember[];
  /** Members who left or were removed; old entries still name them. */
  formerMembers: NamedMember[];
  settlement: Transfer[];
  membership: Required<MembershipChanges> & { memberId: string; role: GroupMember['role'] };
}

/** Sums over a group's live expenses. Payments are excluded. */
export interface GroupTotals {
  spentMinor: number;
  /** The sum of the caller's shares. */
  shareMinor: number;
  /** Has no key for a member who paid no expense. */
  paidMinorByMemberId: Record<string, number>;
}

/** An expense that a search found in one of the caller's groups. */
export interface ExpenseMatch {
  groupId: string;
  id: string;
  description: string;
  amountMinor: number;
  date: CalendarDate;
}

export interface JoinPreview {
  id: string;
  name: string;
  currency: Currency;
  memberCount: number;
  isMember: boolean;
  /** The guests whose history can be taken over. */
  guests: NamedMember[];
}

export type ActivityKind =
  | 'group_created'
  | 'group_renamed'
  | 'join_code_replaced'
  | 'member_joined'
  | 'member_left'
  | 'member_removed'
  | 'owner_changed'
  | 'account_deleted'
  | 'payment_alias_changed'
  | 'guest_added'
  | 'guest_renamed'
  | 'guest_claimed'
  | 'claim_undone'
  | 'entries_imported'
  | 'expense_added'
  | 'expense_changed'
  | 'expense_deleted'
  | 'payment_added'
  | 'payment_deleted';

export type ExpenseField = 'description' | 'amountMinor' | 'date' | 'payerMemberId' | 'shares';

export interface ActivityDetails {
  /** The description of an expense, or the name of a group or a guest. */
  name?: string;
  previousName?: string;
  amountMinor?: number;
  previousAmountMinor?: number;
  changedFields?: ExpenseField[];
  /** The affected member, or the sender of a payment. */
  memberId?: string;
  toMemberId?: string;
  entryCount?: number;
}

export interface GroupActivity {
  id: string;
  kind: ActivityKind;
  actorMemberId: string;
  createdAt: string;
  details: ActivityDetails;
}

/** A page whose items are under `Key`. `nextCursor` is passed as `?cursor=` and is null on the last page. */
export type GroupPage<Key extends string, Item> = Record<Key, Item[]> & { nextCursor: string | null };
