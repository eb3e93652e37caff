import type { ReactNode } from 'react';
import { useToday } from '../../state';
import { ErrorNotice, getLinkProps, ListGroup, Section, type Action } from '../../ui';
import { useDueTasks } from './queries';
import { TaskRow } from './task-row';
import { useTranslate } from './translations';

/** Today's first open tasks, overdue ones included. It draws nothing when there are none. */
export function DueTasksSection({ title, action }: { title: string; action: Action }): ReactNode {
  const { data: tasks, error, refetch } = useDueTasks(useToday());
  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (!tasks?.length) return null;
  return (
    <Section title={title} action={action}>
      <ListGroup>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </ListGroup>
    </Section>
  );
}

export function TodayTasks(): ReactNode {
  const t = useTranslate();
  return <DueTasksSection title={t('forToday')} action={{ label: t('seeAll'), ...getLinkProps('/tasks?view=day') }} />;
}
