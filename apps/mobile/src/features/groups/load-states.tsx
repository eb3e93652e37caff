import { getErrorCode, type GroupDetail } from '@libreta/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, FormLoader, Notice, QueryView, Screen } from '../../ui';
import { useGroup } from './server-data/queries';
import type { ServerQuery } from './server-data/use-server-pages';
import { useTranslate } from './translations';

/** Reads the group of the route's `id` parameter. */
export function useRouteGroup(): ServerQuery<GroupDetail> {
  return useGroup(useLocalSearchParams<{ id: string }>().id);
}

export function StaleDataNotice({ query }: { query: ServerQuery<unknown> }): ReactNode {
  const t = useTranslate();
  if (!query.refreshError) return null;
  const message = t(getErrorCode(query.refreshError) === 'offline' ? 'staleOffline' : 'staleFailing');
  return <Notice message={message} action={{ label: t('refresh'), onPress: query.refetch }} />;
}

/** The screen of a group that is loading, has failed to load or no longer exists. */
export function UnloadedGroupScreen({ query }: { query: ServerQuery<GroupDetail> }): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('group')} level="section">
      {getErrorCode(query.error) === 'group_not_found' ? (
        <EmptyState icon="people-outline" title={t('missingTitle')} message={t('missingMessage')}>
          <Button label={t('seeGroups')} variant="secondary" onPress={() => router.dismissTo('/groups')} />
        </EmptyState>
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}

/** Gives a form the route's group as it changes, and keeps the form open if the group disappears. */
export function GroupFormLoader({
  title,
  children,
}: {
  title: string;
  children: (group: GroupDetail) => ReactNode;
}): ReactNode {
  const query = useRouteGroup();
  return (
    <FormLoader title={title} query={{ ...query, isFetching: false }}>
      {(loadedGroup) => children(query.data ?? loadedGroup)}
    </FormLoader>
  );
}
