/** A browser has no home-screen widget. This sibling keeps the widget library out of the web bundle. */
export function useTasksWidget(): void {}
