import type { ReactNode } from 'react';
import { IconButton, ListGroup, ListRow, Section, Text } from '../../ui';
import type { FoodSelection, Serving } from './food-selection';
import { formatGrams, formatKcal } from './meal-format';
import { useTranslate } from './translations';
import type { QuickAdd } from './use-quick-add';

export interface ServingActions {
  quickAdd: QuickAdd;
  onSelect: (selection: FoodSelection) => void;
}

function ServingRow({ serving, quickAdd, onSelect }: ServingActions & { serving: Serving }): ReactNode {
  const t = useTranslate();
  const { name, grams, kcal, foodId, portions } = serving;
  const isAdded = quickAdd.findEntryId(serving) !== undefined;
  const details = [portions?.[0]?.label, grams !== null && formatGrams(grams)].filter(Boolean);
  return (
    <ListRow
      testID={portions ? 'food-row' : 'recent-food-row'}
      title={name}
      subtitle={
        <>
          {details.map((detail) => `${detail} · `).join('')}
          <Text variant="footnote" weight="semibold">
            {formatKcal(kcal, foodId)}
          </Text>
        </>
      }
      trailingControl={
        <IconButton
          role="checkbox"
          aria-checked={isAdded}
          icon={isAdded ? 'checkmark-circle' : 'add-circle-outline'}
          color="brandText"
          label={t('addNamedFood', { name })}
          onPress={() => void quickAdd.toggleServing(serving)}
        />
      }
      onPress={() => onSelect(serving)}
    />
  );
}

/** A row opens the entry form, and its "+" logs the serving at once. */
export function ServingList({
  title,
  servings,
  ...actions
}: ServingActions & { title: string; servings: Serving[] }): ReactNode {
  if (servings.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {servings.map((serving) => (
          <ServingRow key={`${serving.foodId}:${serving.name}`} serving={serving} {...actions} />
        ))}
      </ListGroup>
    </Section>
  );
}
