import type { GroupDetail, Transfer } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../i18n';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Row,
  runAction,
  Screen,
  Section,
  showToast,
  SPACING,
  Text,
  TextButton,
} from '../../../ui';
import { StaleDataNotice, UnloadedGroupScreen, useRouteGroup } from '../load-states';
import { describeTransfer, getMemberName } from '../members';
import { copyText, shareOrCopyText } from '../text-sharing';
import { translate, useTranslate } from '../translations';

function showCopiedToast(): void {
  showToast(translate('copied'));
}

/** Names every member, the sender too, because others read the text. */
function formatSettlementText(group: GroupDetail): string {
  const lines = group.settlement.map(({ fromMemberId, toMemberId, amountMinor }) => {
    const names = { from: getMemberName(group, fromMemberId), to: getMemberName(group, toMemberId) };
    return `${translate('paysBetween', names)} ${formatMoney(amountMinor, group.currency)}`;
  });
  return [`${group.name} · ${translate('settlement')}`, ...lines].join('\n');
}

function TransferRow({ group, transfer }: { group: GroupDetail; transfer: Transfer }): ReactNode {
  const t = useTranslate();
  const { fromMemberId, toMemberId, amountMinor } = transfer;
  const title = describeTransfer(group, transfer, 'pays');
  const recipient = group.members.find(({ id }) => id === toMemberId);
  const alias = fromMemberId === group.membership.memberId ? recipient?.paymentAlias : undefined;
  return (
    <>
      <ListRow
        testID="transfer-row"
        title={title}
        subtitle={formatMoney(amountMinor, group.currency)}
        trailingControl={
          <TextButton
            label={t('recordPayment')}
            aria-label={`${t('recordPayment')}: ${title}`}
            onPress={() => router.push(`/groups/${group.id}/payments/new?from=${fromMemberId}&to=${toMemberId}`)}
          />
        }
      />
      {alias ? (
        <Row isSpread isWrapping style={styles.alias}>
          <Text selectable variant="secondary" color="textSecondary">
            {alias}
          </Text>
          <TextButton
            label={t('copyAlias')}
            aria-label={`${t('copyAlias')}: ${alias}`}
            onPress={() => runAction(() => copyText(alias, showCopiedToast))}
          />
        </Row>
      ) : null}
    </>
  );
}

export function SettlementSection({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  if (group.settlement.length === 0) return null;
  const shareSettlement = (): void => runAction(() => shareOrCopyText(formatSettlementText(group), showCopiedToast));
  return (
    <Section title={t('settlement')} action={{ label: t('share'), onPress: shareSettlement }}>
      <ListGroup>
        {group.settlement.map((transfer) => (
          <TransferRow key={`${transfer.fromMemberId} ${transfer.toMemberId}`} group={group} transfer={transfer} />
        ))}
      </ListGroup>
    </Section>
  );
}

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

const styles = StyleSheet.create({
  alias: { marginTop: -SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
});
