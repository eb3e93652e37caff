import type { GroupDetail } from '@libreta/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../state';
import { Button, confirmDestructiveAction, runAction, showToast } from '../../../ui';
import { sendGroupWrite } from '../server-data/mutations';
import { useTranslate } from '../translations';

type ExitAction = 'leave' | 'deleteGroup';

export function ExitButtons({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const [pendingAction, setPendingAction] = useState<ExitAction>();
  const { id, name, members, membership, netMinor, settlement } = group;
  const isOwner = membership.role === 'owner';
  const nextOwner = members.find((member) => member.userId && member.id !== membership.memberId);

  const confirmAndExit = async (action: ExitAction, warning: string | false, path: string): Promise<void> => {
    const message = [warning, t(`${action}Message`)].filter(Boolean).join(' ');
    const request = { title: t(`${action}Title`, { name }), message, confirmLabel: t(action) };
    if (!(await confirmDestructiveAction(request))) return;
    setPendingAction(action);
    runAction(async () => {
      await sendGroupWrite(account, 'DELETE', path).finally(() => setPendingAction(undefined));
      router.dismissTo('/groups');
    });
  };
  const leaveGroup = (): void => {
    if (netMinor !== 0) {
      const openSettlement = (): void => router.navigate(`/groups/${id}/settlement`);
      return showToast(t('leaveWithBalance'), { label: t('settleUp'), onPress: openSettlement });
    }
    const warning = isOwner && t('nextOwnerWarning', { name: nextOwner?.name ?? '' });
    void confirmAndExit('leave', warning, `/groups/${id}/members/${membership.memberId}`);
  };
  const deleteGroup = (): void =>
    void confirmAndExit('deleteGroup', settlement.length > 0 && t('openBalancesWarning'), `/groups/${id}`);

  return (
    <>
      {nextOwner && (
        <Button label={t('leave')} variant="secondary" isBusy={pendingAction === 'leave'} onPress={leaveGroup} />
      )}
      {isOwner && (
        <Button
          label={t('deleteGroup')}
          variant="destructive"
          isBusy={pendingAction === 'deleteGroup'}
          onPress={deleteGroup}
        />
      )}
    </>
  );
}
