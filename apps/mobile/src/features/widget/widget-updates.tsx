import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetRepresentation } from 'react-native-android-widget';
import { TasksWidget } from './tasks-widget';
import { readWidgetSnapshot, selectWidgetDay, writeWidgetSnapshot, type WidgetSnapshot } from './widget-snapshot';

/** The widget's `name` in the app config. */
const WIDGET_NAME = 'Tasks';

const RENDERING_ACTIONS = ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'];

function renderSnapshot(snapshot: WidgetSnapshot | null): WidgetRepresentation {
  const day = selectWidgetDay(snapshot, Date.now());
  return { light: <TasksWidget day={day} colorScheme="light" />, dark: <TasksWidget day={day} colorScheme="dark" /> };
}

/** Stores `snapshot`, or removes the stored one for null, and redraws every placed widget. */
export async function updateWidget(snapshot: WidgetSnapshot | null): Promise<void> {
  await writeWidgetSnapshot(snapshot);
  await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => renderSnapshot(snapshot) });
}

/** Android runs the handler without mounting the app, so this must be called at the entry's module scope. */
export function registerTasksWidget(): void {
  registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
    if (RENDERING_ACTIONS.includes(widgetAction)) renderWidget(renderSnapshot(await readWidgetSnapshot()));
  });
}
