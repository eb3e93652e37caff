import { formatGpx, type Walk } from '@libreta/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommonTranslate, useDateFormatter } from '../../i18n';
import { shareFile } from '../../platform/files';
import { useAccount, useToday } from '../../state';
import { Button, confirmDestructiveAction, goBack, MissingState, QueryView, runAction, Screen } from '../../ui';
import { RouteMap } from './map/route-map';
import { deleteWalk } from './mutations';
import { useStoredWalk } from './queries';
import { useTranslate } from './translations';
import { formatTimeOfDay, getWalkDate } from './walk-format';
import { WalkStats } from './walk-stats';

const MAP_HEIGHT = 360;

function exportWalk(walk: Walk): Promise<void> {
  return shareFile({
    name: `libreta-${getWalkDate(walk)}-${formatTimeOfDay(walk.startedAt).replace(':', '')}.gpx`,
    mimeType: 'application/gpx+xml',
    content: formatGpx(walk),
  });
}

function WalkDetail({ walk }: { walk: Walk }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const day = useDateFormatter().formatDay(getWalkDate(walk), useToday(), 'long');
  const confirmAndDelete = async (): Promise<void> => {
    if (!(await confirmDestructiveAction({ title: t('deleteTitle'), message: t('deleteMessage') }))) return;
    await deleteWalk(account, walk.id);
    goBack();
  };
  return (
    <>
      <WalkStats
        testID="walk-distance"
        caption={`${day} · ${formatTimeOfDay(walk.startedAt)}–${formatTimeOfDay(walk.endedAt)}`}
        distanceM={walk.distanceM}
        durationS={walk.durationS}
      />
      <RouteMap points={walk.points} height={MAP_HEIGHT} emptyText={t('noRoute')} />
      {walk.points.length > 0 && (
        <Button
          label={t('exportGpx')}
          icon="share-outline"
          variant="secondary"
          onPress={() => runAction(() => exportWalk(walk))}
        />
      )}
      <Button label={tCommon('delete')} variant="destructive" onPress={() => runAction(confirmAndDelete)} />
    </>
  );
}

export function WalkDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={useTranslate()('walk')}>
      <QueryView query={useStoredWalk(id)}>
        {(walk) => (walk ? <WalkDetail walk={walk} /> : <MissingState />)}
      </QueryView>
    </Screen>
  );
}
