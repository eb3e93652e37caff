import { sumKcal, type MealEntry } from '@libreta/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount, useToday } from '../../state';
import {
  Column,
  getLinkProps,
  Icon,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  runAction,
  showUndoToast,
  Text,
} from '../../ui';
import { formatGrams, formatKcal } from './meal-format';
import { copyPreviousMeal, deleteMealEntries, type MealSlot } from './mutations';
import { useTranslate } from './translations';

interface MealSectionProps extends MealSlot {
  entries: MealEntry[];
  /** The same meal's entries of the day before. */
  previousEntries: MealEntry[];
}

function CopyMealRow({ date, meal, previousEntries }: MealSectionProps): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const copyMeal = async (): Promise<void> => {
    const ids = await copyPreviousMeal(account, { date, meal }, randomUUID);
    if (ids.length > 0) showUndoToast(t('copied', { count: ids.length }), () => deleteMealEntries(account, ids));
  };
  return (
    <ListRow
      leading={<Icon name="copy-outline" color="brandText" />}
      title={t(date === useToday() ? 'copyYesterday' : 'copyPreviousDay')}
      titleColor="brandText"
      subtitle={`${previousEntries.map(({ name }) => name).join(', ')} · ${formatKcal(sumKcal(previousEntries))}`}
      onPress={() => runAction(copyMeal)}
    />
  );
}

export function MealSection(props: MealSectionProps): ReactNode {
  const t = useTranslate();
  const { date, meal, entries, previousEntries } = props;
  return (
    <Column testID={`meal-${meal}`}>
      <Row gap="xs">
        <Row isFlexible isSpread isWrapping gap="xs">
          <Text variant="heading" headingLevel={2}>
            {t(meal)}
          </Text>
          {entries.length > 0 && (
            <Text variant="secondary" color="textSecondary" isTabular>
              {formatKcal(sumKcal(entries))}
            </Text>
          )}
        </Row>
        <IconButton
          icon="add-circle-outline"
          color="brandText"
          label={`${t('addFood')}: ${t(meal)}`}
          onPress={() => router.push({ pathname: '/meals/new', params: { date, meal } })}
        />
      </Row>
      <ListGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            title={entry.name}
            subtitle={entry.grams === null ? undefined : formatGrams(entry.grams)}
            value={formatKcal(entry.kcal, entry.foodId)}
            {...getLinkProps(`/meals/${entry.id}`)}
          />
        ))}
        {entries.length === 0 && previousEntries.length > 0 && <CopyMealRow {...props} />}
      </ListGroup>
    </Column>
  );
}
