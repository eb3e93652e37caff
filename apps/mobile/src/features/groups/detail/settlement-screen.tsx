import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Screen, TextButton } from '../../../ui';
import { StaleDataNotice, UnloadedGroupScreen, useRouteGroup } from '../load-states';
import { useTranslate } from '../translations';
import { SettlementSection } from './settlement-section';

export function SettlementScreen(): ReactNode {
  const t = useTranslate();
  const query = useRouteGroup();
  const group = query.data;
  if (!group) return <UnloadedGroupScreen query={query} />;
  return (
    <Screen title={t('settleUp')}>
      <StaleDataNotice query={query} />
      <SettlementSection group={group} />
      {group.settlement.length === 0 && (
        <EmptyState icon="checkmark-done-outline" title={t('allSettledTitle')} message={t('allSettledMessage')} />
      )}
      {group.members.length > 1 && (
        <Button
          label={t('recordOtherPayment')}
          variant="secondary"
          onPress={() => router.push(`/groups/${group.id}/payments/new`)}
        />
      )}
      {group.netMinor > 0 && group.membership.paymentAlias === '' && (
        <TextButton label={t('addAlias')} onPress={() => router.push(`/groups/${group.id}/alias`)} />
      )}
    </Screen>
  );
}
