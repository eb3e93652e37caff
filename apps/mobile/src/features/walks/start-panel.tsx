import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useAccount, useToday } from '../../state';
import { Button, EmptyState, QueryView, runAction } from '../../ui';
import { startWalk } from './active-walk-store';
import { LocationProblemCard } from './location-problem-card';
import { useWeekTotals } from './queries';
import { useTranslate } from './translations';
import type { LocationAccessState } from './use-location-access';
import { WalkStats } from './walk-stats';

interface StartPanelProps {
  location: LocationAccessState;
  hasHistory: boolean;
}

/** The week's totals, and the button that starts a walk or the reason why it cannot. */
export function StartPanel({ location: { problem, requestAccess }, hasHistory }: StartPanelProps): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const totalsQuery = useWeekTotals(useToday());
  const startRecording = async (): Promise<unknown> => (await requestAccess()) && startWalk(account, randomUUID());
  const startButton = <Button label={t('start')} icon="play" onPress={() => runAction(startRecording)} />;
  const problemCard = problem && <LocationProblemCard problem={problem} requestAccess={requestAccess} />;

  if (!hasHistory) {
    return (
      problemCard ?? (
        <EmptyState icon="walk-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
          {startButton}
        </EmptyState>
      )
    );
  }
  return (
    <>
      <QueryView query={totalsQuery}>
        {({ walkCount, ...totals }) => (
          <WalkStats {...totals} testID="week-distance" caption={t('weekCaption', { count: walkCount })} />
        )}
      </QueryView>
      {problemCard ?? startButton}
    </>
  );
}
