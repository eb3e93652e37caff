import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { TasksWidget } from './tasks-widget';
import { readWidgetSnapshot, selectWidgetDay, writeWidgetSnapshot, type WidgetSnapshot } from './widget-snapshot';

/** The widget's `name` in the app config. */
const WIDGET_NAME = 'Tasks';

const RENDERING_ACTIONS = ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'];

function renderSnapshot(snapshot: WidgetSnapshot | null, { height }: WidgetInfo): WidgetRepresentation {
  const props = { day: selectWidgetDay(snapshot, Date.now()), heightDp: height };
  return { light: <TasksWidget {...props} colorScheme="light" />, dark: <TasksWidget {...props} colorScheme="dark" /> };
}

/** Stores `snapshot`, or removes the stored one for null, and redraws every placed widget. */
export async function updateWidget(snapshot: WidgetSnapshot | null): Promise<void> {
  await writeWidgetSnapshot(snapshot);
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo),
  });
}

/** Android runs the handler without mounting the app, so this must be called at the entry's module scope. */
export function registerTasksWidget(): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (!RENDERING_ACTIONS.includes(widgetAction)) return;
    renderWidget(renderSnapshot(await readWidgetSnapshot(), widgetInfo));
  });
}
