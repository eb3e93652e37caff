import { MEALS, suggestMeal } from '@libreta/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormLoader } from '../../ui';
import { EntryForm } from './entry-form';
import { FoodSearch } from './food-search';
import type { FoodSelection } from './food-selection';
import { useStoredMealEntry } from './queries';
import { useTranslate } from './translations';
import { useDateParam } from './use-date-param';
import { useQuickAdd } from './use-quick-add';

export function NewMealEntryScreen(): ReactNode {
  const date = useDateParam();
  const params = useLocalSearchParams();
  const [meal, setMeal] = useState(
    () => MEALS.find((value) => value === params.meal) ?? suggestMeal(new Date().getHours()),
  );
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<FoodSelection | null>(null);
  const quickAdd = useQuickAdd({ date, meal });
  return selection ? (
    <EntryForm
      selection={selection}
      date={date}
      meal={meal}
      entryId={quickAdd.findEntryId(selection)}
      onChangeFood={() => setSelection(null)}
    />
  ) : (
    <FoodSearch
      searchField={{ value: searchText, onChange: setSearchText }}
      mealField={{ value: meal, onChange: setMeal }}
      quickAdd={quickAdd}
      onSelect={setSelection}
    />
  );
}

export function EditMealEntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader title={useTranslate()('editFood')} query={useStoredMealEntry(id)}>
      {(entry) => <EntryForm selection={entry} date={entry.date} meal={entry.meal} entryId={entry.id} />}
    </FormLoader>
  );
}
