export { ReminderPermissionNotice } from './permission-notice';
export { useReminderNavigation, useReminders } from './use-reminders';
