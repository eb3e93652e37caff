import { getDateInTimeZone } from '@libreta/domain';
import { useCallback, type ReactNode } from 'react';
import { useDateFormatter } from '../../i18n';
import { usePreferences, useToday } from '../../state';
import { EmptyState, PagedList } from '../../ui';
import { useCompletedTaskPages } from './queries';
import type { ListedTask } from './read-tasks';
import { TaskRow } from './task-row';
import { useTranslate } from './translations';

export function HistoryView(): ReactNode {
  const t = useTranslate();
  const { formatDay } = useDateFormatter();
  const today = useToday();
  const { timeZone } = usePreferences();
  const getCompletionDate = useCallback(
    ({ completedAt, date }: ListedTask) => (completedAt ? getDateInTimeZone(Date.parse(completedAt), timeZone) : date),
    [timeZone],
  );
  return (
    <PagedList
      query={useCompletedTaskPages()}
      renderRow={(task) => <TaskRow hasActions task={task} />}
      getSectionKey={getCompletionDate}
      formatSectionTitle={(date) => formatDay(date, today, 'long')}
      emptyState={
        <EmptyState icon="checkmark-done-outline" title={t('emptyHistoryTitle')} message={t('emptyHistoryMessage')} />
      }
    />
  );
}
