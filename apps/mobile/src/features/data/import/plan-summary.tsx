import { indexById, MOVEMENT_TYPE_LABELS, type MovementType } from '@libreta/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useDateFormatter, useLanguage } from '../../../i18n';
import { AmountText, Card, ListRow, Row, Text, type IconName } from '../../../ui';
import { CategoryTile, useCategories } from '../../categories';
import { ExpandableSection } from '../expandable-section';
import { useTranslate as useDataTranslate } from '../translations';
import type { ImportPlan } from './plan-import';
import { useTranslate } from './translations';

const TYPE_ICONS: Partial<Record<MovementType, IconName>> = {
  income: 'arrow-down-outline',
  expense: 'arrow-up-outline',
};

function TypedAmount({ type, amountMinor, currency }: ImportPlan['totals'][number]): ReactNode {
  if (type === 'expense') return <AmountText amountMinor={amountMinor} currency={currency} />;
  const color = type === 'income' ? 'success' : 'savings';
  const signedMinor = type === 'balance_decrease' ? -amountMinor : amountMinor;
  const hasPlusSign = type === 'income' || type === 'balance_increase';
  return <AmountText amountMinor={signedMinor} currency={currency} hasPlusSign={hasPlusSign} color={color} />;
}

interface PlanSummaryProps extends PropsWithChildren {
  plan: ImportPlan;
  includesDuplicates: boolean | undefined;
}

export function PlanSummary({ plan, includesDuplicates, children }: PlanSummaryProps): ReactNode {
  const t = useTranslate();
  const tData = useDataTranslate();
  const language = useLanguage();
  const { newMovements, newCategories, duplicateCount, errors, totals, cardPayments } = plan;
  const categoryNames = [...new Set(newCategories.map(({ name }) => name))];
  const transferCount = newMovements.filter(({ isTransferSide }) => isTransferSide).length;
  const replacedPayments =
    cardPayments.origin === 'account' ? cardPayments.payments.filter(({ isOmitted }) => isOmitted) : [];
  const remarks = [
    replacedPayments.length > 0 && t('replacedPayments', { count: replacedPayments.length }),
    transferCount > 0 && t('transfers', { count: transferCount }),
    duplicateCount > 0 && !includesDuplicates && t('duplicates', { count: duplicateCount }),
    errors.length > 0 && `${tData('skippedRows', { count: errors.length })}.`,
    categoryNames.length > 0 && t('newCategories', { count: categoryNames.length, names: categoryNames.join(', ') }),
  ].filter(Boolean);

  return (
    <Card testID="import-summary">
      <Text variant="cardTitle" headingLevel={2} aria-live="polite">
        {newMovements.length > 0 ? t('newCount', { count: newMovements.length }) : t('nothingNew')}
      </Text>
      {totals.map((total) => (
        <Row key={total.type + total.currency} isSpread isWrapping gap="sm">
          <Text color="textSecondary">
            {total.type === 'income' || total.type === 'expense'
              ? t(total.type)
              : MOVEMENT_TYPE_LABELS[total.type][language]}
          </Text>
          <TypedAmount {...total} />
        </Row>
      ))}
      {remarks.length > 0 && (
        <Text variant="secondary" color="textSecondary">
          {remarks.join('\n')}
        </Text>
      )}
      {children}
    </Card>
  );
}

export function PlannedMovements({ plan }: { plan: ImportPlan }): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const { formatDate } = useDateFormatter();
  const storedCategories = indexById(useCategories().data ?? []);
  const newCategories = indexById(plan.newCategories);
  return (
    <ExpandableSection
      title={t('preview')}
      items={plan.newMovements}
      renderRow={(movement) => {
        const category = storedCategories.get(movement.categoryId ?? '');
        const categoryName = (category ?? newCategories.get(movement.categoryId ?? ''))?.name;
        return (
          <ListRow
            key={movement.id}
            title={movement.note || MOVEMENT_TYPE_LABELS[movement.type][language]}
            subtitle={[categoryName, formatDate(movement.date, 'dayMonthYear')].filter(Boolean).join(' · ')}
            leading={
              <CategoryTile category={category} fallbackIcon={TYPE_ICONS[movement.type] ?? 'swap-horizontal-outline'} />
            }
            value={<TypedAmount {...movement} />}
          />
        );
      }}
    />
  );
}
