import { addDaysToDate, type CalendarDate } from '@libreta/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { useDateFormatter } from '../../i18n';
import { useAccount, useToday } from '../../state';
import { Chip, EmptyState, PagedList, PeriodStepper, Row, runAction } from '../../ui';
import { useDayTaskPages } from './queries';
import type { ListedTask } from './read-tasks';
import { rescheduleOverdueTasks } from './task-actions';
import { TaskRow } from './task-row';
import { useTranslate } from './translations';

/** From this many on, overdue tasks push today's off the screen, so they can be hidden. */
const COLLAPSIBLE_OVERDUE_COUNT = 6;

type SectionKey = 'overdueSection' | 'openSection' | 'projectedSection' | 'doneSection';

function getSectionKey(task: ListedTask, today: CalendarDate): SectionKey {
  if (task.isProjected) return 'projectedSection';
  return task.status === 'open' && task.date < today ? 'overdueSection' : `${task.status}Section`;
}

interface DayViewProps {
  date: CalendarDate;
  quickAddField: ReactNode;
  onChangeDate: (date: CalendarDate) => void;
}

export function DayView({ date, quickAddField, onChangeDate }: DayViewProps): ReactNode {
  const t = useTranslate();
  const { formatDayTitle } = useDateFormatter();
  const account = useAccount();
  const today = useToday();
  const isToday = date === today;
  const [isOverdueHidden, setIsOverdueHidden] = useState(false);
  const query = useDayTaskPages({ date, today, includesOverdue: isToday && !isOverdueHidden });
  const overdueCount = query.data?.filter((task) => task.date < today).length ?? 0;

  const header = (
    <>
      <PeriodStepper
        title={formatDayTitle(date, today)}
        previousLabel={t('previousDay')}
        nextLabel={t('nextDay')}
        onStep={(offset) => onChangeDate(addDaysToDate(date, offset))}
      />
      {quickAddField}
      {isToday && (isOverdueHidden || overdueCount > 0) && (
        <Row isWrapping gap="sm">
          {overdueCount > 0 && (
            <Chip
              icon="today-outline"
              label={t('moveOverdueToToday')}
              onPress={() => runAction(() => rescheduleOverdueTasks(account))}
            />
          )}
          {(isOverdueHidden || overdueCount >= COLLAPSIBLE_OVERDUE_COUNT) && (
            <Chip
              icon={isOverdueHidden ? 'eye-outline' : 'eye-off-outline'}
              label={t(isOverdueHidden ? 'showOverdue' : 'hideOverdue')}
              onPress={() => setIsOverdueHidden(!isOverdueHidden)}
            />
          )}
        </Row>
      )}
    </>
  );
  return (
    <PagedList
      query={query}
      header={header}
      renderRow={(task) => <TaskRow hasActions task={task} />}
      getSectionKey={useCallback((task: ListedTask) => getSectionKey(task, today), [today])}
      formatSectionTitle={(sectionKey) => t(sectionKey as SectionKey)}
      emptyState={<EmptyState icon="checkbox-outline" title={t('emptyDayTitle')} message={t('emptyDayMessage')} />}
    />
  );
}
