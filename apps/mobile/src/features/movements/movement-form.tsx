import {
  amountDraftField,
  CATEGORY_KINDS,
  movementSchema,
  parseAmountOrZero,
  toAmountDraft,
  type Movement,
  type MovementType,
} from '@libreta/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { formatMoney, useCommonTranslate } from '../../i18n';
import { useAccount, usePreferences, useRecordId, useToday } from '../../state';
import {
  AmountInput,
  confirmDestructiveAction,
  DateRow,
  FormLoader,
  FormScreen,
  ListGroup,
  SegmentedControl,
  TextRow,
  useForm,
} from '../../ui';
import { CategoryPicker } from '../categories';
import { deleteMovement, saveMovement } from './mutations';
import { useStoredMovement } from './queries';
import { useTranslate } from './translations';

const movementFormSchema = movementSchema
  .pick(['type', 'currency', 'categoryId', 'date', 'note'])
  .shape({ amount: amountDraftField });

function MovementForm({
  movement,
  initialType = 'expense',
}: {
  movement?: Movement;
  initialType?: MovementType;
}): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const today = useToday();
  const { defaultCurrency } = usePreferences();
  const id = useRecordId(movement?.id);
  const form = useForm({
    schema: movementFormSchema,
    initialValues: {
      type: movement?.type ?? initialType,
      amount: movement ? toAmountDraft(movement.amountMinor) : '',
      currency: movement?.currency ?? defaultCurrency,
      categoryId: movement?.categoryId ?? null,
      date: movement?.date ?? today,
      note: movement?.note ?? '',
    },
    onSubmit: ({ amount, note, ...values }) =>
      saveMovement(account, {
        ...values,
        id,
        amountMinor: parseAmountOrZero(amount),
        note: note.trim(),
        createdAt: movement?.createdAt,
      }),
  });
  const confirmAndDelete = async (): Promise<unknown> =>
    (await confirmDestructiveAction({ title: t('deleteTitle'), message: t('deleteMessage') })) &&
    deleteMovement(account, id);

  const { type, amount, currency } = form.values;
  const amountMinor = parseAmountOrZero(amount);
  const categoryKind = CATEGORY_KINDS.find((kind) => kind === type);
  const saveLabel = t('save', { type: t(type).toLowerCase() });
  return (
    <FormScreen
      form={form}
      title={t(movement ? 'editMovement' : 'newMovement')}
      submitLabel={amountMinor ? `${saveLabel} · ${formatMoney(amountMinor, currency)}` : saveLabel}
      onDelete={movement && confirmAndDelete}
    >
      <SegmentedControl
        label={t('type')}
        options={CATEGORY_KINDS.map((kind) => ({ value: kind, label: t(kind) }))}
        value={type}
        onChange={(newType) => form.setValues({ type: newType, categoryId: null })}
      />
      <AmountInput
        autoFocus={!movement}
        currency={currency}
        onCurrencyChange={form.getFieldProps('currency').onChange}
        {...form.getFieldProps('amount')}
      />
      {categoryKind && <CategoryPicker kind={categoryKind} {...form.getFieldProps('categoryId')} />}
      <ListGroup>
        <TextRow icon="create-outline" label={t('note')} {...form.getFieldProps('note')} />
        <DateRow label={tCommon('date')} today={today} {...form.getFieldProps('date')} />
      </ListGroup>
    </FormScreen>
  );
}

export function NewMovementScreen(): ReactNode {
  const { type } = useLocalSearchParams();
  return <MovementForm initialType={CATEGORY_KINDS.find((kind) => kind === type)} />;
}

export function EditMovementScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader title={useTranslate()('editMovement')} query={useStoredMovement(id)}>
      {(movement) => <MovementForm movement={movement} />}
    </FormLoader>
  );
}
