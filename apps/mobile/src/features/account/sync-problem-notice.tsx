import type { ReactNode } from 'react';
import { getLinkProps, Notice } from '../../ui';
import { useTranslate } from './translations';
import { useSyncStatus } from './use-sync-status';

export function SyncProblemNotice(): ReactNode {
  const t = useTranslate();
  if (useSyncStatus().kind !== 'attention') return null;
  const action = { label: t('reviewSync'), ...getLinkProps('/settings/sync') };
  return <Notice tone="warning" message={t('syncProblem')} action={action} />;
}
