import { AMOUNT_ROLES, MAX_PREAMBLE_ROW_COUNT, type ColumnRole, type Table } from '@libreta/domain/import';
import { useState, type ReactNode } from 'react';
import { Column, ListGroup, Section, SelectRow, TextButton, type Option } from '../../../ui';
import type { ImportOptionsProps } from './import-questions';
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

/** Lets the user correct the role of each column. At first it lists the roles in use and those that an import needs. */
export function ColumnSettings({ table, options, onChange }: ImportOptionsProps & { table: Table }): ReactNode {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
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
    // A role that loses its column must stay listed.
    setIsExpanded(true);
    const otherEntries = Object.entries(columnIndexes).filter(([, index]) => index !== columnIndex);
    // Once the user chooses an amount column, only the chosen ones are read.
    const isAmountRole = AMOUNT_ROLES.some((amountRole) => amountRole === role);
    const extraColumns = options.extraColumns.filter(({ index }) => !isAmountRole && index !== columnIndex);
    onChange({ columnIndexes: { ...Object.fromEntries(otherEntries), [role]: columnIndex }, extraColumns });
  };

  const isUsed = (role: ColumnRole): boolean => columnIndexes[role] !== undefined;
  const isNeeded = (role: ColumnRole): boolean =>
    role === 'date' || role === 'note' || (role === 'amount' && !AMOUNT_ROLES.some(isUsed));

  return (
    <Section title={t('columns')}>
      <Column gap="xs">
        <ListGroup>
          {EDITABLE_ROLES.filter((role) => isExpanded || isUsed(role) || isNeeded(role)).map((role) => (
            <SelectRow
              key={role}
              label={t(role)}
              options={columnOptions}
              value={columnIndexes[role]}
              onChange={(columnIndex) => assignColumn(role, columnIndex)}
            />
          ))}
        </ListGroup>
        <TextButton label={t(isExpanded ? 'fewerColumns' : 'moreColumns')} onPress={() => setIsExpanded(!isExpanded)} />
      </Column>
    </Section>
  );
}
