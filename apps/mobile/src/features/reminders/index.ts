export { ReminderPermissionNotice } from './permission-notice';
export { useReminders } from './use-reminders';
