import {
  ADJUSTMENT_TYPES,
  amountDraftField,
  movementSchema,
  parseAmountOrZero,
  toAmountDraft,
  type Movement,
  type MovementType,
} from '@libreta/domain';
import type { ReactNode } from 'react';
import { useAccount, usePreferences, useRecordId, useToday } from '../../state';
import { AmountInput, ListGroup, SelectRow, useForm } from '../../ui';
import { saveMovement } from '../movements';
import { AvailableAmount } from './available-amount';
import { TransferFormScreen } from './transfer-form-screen';
import { useTranslate } from './translations';

const formSchema = movementSchema.pick(['type', 'currency', 'date', 'note']).shape({ amount: amountDraftField });

/** Creates a withdrawal, or edits the withdrawal or adjustment `movement`. */
export function SingleAmountForm({ movement }: { movement?: Movement }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const today = useToday();
  const { defaultCurrency } = usePreferences();
  const identity = { id: useRecordId(movement?.id), createdAt: movement?.createdAt };
  const form = useForm({
    schema: formSchema,
    initialValues: {
      type: movement?.type ?? 'withdrawal',
      amount: movement ? toAmountDraft(movement.amountMinor) : '',
      currency: movement?.currency ?? defaultCurrency,
      date: movement?.date ?? today,
      note: movement?.note ?? '',
    },
    onSubmit: ({ amount, note, ...values }) =>
      saveMovement(account, { ...values, ...identity, amountMinor: parseAmountOrZero(amount), note: note.trim() }),
  });

  const isWithdrawal = form.values.type === 'withdrawal';
  const amountField = form.getFieldProps('amount');
  const sharedProps = { movement, currency: form.values.currency, amountMinor: parseAmountOrZero(amountField.value) };
  return (
    <TransferFormScreen
      {...sharedProps}
      form={form}
      title={t(isWithdrawal ? 'withdrawal' : 'editAdjustment')}
      saveLabel={t(isWithdrawal ? 'saveWithdrawal' : 'saveAdjustment')}
    >
      <AmountInput
        {...amountField}
        autoFocus={!movement}
        label={isWithdrawal ? undefined : t('difference')}
        currency={form.values.currency}
        onCurrencyChange={form.getFieldProps('currency').onChange}
      />
      {isWithdrawal ? (
        <AvailableAmount {...sharedProps} fund="savings" onUseAll={amountField.onChange} />
      ) : (
        <ListGroup>
          <SelectRow<MovementType>
            icon="options-outline"
            label={t('effect')}
            options={ADJUSTMENT_TYPES.map((value) => ({ value, label: t(value) }))}
            {...form.getFieldProps('type')}
          />
        </ListGroup>
      )}
    </TransferFormScreen>
  );
}
