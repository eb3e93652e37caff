import { addDaysToDate } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTranslate, useDateFormatter } from '../../i18n';
import { useAccount, useToday } from '../../state';
import {
  Icon,
  ListRow,
  MIN_TARGET_SIZE,
  RADII,
  runAction,
  SwipeRow,
  Touchable,
  useRecordColor,
  type SwipeAction,
} from '../../ui';
import type { ListedTask } from './read-tasks';
import { postponeTask, requestTaskDeletion, toggleTaskStatus } from './task-actions';
import { useTranslate } from './translations';

function TaskCheckbox({ task }: { task: ListedTask }): ReactNode {
  const account = useAccount();
  const today = useToday();
  const isDone = task.status === 'done';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={task.title}
      style={styles.checkbox}
      onPress={() => runAction(() => toggleTaskStatus(account, task, today))}
    >
      <Icon name={isDone ? 'checkmark-circle' : 'ellipse-outline'} size={26} colorValue={useRecordColor(task.color)} />
    </Touchable>
  );
}

interface TaskRowProps {
  task: ListedTask;
  /** Adds the swipe actions. */
  hasActions?: boolean;
}

export function TaskRow({ task, hasActions }: TaskRowProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatDay } = useDateFormatter();
  const account = useAccount();
  const today = useToday();
  const isOpen = task.status === 'open';
  const isOverdue = isOpen && task.date < today;
  const details = [
    isOverdue && t('overdueSince', { day: formatDay(task.date, today) }),
    t(`priorityDetail${task.priority}`),
    task.time,
    task.repeat !== 'none' && t(task.repeat),
  ];
  const rowProps = {
    testID: 'task-row',
    title: task.title,
    titleColor: isOpen ? 'textPrimary' : 'textTertiary',
    subtitle: details.filter(Boolean).join(' · '),
    subtitleColor: isOverdue ? 'danger' : 'textSecondary',
    leadingControl: <TaskCheckbox task={task} />,
    onPress: () => router.navigate(`/tasks/${task.id}`),
  } as const;
  if (!hasActions) return <ListRow {...rowProps} />;

  const postponeAction: SwipeAction = {
    icon: 'arrow-forward-circle-outline',
    label: t('moveToTomorrow'),
    shortLabel: tCommon('tomorrow'),
    onPress: () => runAction(() => postponeTask(account, task)),
  };
  const deleteAction: SwipeAction = {
    icon: 'trash-outline',
    label: tCommon('delete'),
    isDestructive: true,
    onPress: () => runAction(() => requestTaskDeletion(account, task)),
  };
  const canPostpone = isOpen && task.date !== addDaysToDate(today, 1);
  return (
    <SwipeRow key={task.id} {...rowProps} actions={canPostpone ? [postponeAction, deleteAction] : [deleteAction]} />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
