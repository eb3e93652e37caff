import { computePace, getMonthKey, toCalendarDate, type CalendarDate } from '@libreta/domain';
import { format } from 'date-fns/format';
import { formatNumber } from '../../i18n';

export function formatKilometers(distanceM: number): string {
  return formatNumber(Math.round(distanceM) / 1_000, 2);
}

export function formatDistance(distanceM: number): string {
  return `${formatKilometers(distanceM)}\u00A0km`;
}

/** Returns `m:ss`, or `h:mm:ss` from one hour on. */
export function formatDuration(durationS: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(durationS / 3_600);
  const minutes = Math.floor(durationS / 60) % 60;
  const seconds = padDigits(Math.floor(durationS) % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns `53 min` or `1 h 5 min`, which cannot be mistaken for a time of day or a pace beside it. */
export function formatRoundedDuration(durationS: number): string {
  const minuteCount = Math.max(1, Math.round(durationS / 60));
  const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
  return [hours > 0 && `${hours}\u00A0h`, minutes > 0 && `${minutes}\u00A0min`].filter(Boolean).join('\u00A0');
}

export function formatPace(distanceM: number, durationS: number): string {
  // Rounded like a stored walk, so that the pace does not change on saving.
  const secondsPerKilometer = computePace(Math.round(distanceM), Math.floor(durationS));
  return secondsPerKilometer === null ? '–' : `${formatDuration(secondsPerKilometer)}\u00A0/km`;
}

export function formatTimeOfDay(timestamp: string): string {
  return format(new Date(timestamp), 'HH:mm');
}

export function getWalkDate({ startedAt }: { startedAt: string }): CalendarDate {
  return toCalendarDate(new Date(startedAt));
}

export function getWalkMonth(walk: { startedAt: string }): string {
  return getMonthKey(getWalkDate(walk));
}
