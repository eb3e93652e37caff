import type { MealEntry } from '@libreta/domain';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';
import { formatGrams, formatKcal } from './meal-format';

export function EntryRow({ entry, onPress }: { entry: MealEntry; onPress: () => void }): ReactNode {
  return (
    <ListRow
      title={entry.name}
      subtitle={entry.grams === null ? undefined : formatGrams(entry.grams)}
      value={formatKcal(entry.kcal, entry.foodId)}
      onPress={onPress}
    />
  );
}
