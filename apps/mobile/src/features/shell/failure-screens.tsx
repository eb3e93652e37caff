import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorNotice, MissingState, Screen } from '../../ui';
import { useTranslate } from './translations';

/** Replaces a screen that threw while rendering; the navigation around it stays. */
export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen title={useTranslate()('screenFailed')}>
      <ErrorNotice error={error} onRetry={retry} />
    </Screen>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title={useTranslate()('notFound')}>
      <MissingState />
    </Screen>
  );
}
