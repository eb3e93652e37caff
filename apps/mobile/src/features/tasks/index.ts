export { listDueTasks } from './read-tasks';
export { EditTaskScreen, NewTaskScreen } from './task-form';
export { TasksScreen } from './tasks-screen';
export { TodayTasks } from './today-tasks';
