import { number, object, type InferType } from 'yup';
import { syncRecordFields, type EntityDefinition } from '../sync/entity-definition';
import {
  booleanField,
  colorField,
  createEnumField,
  createRequiredTextField,
  createTextField,
  dateField,
  idField,
  timeOfDayField,
  timestampField,
} from '../validation/fields';

export const TASK_REPEATS = ['none', 'daily', 'weekly', 'monthly'] as const;

/** 1 is low and 3 is high. */
export const TASK_PRIORITIES = [1, 2, 3] as const;

const taskTemplateFields = {
  title: createRequiredTextField(120),
  notes: createTextField(4_000),
  time: timeOfDayField.nullable(),
  priority: number<(typeof TASK_PRIORITIES)[number]>().defined().oneOf(TASK_PRIORITIES),
  color: colorField,
  syncCalendar: booleanField,
};

/** What every occurrence of a repeating task starts from. The series' dates count from `anchorDate`. */
const taskSeriesSchema = object({ ...taskTemplateFields, anchorDate: dateField }).exact();
export type TaskSeries = InferType<typeof taskSeriesSchema>;

export const taskSchema = object({
  ...syncRecordFields,
  ...taskTemplateFields,
  date: dateField,
  repeat: createEnumField(TASK_REPEATS),
  status: createEnumField(['open', 'done']),
  completedAt: timestampField.nullable(),
  calendarEventId: createTextField(1_024).nullable(),
  series: taskSeriesSchema.defined().nullable(),
  /** The series date of this occurrence; it differs from `date` once the task is moved. */
  occurrenceDate: dateField.nullable(),
  previousTaskId: idField.nullable(),
  /** Set on the tombstone of an occurrence that was deleted while its series goes on. */
  skippedAt: timestampField.nullable(),
  /** The day of `completedAt` or `skippedAt` in the user's zone at that moment. */
  closedDate: dateField.nullable(),
});
export type Task = InferType<typeof taskSchema>;

export const taskDefinition = {
  schema: taskSchema,
  defaults: {
    notes: '',
    time: null,
    syncCalendar: false,
    completedAt: null,
    calendarEventId: null,
    series: null,
    occurrenceDate: null,
    previousTaskId: null,
    skippedAt: null,
    closedDate: null,
  },
  serverOwnedFields: ['calendarEventId'],
} satisfies EntityDefinition<Task>;
