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
import { formatLabelWithAmount } from '../../i18n';
import { useAccount, useToday } from '../../state';
import { writeRecords } from '../../sync';
import {
  AmountInput,
  Button,
  confirmDestructiveAction,
  DateRow,
  FormLoader,
  FormScreen,
  getFormFields,
  Notice,
  useForm,
} from '../../ui';
import { changeDebtStatus, markDebtPaid } from './debt-actions';
import { DebtFields } from './debt-fields';
import { debtFormSchema, toDebtInput, type DebtValues } from './debt-values';
import { saveDebt } from './mutations';
import { useStoredDebt } from './queries';
import { useTranslate } from './translations';

type EditedDebtValues = DebtValues & { paidDate: CalendarDate | null };

function DebtForm({ debt }: { debt: Debt }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const today = useToday();
  const [payment] = produceDebtMovements(debt);
  const saveValues = (values: EditedDebtValues): Promise<void> =>
    writeRecords(account, (writer) =>
      saveDebt(writer, { ...toDebtInput(debt.id, values), paidDate: values.paidDate ?? undefined }),
    );
  const form = useForm<EditedDebtValues>({
    schema: debtFormSchema,
    initialValues: {
      ...debt,
      amount: toAmountDraft(debt.amountMinor),
      date: getDebtDate(debt),
      paidDate: payment?.date ?? null,
      hasLoanMovement: false,
    },
    onSubmit: saveValues,
  });
  const fields = getFormFields(form);
  const { amount, currency } = form.values;
  const submitLabel = formatLabelWithAmount(t('saveDebt'), parseAmountOrZero(amount), currency);

  const saveAndToggleStatus = (): void => {
    if (!form.validateForm()) return;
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
      <Button
        variant="secondary"
        icon={payment ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
        label={t(payment ? 'undoPayment' : 'markPaid')}
        onPress={saveAndToggleStatus}
      />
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
