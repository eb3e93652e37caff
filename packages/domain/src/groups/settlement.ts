export interface Transfer {
  fromMemberId: string;
  toMemberId: string;
  amountMinor: number;
}

interface MemberNet {
  id: string;
  netMinor: number;
}

/** Returns the first member with the greatest positive `sign * netMinor`. */
function findLargestNet(members: readonly MemberNet[], sign: 1 | -1): MemberNet | undefined {
  return members.reduce<MemberNet | undefined>(
    (largest, member) => (sign * member.netMinor > sign * (largest?.netMinor ?? 0) ? member : largest),
    undefined,
  );
}

/** Matches the largest debtor to the largest creditor until every net is zero. The order of `members` breaks ties. */
export function computeSettlement(members: readonly MemberNet[]): Transfer[] {
  const remainingNets = members.map(({ id, netMinor }) => ({ id, netMinor }));
  const transfers: Transfer[] = [];
  for (;;) {
    const debtor = findLargestNet(remainingNets, -1);
    const creditor = findLargestNet(remainingNets, 1);
    if (!debtor || !creditor) return transfers;
    const amountMinor = Math.min(-debtor.netMinor, creditor.netMinor);
    debtor.netMinor += amountMinor;
    creditor.netMinor -= amountMinor;
    transfers.push({ fromMemberId: debtor.id, toMemberId: creditor.id, amountMinor });
  }
}

export function findTransfer(
  settlement: readonly Transfer[],
  { fromMemberId, toMemberId }: Omit<Transfer, 'amountMinor'>,
): Transfer | undefined {
  return settlement.find((transfer) => transfer.fromMemberId === fromMemberId && transfer.toMemberId === toMemberId);
}

/** Subtracts `payment` from its transfer and keeps the others. Returns null when no transfer covers `payment`. */
export function deductPayment(settlement: readonly Transfer[], payment: Transfer): Transfer[] | null {
  const paidTransfer = findTransfer(settlement, payment);
  if (!paidTransfer || paidTransfer.amountMinor < payment.amountMinor) return null;
  const remainingTransfer = { ...paidTransfer, amountMinor: paidTransfer.amountMinor - payment.amountMinor };
  return settlement
    .map((transfer) => (transfer === paidTransfer ? remainingTransfer : transfer))
    .filter(({ amountMinor }) => amountMinor > 0);
}
