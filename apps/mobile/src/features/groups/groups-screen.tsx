import { sumByCurrency, type GroupSummary } from '@libreta/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  CurrencyTotals,
  defineStyles,
  EmptyState,
  getLinkProps,
  IconButton,
  PagedList,
  Screen,
  TextButton,
  useIsWideLayout,
} from '../../ui';
import { GroupPane } from './detail/group-pane';
import { GroupRow } from './group-row';
import { StaleDataNotice } from './load-states';
import { getOwnNetKey } from './net-amount';
import { useGroups } from './server-data/queries';
import type { ServerQuery } from './server-data/use-server-pages';
import { useTranslate } from './translations';

function OverallBalance({ groups }: { groups: GroupSummary[] }): ReactNode {
  const t = useTranslate();
  const totals = (['youAreOwed', 'youOwe'] as const).map((netKey) => ({
    label: t(netKey),
    amounts: sumByCurrency(
      groups
        .filter(({ netMinor }) => getOwnNetKey(netMinor) === netKey)
        .map(({ currency, netMinor }) => ({ currency, amountMinor: Math.abs(netMinor) })),
    ),
  }));
  return <CurrencyTotals totals={totals} />;
}

function GroupListPane({ query, selectedId }: { query: ServerQuery<GroupSummary[]>; selectedId?: string }): ReactNode {
  const t = useTranslate();
  const openNewGroup = (): void => router.push('/groups/new');
  const openJoin = (): void => router.push('/join');
  const actions = (
    <>
      <TextButton label={t('join')} onPress={openJoin} />
      {selectedId && <IconButton icon="add" label={t('newGroup')} onPress={openNewGroup} />}
    </>
  );
  const openGroups = query.data?.filter(({ netMinor }) => netMinor !== 0) ?? [];
  // Beside a group, that group's pane shows the notice.
  const hasNotice = Boolean(query.refreshError) && !selectedId;
  const header = (hasNotice || openGroups.length > 1) && (
    <>
      {hasNotice && <StaleDataNotice query={query} />}
      {openGroups.length > 1 && <OverallBalance groups={openGroups} />}
    </>
  );
  return (
    <Screen title={t('title')} level="tab" isScrollable={false} actions={actions}>
      <PagedList
        query={query}
        header={header}
        renderRow={(group) => <GroupRow group={group} isSelected={group.id === selectedId} />}
        emptyState={
          <EmptyState icon="people-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button label={t('createGroup')} icon="add" onPress={openNewGroup} />
            <Button label={t('joinWithCode')} variant="secondary" onPress={openJoin} />
            <TextButton label={t('importFromSplitwise')} {...getLinkProps('/data/splitwise')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

/** On a wide screen it shows `requestedId`, or else the newest group, beside the list. */
function GroupsLayout({ requestedId }: { requestedId?: string }): ReactNode {
  const styles = useStyles();
  const query = useGroups();
  const selectedId = useIsWideLayout() ? (requestedId ?? query.data?.[0]?.id) : undefined;
  return (
    <View style={styles.panes}>
      <View style={selectedId ? styles.listPane : styles.mainPane}>
        <GroupListPane query={query} selectedId={selectedId} />
      </View>
      {selectedId && (
        <View style={styles.mainPane}>
          <GroupPane key={selectedId} groupId={selectedId} />
        </View>
      )}
    </View>
  );
}

export function GroupsScreen(): ReactNode {
  return <GroupsLayout />;
}

export function GroupScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useIsWideLayout() ? <GroupsLayout requestedId={id} /> : <GroupPane key={id} groupId={id} />;
}

const useStyles = defineStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '42%', maxWidth: 400, borderRightWidth: 1, borderColor: colors.border },
  mainPane: { flex: 1 },
}));
