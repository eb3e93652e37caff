import { getDateInTimeZone, type CalendarDate } from '@libreta/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { translate } from './translations';

const STORAGE_KEY = 'libreta.widgetSnapshot';

export interface WidgetTask {
  title: string;
  color: string;
  detail: string | null;
  isOverdue: boolean;
}

export interface WidgetDay {
  title: string;
  /** Present when there are no `tasks`. */
  message?: string;
  tasks: WidgetTask[];
}

/** Everything that the headless widget handler reads. Texts are already in the user's language. */
export interface WidgetSnapshot {
  timeZone: string;
  days: Record<CalendarDate, WidgetDay>;
  /** Shown on a date that `days` does not cover. */
  expiredMessage: string;
}

/** Resolves to null while no user is signed in. */
export async function readWidgetSnapshot(): Promise<WidgetSnapshot | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as WidgetSnapshot) : null;
}

export function writeWidgetSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
  return snapshot ? AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot)) : AsyncStorage.removeItem(STORAGE_KEY);
}

export function selectWidgetDay(snapshot: WidgetSnapshot | null, nowMs: number): WidgetDay {
  const day = snapshot?.days[getDateInTimeZone(nowMs, snapshot.timeZone)];
  return day ?? { title: 'Libreta', message: snapshot?.expiredMessage ?? translate('signedOut'), tasks: [] };
}
