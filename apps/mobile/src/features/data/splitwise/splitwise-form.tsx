import { groupNameSchema, validateValue, type Currency } from '@libreta/domain';
import {
  groupImportSchema,
  sumMemberNets,
  type DateOrder,
  type GroupImport,
  type SplitwiseExport,
  type Table,
} from '@libreta/domain/import';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { number } from 'yup';
import { capitalizeText, useCommonTranslate } from '../../../i18n';
import { useAccount, useConnectionState } from '../../../state';
import {
  AmountText,
  Button,
  ErrorNotice,
  FormProvider,
  ListGroup,
  ListRow,
  Notice,
  Section,
  SelectRow,
  TextField,
  useDiscardConfirmation,
  useForm,
} from '../../../ui';
import { RowErrors } from '../row-errors';
import { useTranslate as useDataTranslate } from '../translations';
import { useTranslate } from './translations';

const IMPORT_TIMEOUT_MS = 90_000;

export interface SplitwiseSource extends SplitwiseExport {
  groupId: string;
  fileName: string;
  table: Table;
  dateOrder?: DateOrder;
}

type FormValues = Pick<GroupImport, 'name' | 'currency'> & Partial<Pick<GroupImport, 'ownMemberIndex'>>;

const formSchema = groupNameSchema.shape({ ownMemberIndex: number().nullable().defined('own_member_required') });

/** Removes the extension, and a suffix such as `_2027-01-05_export`. */
function suggestGroupName(fileName: string): string {
  return capitalizeText(
    fileName
      .replace(/_\d{4}-\d\d-\d\d.*$|\.\w+$/, '')
      .replace(/[-_]+/g, ' ')
      .trim(),
  );
}

export function SplitwiseForm({ source, currencies }: { source: SplitwiseSource; currencies: Currency[] }): ReactNode {
  const t = useTranslate();
  const tData = useDataTranslate();
  const tCommon = useCommonTranslate();
  const { api } = useAccount();
  const isOffline = useConnectionState() === 'offline';
  const { groupId, memberNames } = source;
  const listRows = (currency: Currency): SplitwiseExport['rows'] =>
    source.rows.filter((row) => row.currency === currency);
  const form = useForm<FormValues>({
    schema: formSchema,
    initialValues: {
      name: suggestGroupName(source.fileName),
      currency: listRows('USD').length > listRows('ARS').length ? 'USD' : 'ARS',
    },
    async onSubmit({ name, currency, ownMemberIndex = null }) {
      const members = memberNames.map((guestName) => ({ id: randomUUID(), guestName }));
      const body: GroupImport = { id: groupId, name, currency, ownMemberIndex, members, rows: listRows(currency) };
      validateValue(groupImportSchema, body);
      await api.request('POST', '/groups/import', { body, timeoutMs: IMPORT_TIMEOUT_MS });
    },
    onComplete: () => router.replace(`/groups/${groupId}`),
  });

  useDiscardConfirmation(form);
  const { currency } = form.values;
  const netsMinor = sumMemberNets(listRows(currency), memberNames.length);
  const differsFromFile = source.statedNetsByCurrency
    .get(currency)
    ?.some((netMinor, index) => netMinor !== netsMinor[index]);
  const otherCurrencies = source.rows.map((row) => row.currency).filter((code) => code !== currency);
  const hasOpenQuestion = source.ambiguousDate !== null && !source.dateOrder;

  return (
    <FormProvider form={form} submitsOnEnter={!hasOpenQuestion}>
      <TextField label={t('groupName')} {...form.getFieldProps('name')} />
      <ListGroup>
        <SelectRow
          opensWhenInvalid
          icon="person-outline"
          label={t('ownMember')}
          options={[...memberNames.map((label, value) => ({ label, value })), { label: t('noMember'), value: null }]}
          {...form.getFieldProps('ownMemberIndex')}
        />
        {currencies.length > 1 && (
          <SelectRow
            icon="cash-outline"
            label={tCommon('currency')}
            options={currencies.map((value) => ({ value, label: value }))}
            {...form.getFieldProps('currency')}
          />
        )}
      </ListGroup>
      <Section title={t('balances')}>
        <ListGroup>
          {netsMinor.map((netMinor, index) => (
            <ListRow
              key={index}
              title={memberNames[index] ?? ''}
              value={
                <AmountText
                  hasPlusSign
                  amountMinor={netMinor}
                  currency={currency}
                  color={netMinor > 0 ? 'success' : 'textPrimary'}
                />
              }
            />
          ))}
        </ListGroup>
      </Section>
      <RowErrors errors={source.errors} table={source.table} />
      {otherCurrencies.length > 0 && (
        <Notice
          tone="warning"
          message={t('otherCurrencies', {
            count: otherCurrencies.length,
            currency,
            codes: [...new Set(otherCurrencies)].join(', '),
          })}
        />
      )}
      {differsFromFile && <Notice tone="warning" message={t('totalsDiffer')} />}
      {isOffline && !form.error && <Notice message={t('offline')} />}
      <ErrorNotice error={form.error} />
      <Button
        label={hasOpenQuestion ? tData('answerFirst') : t('createGroup')}
        disabled={hasOpenQuestion}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </FormProvider>
  );
}
