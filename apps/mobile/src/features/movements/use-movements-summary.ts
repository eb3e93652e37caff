import { formatNumber } from '../../i18n';
import { useMovementSums } from './queries';
import type { MovementFilter } from './movement-filter';
import { useTranslate } from './translations';

/** Returns the number of movements that match `filter`, in words. */
export function useMovementsSummary(filter: MovementFilter = {}): string | undefined {
  const t = useTranslate();
  const count = useMovementSums(filter).data?.reduce((total, sum) => total + sum.movementCount, 0);
  return count === undefined ? undefined : t('matchCount', { count, formattedCount: formatNumber(count) });
}
