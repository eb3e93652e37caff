import { computeKcal, isApproximateFood, MAX_FOOD_QUERY_LENGTH, type Food } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useCommonTranslate, useLanguage } from '../../i18n';
import {
  Button,
  Column,
  ListGroup,
  ListRow,
  LoadingIndicator,
  ModalScreen,
  Notice,
  QueryView,
  SearchField,
  Section,
  Text,
  useDebouncedValue,
  useIsWideLayout,
} from '../../ui';
import { EntryRow } from './entry-row';
import { createFoodSelection, createManualSelection, type FoodSelection } from './food-selection';
import { formatGrams, formatKcal } from './meal-format';
import { useFoodSearch, useRecentFoods } from './queries';
import { filterByName } from './read-meals';
import { useTranslate } from './translations';

const SEARCH_DELAY_MS = 200;
const MAX_RECENT_COUNT = 20;
/** Leaves the first search results above the keyboard. */
const MAX_MATCHING_RECENT_COUNT = 3;
/** Limits how far the search field of a centered dialog moves as the results change. */
const DIALOG_LIST_MIN_HEIGHT = 520;

interface FoodListProps {
  searchText: string;
  onSelect: (selection: FoodSelection) => void;
}

function FoodRow({ food, onSelect }: { food: Food } & Pick<FoodListProps, 'onSelect'>): ReactNode {
  const t = useTranslate();
  const [portion] = food.portions;
  const grams = portion?.grams ?? 100;
  const details = [portion?.label, formatGrams(grams), isApproximateFood(food.id) && t('approximate')];
  return (
    <ListRow
      testID="food-row"
      title={food.name}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatKcal(computeKcal(food.kcalPer100g, grams), food.id)}
      onPress={() => onSelect(createFoodSelection(food))}
    />
  );
}

function SearchResults({ searchText, onSelect }: FoodListProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const query = { q: useDebouncedValue(searchText, SEARCH_DELAY_MS), language: useLanguage() };
  const { data: foods, error, isFetching, refetch } = useFoodSearch(query);
  if (error && !isFetching) {
    return <Notice tone="warning" message={t('searchFailed')} action={{ label: tCommon('retry'), onPress: refetch }} />;
  }
  if (error || !foods) return <LoadingIndicator />;
  if (foods.length === 0) return <Notice message={t('noMatches')} />;
  return (
    <Section title={t('results')}>
      <ListGroup>
        {foods.map((food) => (
          <FoodRow key={food.id} food={food} onSelect={onSelect} />
        ))}
      </ListGroup>
    </Section>
  );
}

function RecentFoods({ searchText, onSelect }: FoodListProps): ReactNode {
  const t = useTranslate();
  const maxCount = searchText ? MAX_MATCHING_RECENT_COUNT : MAX_RECENT_COUNT;
  return (
    <QueryView query={useRecentFoods()}>
      {(recentEntries) => {
        const entries = filterByName(recentEntries, searchText).slice(0, maxCount);
        if (entries.length === 0) return null;
        return (
          <Section title={t('recent')}>
            <ListGroup>
              {entries.map((entry) => (
                <EntryRow key={entry.id} entry={entry} onPress={() => onSelect(entry)} />
              ))}
            </ListGroup>
          </Section>
        );
      }}
    </QueryView>
  );
}

interface FoodSearchProps extends FoodListProps {
  onSearchTextChange: (searchText: string) => void;
}

export function FoodSearch({ searchText, onSearchTextChange, onSelect }: FoodSearchProps): ReactNode {
  const t = useTranslate();
  const isWide = useIsWideLayout();
  const listProps = { searchText: searchText.trim(), onSelect };
  return (
    <ModalScreen
      title={t('addFood')}
      footer={
        <Button
          label={t('enterManually')}
          icon="create-outline"
          variant="secondary"
          onPress={() => onSelect(createManualSelection(searchText))}
        />
      }
    >
      <SearchField
        autoFocus
        label={t('searchFoods')}
        maxLength={MAX_FOOD_QUERY_LENGTH}
        value={searchText}
        onChange={onSearchTextChange}
      />
      <Column gap="lg" style={isWide && { minHeight: DIALOG_LIST_MIN_HEIGHT }}>
        <RecentFoods {...listProps} />
        {listProps.searchText !== '' && <SearchResults {...listProps} />}
        <Text variant="footnote" color="textSecondary">
          {t(listProps.searchText ? 'dataCredit' : 'searchHint')}
        </Text>
      </Column>
    </ModalScreen>
  );
}
