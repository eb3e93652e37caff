import { categories, movements } from '../../database';
import { createPage, definePagedQuery, defineQuery, defineRecordQuery } from '../../state';
import type { MovementFilter } from './movement-filter';
import { listMovements, sumMovements, type MovementCursor } from './read-movements';

const PAGE_SIZE = 100;
const RECENT_MOVEMENT_COUNT = 10;

export const useStoredMovement = defineRecordQuery('movements');

export const useRecentMovements = defineQuery('recentMovements', [movements, categories], ({ database }) =>
  listMovements(database.reader, {}, RECENT_MOVEMENT_COUNT),
);

export const useMovementPages = definePagedQuery(
  'movementPages',
  [movements, categories],
  async ({ database }, filter: MovementFilter, cursor: MovementCursor | null) =>
    createPage(
      await listMovements(database.reader, filter, PAGE_SIZE, cursor),
      PAGE_SIZE,
      ({ date, createdAt, id }) => ({ date, createdAt, id }),
    ),
);

export const useMovementSums = defineQuery(
  'movementSums',
  [movements, categories],
  ({ database }, filter: MovementFilter) => sumMovements(database.reader, filter),
);
