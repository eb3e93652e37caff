import type { GroupDetail, MembershipChanges } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../../state';
import {
  Button,
  confirmDestructiveAction,
  Icon,
  ListGroup,
  ListRow,
  runAction,
  Screen,
  Section,
  SelectRow,
  showToast,
  SwitchRow,
} from '../../../ui';
import { toCategoryOption, useCategories, useCategory } from '../../categories';
import { StaleDataNotice, UnloadedGroupScreen, useRouteGroup } from '../load-states';
import { sendGroupWrite } from '../server-data/mutations';
import { useTranslate } from '../translations';

function MembershipSettings({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const { paymentAlias, countsShareAsSpending, shareCategoryId } = group.membership;
  const expenseCategories = useCategories().data?.filter(({ kind }) => kind === 'expense') ?? [];
  const shareCategory = useCategory(shareCategoryId);
  const updateMembership = (changes: MembershipChanges): void =>
    runAction(() => sendGroupWrite(account, 'PATCH', `/groups/${group.id}/membership`, changes));
  return (
    <ListGroup>
      <ListRow
        hasChevron
        title={t('paymentAlias')}
        subtitle={paymentAlias || t('aliasHint')}
        leading={<Icon name="card-outline" />}
        onPress={() => router.push(`/groups/${group.id}/alias`)}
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

function ExitButtons({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const { id, name, members, membership, netMinor, settlement } = group;
  const confirmAndExit = async (action: 'leave' | 'deleteGroup', message: string, path: string): Promise<void> => {
    if (!(await confirmDestructiveAction({ title: t(`${action}Title`, { name }), message, confirmLabel: t(action) })))
      return;
    runAction(() => sendGroupWrite(account, 'DELETE', path).then(() => router.dismissTo('/groups')));
  };
  const leaveGroup = (): void => {
    if (netMinor !== 0) showToast(t('leaveWithBalance'));
    else void confirmAndExit('leave', t('leaveMessage'), `/groups/${id}/members/${membership.memberId}`);
  };
  const deleteGroup = (): void => {
    const warning = settlement.length > 0 ? `${t('openBalancesWarning')} ` : '';
    void confirmAndExit('deleteGroup', warning + t('deleteGroupMessage'), `/groups/${id}`);
  };
  return (
    <>
      {members.filter(({ userId }) => userId).length > 1 && (
        <Button label={t('leave')} variant="secondary" onPress={leaveGroup} />
      )}
      {membership.role === 'owner' && <Button label={t('deleteGroup')} variant="destructive" onPress={deleteGroup} />}
    </>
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
          onPress={() => router.push(`/groups/${group.id}/rename`)}
        />
        <ListRow
          hasChevron
          title={t('activity')}
          subtitle={t('activityHint')}
          leading={<Icon name="time-outline" />}
          onPress={() => router.push(`/groups/${group.id}/activity`)}
        />
      </ListGroup>
      <Section title={t('membership')}>
        <MembershipSettings group={group} />
      </Section>
      <ExitButtons group={group} />
    </Screen>
  );
}
