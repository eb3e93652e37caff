import {
  getElapsedMs,
  getRecordingStatus,
  hasReachedPointLimit,
  MAX_WALK_POINT_COUNT,
  pauseWalk,
  resumeWalk,
  type ActiveWalk,
  type RecordingStatus,
  type WalkPoint,
} from '@libreta/domain';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatNumber, useCommonTranslate } from '../../i18n';
import type { LocationProblem } from '../../platform/location.types';
import { useAccount } from '../../state';
import { askChoice, Button, Notice, Row, runAction, useFontScale, type ColorToken } from '../../ui';
import { discardWalk, finishWalk, readActiveWalk, updateActiveWalk } from './active-walk-store';
import { LocationProblemCard } from './location-problem-card';
import { RouteMap } from './map/route-map';
import { useLiveRoute } from './queries';
import { useTranslate } from './translations';
import { useFixQueue } from './use-fix-queue';
import type { LocationAccessState } from './use-location-access';
import { WalkStats } from './walk-stats';

const NO_POINTS: WalkPoint[] = [];
/** The header, the numbers and the buttons. The map takes the rest of the window, which puts the buttons by the thumb. */
const SURROUNDING_HEIGHT = 350;
const MAP_HEIGHTS = { min: 200, max: 560 };
const STATUS_COLORS: Record<RecordingStatus, ColorToken> = {
  recording: 'success',
  paused: 'textSecondary',
  waiting: 'warning',
  approximate: 'warning',
};

interface LiveWalkProps {
  walk: ActiveWalk;
  location: LocationAccessState;
}

function useNowMs(): number {
  const { getDeviceNowMs } = useAccount();
  const [nowMs, setNowMs] = useState(getDeviceNowMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(getDeviceNowMs()), 1_000);
    return () => clearInterval(timer);
  }, [getDeviceNowMs]);
  return nowMs;
}

function useMapHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - top - bottom - SURROUNDING_HEIGHT * useFontScale();
  return Math.round(Math.min(Math.max(freeHeight, MAP_HEIGHTS.min), MAP_HEIGHTS.max));
}

function findProblem({ access, problem }: LocationAccessState, status: RecordingStatus): LocationProblem | undefined {
  if (problem) return problem;
  if (status === 'approximate') return status;
  // A one-time permission expires when the app is closed in the middle of a walk.
  return access === 'undetermined' && status === 'waiting' ? 'denied' : undefined;
}

function WalkControls({ walk, location }: LiveWalkProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const queue = useFixQueue();
  const pauseRecording = (): void =>
    runAction(() => queue.flushFixes().then(() => updateActiveWalk(account, pauseWalk)));
  const resumeRecording = (): void =>
    runAction(async () => (await location.requestAccess()) && updateActiveWalk(account, resumeWalk));
  const askToSaveEmptyWalk = (): Promise<'save' | 'discard' | null> =>
    askChoice({
      title: t('noDistanceTitle'),
      message: t('noRoute'),
      choices: [
        { value: 'save', label: t('saveAnyway') },
        { value: 'discard', label: tCommon('discard'), isDestructive: true },
      ],
    });
  const stopRecording = async (): Promise<void> => {
    await queue.flushFixes();
    const storedWalk = await readActiveWalk(account.database.reader);
    const choice = storedWalk?.pointCount === 0 ? await askToSaveEmptyWalk() : 'save';
    if (choice === 'discard') await discardWalk(account);
    const walkId = choice === 'save' && (await finishWalk(account));
    if (walkId) router.push(`/walks/${walkId}`);
  };

  const toggleProps = walk.interval
    ? ({ label: t('pause'), icon: 'pause', onPress: pauseRecording } as const)
    : ({ label: t('resume'), icon: 'play', onPress: resumeRecording } as const);
  return (
    <Row gap="md" isWrapping>
      {!hasReachedPointLimit(walk) && <Button {...toggleProps} containerStyle={styles.control} />}
      <Button
        containerStyle={styles.control}
        label={t('stop')}
        icon="stop"
        variant="secondary"
        onPress={() => runAction(stopRecording)}
      />
    </Row>
  );
}

export function LiveWalk({ walk, location }: LiveWalkProps): ReactNode {
  const t = useTranslate();
  const nowMs = useNowMs();
  const status = getRecordingStatus(walk, nowMs);
  const problem = findProblem(location, status);
  const points = useLiveRoute().data;
  const mapHeight = useMapHeight();
  const isWaiting = status === 'waiting' || status === 'approximate';
  return (
    <>
      {hasReachedPointLimit(walk) && (
        <Notice tone="warning" message={t('pointLimit', { limit: formatNumber(MAX_WALK_POINT_COUNT) })} />
      )}
      <WalkStats
        testID="live-distance"
        caption={t(isWaiting ? 'waiting' : status)}
        captionColor={STATUS_COLORS[status]}
        distanceM={walk.distanceM}
        durationS={getElapsedMs(walk, nowMs) / 1_000}
      />
      {problem ? (
        <LocationProblemCard problem={problem} requestAccess={location.requestAccess} />
      ) : (
        <RouteMap
          isLive
          points={walk.pointCount > 0 && points ? points : NO_POINTS}
          height={mapHeight}
          emptyText={t(isWaiting ? 'waitingHint' : 'routeHint')}
        />
      )}
      <WalkControls walk={walk} location={location} />
    </>
  );
}

const styles = StyleSheet.create({ control: { flexGrow: 1, flexBasis: 132 } });
