import {
  amountDraftField,
  budgetSchema,
  getPeriodRange,
  parseAmountOrZero,
  toAmountDraft,
  type Budget,
} from '@libreta/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { formatMoney } from '../../i18n';
import { useAccount, usePreferences, useToday } from '../../state';
import { writeRecords } from '../../sync';
import {
  AmountInput,
  confirmDestructiveAction,
  FormLoader,
  FormScreen,
  IconTile,
  ListGroup,
  ListRow,
  SelectRow,
  Text,
  useForm,
} from '../../ui';
import { toCategoryOption, useCategories } from '../categories';
import { saveBudget } from './mutations';
import { useRecentExpenses, useStoredBudget } from './queries';
import { useTranslate } from './translations';

const budgetFormSchema = budgetSchema.pick(['categoryId', 'currency']).shape({ amount: amountDraftField });

function BudgetForm({ budget }: { budget?: Budget }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const today = useToday();
  const { defaultCurrency } = usePreferences();
  const form = useForm({
    schema: budgetFormSchema,
    initialValues: {
      amount: budget ? toAmountDraft(budget.amountMinor) : '',
      currency: budget?.currency ?? defaultCurrency,
      categoryId: budget?.categoryId ?? null,
    },
    onSubmit: ({ amount, ...scope }) =>
      writeRecords(account, (writer) =>
        saveBudget(writer, account.user.id, { ...scope, amountMinor: parseAmountOrZero(amount), editedId: budget?.id }),
      ),
  });
  const confirmAndDelete = async (id: string): Promise<unknown> =>
    (await confirmDestructiveAction({ title: t('deleteTitle'), message: t('deleteMessage') })) &&
    writeRecords(account, (writer) => writer.deleteRecords('budgets', [id]));

  const { amount, currency, categoryId } = form.values;
  const amountMinor = parseAmountOrZero(amount);
  const expenses = useRecentExpenses({ today, categoryId, currency }).currentData;
  const categories = (useCategories().data ?? []).filter(({ id, kind }) => kind === 'expense' || id === categoryId);
  const overallOption = { value: null, label: t('allExpenses'), leading: <IconTile icon="speedometer-outline" /> };
  const openExpenses = (monthOffset: number): void =>
    router.replace({
      pathname: '/movements',
      params: {
        type: 'expense',
        currency,
        ...getPeriodRange('month', today, monthOffset),
        ...(categoryId && { categoryId }),
      },
    });
  return (
    <FormScreen
      form={form}
      title={t(budget ? 'editBudget' : 'newBudget')}
      submitLabel={amountMinor ? `${t('save')} · ${formatMoney(amountMinor, currency)}` : t('save')}
      onDelete={budget && (() => confirmAndDelete(budget.id))}
    >
      <AmountInput
        autoFocus={!budget}
        label={t('monthlyLimit')}
        currency={currency}
        onCurrencyChange={form.getFieldProps('currency').onChange}
        {...form.getFieldProps('amount')}
      />
      <ListGroup>
        <SelectRow<string | null>
          icon="pricetag-outline"
          label={t('category')}
          options={[overallOption, ...categories.map(toCategoryOption)]}
          {...form.getFieldProps('categoryId')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          hasChevron
          role="link"
          title={t('spentThisMonth')}
          value={expenses && formatMoney(expenses.currentMinor, currency)}
          onPress={() => openExpenses(0)}
        />
        <ListRow
          hasChevron
          role="link"
          title={t('spentLastMonth')}
          value={expenses && formatMoney(expenses.previousMinor, currency)}
          onPress={() => openExpenses(-1)}
        />
      </ListGroup>
      <Text variant="footnote" color="textSecondary">
        {t(`explanation${currency}`)}
      </Text>
    </FormScreen>
  );
}

export function NewBudgetScreen(): ReactNode {
  return <BudgetForm />;
}

export function EditBudgetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader title={useTranslate()('editBudget')} query={useStoredBudget(id)}>
      {(budget) => <BudgetForm budget={budget} />}
    </FormLoader>
  );
}
