import { useToday } from '../../state';
import { useWalkPhase, useWeekTotals } from './queries';
import { useTranslate } from './translations';
import { formatDistance } from './walk-format';

export function useWalksSummary(): string | undefined {
  const t = useTranslate();
  const phase = useWalkPhase().data;
  const totals = useWeekTotals(useToday()).data;
  if (phase === 'recording') return t('inProgress');
  if (phase === 'paused') return t('paused');
  return totals && t('weekSummary', { distance: formatDistance(totals.distanceM) });
}
