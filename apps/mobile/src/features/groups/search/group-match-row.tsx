import { RECORD_COLORS } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../../i18n';
import { useToday } from '../../../state';
import { AmountText, getLinkProps, IconTile, ListRow } from '../../../ui';
import { GroupRow } from '../group-row';
import type { GroupMatch } from './use-group-matches';

/** A search result: a group, or an expense with the name of its group. */
export function GroupMatchRow({ match: { group, expense } }: { match: GroupMatch }): ReactNode {
  const today = useToday();
  const { formatDay } = useDateFormatter();
  if (!expense) return <GroupRow group={group} />;
  return (
    <ListRow
      title={expense.description}
      subtitle={`${group.name} · ${formatDay(expense.date, today)}`}
      leading={<IconTile icon="receipt-outline" color={RECORD_COLORS.teal.light} />}
      value={<AmountText amountMinor={expense.amountMinor} currency={group.currency} />}
      {...getLinkProps(`/groups/${group.id}/expenses/${expense.id}`)}
    />
  );
}
