import {
  booleanField,
  createTaskDraft,
  TASK_PRIORITIES,
  TASK_REPEATS,
  taskDraftSchema,
  toSeriesDraft,
  toTaskDraft,
  type Task,
  type TaskDraft,
} from '@libreta/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { useAccount, useRecordId, useToday } from '../../state';
import { writeRecords } from '../../sync';
import {
  ColorPicker,
  Column,
  DateRow,
  FormLoader,
  FormScreen,
  ListGroup,
  SegmentedControl,
  SelectRow,
  SwitchRow,
  Text,
  TextField,
  TimeRow,
  useForm,
} from '../../ui';
import { CalendarSyncRow } from '../calendar';
import { ReminderPermissionNotice } from '../reminders';
import { saveTask, saveTaskSeries } from './mutations';
import { useStoredTask } from './queries';
import { parseTaskRouteParams, useUnderlyingDayDate } from './route-params';
import { requestTaskDeletion } from './task-actions';
import { useTranslate } from './translations';

const taskFormSchema = taskDraftSchema.shape({ appliesToSeries: booleanField });

interface TaskFormProps {
  task?: Task;
  initialDraft: TaskDraft;
  /** Opened from a projected occurrence of `task`, so `initialDraft` is the template of its series. */
  isProjected?: boolean;
}

function TaskForm({ task, initialDraft, isProjected }: TaskFormProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const today = useToday();
  const id = useRecordId(task?.id);
  const form = useForm({
    schema: taskFormSchema,
    initialValues: { ...initialDraft, appliesToSeries: false },
    onSubmit: ({ appliesToSeries, ...draft }) =>
      writeRecords(account, (writer) =>
        isProjected
          ? saveTaskSeries(writer, id, draft)
          : saveTask(writer, id, draft, appliesToSeries ? 'series' : 'occurrence'),
      ),
  });
  const { repeat, time, appliesToSeries } = form.values;
  const continuesSeries = task?.status === 'open' && repeat !== 'none' && repeat === task.repeat;

  return (
    <FormScreen
      form={form}
      title={t(isProjected ? 'editSeries' : task ? 'editTask' : 'newTask')}
      onDelete={task && (() => requestTaskDeletion(account, { ...task, ...initialDraft, isProjected }))}
    >
      <TextField label={t('titleField')} autoFocus={!task} {...form.getFieldProps('title')} />
      <TextField multiline label={t('notes')} {...form.getFieldProps('notes')} />
      <ListGroup>
        <DateRow label={isProjected ? t('nextDate') : tCommon('date')} today={today} {...form.getFieldProps('date')} />
        <TimeRow
          label={t('time')}
          emptyText={t('noTime')}
          {...form.getFieldProps('time')}
          onClear={() => form.setValues({ time: null })}
        />
        <SelectRow
          label={t('repeat')}
          icon="repeat-outline"
          options={TASK_REPEATS.map((value) => ({ value, label: t(value) }))}
          {...form.getFieldProps('repeat')}
        />
        {continuesSeries && !isProjected && (
          <SwitchRow
            label={t('applyToSeries')}
            subtitle={appliesToSeries ? undefined : t('occurrenceOnly')}
            icon="layers-outline"
            {...form.getFieldProps('appliesToSeries')}
          />
        )}
      </ListGroup>
      {time !== null && <ReminderPermissionNotice />}
      <Column gap="xs">
        <Text aria-hidden variant="footnote" color="textSecondary">
          {t('priority')}
        </Text>
        <SegmentedControl
          label={t('priority')}
          options={TASK_PRIORITIES.map((value) => ({ value, label: t(`priority${value}`) }))}
          {...form.getFieldProps('priority')}
        />
      </Column>
      <ColorPicker {...form.getFieldProps('color')} />
      <ListGroup>
        <CalendarSyncRow {...form.getFieldProps('syncCalendar')} />
      </ListGroup>
    </FormScreen>
  );
}

export function NewTaskScreen(): ReactNode {
  const today = useToday();
  const dayDate = useUnderlyingDayDate();
  const { date } = parseTaskRouteParams(useLocalSearchParams());
  return <TaskForm initialDraft={createTaskDraft(date ?? dayDate ?? today)} />;
}

export function EditTaskScreen(): ReactNode {
  const { id, scope } = useLocalSearchParams<{ id: string; scope?: string }>();
  const isProjected = scope === 'series';
  const toDraft = isProjected ? toSeriesDraft : toTaskDraft;
  return (
    <FormLoader title={useTranslate()('editTask')} query={useStoredTask(id)}>
      {(task) => <TaskForm task={task} initialDraft={toDraft(task)} isProjected={isProjected} />}
    </FormLoader>
  );
}
