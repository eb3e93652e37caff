import { groupNameSchema, guestNameSchema, membershipSchema, type GroupDetail } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../../i18n';
import { useAccount, useRecordId } from '../../../state';
import { FormScreen, Notice, TextField, useForm } from '../../../ui';
import { GroupFormLoader } from '../load-states';
import { sendGroupWrite } from '../server-data/mutations';
import { useTranslate } from '../translations';

function RenameForm({ group }: { group: GroupDetail }): ReactNode {
  const account = useAccount();
  const form = useForm({
    schema: groupNameSchema,
    initialValues: { name: group.name },
    onSubmit: (values) => sendGroupWrite(account, 'PATCH', `/groups/${group.id}`, values),
  });
  return (
    <FormScreen form={form} title={useTranslate()('rename')}>
      <TextField autoFocus label={useCommonTranslate()('name')} {...form.getFieldProps('name')} />
    </FormScreen>
  );
}

function NewGuestForm({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const id = useRecordId();
  const form = useForm({
    schema: guestNameSchema,
    initialValues: { guestName: '' },
    onSubmit: (values) => sendGroupWrite(account, 'POST', `/groups/${group.id}/members`, { ...values, id }),
  });
  return (
    <FormScreen form={form} title={t('addGuest')}>
      <TextField
        autoFocus
        autoCapitalize="words"
        label={useCommonTranslate()('name')}
        {...form.getFieldProps('guestName')}
      />
      <Notice message={t('guestHint')} />
    </FormScreen>
  );
}

function PaymentAliasForm({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const form = useForm({
    schema: membershipSchema,
    initialValues: { paymentAlias: group.membership.paymentAlias },
    onSubmit: (values) => sendGroupWrite(account, 'PATCH', `/groups/${group.id}/membership`, values),
  });
  return (
    <FormScreen form={form} title={t('paymentAlias')}>
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        label={t('aliasField')}
        {...form.getFieldProps('paymentAlias')}
        onChange={(text) => form.setValues({ paymentAlias: text.replace(/\s/g, '') })}
      />
      <Notice message={t('aliasHint')} />
    </FormScreen>
  );
}

export function RenameGroupScreen(): ReactNode {
  return <GroupFormLoader title={useTranslate()('rename')}>{(group) => <RenameForm group={group} />}</GroupFormLoader>;
}

export function NewGuestScreen(): ReactNode {
  return (
    <GroupFormLoader title={useTranslate()('addGuest')}>{(group) => <NewGuestForm group={group} />}</GroupFormLoader>
  );
}

export function PaymentAliasScreen(): ReactNode {
  return (
    <GroupFormLoader title={useTranslate()('paymentAlias')}>
      {(group) => <PaymentAliasForm group={group} />}
    </GroupFormLoader>
  );
}
