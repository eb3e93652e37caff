import {
  amountDraftField,
  budgetSchema,
  getPeriodRange,
  parseAmountOrZero,
  toAmountDraft,
  type Budget,
  type BudgetScope,
} from '@libreta/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { formatLabelWithAmount, formatMoney } from '../../i18n';
import { useAccount, usePreferences, useToday } from '../../state';
import { writeRecords } from '../../sync';
import {
  AmountInput,
  confirmDestructiveAction,
  ErrorNotice,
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
import { getMovementsPath } from '../movements';
import { saveBudget } from './mutations';
import { useRecentExpenses, useStoredBudget, useSuggestedScope } from './queries';
import { useTranslate } from './translations';

const budgetFormSchema = budgetSchema.pick(['categoryId', 'currency']).shape({ amount: amountDraftField });

function BudgetForm({ budget, initialScope }: { budget?: Budget; initialScope: BudgetScope }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const today = useToday();
  const form = useForm({
    schema: budgetFormSchema,
    initialValues: {
      amount: budget ? toAmountDraft(budget.amountMinor) : '',
      currency: initialScope.currency,
      categoryId: initialScope.categoryId,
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
  const { currentData: expenses, error, refetch } = useRecentExpenses({ today, categoryId, currency });
  const categories = (useCategories().data ?? []).filter(({ id, kind }) => kind === 'expense' || id === categoryId);
  const overallOption = { value: null, label: t('allExpenses'), leading: <IconTile icon="speedometer-outline" /> };
  const openExpenses = (monthOffset: number): void =>
    router.replace(
      getMovementsPath({
        type: 'expense',
        currency,
        categoryId: categoryId ?? undefined,
        ...getPeriodRange('month', today, monthOffset),
      }),
    );
  return (
    <FormScreen
      form={form}
      title={t(budget ? 'editBudget' : 'newBudget')}
      submitLabel={formatLabelWithAmount(t('save'), parseAmountOrZero(amount), currency)}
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
      <ErrorNotice error={error} onRetry={refetch} />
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
  return (
    <FormLoader title={useTranslate()('newBudget')} query={useSuggestedScope(usePreferences().defaultCurrency)}>
      {(scope) => <BudgetForm initialScope={scope} />}
    </FormLoader>
  );
}

export function EditBudgetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader title={useTranslate()('editBudget')} query={useStoredBudget(id)}>
      {(budget) => <BudgetForm budget={budget} initialScope={budget} />}
    </FormLoader>
  );
}
