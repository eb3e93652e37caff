import { CodedError, RECORD_COLORS } from '@libreta/domain';
import type { ReactNode } from 'react';
import { getLanguage, translateError } from '../../../i18n';
import { shareFile } from '../../../platform/files';
import { useAccount, useToday } from '../../../state';
import { askChoice, IconButton, ListGroup, Section, showToast } from '../../../ui';
import { listMovements, MovementsScreen, sumMovements, type MovementFilter } from '../../movements';
import { OperationRow } from '../operation-row';
import { useTranslate } from '../translations';
import { useOperation } from '../use-operation';
import { EXPORT_MIME_TYPES, exportMovements } from './export-movements';

function useMovementExport(filter: MovementFilter): { isExporting: boolean; startExport: () => void } {
  const t = useTranslate();
  const today = useToday();
  const { reader } = useAccount().database;
  const { runningName, startOperation } = useOperation();

  async function askFormatAndExport(): Promise<void> {
    const movementCount = (await sumMovements(reader, filter)).reduce((count, sum) => count + sum.movementCount, 0);
    if (movementCount === 0) throw new CodedError('nothing_to_export', 'No movement matches filter');
    const format = await askChoice<'xlsx' | 'csv'>({
      title: t('exportQuestion', { count: movementCount }),
      message: t('exportMessage'),
      choices: [
        { value: 'xlsx', label: 'Excel' },
        { value: 'csv', label: 'CSV' },
      ],
    });
    if (!format) return;
    await shareFile({
      name: `libreta-${t('movements').toLowerCase()}-${today}.${format}`,
      mimeType: EXPORT_MIME_TYPES[format],
      content: await exportMovements(
        (limit, cursor) => listMovements(reader, filter, limit, cursor),
        format,
        getLanguage(),
      ),
    });
  }

  return {
    isExporting: runningName !== null,
    startExport: () =>
      startOperation('export', () => askFormatAndExport().catch((error: unknown) => showToast(translateError(error)))),
  };
}

export function ExportSection(): ReactNode {
  const t = useTranslate();
  const { isExporting, startExport } = useMovementExport({});
  return (
    <Section title={t('export')}>
      <ListGroup>
        <OperationRow
          icon="download-outline"
          color={RECORD_COLORS.blue.light}
          title={t('allMovements')}
          subtitle={t('exportHint')}
          isBusy={isExporting}
          onPress={startExport}
        />
      </ListGroup>
    </Section>
  );
}

function ExportButton({ filter }: { filter: MovementFilter }): ReactNode {
  const t = useTranslate();
  const { isExporting, startExport } = useMovementExport(filter);
  const icon = isExporting ? 'hourglass-outline' : 'download-outline';
  return <IconButton icon={icon} label={t('exportMovements')} aria-busy={isExporting} onPress={startExport} />;
}

export function ExportableMovementsScreen(): ReactNode {
  return <MovementsScreen renderFilterAction={(filter) => <ExportButton filter={filter} />} />;
}
