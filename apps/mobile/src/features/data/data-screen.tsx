import { RECORD_COLORS } from '@libreta/domain';
import type { ReactNode } from 'react';
import { getLinkProps, IconTile, ListGroup, ListRow, Screen, Section } from '../../ui';
import { BackupSection } from './backup/backup-section';
import { ExportSection } from './export/export-controls';
import { useTranslate } from './translations';

export function useDataSummary(): string {
  return useTranslate()('summary');
}

export function DataScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('title')}>
      <Section title={t('import')}>
        <ListGroup>
          <ListRow
            hasChevron
            title={t('movements')}
            subtitle={t('importMovementsHint')}
            leading={<IconTile icon="receipt-outline" color={RECORD_COLORS.green.light} />}
            {...getLinkProps('/data/import')}
          />
          <ListRow
            hasChevron
            title={t('splitwise')}
            subtitle={t('splitwiseHint')}
            leading={<IconTile icon="people-outline" color={RECORD_COLORS.teal.light} />}
            {...getLinkProps('/data/splitwise')}
          />
        </ListGroup>
      </Section>
      <ExportSection />
      <BackupSection />
    </Screen>
  );
}
