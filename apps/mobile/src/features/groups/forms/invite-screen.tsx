import { formatJoinCode, type GroupDetail } from '@libreta/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { browserPage } from '../../../platform/browser-page';
import { useAccount } from '../../../state';
import {
  Button,
  Card,
  confirmDestructiveAction,
  MAX_HEADER_FONT_SCALE,
  ModalScreen,
  runAction,
  Text,
  TextButton,
} from '../../../ui';
import { GroupFormLoader } from '../load-states';
import { sendGroupWrite } from '../server-data/mutations';
import { copyText, shareOrCopyText } from '../text-sharing';
import { useTranslate } from '../translations';

function Invitation({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const link = `${browserPage?.getUrl().origin ?? account.services.serverUrl}/join/${group.joinCode}`;
  const shareLink = (): Promise<void> => shareOrCopyText(t('invitationText', { name: group.name, link }));
  const replaceCode = async (): Promise<unknown> =>
    (await confirmDestructiveAction({
      title: t('replaceCodeTitle'),
      message: t('replaceCodeMessage'),
      confirmLabel: t('replaceCode'),
    })) && sendGroupWrite(account, 'POST', `/groups/${group.id}/join-code`);

  return (
    <ModalScreen title={t('invite')}>
      <Card>
        <Text variant="secondary" color="textSecondary" style={styles.centeredText}>
          {t('inviteHint', { name: group.name })}
        </Text>
        <Text
          selectable
          testID="join-code"
          variant="largeTitle"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={[styles.centeredText, styles.code]}
        >
          {formatJoinCode(group.joinCode)}
        </Text>
        <Text selectable testID="join-link" variant="footnote" color="textSecondary" style={styles.centeredText}>
          {link}
        </Text>
      </Card>
      <Button label={t('shareLink')} icon="share-outline" onPress={() => runAction(shareLink)} />
      <Button
        label={t('copyLink')}
        icon="copy-outline"
        variant="secondary"
        onPress={() => runAction(() => copyText(link))}
      />
      {group.membership.role === 'owner' && (
        <TextButton label={t('replaceCode')} onPress={() => runAction(replaceCode)} />
      )}
    </ModalScreen>
  );
}

export function InviteScreen(): ReactNode {
  return <GroupFormLoader title={useTranslate()('invite')}>{(group) => <Invitation group={group} />}</GroupFormLoader>;
}

const styles = StyleSheet.create({ centeredText: { textAlign: 'center' }, code: { letterSpacing: 3 } });
