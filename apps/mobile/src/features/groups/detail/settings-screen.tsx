import type { GroupDetail, MembershipChanges } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../state';
import { getLinkProps, Icon, ListGroup, ListRow, runAction, Screen, Section, SelectRow, SwitchRow } from '../../../ui';
import { toCategoryOption, useCategories, useCategory } from '../../categories';
import { StaleDataNotice, UnloadedGroupScreen, useRouteGroup } from '../load-states';
import { sendGroupWrite } from '../server-data/mutations';
import { useTranslate } from '../translations';
import { ExitButtons } from './exit-buttons';

function MembershipSettings({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  // Shown from the tap until the server refuses it or a later revision of the group arrives.
  const [pendingState, setPendingState] = useState<Pick<GroupDetail, 'revision' | 'membership'>>();
  const { membership } = pendingState?.revision === group.revision ? pendingState : group;
  const { paymentAlias, countsShareAsSpending, shareCategoryId } = membership;
  const expenseCategories = useCategories().data?.filter(({ kind }) => kind === 'expense') ?? [];
  const shareCategory = useCategory(shareCategoryId);
  const updateMembership = (changes: MembershipChanges): void => {
    setPendingState({ revision: group.revision, membership: { ...membership, ...changes } });
    runAction(() =>
      sendGroupWrite(account, 'PATCH', `/groups/${group.id}/membership`, changes).catch((error: unknown) => {
        setPendingState(undefined);
        throw error;
      }),
    );
  };
  return (
    <ListGroup>
      <ListRow
        hasChevron
        title={t('paymentAlias')}
        subtitle={paymentAlias || t('aliasHint')}
        leading={<Icon name="card-outline" />}
        {...getLinkProps(`/groups/${group.id}/alias`)}
      />
      <SwitchRow
        icon="pie-chart-outline"
        label={t('countShare')}
        subtitle={t('countShareHint')}
        value={countsShareAsSpending}
        onChange={(value) => updateMembership({ countsShareAsSpending: value })}
      />
      {countsShareAsSpending && (
        <SelectRow
          icon="pricetag-outline"
          label={t('shareCategory')}
          options={[...expenseCategories.map(toCategoryOption), { value: null, label: t('noCategory') }]}
          value={shareCategory?.id ?? null}
          onChange={(value) => updateMembership({ shareCategoryId: value })}
        />
      )}
    </ListGroup>
  );
}

export function GroupSettingsScreen(): ReactNode {
  const t = useTranslate();
  const query = useRouteGroup();
  const group = query.data;
  if (!group) return <UnloadedGroupScreen query={query} />;
  return (
    <Screen title={t('settings')}>
      <StaleDataNotice query={query} />
      <ListGroup>
        <ListRow
          hasChevron
          title={t('rename')}
          subtitle={group.name}
          leading={<Icon name="create-outline" />}
          {...getLinkProps(`/groups/${group.id}/rename`)}
        />
        <ListRow
          hasChevron
          title={t('activity')}
          subtitle={t('activityHint')}
          leading={<Icon name="time-outline" />}
          {...getLinkProps(`/groups/${group.id}/activity`)}
        />
      </ListGroup>
      <Section title={t('membership')}>
        <MembershipSettings group={group} />
      </Section>
      <ExitButtons group={group} />
    </Screen>
  );
}
