export { listDueTasks } from './read-tasks';
export { EditTaskScreen, NewTaskScreen } from './task-form';
export { TaskRow } from './task-row';
export { TasksScreen } from './tasks-screen';
export { TodayTasks } from './today-tasks';
