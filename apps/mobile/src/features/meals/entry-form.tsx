import { getDraftKcal, getMealDraftSchema, isApproximateFood, parseQuantity } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { useAccount, useRecordId, useToday } from '../../state';
import {
  confirmDestructiveAction,
  confirmDiscard,
  DateRow,
  FormScreen,
  ListGroup,
  Text,
  TextButton,
  TextField,
  useForm,
  useIsWideLayout,
} from '../../ui';
import type { FoodSelection } from './food-selection';
import { MealControl } from './meal-control';
import { formatKcal, toQuantityText } from './meal-format';
import { deleteMealEntries, saveMealEntry, type MealSlot } from './mutations';
import { PortionPicker } from './portion-picker';
import { useStoredPortions } from './queries';
import { useTranslate } from './translations';

interface EntryFormProps extends MealSlot {
  selection: FoodSelection;
  /** The id of the entry to edit; absent for a new one. */
  entryId?: string;
  onChangeFood?: () => void;
}

export function EntryForm({ selection, date, meal, entryId, onChangeFood }: EntryFormProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const isWide = useIsWideLayout();
  const id = useRecordId(entryId);
  const { name, source, foodId, kcalPer100g } = selection;
  const storedPortions = useStoredPortions(foodId).data;
  const portions = selection.portions ?? storedPortions ?? [];
  // An earlier manual entry scales with its weight until the user types other calories.
  const [kcalPerGram, setKcalPerGram] = useState(selection.grams && selection.kcal && selection.kcal / selection.grams);

  const quantities = { grams: toQuantityText(selection.grams), kcal: toQuantityText(selection.kcal), kcalPer100g };
  const form = useForm({
    schema: (values) => getMealDraftSchema(values),
    initialValues: { name, meal, date, ...quantities },
    onSubmit(values) {
      const parsedQuantities = { grams: parseQuantity(values.grams), kcal: getDraftKcal(values) ?? 0 };
      return saveMealEntry(account, { ...values, ...parsedQuantities, id, source, foodId }, portions);
    },
  });
  const changeGrams = (text: string): void => {
    const grams = parseQuantity(text);
    form.setValues({ grams: text, ...(grams && kcalPerGram ? { kcal: String(Math.round(grams * kcalPerGram)) } : {}) });
  };
  const changeKcal = (text: string): void => {
    setKcalPerGram(null);
    form.setValues({ kcal: text });
  };
  const confirmAndDelete = async (): Promise<unknown> =>
    (await confirmDestructiveAction({ title: t('deleteTitle', { name }) })) && deleteMealEntries(account, [id]);
  const confirmAndChangeFood = async (): Promise<void> => {
    if (!form.isDirty || (await confirmDiscard())) onChangeFood?.();
  };

  const kcal = getDraftKcal(form.values);
  return (
    <FormScreen
      form={form}
      title={t(entryId ? 'editFood' : 'addFood')}
      submitLabel={kcal === null ? undefined : `${tCommon('save')} · ${formatKcal(kcal, foodId)}`}
      onDelete={entryId ? confirmAndDelete : undefined}
    >
      <MealControl {...form.getFieldProps('meal')} />
      <TextField label={tCommon('name')} autoFocus={name === ''} {...form.getFieldProps('name')} />
      {kcalPer100g === null && (
        <TextField
          label={t('calories')}
          inputMode="numeric"
          autoFocus={name !== '' && selection.kcal === null}
          {...form.getFieldProps('kcal')}
          onChange={changeKcal}
        />
      )}
      <PortionPicker
        portions={portions}
        grams={parseQuantity(form.values.grams) ?? 0}
        onChange={(grams) => changeGrams(toQuantityText(grams))}
      />
      <TextField
        label={t(kcalPer100g === null ? 'optionalGrams' : 'grams')}
        inputMode="decimal"
        selectTextOnFocus
        // Lets Enter save at once; on a phone the keyboard would cover the portions.
        autoFocus={isWide && selection.kcal !== null}
        {...form.getFieldProps('grams')}
        onChange={changeGrams}
      />
      {kcalPer100g !== null && (
        <Text variant="footnote" color="textSecondary">
          {t(isApproximateFood(foodId) ? 'approximateDensity' : 'density', { kcal: formatKcal(kcalPer100g) })}
        </Text>
      )}
      <ListGroup>
        <DateRow label={tCommon('date')} today={useToday()} {...form.getFieldProps('date')} />
      </ListGroup>
      {onChangeFood && <TextButton label={t('changeFood')} onPress={() => void confirmAndChangeFood()} />}
    </FormScreen>
  );
}
