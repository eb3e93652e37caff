import { membershipSchema, type GroupDetail } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useAccount } from '../../../state';
import { Text, TextField, useForm } from '../../../ui';
import { GroupFormLoader } from '../load-states';
import { sendGroupWrite } from '../server-data/mutations';
import { useTranslate } from '../translations';
import { GroupFormScreen } from './group-form-screen';

function PaymentAliasForm({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const form = useForm({
    schema: membershipSchema,
    initialValues: { paymentAlias: group.membership.paymentAlias },
    onSubmit: (values) => sendGroupWrite(account, 'PATCH', `/groups/${group.id}/membership`, values),
  });
  return (
    <GroupFormScreen form={form} title={t('paymentAlias')}>
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        label={t('aliasField')}
        {...form.getFieldProps('paymentAlias')}
        onChange={(text) => form.setValues({ paymentAlias: text.replace(/\s/g, '') })}
      />
      <Text variant="footnote" color="textSecondary">
        {t('aliasHint')}
      </Text>
    </GroupFormScreen>
  );
}

export function PaymentAliasScreen(): ReactNode {
  return (
    <GroupFormLoader title={useTranslate()('paymentAlias')}>
      {(group) => <PaymentAliasForm group={group} />}
    </GroupFormLoader>
  );
}
