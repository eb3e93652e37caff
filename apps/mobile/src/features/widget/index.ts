export { useTasksWidget } from './use-tasks-widget';
