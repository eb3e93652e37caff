import { registerTasksWidget } from '../features/widget/widget-updates';

// The system can run these handlers without mounting the app, so every entry imports this module.
registerTasksWidget();
