import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { playHaptic } from '../../platform/haptics';
import { useAccount } from '../../state';
import type { FoodSelection, Serving } from './food-selection';
import { deleteMealEntries, saveMealEntry, type MealSlot } from './mutations';

export interface QuickAdd {
  addedCount: number;
  /** Why the last write failed. */
  error: unknown;
  /** Returns the id of the entry that `toggleServing` logged for `selection`, if any. */
  findEntryId: (selection: FoodSelection) => string | undefined;
  /** Logs `serving` as it is, or removes the entry that an earlier call logged. */
  toggleServing: (serving: Serving) => Promise<void>;
}

/** Logs servings in `slot` without the entry form. Entries from before the hook mounted are never removed. */
export function useQuickAdd(slot: MealSlot): QuickAdd {
  const account = useAccount();
  // A ref, so that both taps of a double tap write the same entry.
  const entryIdsRef = useRef<Record<string, string>>({});
  const [addedIds, setAddedIds] = useState<Record<string, string | undefined>>({});
  const [error, setError] = useState<unknown>(null);
  const getKey = ({ name, grams, kcal }: FoodSelection): string =>
    JSON.stringify([slot.date, slot.meal, name, grams, kcal]);

  return {
    addedCount: Object.values(addedIds).filter(Boolean).length,
    error,
    findEntryId: (selection) => addedIds[getKey(selection)],
    async toggleServing(serving) {
      const key = getKey(serving);
      const id = (entryIdsRef.current[key] ??= randomUUID());
      const wasAdded = addedIds[key] !== undefined;
      const { name, grams, kcal, source, foodId, kcalPer100g, portions = [] } = serving;
      const entry = { id, ...slot, name, grams, kcal, source, foodId, kcalPer100g };
      try {
        await (wasAdded ? deleteMealEntries(account, [id]) : saveMealEntry(account, entry, portions));
      } catch (writeError) {
        return setError(writeError);
      }
      playHaptic('success');
      setError(null);
      setAddedIds((ids) => ({ ...ids, [key]: wasAdded ? undefined : id }));
    },
  };
}
