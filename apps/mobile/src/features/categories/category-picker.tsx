import { addMonthsToDate, getMonthKey, type Category, type CategoryKind } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../state';
import {
  Card,
  ErrorNotice,
  Row,
  SPACING,
  Text,
  TextButton,
  useFontScale,
  type FieldProps,
  type LoadState,
} from '../../ui';
import { CategoryChoice } from './category-choice';
import { CategorySheet } from './category-sheet';
import { useCategories, useCategoryUsage } from './queries';
import { useTranslate } from './translations';

const QUICK_CHOICE_COUNT = 4;
const MAX_FOUR_COLUMN_FONT_SCALE = 1.2;
const USAGE_MONTH_COUNT = 12;

/** Returns the categories of `kind`, most used first, and `selectedId` even after its kind was changed. */
function useRankedCategories(kind: CategoryKind, selectedId: string | null): LoadState<Category[]> {
  const query = useCategories();
  const usageQuery = useCategoryUsage(getMonthKey(addMonthsToDate(useToday(), -USAGE_MONTH_COUNT)));
  const usage = usageQuery.error ? {} : usageQuery.data;
  const data =
    usage &&
    query.data
      ?.filter((category) => category.kind === kind || category.id === selectedId)
      .sort((first, second) => (usage[second.id] ?? 0) - (usage[first.id] ?? 0));
  return { ...query, data };
}

export function CategoryPicker({
  kind,
  value,
  onChange,
}: FieldProps<string | null> & { kind: CategoryKind }): ReactNode {
  const t = useTranslate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLargeText = useFontScale() > MAX_FOUR_COLUMN_FONT_SCALE;
  const query = useRankedCategories(kind, value);
  const categories = query.data ?? [];
  const isLoading = !query.data && !query.error;
  const buttonLabel = t(query.data?.length === 0 ? 'newCategory' : 'seeAll');
  const selectedOutsideTop = categories.slice(QUICK_CHOICE_COUNT).filter(({ id }) => id === value);
  const quickChoices = [...selectedOutsideTop, ...categories].slice(0, QUICK_CHOICE_COUNT);

  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping>
        <Text variant="footnote" color="textSecondary" style={styles.label}>
          {t('category')}
        </Text>
        <TextButton
          label={buttonLabel}
          aria-label={`${buttonLabel}: ${t('title')}`}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      <Row
        isWrapping={hasLargeText}
        role="radiogroup"
        aria-label={t('category')}
        style={isLoading && styles.placeholder}
      >
        {quickChoices.map((category) => (
          <CategoryChoice
            key={category.id}
            captionWidth={hasLargeText ? 'half' : 'quarter'}
            category={category}
            isSelected={category.id === value}
            onPress={() => onChange(category.id === value ? null : category.id)}
          />
        ))}
      </Row>
      <CategorySheet
        kind={kind}
        categories={categories}
        value={value}
        onChange={onChange}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.sm, paddingTop: SPACING.xs },
  label: { paddingLeft: SPACING.sm },
  placeholder: { minHeight: 80 },
});
