import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCommonTranslate } from '../../i18n';
import {
  Button,
  EmptyState,
  ErrorNotice,
  ListGroup,
  LoadingIndicator,
  PagedList,
  Section,
  SPACING,
  useContentPadding,
  useDebouncedValue,
} from '../../ui';
import { RESULT_KINDS, useResultSources, type ResultKind, type ResultSource } from './result-sources';
import { useTranslate } from './translations';

const SEARCH_DELAY_MS = 100;
const PREVIEW_ROW_COUNT = 3;

interface ResultPreviewProps extends ResultSource {
  title: string;
  onSeeAll: () => void;
}

function ResultPreview({ title, query, renderRow, onSeeAll }: ResultPreviewProps): ReactNode {
  const seeAllAction = { label: useCommonTranslate()('seeAll'), onPress: onSeeAll };
  if (!query.data?.length) return null;
  return (
    <Section title={title} action={query.data.length > PREVIEW_ROW_COUNT ? seeAllAction : undefined}>
      <ListGroup>{query.data.slice(0, PREVIEW_ROW_COUNT).map(renderRow)}</ListGroup>
    </Section>
  );
}

interface SearchResultsProps {
  /** It must contain at least one word. */
  searchText: string;
  /** Lists every match of this kind. Without it each kind shows its first matches. */
  selectedKind?: ResultKind;
  onSelectKind: (kind?: ResultKind) => void;
}

export function SearchResults({ searchText, selectedKind, onSelectKind }: SearchResultsProps): ReactNode {
  const t = useTranslate();
  const contentPadding = useContentPadding();
  const debouncedText = useDebouncedValue(searchText, SEARCH_DELAY_MS);
  const sources = useResultSources(debouncedText);
  const queries = RESULT_KINDS.map((kind) => sources[kind].query);
  const failedQuery = queries.find(({ error }) => error);
  const isLoading = queries.some(({ data, error }) => !data && !error);
  const isFetching = queries.some((query) => query.isFetching);
  // Enter opens the first result, so it does not wait for the kinds after that one.
  const isFirstResultPending = queries.find((query) => query.isFetching || query.data?.length)?.isFetching;
  const isBusy = debouncedText !== searchText || isFirstResultPending;
  const emptyState = isFetching ? (
    <LoadingIndicator />
  ) : (
    <EmptyState icon="search-outline" title={t('noResultsTitle')} message={t('noResultsMessage')}>
      {selectedKind && <Button label={t('searchEverything')} variant="secondary" onPress={() => onSelectKind()} />}
    </EmptyState>
  );

  return (
    <View aria-busy={isBusy} style={styles.results}>
      {selectedKind ? (
        <PagedList key={selectedKind} {...sources[selectedKind]} emptyState={emptyState} />
      ) : isLoading ? (
        <LoadingIndicator />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[contentPadding, styles.previews]}>
          {failedQuery && <ErrorNotice error={failedQuery.error} onRetry={failedQuery.refetch} />}
          {RESULT_KINDS.map((kind) => (
            <ResultPreview key={kind} {...sources[kind]} title={t(kind)} onSeeAll={() => onSelectKind(kind)} />
          ))}
          {queries.every(({ data }) => data?.length === 0) && emptyState}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ results: { flex: 1 }, previews: { gap: SPACING.lg } });
