import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { Text } from '../basics/text';
import { ErrorNotice } from '../feedback/notice';
import { LoadingIndicator, type LoadState } from '../feedback/query-view';
import { useContentPadding } from '../screens/screen';
import { defineStyles } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { ListCell, sortListCells } from './list-cell';
import { Separator } from './list-group';

/** FlashList's default draws the first screen two rows at a time, with a layout pass after each pair. */
const INITIAL_DRAW_OPTIONS = { initialDrawBatchSize: 16 };

const SECTION_TITLE_PROPS = {
  small: { variant: 'secondary', weight: 'semibold', color: 'textSecondary' },
  large: { variant: 'heading' },
} as const;

interface ListEntry<Item> {
  item: Item;
  isHeader: boolean;
  isFirst: boolean;
  isLast: boolean;
}

interface PagedListProps<Item> {
  query: LoadState<Item[]> & { fetchNextPage?: () => void };
  renderRow: (item: Item) => ReactNode;
  /** Consecutive items with the same key form one group. It must be a stable function. */
  getSectionKey?: (item: Item) => string;
  formatSectionTitle?: (sectionKey: string) => string;
  /** `large` matches a `Section` in `header`. */
  sectionTitleSize?: keyof typeof SECTION_TITLE_PROPS;
  /** Scrolls with the rows. */
  header?: ReactNode;
  emptyState: ReactElement;
  /** Receives the scroll position, at which a list that mounts later with the same ref starts. */
  scrollOffsetRef?: RefObject<number>;
}

function listEntries<Item>(items: Item[], getSectionKey?: (item: Item) => string): ListEntry<Item>[] {
  const sectionKeys = items.map((item) => getSectionKey?.(item) ?? '');
  return items.flatMap((item, index) => {
    const isFirst = sectionKeys[index] !== sectionKeys[index - 1];
    const row = { item, isHeader: false, isFirst, isLast: sectionKeys[index] !== sectionKeys[index + 1] };
    return isFirst && getSectionKey ? [{ ...row, isHeader: true }, row] : [row];
  });
}

/** A virtualized list of grouped rows that loads the next page as it scrolls. Its `Screen` must not scroll. */
export function PagedList<Item extends { id: string }>({
  query,
  renderRow,
  getSectionKey,
  formatSectionTitle = String,
  sectionTitleSize = 'small',
  header,
  emptyState,
  scrollOffsetRef,
}: PagedListProps<Item>): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  const entries = useMemo(() => listEntries(query.data ?? [], getSectionKey), [query.data, getSectionKey]);
  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={({ item, isHeader }) => (isHeader ? `header:${item.id}` : item.id)}
      getItemType={({ isHeader }) => (isHeader ? 'header' : 'row')}
      renderItem={({ item: { item, isHeader, isFirst, isLast } }) =>
        isHeader ? (
          <Text {...SECTION_TITLE_PROPS[sectionTitleSize]} headingLevel={2} style={styles.sectionTitle}>
            {formatSectionTitle(getSectionKey?.(item) ?? '')}
          </Text>
        ) : (
          <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
            {!isFirst && <Separator />}
            {renderRow(item)}
          </View>
        )
      }
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={query.data ? emptyState : query.error ? null : <LoadingIndicator />}
      ListFooterComponent={<ErrorNotice error={query.error} onRetry={query.refetch} />}
      onLoad={() => {
        if (scrollOffsetRef?.current)
          listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current, animated: false });
      }}
      onScroll={({ nativeEvent }) => {
        if (scrollOffsetRef) scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      CellRendererComponent={ListCell}
      onCommitLayoutEffect={() => sortListCells?.(listRef.current?.getScrollableNode())}
      onEndReached={query.fetchNextPage}
      onEndReachedThreshold={3}
      overrideProps={INITIAL_DRAW_OPTIONS}
      drawDistance={400}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  header: { gap: SPACING.md, paddingBottom: SPACING.lg },
  sectionTitle: { paddingBottom: SPACING.sm },
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADII.list, borderTopRightRadius: RADII.list },
  lastRow: { borderBottomLeftRadius: RADII.list, borderBottomRightRadius: RADII.list, marginBottom: SPACING.lg },
}));
