import type { GroupDetail, GroupMember } from '@libreta/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { translateError, useCommonTranslate } from '../../../i18n';
import { useAccount } from '../../../state';
import {
  Button,
  confirmDestructiveAction,
  ErrorNotice,
  FormLoader,
  ListGroup,
  ListRow,
  ModalScreen,
  Text,
  TextField,
  useForm,
} from '../../../ui';
import { useRouteGroup } from '../load-states';
import { MemberTile } from '../members';
import { NetAmount } from '../net-amount';
import { sendGroupWrite } from '../server-data/mutations';
import { useTranslate } from '../translations';
import { GroupFormScreen } from './group-form-screen';
import { createGuestNameSchema } from './guest-name-schema';

function MemberForm({ group, member }: { group: GroupDetail; member: GroupMember }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const memberPath = `/groups/${group.id}/members/${member.id}`;
  const form = useForm({
    schema: createGuestNameSchema(group, member.id),
    initialValues: { guestName: member.name },
    onSubmit: (values) => sendGroupWrite(account, 'PATCH', memberPath, values),
  });
  const isOwner = group.membership.role === 'owner';
  const names = { name: member.name, guest: member.claimedGuestName ?? '' };
  const confirmAndDelete = (action: 'removeMember' | 'undoClaim', path: string): void =>
    form.completeWith(async () => {
      const request = {
        title: t(`${action}Title`, names),
        message: t(`${action}Message`, names),
        confirmLabel: t(action),
      };
      return (await confirmDestructiveAction(request)) && sendGroupWrite(account, 'DELETE', path);
    });

  const details = (
    <>
      <ListGroup>
        <ListRow
          title={t(member.userId ? member.role : 'guest')}
          subtitle={member.claimedGuestName ? t('claimedGuest', names) : undefined}
          leading={<MemberTile member={member} />}
          value={<NetAmount netMinor={member.netMinor} currency={group.currency} />}
        />
      </ListGroup>
      {isOwner && member.claimedGuestName !== null && (
        <Button
          label={t('undoClaim')}
          variant="secondary"
          onPress={() => confirmAndDelete('undoClaim', `${memberPath}/claim`)}
        />
      )}
      {(isOwner || !member.userId) &&
        (member.netMinor === 0 ? (
          <Button
            label={t('removeMember')}
            variant="destructive"
            onPress={() => confirmAndDelete('removeMember', memberPath)}
          />
        ) : (
          <Text variant="footnote" color="textSecondary">
            {translateError({ code: 'member_has_balance' })}
          </Text>
        ))}
    </>
  );
  return member.userId ? (
    <ModalScreen title={member.name} footer={<ErrorNotice error={form.error} />}>
      {details}
    </ModalScreen>
  ) : (
    <GroupFormScreen form={form} title={member.name}>
      <TextField autoCapitalize="words" label={tCommon('name')} {...form.getFieldProps('guestName')} />
      {details}
    </GroupFormScreen>
  );
}

export function MemberScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const { data: group, ...query } = useRouteGroup();
  const member = group?.members.find(({ id }) => id === memberId);
  const data = group && (member ? { group, member } : null);
  return (
    <FormLoader title={useTranslate()('member')} query={{ ...query, data, isFetching: false }}>
      {(loadedData) => <MemberForm {...(data ?? loadedData)} />}
    </FormLoader>
  );
}
