import { EPOCH_TIMESTAMP, projectOccurrences, type DateRange, type Task } from '@libreta/domain';
import { sql } from 'drizzle-orm';
import { tasks, type Reader } from '../../database';

/** Contains the condition of the partial index `tasks_open_series` literally, which SQLite requires in order to use it. */
const IS_OPEN_OCCURRENCE = sql`deleted = 0 and status = 'open' and repeat <> 'none'`;

/** A reopened task keeps a successor that the user has changed, and its series continues from there. */
const HAS_NO_SUCCESSOR = sql`not exists (
  select 1 from tasks as successor
  where successor.previous_task_id = tasks.id and successor.updated_at > ${EPOCH_TIMESTAMP}
)`;

/** Returns the occurrences in `range` that follow the latest stored one of each repeating task. */
export async function listProjectedTasks(reader: Reader, range: DateRange): Promise<Task[]> {
  const latestOccurrences = await reader
    .select()
    .from(tasks)
    .where(sql`${IS_OPEN_OCCURRENCE} and ${HAS_NO_SUCCESSOR}`);
  return latestOccurrences.flatMap((task) => projectOccurrences(task, range));
}
