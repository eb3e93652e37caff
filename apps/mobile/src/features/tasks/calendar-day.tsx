import type { CalendarDate } from '@libreta/domain';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../i18n';
import { defineStyles, RADII, Row, SPACING, Text, Touchable, useRecordColor, type TouchableProps } from '../../ui';
import type { CalendarTask } from './read-tasks';
import { useTranslate } from './translations';

const MAX_DOT_COUNT = 4;
const MAX_LINE_COUNT = 3;
const DOT_SIZE = 6;

/** Filled for an open task and hollow for a completed one. */
function TaskDot({ task }: { task: CalendarTask }): ReactNode {
  const color = useRecordColor(task.color);
  const fillStyle = task.status === 'open' && { backgroundColor: color };
  return <View testID="task-dot" style={[useStyles().dot, { borderColor: color }, fillStyle]} />;
}

function TaskDots({ tasks }: { tasks: CalendarTask[] }): ReactNode {
  const tasksByDot = new Map(tasks.map((task) => [task.status + task.color, task]));
  return (
    <Row style={useStyles().dots}>
      {[...tasksByDot].slice(0, MAX_DOT_COUNT).map(([key, task]) => (
        <TaskDot key={key} task={task} />
      ))}
    </Row>
  );
}

function TaskTitles({ tasks }: { tasks: CalendarTask[] }): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const titleCount = tasks.length > MAX_LINE_COUNT ? MAX_LINE_COUNT - 1 : tasks.length;
  return (
    <View style={styles.titles}>
      {tasks.slice(0, titleCount).map((task, index) => (
        <Row key={index} gap="xs">
          <TaskDot task={task} />
          <Text
            variant="caption"
            color={task.status === 'open' ? 'textPrimary' : 'textTertiary'}
            numberOfLines={1}
            style={styles.title}
          >
            {task.title}
          </Text>
        </Row>
      ))}
      {tasks.length > titleCount && (
        <Text variant="caption" color="textSecondary">
          {t('moreCount', { count: tasks.length - titleCount })}
        </Text>
      )}
    </View>
  );
}

interface CalendarDayProps extends TouchableProps {
  date: CalendarDate;
  isToday: boolean;
  /** Lists titles in place of dots. */
  hasTitles: boolean;
  tasks?: CalendarTask[];
  ref: Ref<View>;
}

export function CalendarDay({ date, isToday, hasTitles, tasks = [], ...touchableProps }: CalendarDayProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const openCount = tasks.filter(({ status }) => status === 'open').length;
  const doneCount = tasks.length - openCount;
  const labelParts = [
    formatDate(date, 'full'),
    openCount > 0 && t('openCount', { count: openCount }),
    doneCount > 0 && t('doneCount', { count: doneCount }),
  ];
  return (
    <Touchable
      {...touchableProps}
      testID={`calendar-day-${date}`}
      aria-current={isToday ? 'date' : undefined}
      feedback="tint"
      style={[styles.day, hasTitles && styles.largeDay, isToday && styles.today]}
    >
      {/* A label on the button itself would hide the titles from assistive technology. */}
      <View role="img" aria-label={labelParts.filter(Boolean).join(', ')}>
        <Text
          isTabular
          variant="secondary"
          weight={isToday ? 'bold' : 'regular'}
          color={isToday ? 'brandText' : 'textPrimary'}
          maxFontSizeMultiplier={1.6}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      {hasTitles ? <TaskTitles tasks={tasks} /> : <TaskDots tasks={tasks} />}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  day: { minHeight: 46, gap: 2, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
  largeDay: { minHeight: 84, justifyContent: 'flex-start', padding: 6 },
  today: { backgroundColor: colors.brandTint },
  dots: { height: DOT_SIZE, gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 1, borderRadius: RADII.pill },
  titles: { alignSelf: 'stretch' },
  title: { flex: 1, marginRight: -SPACING.xs },
}));
