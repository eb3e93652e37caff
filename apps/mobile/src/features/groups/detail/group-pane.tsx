import type { GroupDetail, GroupEntry } from '@libreta/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../../i18n';
import { useToday } from '../../../state';
import {
  Button,
  Column,
  EmptyState,
  getLinkProps,
  IconButton,
  LargeAmount,
  PagedList,
  Row,
  Screen,
  SegmentedControl,
  Text,
} from '../../../ui';
import { StaleDataNotice, UnloadedGroupScreen } from '../load-states';
import { getOwnNetKey } from '../net-amount';
import { useGroup, useGroupEntries } from '../server-data/queries';
import type { ServerQuery } from '../server-data/use-server-pages';
import { useTranslate } from '../translations';
import { BalanceList } from './balance-list';
import { EntryRow } from './entry-row';
import { MemberList } from './member-list';

const SECTIONS = ['expenses', 'balances', 'members'] as const;
const NO_ENTRIES: GroupEntry[] = [];

function getEntryDate({ date }: GroupEntry): string {
  return date;
}

function GroupHeader({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const { id, netMinor, currency } = group;
  return (
    <>
      <Column style={styles.net}>
        <Text variant="footnote" color="textSecondary">
          {t(getOwnNetKey(netMinor))}
        </Text>
        <LargeAmount
          isCentered
          testID="group-net"
          amountMinor={Math.abs(netMinor)}
          currency={currency}
          color={netMinor > 0 ? 'success' : undefined}
        />
      </Column>
      <Row isWrapping gap="sm">
        <Button
          label={t('addExpense')}
          icon="add"
          containerStyle={styles.button}
          onPress={() => router.push(`/groups/${id}/expenses/new`)}
        />
        <Button
          label={t('settleUp')}
          variant="secondary"
          containerStyle={styles.button}
          {...getLinkProps(`/groups/${id}/settlement`)}
        />
      </Row>
    </>
  );
}

function NoEntriesState({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const isOnlyMember = group.members.length === 1;
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('noExpensesTitle')}
      message={t(isOnlyMember ? 'aloneMessage' : 'noExpensesMessage')}
    >
      {isOnlyMember && (
        <>
          <Button label={t('invite')} variant="secondary" onPress={() => router.push(`/groups/${group.id}/invite`)} />
          <Button
            label={t('addGuest')}
            variant="secondary"
            onPress={() => router.push(`/groups/${group.id}/members/new`)}
          />
        </>
      )}
    </EmptyState>
  );
}

/** What each section draws when it lists no entries. One list serves all three, so the header keeps its focus. */
const SECTION_BODIES = { expenses: NoEntriesState, balances: BalanceList, members: MemberList };

function GroupSections({ group, groupQuery }: { group: GroupDetail; groupQuery: ServerQuery<GroupDetail> }): ReactNode {
  const t = useTranslate();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const parameters = useLocalSearchParams();
  const section = SECTIONS.find((candidate) => candidate === parameters.section) ?? 'expenses';
  const entriesQuery = useGroupEntries(group.id);
  const SectionBody = SECTION_BODIES[section];
  return (
    <PagedList
      query={section === 'expenses' ? entriesQuery : { data: NO_ENTRIES, refetch: entriesQuery.refetch }}
      renderRow={(entry) => <EntryRow group={group} entry={entry} />}
      getSectionKey={getEntryDate}
      formatSectionTitle={(date) => formatDay(date, today, 'long')}
      emptyState={<SectionBody group={group} />}
      header={
        <>
          <StaleDataNotice query={groupQuery.refreshError ? groupQuery : entriesQuery} />
          <GroupHeader group={group} />
          <SegmentedControl
            label={t('group')}
            options={SECTIONS.map((value) => ({ value, label: t(value) }))}
            value={section}
            onChange={(nextSection) => router.setParams({ section: nextSection })}
          />
        </>
      }
    />
  );
}

export function GroupPane({ groupId }: { groupId: string }): ReactNode {
  const t = useTranslate();
  const query = useGroup(groupId);
  if (!query.data) return <UnloadedGroupScreen query={query} />;
  const actions = (
    <>
      <IconButton
        icon="person-add-outline"
        label={t('invite')}
        onPress={() => router.push(`/groups/${groupId}/invite`)}
      />
      <IconButton icon="settings-outline" label={t('settings')} {...getLinkProps(`/groups/${groupId}/settings`)} />
    </>
  );
  return (
    <Screen title={query.data.name} level="section" isScrollable={false} actions={actions}>
      <GroupSections group={query.data} groupQuery={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({ net: { alignItems: 'center' }, button: { flexGrow: 1 } });
