import { getDateInTimeZone, type GroupActivity, type GroupDetail } from '@libreta/domain';
import { format } from 'date-fns/format';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney, useDateFormatter } from '../../../i18n';
import { usePreferences, useToday } from '../../../state';
import {
  Column,
  FittedText,
  IconTile,
  MissingState,
  PagedList,
  Row,
  Screen,
  SPACING,
  Text,
  type IconName,
} from '../../../ui';
import { StaleDataNotice, UnloadedGroupScreen, useRouteGroup } from '../load-states';
import { getMemberName } from '../members';
import { useGroupActivities } from '../server-data/queries';
import { useTranslate } from '../translations';
import { useActivityTranslate } from './activity-translations';

function getActivityIcon({ kind }: GroupActivity): IconName {
  if (kind.endsWith('_deleted')) return 'trash-outline';
  if (kind === 'expense_changed' || kind.endsWith('_renamed')) return 'create-outline';
  if (kind === 'expense_added' || kind === 'entries_imported') return 'receipt-outline';
  return kind === 'payment_added' ? 'swap-horizontal-outline' : 'people-outline';
}

function ActivityRow({ group, activity }: { group: GroupDetail; activity: GroupActivity }): ReactNode {
  const t = useActivityTranslate();
  const { name = '', previousName = '', amountMinor = 0, previousAmountMinor = 0, ...details } = activity.details;
  const values = {
    name,
    previousName,
    amount: formatMoney(amountMinor, group.currency),
    previousAmount: formatMoney(previousAmountMinor, group.currency),
    member: getMemberName(group, details.memberId),
    recipient: getMemberName(group, details.toMemberId),
    count: details.entryCount ?? 0,
  };
  const changes = details.changedFields?.map((field) => t(field, values)).join(', ') ?? '';
  // Not a `ListRow`, whose line limit would cut the amount off the end of a long sentence.
  return (
    <Row accessible testID="activity-row" gap="md" style={styles.row}>
      <IconTile icon={getActivityIcon(activity)} />
      <Column isFlexible>
        <Text variant="footnote" weight="semibold" color="textSecondary">
          {`${getMemberName(group, activity.actorMemberId)} · ${format(activity.createdAt, 'HH:mm')}`}
        </Text>
        <FittedText container="row" variant="secondary">
          {t(activity.kind, { ...values, changes })}
        </FittedText>
      </Column>
    </Row>
  );
}

function ActivityList({ group }: { group: GroupDetail }): ReactNode {
  const today = useToday();
  const { timeZone } = usePreferences();
  const { formatDay } = useDateFormatter();
  const query = useGroupActivities(group.id);
  const getActivityDate = useCallback(
    ({ createdAt }: GroupActivity) => getDateInTimeZone(Date.parse(createdAt), timeZone),
    [timeZone],
  );
  return (
    <PagedList
      query={query}
      header={Boolean(query.refreshError) && <StaleDataNotice query={query} />}
      renderRow={(activity) => <ActivityRow group={group} activity={activity} />}
      getSectionKey={getActivityDate}
      formatSectionTitle={(date) => formatDay(date, today, 'long')}
      emptyState={<MissingState />}
    />
  );
}

export function ActivityScreen(): ReactNode {
  const t = useTranslate();
  const query = useRouteGroup();
  if (!query.data) return <UnloadedGroupScreen query={query} />;
  return (
    <Screen title={t('activity')} isScrollable={false}>
      <ActivityList group={query.data} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
