export { listProjectedTasks } from './read-projected-tasks';
