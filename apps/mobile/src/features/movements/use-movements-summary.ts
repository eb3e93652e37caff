import { useMovementSums } from './queries';
import type { MovementFilter } from './movement-filter';
import { useMovementCountFormatter } from './use-movement-count-formatter';

/** Returns the number of movements that match `filter`, in words. */
export function useMovementsSummary(filter: MovementFilter = {}): string | undefined {
  const formatMovementCount = useMovementCountFormatter();
  const count = useMovementSums(filter).data?.reduce((total, sum) => total + sum.movementCount, 0);
  return count === undefined ? undefined : formatMovementCount(count);
}
