import type { ReactNode } from 'react';
import { DebtRow } from '../debts';
import { RuleRow, usePostingLabelFormatter } from '../recurring';
import type { UpcomingItem } from './queries';

export function UpcomingRow({ item }: { item: UpcomingItem }): ReactNode {
  const formatPostingLabel = usePostingLabelFormatter();
  if ('debt' in item) return <DebtRow hasDirection debt={item.debt} />;
  return (
    <RuleRow
      ruleId={item.ruleId}
      posting={item}
      detail={formatPostingLabel(item.installmentLabel)}
      fallbackIcon={item.installmentLabel ? 'card-outline' : undefined}
    />
  );
}
