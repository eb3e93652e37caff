import type { GroupDetail, GroupMember, GroupTotals } from '@libreta/domain';
import type { ReactNode } from 'react';
import { formatMoney } from '../../../i18n';
import { AmountText, Column, ListGroup, ListRow, Section } from '../../../ui';
import { getMemberLabel, MemberTile } from '../members';
import { getOwnNetKey, NetAmount } from '../net-amount';
import { useGroupTotals } from '../server-data/queries';
import { useTranslate } from '../translations';
import { CaptionedValue } from './captioned-value';
import { SettlementSection } from './settlement-section';

const OTHER_MEMBER_NET_KEYS = { youAreOwed: 'isOwed', youOwe: 'owes', settledUp: 'settledUp' } as const;

interface BalanceRowProps {
  group: GroupDetail;
  member: GroupMember;
  paidMinor?: number;
}

function BalanceRow({ group, member, paidMinor }: BalanceRowProps): ReactNode {
  const t = useTranslate();
  const isOwnRow = member.id === group.membership.memberId;
  const netKey = getOwnNetKey(member.netMinor);
  const details = [
    !member.userId && t('guest'),
    paidMinor && t(isOwnRow ? 'youPaid' : 'paidTotal', { amount: formatMoney(paidMinor, group.currency) }),
  ];
  return (
    <ListRow
      testID="balance-row"
      title={getMemberLabel(group, member.id)}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<MemberTile member={member} />}
      value={
        <CaptionedValue caption={t(isOwnRow ? netKey : OTHER_MEMBER_NET_KEYS[netKey])}>
          <NetAmount netMinor={member.netMinor} currency={group.currency} />
        </CaptionedValue>
      }
    />
  );
}

function TotalsSection({ group: { currency }, totals }: { group: GroupDetail; totals?: GroupTotals }): ReactNode {
  const t = useTranslate();
  if (!totals?.spentMinor) return null;
  return (
    <Section title={t('totals')}>
      <ListGroup testID="group-totals">
        <ListRow title={t('groupSpent')} value={<AmountText amountMinor={totals.spentMinor} currency={currency} />} />
        <ListRow title={t('yourShare')} value={<AmountText amountMinor={totals.shareMinor} currency={currency} />} />
      </ListGroup>
    </Section>
  );
}

export function BalanceList({ group }: { group: GroupDetail }): ReactNode {
  const totals = useGroupTotals(group.id);
  return (
    <Column gap="lg">
      <ListGroup>
        {group.members.map((member) => (
          <BalanceRow
            key={member.id}
            group={group}
            member={member}
            paidMinor={totals?.paidMinorByMemberId[member.id]}
          />
        ))}
      </ListGroup>
      <SettlementSection group={group} />
      <TotalsSection group={group} totals={totals} />
    </Column>
  );
}
