import {
  getDebtDate,
  parseAmountOrZero,
  produceDebtMovements,
  toAmountDraft,
  type CalendarDate,
  type Debt,
} from '@libreta/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { formatLabelWithAmount, useCommonTranslate } from '../../i18n';
import { useAccount, useRecordId, useToday } from '../../state';
import { writeRecords } from '../../sync';
import {
  AmountInput,
  Button,
  confirmDestructiveAction,
  DateRow,
  FormLoader,
  FormScreen,
  getFormFields,
  ListGroup,
  Notice,
  SwitchRow,
  TextField,
  useAmountInputProps,
  useForm,
  type FieldProps,
} from '../../ui';
import { changeDebtStatus, markDebtPaid, submitPartialPayment } from './debt-actions';
import { DebtFields } from './debt-fields';
import { debtFormSchema, partialPaymentFormSchema, toDebtInput, type DebtValues } from './debt-values';
import { saveDebt } from './mutations';
import { useStoredDebt } from './queries';
import { useTranslate } from './translations';

interface EditedDebtValues extends DebtValues {
  paidDate: CalendarDate | null;
  hasPartialPayment: boolean;
  paymentAmount: string;
}

function PaymentAmountField(field: FieldProps<string>): ReactNode {
  return (
    <TextField autoFocus label={useTranslate()('paymentAmount')} placeholder="0" {...useAmountInputProps(field)} />
  );
}

function DebtForm({ debt }: { debt: Debt }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const today = useToday();
  const paymentId = useRecordId();
  const [payment] = produceDebtMovements(debt);
  const saveValues = (values: EditedDebtValues): Promise<void> =>
    writeRecords(account, (writer) =>
      saveDebt(writer, { ...toDebtInput(debt.id, values), paidDate: values.paidDate ?? undefined }),
    );
  const form = useForm<EditedDebtValues>({
    schema: ({ hasPartialPayment }) => (hasPartialPayment ? partialPaymentFormSchema : debtFormSchema),
    initialValues: {
      ...debt,
      amount: toAmountDraft(debt.amountMinor),
      date: getDebtDate(debt),
      paidDate: payment?.date ?? null,
      hasLoanMovement: false,
      hasPartialPayment: false,
      paymentAmount: '',
    },
    onSubmit(values) {
      if (!values.hasPartialPayment) return saveValues(values);
      const amountMinor = parseAmountOrZero(values.paymentAmount);
      return submitPartialPayment(account, toDebtInput(debt.id, values), { id: paymentId, amountMinor });
    },
  });
  const fields = getFormFields(form);
  const { amount, currency, hasPartialPayment, paymentAmount } = form.values;
  const submitLabel = hasPartialPayment
    ? formatLabelWithAmount(t('recordPayment'), parseAmountOrZero(paymentAmount), currency)
    : formatLabelWithAmount(tCommon('save'), parseAmountOrZero(amount), currency);

  const saveAndToggleStatus = (): void => {
    // Submitting invalid values shows their errors and saves nothing.
    if (!debtFormSchema.isValidSync(form.values)) return form.submit();
    form.completeWith(async () => {
      if (form.isDirty) await saveValues(form.values);
      return payment
        ? changeDebtStatus(account, debt.id, 'open')
        : markDebtPaid(account, toDebtInput(debt.id, form.values));
    });
  };
  const confirmAndDelete = async (): Promise<unknown> =>
    (await confirmDestructiveAction({
      title: t('deleteTitle'),
      message: t(payment ? 'deletePaidMessage' : 'deleteOpenMessage'),
    })) && writeRecords(account, (writer) => writer.deleteRecords('debts', [debt.id]));

  return (
    <FormScreen form={form} title={t('editDebt')} submitLabel={submitLabel} onDelete={confirmAndDelete}>
      {payment && <Notice message={t('paidMessage')} />}
      <AmountInput currency={currency} onCurrencyChange={fields.currency.onChange} {...fields.amount} />
      {!payment && (
        <ListGroup>
          <SwitchRow icon="pie-chart-outline" label={t('partialPayment')} {...fields.hasPartialPayment} />
        </ListGroup>
      )}
      {hasPartialPayment ? (
        <PaymentAmountField {...fields.paymentAmount} />
      ) : (
        <Button
          variant="secondary"
          icon={payment ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
          label={t(payment ? 'undoPayment' : 'markPaid')}
          onPress={saveAndToggleStatus}
        />
      )}
      <DebtFields fields={fields}>
        {payment && <DateRow label={t('paidDate')} today={today} {...fields.paidDate} />}
      </DebtFields>
    </FormScreen>
  );
}

export function EditDebtScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader title={useTranslate()('editDebt')} query={useStoredDebt(id)}>
      {(debt) => <DebtForm debt={debt} />}
    </FormLoader>
  );
}
