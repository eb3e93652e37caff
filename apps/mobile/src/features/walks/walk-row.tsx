import { countDaysBetween, toLocalDate } from '@libreta/domain';
import type { ReactNode } from 'react';
import { capitalizeText, useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import { getLinkProps, ListRow, Text } from '../../ui';
import { RouteThumbnail } from './map/route-thumbnail';
import type { ListedWalk } from './queries';
import { formatDistance, formatPace, formatRoundedDuration, formatTimeOfDay, getWalkDate } from './walk-format';

export function WalkRow({ walk }: { walk: ListedWalk }): ReactNode {
  const { formatDate, formatDay } = useDateFormatter();
  const today = useToday();
  const date = getWalkDate(walk);
  // The section's title gives the month and the year.
  const day =
    countDaysBetween(date, today) <= 1
      ? formatDay(date, today)
      : `${capitalizeText(formatDate(date, 'weekdayShort'))} ${toLocalDate(date).getDate()}`;
  return (
    <ListRow
      testID="walk-row"
      leading={<RouteThumbnail points={walk.previewPoints} />}
      title={`${day}, ${formatTimeOfDay(walk.startedAt)}`}
      subtitle={`${formatRoundedDuration(walk.durationS)} · ${formatPace(walk.distanceM, walk.durationS)}`}
      value={
        <Text variant="heading" isTabular>
          {formatDistance(walk.distanceM)}
        </Text>
      }
      {...getLinkProps(`/walks/${walk.id}`)}
    />
  );
}
