import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCommonTranslate } from '../../i18n';
import { useColors } from '../theme/theme';
import { ErrorNotice } from './notice';

/** A local query answers within this time, so its spinner never flashes. */
const SPINNER_DELAY_MS = 250;

export interface LoadState<Data> {
  data?: Data;
  error?: unknown;
  refetch: () => unknown;
}

/** Turns true once `isLoading` has lasted `delayMs`. */
export function useIsLoadingSlow(isLoading: boolean, delayMs = SPINNER_DELAY_MS): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isLoading) return undefined;
    const timer = setTimeout(() => setIsSlow(true), delayMs);
    return () => clearTimeout(timer);
  }, [isLoading, delayMs]);
  return isSlow;
}

export function LoadingIndicator(): ReactNode {
  const t = useCommonTranslate();
  const colors = useColors();
  const isVisible = useIsLoadingSlow(true);
  return (
    <View testID="loading-indicator" style={styles.indicator}>
      {isVisible && <ActivityIndicator aria-label={t('loading')} color={colors.textSecondary} />}
    </View>
  );
}

/** Renders `children` with the data of `query`, or its loading or error state. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: LoadState<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.error) return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  return query.data === undefined ? <LoadingIndicator /> : children(query.data);
}

const styles = StyleSheet.create({ indicator: { minHeight: 96, alignItems: 'center', justifyContent: 'center' } });
