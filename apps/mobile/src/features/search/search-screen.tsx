import { listSearchTerms } from '@libreta/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, EmptyState, Screen, SearchField, SPACING, UrlParameter } from '../../ui';
import { useResultKeyboardNavigation } from './keyboard';
import { RESULT_KINDS, type ResultKind } from './result-sources';
import { SearchResults } from './search-results';
import { useTranslate } from './translations';

function selectKind(kind?: ResultKind): void {
  router.setParams({ kind });
}

export function SearchScreen(): ReactNode {
  const t = useTranslate();
  const parameters = useLocalSearchParams();
  const selectedKind = RESULT_KINDS.find((kind) => kind === parameters.kind);
  const [searchText, setSearchText] = useState(typeof parameters.q === 'string' ? parameters.q : '');
  const containerRef = useRef<View>(null);
  useResultKeyboardNavigation(containerRef);

  return (
    <Screen title={t('title')} isScrollable={false}>
      <UrlParameter name="q" value={searchText} />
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
