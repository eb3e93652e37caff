import { getDateInTimeZone } from '@libreta/domain';
import { and, count, desc, isNotNull, sql } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { isLive, movements } from '../../../database';
import { useCommonTranslate, useDateFormatter } from '../../../i18n';
import { playHaptic } from '../../../platform/haptics';
import { defineQuery, useAccount, usePreferences } from '../../../state';
import { confirmDestructiveAction, IconButton, ListRow, QueryView, TextButton, useFontScale } from '../../../ui';
import { OperationStatus } from '../operation-status';
import { ExpandableSection } from '../expandable-section';
import { useOperation } from '../use-operation';
import { undoImport } from './mutations';
import { listReplacedPayments } from './replaced-payments';
import { useTranslate } from './translations';

const useImports = defineQuery('imports', [movements], async ({ database }) => {
  const importedAt = sql<string>`max(${movements.createdAt})`;
  return database.reader
    .select({
      importId: sql<string>`${movements.importId}`,
      importedAt,
      movementCount: count(),
      startDate: sql<string>`min(${movements.date})`,
      endDate: sql<string>`max(${movements.date})`,
    })
    .from(movements)
    .where(and(isNotNull(movements.importId), isLive(movements)))
    .groupBy(movements.importId)
    .orderBy(desc(importedAt));
});

export function ImportHistory({ onUndo }: { onUndo: () => void }): ReactNode {
  const t = useTranslate();
  const undoLabel = useCommonTranslate()('undo');
  const account = useAccount();
  const { timeZone } = usePreferences();
  const { formatDate } = useDateFormatter();
  const hasLargeText = useFontScale() > 1;
  const operation = useOperation();
  const formatFullDate = (date: string): string => formatDate(date, 'dayMonthYear');

  const confirmAndUndo = (importId: string, movementCount: number): void =>
    operation.startOperation('undo', async (onProgress) => {
      const payments = await listReplacedPayments(account.database.reader);
      const paymentCount = payments.filter(({ statementImportId }) => statementImportId === importId).length;
      const message = [
        t('undoMessage', { count: movementCount }),
        paymentCount > 0 && t('restoredPayments', { count: paymentCount }),
      ]
        .filter(Boolean)
        .join(' ');
      if (!(await confirmDestructiveAction({ title: t('undoTitle'), message, confirmLabel: undoLabel }))) return;
      await undoImport(account, importId, onProgress);
      playHaptic('success');
      onUndo();
    });

  return (
    <>
      <OperationStatus {...operation} />
      <QueryView query={useImports()}>
        {(imports) => (
          <ExpandableSection
            title={t('history')}
            items={imports}
            renderRow={({ importId, importedAt, movementCount, startDate, endDate }) => {
              const title = t('movementCount', { count: movementCount });
              const subtitle = t('historyDetail', {
                range: [...new Set([startDate, endDate])].map(formatFullDate).join(' – '),
                date: formatFullDate(getDateInTimeZone(Date.parse(importedAt), timeZone)),
              });
              const label = `${undoLabel}: ${title}`;
              const startUndo = (): void => confirmAndUndo(importId, movementCount);
              const undoButton = hasLargeText ? (
                <IconButton icon="arrow-undo-outline" label={label} color="danger" onPress={startUndo} />
              ) : (
                <TextButton label={undoLabel} aria-label={label} color="danger" onPress={startUndo} />
              );
              return <ListRow key={importId} title={title} subtitle={subtitle} trailingControl={undoButton} />;
            }}
          />
        )}
      </QueryView>
    </>
  );
}
