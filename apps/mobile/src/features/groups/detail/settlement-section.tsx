import type { GroupDetail, Transfer } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../i18n';
import { AmountText, Column, ListGroup, Row, runAction, Section, SPACING, Text, TextButton } from '../../../ui';
import { describeTransfer, getMemberName } from '../members';
import { copyText, shareOrCopyText } from '../text-sharing';
import { translate, useTranslate } from '../translations';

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
    <Column style={styles.row}>
      <Row isWrapping>
        <Column accessible testID="transfer-row" style={styles.texts}>
          <Text>{title}</Text>
          <AmountText variant="secondary" color="textSecondary" amountMinor={amountMinor} currency={group.currency} />
        </Column>
        <TextButton
          label={t('recordPayment')}
          aria-label={`${t('recordPayment')}: ${title}`}
          containerStyle={styles.button}
          onPress={() => router.push(`/groups/${group.id}/payments/new?from=${fromMemberId}&to=${toMemberId}`)}
        />
      </Row>
      {alias ? (
        <Row isWrapping>
          <Text selectable variant="secondary" color="textSecondary">
            {alias}
          </Text>
          <TextButton
            label={t('copyAlias')}
            aria-label={`${t('copyAlias')}: ${alias}`}
            containerStyle={styles.button}
            onPress={() => runAction(() => copyText(alias))}
          />
        </Row>
      ) : null}
    </Column>
  );
}

/** Returns the settlement with the signed-in user's transfers first. */
function sortTransfers({ settlement, membership: { memberId } }: GroupDetail): Transfer[] {
  const isOwnTransfer = ({ fromMemberId, toMemberId }: Transfer): boolean =>
    [fromMemberId, toMemberId].includes(memberId);
  return [...settlement].sort((first, second) => Number(isOwnTransfer(second)) - Number(isOwnTransfer(first)));
}

export function SettlementSection({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  if (group.settlement.length === 0) return null;
  const shareSettlement = (): void => runAction(() => shareOrCopyText(formatSettlementText(group)));
  return (
    <Section title={t('settlement')} action={{ label: t('share'), onPress: shareSettlement }}>
      <ListGroup>
        {sortTransfers(group).map((transfer) => (
          <TransferRow key={`${transfer.fromMemberId} ${transfer.toMemberId}`} group={group} transfer={transfer} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: 64, padding: SPACING.sm, paddingLeft: SPACING.lg },
  texts: { flexShrink: 1, paddingVertical: SPACING.xs },
  // A sentence that needs the whole width wraps its button under it.
  button: { marginLeft: 'auto' },
});
