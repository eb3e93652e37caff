import { dateField, type CalendarDate } from '@libreta/domain';
import { useNavigationState } from 'expo-router/react-navigation';

export const TASK_VIEWS = ['day', 'calendar', 'history'] as const;
export type TaskView = (typeof TASK_VIEWS)[number];

interface TaskRouteParams {
  view: TaskView;
  /** Absent for today, so that an open screen follows the date at midnight. */
  date?: CalendarDate;
}

/** Reads the parameters of a link; an invalid one takes its default. */
export function parseTaskRouteParams({ view, date }: { view?: unknown; date?: unknown }): TaskRouteParams {
  return {
    view: TASK_VIEWS.find((candidate) => candidate === view) ?? 'day',
    date: dateField.isValidSync(date, { strict: true }) ? date : undefined,
  };
}

/** Returns the date of the Day view directly under the calling form, so that "+" adds to the visible day. */
export function useUnderlyingDayDate(): CalendarDate | undefined {
  return useNavigationState(({ routes }) => {
    // During the form's first render, `routes` does not include the form yet.
    const tabsState = routes.findLast(({ name }) => !name.startsWith('(forms)/'))?.state;
    const tabRoute = tabsState?.routes[tabsState.index ?? 0];
    if (tabRoute?.name !== 'tasks') return undefined;
    const { view, date } = parseTaskRouteParams(tabRoute.params ?? {});
    return view === 'day' ? date : undefined;
  });
}
