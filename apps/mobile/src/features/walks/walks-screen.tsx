import { getMonthKey } from '@libreta/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { capitalizeText, useDateFormatter } from '../../i18n';
import { useAccount, useToday } from '../../state';
import { Button, EmptyState, ListRow, PagedList, QueryView, runAction, Screen, Text } from '../../ui';
import { startWalk } from './active-walk-store';
import { LiveWalk } from './live-walk';
import { LocationProblemCard } from './location-problem-card';
import { RouteThumbnail } from './map/route-thumbnail';
import { useActiveWalk, useWalkPages, useWalkPhase, useWeekTotals, type ListedWalk } from './queries';
import { useTranslate } from './translations';
import { useLocationAccess, type LocationAccessState } from './use-location-access';
import { formatDistance, formatDuration, formatPace, formatTimeOfDay, getWalkDate } from './walk-format';
import { WalkStats } from './walk-stats';

function WeekOverview({ problem, requestAccess }: LocationAccessState): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const startRecording = async (): Promise<unknown> => (await requestAccess()) && startWalk(account, randomUUID());
  return (
    <>
      <QueryView query={useWeekTotals(useToday())}>
        {({ walkCount, ...totals }) => (
          <WalkStats {...totals} testID="week-distance" caption={t('weekCaption', { count: walkCount })} />
        )}
      </QueryView>
      {problem ? (
        <LocationProblemCard problem={problem} requestAccess={requestAccess} />
      ) : (
        <Button label={t('start')} icon="play" onPress={() => runAction(startRecording)} />
      )}
    </>
  );
}

/** Holds the queries that change with every fix, so that the history below does not render with them. */
function RecorderPanel(): ReactNode {
  const location = useLocationAccess();
  return (
    <QueryView query={useActiveWalk()}>
      {(walk) => (walk ? <LiveWalk walk={walk} location={location} /> : <WeekOverview {...location} />)}
    </QueryView>
  );
}

function NoWalksState(): ReactNode {
  const t = useTranslate();
  if (useWalkPhase().data !== 'idle') return null;
  return <EmptyState icon="walk-outline" title={t('emptyTitle')} message={t('emptyMessage')} />;
}

function WalkRow({ walk }: { walk: ListedWalk }): ReactNode {
  const day = useDateFormatter().formatDay(getWalkDate(walk), useToday());
  return (
    <ListRow
      testID="walk-row"
      role="link"
      leading={<RouteThumbnail points={walk.previewPoints} />}
      title={`${day}, ${formatTimeOfDay(walk.startedAt)}`}
      subtitle={`${formatDuration(walk.durationS)} · ${formatPace(walk.distanceM, walk.durationS)}`}
      value={
        <Text variant="heading" isTabular>
          {formatDistance(walk.distanceM)}
        </Text>
      }
      onPress={() => router.push(`/walks/${walk.id}`)}
    />
  );
}

function getWalkMonth(walk: ListedWalk): string {
  return getMonthKey(getWalkDate(walk));
}

export function WalksScreen(): ReactNode {
  const { formatDate } = useDateFormatter();
  return (
    <Screen title={useTranslate()('title')} level="section" isScrollable={false}>
      <PagedList
        query={useWalkPages()}
        header={<RecorderPanel />}
        renderRow={(walk) => <WalkRow walk={walk} />}
        getSectionKey={getWalkMonth}
        formatSectionTitle={(month) => capitalizeText(formatDate(`${month}-01`, 'monthYear'))}
        emptyState={<NoWalksState />}
      />
    </Screen>
  );
}
