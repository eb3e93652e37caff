import { getDateInTimeZone, RECORD_COLORS } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../../i18n';
import { pickFile, shareFile } from '../../../platform/files';
import { playHaptic } from '../../../platform/haptics';
import { useAccount, usePreferences, useToday, type Account } from '../../../state';
import { askChoice, Column, ListGroup, Section, showToast } from '../../../ui';
import type { ProgressListener } from '../event-loop';
import { OperationRow } from '../operation-row';
import { OperationStatus } from '../operation-status';
import { readBackupFile } from '../read-file';
import { useTranslate } from '../translations';
import { useOperation } from '../use-operation';
import { createBackup } from './create-backup';
import { restoreBackup } from './restore-backup';

const SYNC_TIMEOUT_MS = 5_000;

/** Brings in other devices' changes when the network allows it; without a connection the local data is used. */
function attemptSync({ syncEngine }: Account): Promise<unknown> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, SYNC_TIMEOUT_MS);
    void syncEngine
      .syncNow()
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

export function BackupSection(): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const today = useToday();
  const { timeZone } = usePreferences();
  const { formatDate } = useDateFormatter();
  const { runningName, startOperation, ...status } = useOperation<'save' | 'restore'>();

  async function saveBackup(onProgress: ProgressListener): Promise<void> {
    await attemptSync(account);
    const content = await createBackup(account, account.user.id, onProgress);
    await shareFile({ name: `libreta-backup-${today}.json`, mimeType: 'application/json', content });
  }

  async function pickAndRestoreBackup(onProgress: ProgressListener): Promise<void> {
    const file = await pickFile(['.json']);
    if (!file) return;
    const backup = await readBackupFile(file);
    const date = formatDate(getDateInTimeZone(Date.parse(backup.createdAt), timeZone), 'dayMonthYear');
    const question = { title: t('restoreQuestion', { date }), message: t('restoreMessage') };
    if (!(await askChoice({ ...question, choices: [{ value: true, label: t('restore') }] }))) return;
    await attemptSync(account);
    const count = await restoreBackup(account, account.user.id, backup, onProgress);
    showToast(count > 0 ? t('restored', { count }) : t('nothingRestored'));
    playHaptic('success');
  }

  return (
    <Section title={t('backup')}>
      <Column gap="md">
        <OperationStatus {...status} />
        <ListGroup>
          <OperationRow
            icon="archive-outline"
            color={RECORD_COLORS.violet.light}
            title={t('saveBackup')}
            subtitle={t('saveBackupHint')}
            isBusy={runningName === 'save'}
            onPress={() => startOperation('save', saveBackup)}
          />
          <OperationRow
            icon="refresh-outline"
            color={RECORD_COLORS.orange.light}
            title={t('restoreBackup')}
            subtitle={t('restoreBackupHint')}
            isBusy={runningName === 'restore'}
            onPress={() => startOperation('restore', pickAndRestoreBackup)}
          />
        </ListGroup>
      </Column>
    </Section>
  );
}
