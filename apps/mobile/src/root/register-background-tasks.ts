import { deviceSqliteStorage } from '../database/sqlite-storage';
import { createHeadlessRecorder } from '../features/walks/headless-recorder';
import { registerTasksWidget } from '../features/widget/widget-updates';
import { defineLocationTask, deviceLocation } from '../platform/location';
import { deviceSessionStorage } from '../platform/session-storage';

// The system can run these handlers without mounting the app, so every entry imports this module.
registerTasksWidget();
defineLocationTask(
  createHeadlessRecorder(
    { sessionStorage: deviceSessionStorage, sqliteStorage: deviceSqliteStorage },
    deviceLocation.stopUpdates,
  ),
);
