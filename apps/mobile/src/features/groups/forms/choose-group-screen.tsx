import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, ListGroup, ModalScreen, QueryView } from '../../../ui';
import { GroupRow } from '../group-row';
import { useGroups } from '../server-data/queries';
import { useTranslate } from '../translations';

/** Asks which group a new shared expense belongs to, unless the user has only one. */
export function ChooseGroupScreen(): ReactNode {
  const t = useTranslate();
  return (
    <ModalScreen title={t('chooseGroup')}>
      <QueryView query={useGroups()}>
        {(groups) => {
          if (!groups[0]) {
            return (
              <EmptyState icon="people-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
                <Button label={t('createGroup')} icon="add" onPress={() => router.replace('/groups/new')} />
              </EmptyState>
            );
          }
          if (groups.length === 1) return <Redirect href={`/groups/${groups[0].id}/expenses/new`} />;
          return (
            <ListGroup>
              {groups.map((group) => (
                <GroupRow
                  key={group.id}
                  group={group}
                  onPress={() => router.replace(`/groups/${group.id}/expenses/new`)}
                />
              ))}
            </ListGroup>
          );
        }}
      </QueryView>
    </ModalScreen>
  );
}
