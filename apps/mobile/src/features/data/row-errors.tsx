import type { RowError, Table } from '@libreta/domain/import';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';
import { useRowErrorTranslate, type RowErrorCode } from './error-texts';
import { ExpandableSection } from './expandable-section';
import { useTranslate } from './translations';

const MAX_EXCERPT_LENGTH = 160;

/** Lists the rows of `table` that an import leaves out, each with its reason and its cells. */
export function RowErrors({ errors, table }: { errors: RowError<RowErrorCode>[]; table: Table }): ReactNode {
  const t = useTranslate();
  const tRowError = useRowErrorTranslate();
  const formatCells = (rowNumber: number): string =>
    (table[rowNumber - 1] ?? [])
      .filter((cell) => cell.trim())
      .join(' · ')
      .slice(0, MAX_EXCERPT_LENGTH);
  return (
    <ExpandableSection
      title={t('skippedRows', { count: errors.length })}
      items={errors}
      renderRow={({ rowNumber, code }) => (
        <ListRow
          key={rowNumber}
          title={t('rowError', { rowNumber, reason: tRowError(code) })}
          subtitle={formatCells(rowNumber)}
        />
      )}
    />
  );
}
