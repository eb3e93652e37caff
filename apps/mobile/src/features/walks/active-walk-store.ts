import {
  addFixToWalk,
  createActiveWalk,
  getElapsedMs,
  listSampleIndexes,
  MAX_PREVIEW_POINT_COUNT,
  sampleRoute,
  splitIntoChunks,
  type ActiveWalk,
  type LocationFix,
  type WalkPoint,
} from '@libreta/domain';
import { inArray, type SQL } from 'drizzle-orm';
import { activeWalk, activeWalkPoints, type LocalDatabase, type Reader, type Transaction } from '../../database';
import { writeRecords, type Replica } from '../../sync';

const MAX_LIVE_POINT_COUNT = 600;
/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const MAX_INSERT_ROW_COUNT = 1_000;

export async function readActiveWalk(reader: Reader): Promise<ActiveWalk | null> {
  const [walk] = await reader.select().from(activeWalk);
  return walk ?? null;
}

async function readPoints(reader: Reader, condition?: SQL): Promise<WalkPoint[]> {
  const rows = await reader.select().from(activeWalkPoints).where(condition).orderBy(activeWalkPoints.pointIndex);
  return rows.map(({ lat, lng, t, segmentIndex }, index) =>
    segmentIndex === rows[index - 1]?.segmentIndex ? { lat, lng, t } : { lat, lng, t, isSegmentStart: true },
  );
}

/** Reads a bounded sample of the route by primary key, so its cost does not grow with the walk. */
export async function readLiveRoute(reader: Reader): Promise<WalkPoint[]> {
  const pointCount = (await readActiveWalk(reader))?.pointCount ?? 0;
  return readPoints(reader, inArray(activeWalkPoints.pointIndex, listSampleIndexes(pointCount, MAX_LIVE_POINT_COUNT)));
}

/** Does nothing when a walk is already in progress. */
export function startWalk({ database, getDeviceNowMs }: Replica, id: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (await readActiveWalk(transaction)) return;
    await transaction.insert(activeWalk).values(createActiveWalk(id, getDeviceNowMs()));
  });
}

export function updateActiveWalk(
  { database, getDeviceNowMs }: Replica,
  applyTransition: (walk: ActiveWalk, nowMs: number) => ActiveWalk,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const walk = await readActiveWalk(transaction);
    if (walk) await transaction.update(activeWalk).set(applyTransition(walk, getDeviceNowMs()));
  });
}

/** Stores the points that `fixes` add, with the filter's state. Resolves to whether a walk is still recording. */
export async function applyFixes(transaction: Transaction, fixes: readonly LocationFix[]): Promise<boolean> {
  let walk = await readActiveWalk(transaction);
  if (!walk?.interval) return false;
  const rows: (typeof activeWalkPoints.$inferInsert)[] = [];
  for (const fix of fixes) {
    const step = addFixToWalk(walk, fix);
    for (const [offset, { lat, lng, t }] of step.addedPoints.entries()) {
      rows.push({ pointIndex: walk.pointCount + offset, segmentIndex: step.walk.segmentCount - 1, lat, lng, t });
    }
    walk = step.walk;
  }
  for (const chunk of splitIntoChunks(rows, MAX_INSERT_ROW_COUNT)) {
    await transaction.insert(activeWalkPoints).values(chunk);
  }
  await transaction.update(activeWalk).set(walk);
  return walk.interval !== null;
}

/** Runs `applyFixes` in a transaction of its own. */
export function recordFixes(database: LocalDatabase, fixes: readonly LocationFix[]): Promise<boolean> {
  return database.runTransaction((transaction) => applyFixes(transaction, fixes));
}

async function clearActiveWalk(transaction: Transaction): Promise<void> {
  await transaction.delete(activeWalkPoints);
  await transaction.delete(activeWalk);
}

export function discardWalk({ database }: Replica): Promise<void> {
  return database.runTransaction(clearActiveWalk);
}

/** Turns the walk in progress into a synced record, atomically. Resolves to its id, or null when there is none. */
export function finishWalk(replica: Replica): Promise<string | null> {
  return writeRecords(replica, async (writer) => {
    const walk = await readActiveWalk(writer.transaction);
    if (!walk) return null;
    const nowMs = replica.getDeviceNowMs();
    const elapsedMs = getElapsedMs(walk, nowMs);
    const points = await readPoints(writer.transaction);
    // A walk that was left paused or closed ended when it last moved, not when the user pressed Stop.
    const endedAtMs = Math.max(points.at(-1)?.t ?? 0, walk.startedAtMs + elapsedMs);
    await writer.saveRecords('walks', [
      {
        id: walk.id,
        startedAt: new Date(walk.startedAtMs).toISOString(),
        endedAt: new Date(endedAtMs).toISOString(),
        distanceM: Math.round(walk.distanceM),
        durationS: Math.floor(elapsedMs / 1_000),
        previewPoints: sampleRoute(points, MAX_PREVIEW_POINT_COUNT),
        points,
      },
    ]);
    await clearActiveWalk(writer.transaction);
    return walk.id;
  });
}
