import { listSearchTerms } from '@libreta/domain';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, EmptyState, Screen, SearchField, SPACING, useDebouncedValue } from '../../ui';
import { useResultKeyboardNavigation } from './keyboard';
import { RESULT_KINDS, type ResultKind } from './result-sources';
import { SearchResults } from './search-results';
import { useTranslate } from './translations';

/** The URL keeps the text for a reload or Back. Safari throws when it is replaced too often. */
const URL_UPDATE_DELAY_MS = 400;

function selectKind(kind?: ResultKind): void {
  router.setParams({ kind });
}

export function SearchScreen(): ReactNode {
  const t = useTranslate();
  const parameters = useLocalSearchParams();
  const selectedKind = RESULT_KINDS.find((kind) => kind === parameters.kind);
  const navigation = useNavigation<{ setParams: (parameters: { q?: string }) => void }>();
  const urlText = typeof parameters.q === 'string' ? parameters.q : '';
  const [searchText, setSearchText] = useState(urlText);
  const settledText = useDebouncedValue(searchText, URL_UPDATE_DELAY_MS);
  useEffect(() => navigation.setParams({ q: settledText || undefined }), [navigation, settledText]);
  const containerRef = useRef<View>(null);
  useResultKeyboardNavigation(containerRef);

  return (
    <Screen title={t('title')} isScrollable={false}>
      <View ref={containerRef} style={styles.container}>
        <View style={styles.block}>
          <SearchField
            autoFocus
            label={t(selectedKind ? 'title' : 'searchEverything')}
            value={searchText}
            onChange={setSearchText}
          />
        </View>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('kind')}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipBar}
          contentContainerStyle={styles.chips}
        >
          {[undefined, ...RESULT_KINDS].map((kind) => (
            <Chip
              key={kind ?? 'all'}
              label={t(kind ?? 'all')}
              role="radio"
              aria-checked={kind === selectedKind}
              isActive={kind === selectedKind}
              onPress={() => selectKind(kind)}
            />
          ))}
        </ScrollView>
        {listSearchTerms(searchText).length > 0 ? (
          <SearchResults searchText={searchText} selectedKind={selectedKind} onSelectKind={selectKind} />
        ) : (
          <View style={styles.block}>
            <EmptyState icon="search-outline" title={t('promptTitle')} message={t('promptMessage')} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  block: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
  chipBar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
