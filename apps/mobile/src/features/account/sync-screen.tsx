import { getTimestampDate } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import { translateError, useDateFormatter } from '../../i18n';
import { useAccount } from '../../state';
import {
  Button,
  confirmDestructiveAction,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  runAction,
  Screen,
  Section,
} from '../../ui';
import { useRejectedChanges, type RejectedChange } from './queries';
import { useTranslate } from './translations';
import { useSyncStatus } from './use-sync-status';

function RejectedChangeRow({ change }: { change: RejectedChange }): ReactNode {
  const t = useTranslate();
  const { formatDate } = useDateFormatter();
  const { syncEngine } = useAccount();
  const title =
    change.label ?? t('unnamedRecord', { date: formatDate(getTimestampDate(change.updatedAt), 'dayMonth') });
  const discardChange = async (): Promise<void> => {
    const question = { title: t('discardTitle'), message: t('discardMessage'), confirmLabel: t('discard') };
    if (await confirmDestructiveAction(question)) await syncEngine.discardRejectedRecord(change.entity, change.id);
  };
  return (
    <ListRow
      title={title}
      subtitle={translateError(change)}
      subtitleColor="danger"
      trailingControl={
        <IconButton
          icon="trash-outline"
          label={`${t('discard')}: ${title}`}
          color="danger"
          onPress={() => runAction(discardChange)}
        />
      }
    />
  );
}

export function SyncScreen(): ReactNode {
  const t = useTranslate();
  const { syncEngine } = useAccount();
  const status = useSyncStatus();
  const rejectedChanges = useRejectedChanges().data ?? [];
  const [isSyncing, setIsSyncing] = useState(false);
  const syncNow = (): void => {
    setIsSyncing(true);
    void syncEngine.syncNow().then(() => setIsSyncing(false));
  };

  return (
    <Screen title={t('syncTitle')}>
      <EmptyState
        icon={status.icon}
        iconColor={status.kind === 'attention' ? 'warning' : undefined}
        title={status.label}
        message={status.detail}
      >
        <Button label={t('syncNow')} variant="secondary" isBusy={isSyncing} onPress={syncNow} />
      </EmptyState>
      {rejectedChanges.length > 0 && (
        <Section title={t('rejectedTitle')}>
          <ListGroup>
            {rejectedChanges.map((change) => (
              <RejectedChangeRow key={change.id} change={change} />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
