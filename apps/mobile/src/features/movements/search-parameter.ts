import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import type { FilterParameters } from './movement-filter';

/** A change of address renders the whole navigator, so it waits until typing has stopped. */
const UPDATE_DELAY_MS = 500;

/** Copies `searchText` to the address of its screen, so that a reload keeps the search. It renders nothing. */
export function SearchParameter({ searchText }: { searchText: string }): null {
  const navigation = useNavigation<{ setParams: (parameters: FilterParameters) => void }>();
  const isCurrent = (useLocalSearchParams().searchText ?? '') === searchText;
  useEffect(() => {
    if (isCurrent) return;
    const timer = setTimeout(() => navigation.setParams({ searchText: searchText || undefined }), UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCurrent, navigation, searchText]);
  return null;
}
