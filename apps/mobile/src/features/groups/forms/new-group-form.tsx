import { createJoinCode, newGroupSchema } from '@libreta/domain';
import { getRandomBytes } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../../i18n';
import { useAccount, usePreferences, useRecordId } from '../../../state';
import { Card, CurrencyControl, Row, Text, TextField, useForm } from '../../../ui';
import { sendGroupWrite } from '../server-data/mutations';
import { useTranslate } from '../translations';
import { GroupFormScreen } from './group-form-screen';

const groupFormSchema = newGroupSchema.pick(['name', 'currency']);

export function NewGroupScreen(): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const id = useRecordId();
  const form = useForm({
    schema: groupFormSchema,
    initialValues: { name: '', currency: usePreferences().defaultCurrency },
    onSubmit: (values) =>
      sendGroupWrite(account, 'POST', '/groups', { ...values, id, joinCode: createJoinCode(getRandomBytes) }),
    onComplete: () => router.replace(`/groups/${id}`),
  });
  return (
    <GroupFormScreen form={form} title={t('newGroup')} submitLabel={t('createGroup')}>
      <TextField
        autoFocus
        label={tCommon('name')}
        placeholder={t('groupNameExample')}
        {...form.getFieldProps('name')}
      />
      <Card>
        <Row isSpread isWrapping gap="sm">
          <Text>{tCommon('currency')}</Text>
          <CurrencyControl {...form.getFieldProps('currency')} />
        </Row>
        <Text variant="footnote" color="textSecondary">
          {t('currencyHint')}
        </Text>
      </Card>
    </GroupFormScreen>
  );
}
