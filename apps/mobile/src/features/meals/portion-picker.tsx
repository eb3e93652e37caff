import { stepPortionCount, type FoodPortion } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import { Chip, Column, IconButton, ListGroup, ListRow, Row, Text } from '../../ui';
import { formatGrams, toQuantityText } from './meal-format';
import { useTranslate } from './translations';

interface PortionPickerProps {
  portions: FoodPortion[];
  grams: number;
  onChange: (grams: number) => void;
}

function countPortions(grams: number, portion: FoodPortion): number {
  return Number((grams / portion.grams).toFixed(2));
}

/** Sets `grams` as a number of portions. The count is derived from `grams`, so it follows a typed weight. */
export function PortionPicker({ portions, grams, onChange }: PortionPickerProps): ReactNode {
  const t = useTranslate();
  const [chosenLabel, setChosenLabel] = useState<string>();
  const selectedPortion =
    portions.find(({ label }) => label === chosenLabel) ??
    portions.find((portion) => Number.isInteger(countPortions(grams, portion))) ??
    portions[0];
  if (!selectedPortion) return null;

  const portionCount = countPortions(grams, selectedPortion);
  const setPortions = (portion: FoodPortion, count: number): void => {
    setChosenLabel(portion.label);
    onChange(portion.grams * count);
  };
  const stepCount = (offset: -1 | 1): void => setPortions(selectedPortion, stepPortionCount(portionCount, offset));
  return (
    <Column gap="sm">
      <Row isWrapping gap="sm" role="radiogroup" aria-label={t('portion')}>
        {portions.map((portion) => (
          <Chip
            key={portion.label}
            role="radio"
            aria-checked={portion === selectedPortion}
            isActive={portion === selectedPortion}
            label={`${portion.label} · ${formatGrams(portion.grams)}`}
            containerStyle={{ maxWidth: '100%' }}
            onPress={() => setPortions(portion, 1)}
          />
        ))}
      </Row>
      <ListGroup>
        <ListRow
          title={t('portionCount')}
          trailingControl={
            <>
              <IconButton icon="remove-circle-outline" label={t('decreaseCount')} onPress={() => stepCount(-1)} />
              <Text variant="heading" isTabular aria-live="polite">
                {toQuantityText(portionCount)}
              </Text>
              <IconButton icon="add-circle-outline" label={t('increaseCount')} onPress={() => stepCount(1)} />
            </>
          }
        />
      </ListGroup>
    </Column>
  );
}
