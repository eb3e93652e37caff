import { addDaysToDate, getDateInTimeZone, getReminderEpochMs, type Debt, type Task } from '@libreta/domain';
import { and, eq, gte, isNotNull } from 'drizzle-orm';
import { debts, isLive, tasks, type Reader } from '../../database';
import { listProjectedTasks } from '../task-series';

/** iOS keeps only the 64 earliest scheduled notifications. */
const MAX_REMINDER_COUNT = 64;

/** Android delivers an inexact alarm up to an hour late; a reminder stays listed that long, so it is not cancelled. */
const MAX_DELIVERY_DELAY_MS = 3_600_000;

/** Bounded, so that daily tasks leave room among the 64 for later single reminders. */
const PROJECTED_DAY_COUNT = 7;

export type Reminder = { triggerEpochMs: number } & (
  { task: Pick<Task, 'id' | 'title' | 'date' | 'time'> } | { debt: Debt }
);

/** Returns the earliest reminders of open timed tasks, their next occurrences and open debts, in order of time. */
export async function listReminders(reader: Reader, nowMs: number, timeZone: string): Promise<Reminder[]> {
  const startMs = nowMs - MAX_DELIVERY_DELAY_MS;
  const startDate = getDateInTimeZone(startMs, timeZone);
  const isOpenTimedTask = and(isLive(tasks), eq(tasks.status, 'open'), isNotNull(tasks.time));
  const isOpenDebt = and(isLive(debts), eq(debts.status, 'open'));

  // Rows of `startDate` may be in the past, so they do not count towards the limits.
  const taskRows = await reader
    .select({ id: tasks.id, title: tasks.title, date: tasks.date, time: tasks.time })
    .from(tasks)
    .where(and(isOpenTimedTask, gte(tasks.date, startDate)))
    .orderBy(tasks.date, tasks.time)
    .limit(MAX_REMINDER_COUNT + (await reader.$count(tasks, and(isOpenTimedTask, eq(tasks.date, startDate)))));
  const endDate = addDaysToDate(startDate, PROJECTED_DAY_COUNT);
  const projectedTasks = (await listProjectedTasks(reader, { startDate, endDate })).filter(({ time }) => time);
  const debtRows = await reader
    .select()
    .from(debts)
    .where(and(isOpenDebt, gte(debts.dueDate, startDate)))
    .orderBy(debts.dueDate)
    .limit(MAX_REMINDER_COUNT + (await reader.$count(debts, and(isOpenDebt, eq(debts.dueDate, startDate)))));

  return [
    ...[...taskRows, ...projectedTasks].map((task) => ({
      task,
      triggerEpochMs: getReminderEpochMs(task.date, task.time, timeZone),
    })),
    ...debtRows.flatMap((debt) =>
      debt.dueDate ? { debt, triggerEpochMs: getReminderEpochMs(debt.dueDate, null, timeZone) } : [],
    ),
  ]
    .filter(({ triggerEpochMs }) => triggerEpochMs > startMs)
    .sort((first, second) => first.triggerEpochMs - second.triggerEpochMs)
    .slice(0, MAX_REMINDER_COUNT);
}
