import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTranslate, useDateFormatter } from '../../i18n';
import { useAccount, useToday } from '../../state';
import {
  getLinkProps,
  Icon,
  ListRow,
  MIN_TARGET_SIZE,
  RADII,
  runAction,
  SwipeRow,
  Text,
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
      ignoresDoubleTap
      role="checkbox"
      aria-checked={isDone}
      aria-label={task.title}
      style={styles.leading}
      onPress={() => runAction(() => toggleTaskStatus(account, task, today))}
    >
      <Icon name={isDone ? 'checkmark-circle' : 'ellipse-outline'} size={26} colorValue={useRecordColor(task.color)} />
    </Touchable>
  );
}

function RepeatIcon({ task }: { task: ListedTask }): ReactNode {
  return (
    <View style={styles.leading}>
      <Icon name="repeat-outline" size={24} colorValue={useRecordColor(task.color)} />
    </View>
  );
}

interface TaskRowProps {
  task: ListedTask;
  /** Adds the swipe actions. */
  hasActions?: boolean;
  /** Shows the date of a task that is not overdue too. */
  hasDate?: boolean;
}

export function TaskRow({ task, hasActions, hasDate }: TaskRowProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatDay, formatInlineDay } = useDateFormatter();
  const account = useAccount();
  const today = useToday();
  const isOpen = task.status === 'open';
  const isOverdue = isOpen && task.date < today;
  const details = [
    hasDate && !isOverdue && formatDay(task.date, today),
    t(`priorityDetail${task.priority}`),
    task.time,
    task.repeat !== 'none' && t(task.repeat),
    task.notes.trim() !== '' && t('hasNotes'),
  ];
  const rowProps = {
    testID: 'task-row',
    title: task.title,
    titleColor: isOpen ? 'textPrimary' : 'textTertiary',
    subtitle: (
      <>
        {isOverdue && (
          <Text variant="footnote" color="danger">
            {`${t('overdueSince', { day: formatInlineDay(task.date, today) })} · `}
          </Text>
        )}
        {details.filter(Boolean).join(' · ')}
      </>
    ),
    leadingControl: task.isProjected ? <RepeatIcon task={task} /> : <TaskCheckbox task={task} />,
    ...getLinkProps(`/tasks/${task.id}${task.isProjected ? '?scope=series' : ''}`),
  } as const;
  if (!hasActions || task.isProjected) return <ListRow {...rowProps} />;

  const postponeAction: SwipeAction = {
    icon: 'arrow-forward-circle-outline',
    label: t('moveToTomorrow'),
    shortLabel: tCommon('tomorrow'),
    onPress: () => runAction(() => postponeTask(account, task.id)),
  };
  const deleteAction: SwipeAction = {
    icon: 'trash-outline',
    label: tCommon('delete'),
    isDestructive: true,
    onPress: () => runAction(() => requestTaskDeletion(account, task)),
  };
  const canPostpone = isOpen && task.date <= today;
  return (
    <SwipeRow key={task.id} {...rowProps} actions={canPostpone ? [postponeAction, deleteAction] : [deleteAction]} />
  );
}

const styles = StyleSheet.create({
  leading: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
