import { MAX_FOOD_QUERY_LENGTH, type Meal } from '@libreta/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTranslate, useLanguage } from '../../i18n';
import {
  Button,
  Column,
  ErrorNotice,
  goBack,
  LoadingIndicator,
  ModalScreen,
  Notice,
  Row,
  SearchField,
  Text,
  useDebouncedValue,
  useFirstResult,
  useHasCenteredDialogs,
  type FieldProps,
} from '../../ui';
import { createDefaultServing, createManualSelection } from './food-selection';
import { MealControl } from './meal-control';
import { useFoodSearch, useRecentFoods } from './queries';
import { filterByName } from './read-meals';
import { ServingList, type ServingActions } from './serving-list';
import { useTranslate } from './translations';

const SEARCH_DELAY_MS = 200;
const MAX_RECENT_COUNT = 20;
/** Leaves the first search results above the keyboard. */
const MAX_MATCHING_RECENT_COUNT = 3;
/** Limits how far the search field of a centered dialog moves as the results change. */
const DIALOG_LIST_MIN_HEIGHT = 520;

interface FoodListProps extends ServingActions {
  searchText: string;
}

function SearchResults({ searchText, ...actions }: FoodListProps): ReactNode {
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
    <>
      <ServingList title={t('results')} servings={foods.map(createDefaultServing)} {...actions} />
      <Text variant="footnote" color="textSecondary">
        {t('dataCredit')}
      </Text>
    </>
  );
}

function RecentFoods({ searchText, ...actions }: FoodListProps): ReactNode {
  const t = useTranslate();
  const query = useRecentFoods();
  // Read once, because logging a food would move its row to the top, away from the finger.
  const recentEntries = useFirstResult(query);
  if (!recentEntries) return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  const maxCount = searchText ? MAX_MATCHING_RECENT_COUNT : MAX_RECENT_COUNT;
  return (
    <ServingList
      title={t('recent')}
      servings={filterByName(recentEntries, searchText).slice(0, maxCount)}
      {...actions}
    />
  );
}

interface FoodSearchProps extends ServingActions {
  searchField: FieldProps<string>;
  mealField: FieldProps<Meal>;
}

export function FoodSearch({ searchField, mealField, ...actions }: FoodSearchProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const isDialog = useHasCenteredDialogs();
  const searchText = searchField.value.trim();
  const { addedCount, error } = actions.quickAdd;
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Row gap="sm" isWrapping>
        <Button
          label={t('enterManually')}
          icon={addedCount > 0 ? undefined : 'create-outline'}
          variant="secondary"
          containerStyle={styles.footerButton}
          onPress={() => actions.onSelect(createManualSelection(searchText))}
        />
        {addedCount > 0 && (
          <Button label={`${tCommon('done')} · ${addedCount}`} containerStyle={styles.footerButton} onPress={goBack} />
        )}
      </Row>
    </>
  );
  return (
    <ModalScreen title={t('addFood')} footer={footer}>
      <MealControl {...mealField} />
      <SearchField autoFocus label={t('searchFoods')} maxLength={MAX_FOOD_QUERY_LENGTH} {...searchField} />
      <Column gap="lg" style={isDialog && styles.dialogList}>
        <RecentFoods searchText={searchText} {...actions} />
        {searchText ? (
          <SearchResults searchText={searchText} {...actions} />
        ) : (
          <Text variant="footnote" color="textSecondary">
            {t('searchHint')}
          </Text>
        )}
      </Column>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ dialogList: { minHeight: DIALOG_LIST_MIN_HEIGHT }, footerButton: { flexGrow: 1 } });
