import { dateField, type CalendarDate } from '@libreta/domain';
import { useLocalSearchParams } from 'expo-router';
import { useToday } from '../../state';

/** Returns the route's `date`, or today when it is absent or invalid. */
export function useDateParam(): CalendarDate {
  const today = useToday();
  const { date } = useLocalSearchParams();
  return typeof date === 'string' && dateField.isValidSync(date) ? date : today;
}
