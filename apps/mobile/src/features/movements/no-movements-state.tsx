import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '../../ui';
import { useTranslate } from './translations';

export function NoMovementsState(): ReactNode {
  const t = useTranslate();
  return (
    <EmptyState icon="receipt-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
      <Button label={t('addMovement')} icon="add" onPress={() => router.push('/movements/new')} />
      <Button
        label={t('setOpeningBalance')}
        variant="secondary"
        onPress={() => router.push('/transfers/new?kind=adjustment')}
      />
    </EmptyState>
  );
}
