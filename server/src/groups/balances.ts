import {
  computeNetChanges,
  computeSettlement,
  deductPayment,
  getEntryTransfer,
  indexById,
  type EntryContent,
} from '@libreta/domain';
import { sql } from 'drizzle-orm';
import { HttpError } from '../http/http-error';
import type { GroupWriter } from './group-writer';
import { groupMembers } from './tables';

/** Checks every member id of the entries, then updates the stored nets and the settlement. */
export async function updateBalances(
  writer: GroupWriter,
  addedEntries: readonly EntryContent[],
  removedEntries: readonly EntryContent[] = [],
): Promise<void> {
  const membersById = indexById(writer.members);
  const changedNets = [];
  for (const [id, changeMinor] of computeNetChanges(addedEntries, removedEntries)) {
    const member = membersById.get(id);
    if (!member) throw new HttpError(400, 'member_not_found', `memberId=${id} is not in the group`);
    if (member.isRemoved && (changeMinor !== 0 || removedEntries.length === 0)) {
      throw new HttpError(409, 'member_removed', `memberId=${id} was removed, so its net must stay 0`);
    }
    member.netMinor += changeMinor;
    if (!Number.isSafeInteger(member.netMinor)) {
      throw new HttpError(409, 'amount_too_large', `netMinor of memberId=${id} would exceed 2^53 - 1`);
    }
    changedNets.push({ id, netMinor: member.netMinor });
  }
  await writer.transaction.execute(sql`
    update ${groupMembers} set net_minor = net."netMinor"
    from json_to_recordset(${JSON.stringify(changedNets)}) as net(id uuid, "netMinor" bigint)
    where ${groupMembers.groupId} = ${writer.group.id} and ${groupMembers.id} = net.id
  `);

  const [payment] = addedEntries.length === 1 ? addedEntries.map(getEntryTransfer) : [];
  const remainingSettlement = payment && deductPayment(writer.group.settlement, payment);
  await writer.updateGroup({ settlement: remainingSettlement ?? computeSettlement(writer.members) });
}
