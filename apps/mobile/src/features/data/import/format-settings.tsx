import { CURRENCIES } from '@libreta/domain';
import { AMOUNT_ROLES, MAX_PREAMBLE_ROW_COUNT, type ColumnRole, type Table } from '@libreta/domain/import';
import type { ReactNode } from 'react';
import { ListGroup, Section, SelectRow, SwitchRow, type Option } from '../../../ui';
import { isSignAmbiguous, POSITIVE_TYPES, type ImportOptionsProps } from './import-questions';
import type { ImportPlan } from './plan-import';
import { useTranslate } from './translations';

const EDITABLE_ROLES = [
  'date',
  'amount',
  'debit',
  'credit',
  'usdAmount',
  'type',
  'note',
  'detail',
  'category',
  'currency',
  'status',
] as const;
const MAX_LISTED_COLUMN_COUNT = 100;
const MAX_LABEL_LENGTH = 60;

interface FormatSettingsProps extends ImportOptionsProps {
  table: Table;
  plan: ImportPlan | undefined;
}

/** Lets the user correct how the file was understood. */
export function FormatSettings({ table, plan, options, onChange }: FormatSettingsProps): ReactNode {
  const t = useTranslate();
  const { firstRowIndex, headers, columnIndexes } = options;
  const sampleRows = table.slice(firstRowIndex, firstRowIndex + MAX_PREAMBLE_ROW_COUNT);
  const columnCount = Math.min(
    Math.max(headers.length, ...sampleRows.map(({ length }) => length)),
    MAX_LISTED_COLUMN_COUNT,
  );
  const columnOptions: Option<number | undefined>[] = [
    { value: undefined, label: t('noColumn') },
    ...Array.from({ length: columnCount }, (_, index) => ({
      value: index,
      label: headers[index]?.trim().slice(0, MAX_LABEL_LENGTH) || t('columnNumber', { number: index + 1 }),
      subtitle: sampleRows.find((cells) => cells[index]?.trim())?.[index]?.slice(0, MAX_LABEL_LENGTH),
    })),
  ];
  const assignColumn = (role: ColumnRole, columnIndex: number | undefined): void => {
    const otherEntries = Object.entries(columnIndexes).filter(([, index]) => index !== columnIndex);
    // Once the user chooses an amount column, only the chosen ones are read.
    const isAmountRole = AMOUNT_ROLES.some((amountRole) => amountRole === role);
    const extraColumns = options.extraColumns.filter(({ index }) => !isAmountRole && index !== columnIndex);
    onChange({ columnIndexes: { ...Object.fromEntries(otherEntries), [role]: columnIndex }, extraColumns });
  };

  return (
    <>
      <Section title={t('options')}>
        <ListGroup>
          <SelectRow
            label={t('defaultCurrency')}
            options={CURRENCIES.map((value) => ({ value, label: value }))}
            value={options.currency}
            onChange={(currency) => onChange({ currency })}
          />
          {plan?.isTypedBySign && !isSignAmbiguous(plan) && (
            <SelectRow
              label={t('positiveAmounts')}
              options={POSITIVE_TYPES.map((value) => ({ value, label: t(value) }))}
              value={options.positiveType ?? 'income'}
              onChange={(positiveType) => onChange({ positiveType })}
            />
          )}
          {Boolean(plan?.duplicateCount) && (
            <SwitchRow
              label={t('includeDuplicates')}
              subtitle={t('includeDuplicatesHint')}
              value={options.includesDuplicates ?? false}
              onChange={(includesDuplicates) => onChange({ includesDuplicates })}
            />
          )}
        </ListGroup>
      </Section>
      <Section title={t('columns')}>
        <ListGroup>
          {EDITABLE_ROLES.map((role) => (
            <SelectRow
              key={role}
              label={t(role)}
              options={columnOptions}
              value={columnIndexes[role]}
              onChange={(columnIndex) => assignColumn(role, columnIndex)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
