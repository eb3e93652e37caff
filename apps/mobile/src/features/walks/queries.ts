import { toLocalDate, type CalendarDate, type Walk } from '@libreta/domain';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { and, count, desc, gte, sql } from 'drizzle-orm';
import { activeWalk, activeWalkPoints, isLive, walks } from '../../database';
import { createPage, definePagedQuery, defineQuery, defineRecordQuery } from '../../state';
import { readActiveWalk, readLiveRoute } from './active-walk-store';
import { getWalkMonth } from './walk-format';

const PAGE_SIZE = 30;

export type ListedWalk = Pick<Walk, 'id' | 'startedAt' | 'distanceM' | 'durationS' | 'previewPoints'>;

export const useStoredWalk = defineRecordQuery('walks');

export const useActiveWalk = defineQuery('activeWalk', [activeWalk], ({ database }) => readActiveWalk(database.reader));

export const useWalkPhase = defineQuery('walkPhase', [activeWalk], async ({ database }) => {
  const walk = await readActiveWalk(database.reader);
  if (!walk) return 'idle';
  return walk.interval ? 'recording' : 'paused';
});

export const useLiveRoute = defineQuery('liveRoute', [activeWalkPoints], ({ database }) =>
  readLiveRoute(database.reader),
);

export const useWalkPages = definePagedQuery(
  'walkPages',
  [walks],
  async ({ database }, _argument: void, cursor: Pick<Walk, 'startedAt' | 'id'> | null) => {
    const { id, startedAt, distanceM, durationS, previewPoints } = walks;
    const isAfterCursor = cursor ? sql`(${startedAt}, ${id}) < (${cursor.startedAt}, ${cursor.id})` : undefined;
    const rows: ListedWalk[] = await database.reader
      .select({ id, startedAt, distanceM, durationS, previewPoints })
      .from(walks)
      .where(and(isLive(walks), isAfterCursor))
      .orderBy(desc(startedAt), desc(id))
      .limit(PAGE_SIZE);
    return createPage(rows, PAGE_SIZE, (walk) => ({ startedAt: walk.startedAt, id: walk.id }));
  },
);

/** Totals of the walks that started since the Monday of `today`'s week. */
export const useWeekTotals = defineQuery('walkWeekTotals', [walks], async ({ database }, today: CalendarDate) => {
  const [totals] = await database.reader
    .select({
      walkCount: count(),
      distanceM: sql<number>`total(${walks.distanceM})`,
      durationS: sql<number>`total(${walks.durationS})`,
    })
    .from(walks)
    .where(and(isLive(walks), gte(walks.startedAt, startOfISOWeek(toLocalDate(today)).toISOString())));
  return totals ?? { walkCount: 0, distanceM: 0, durationS: 0 };
});

/** Meters by month key. It groups outside SQL, so that its months are those of the list's sections. */
export const useDistanceByMonth = defineQuery('walkDistanceByMonth', [walks], async ({ database }) => {
  const { startedAt, distanceM } = walks;
  const distanceByMonth: Record<string, number> = {};
  for (const walk of await database.reader.select({ startedAt, distanceM }).from(walks).where(isLive(walks))) {
    const month = getWalkMonth(walk);
    distanceByMonth[month] = (distanceByMonth[month] ?? 0) + walk.distanceM;
  }
  return distanceByMonth;
});
