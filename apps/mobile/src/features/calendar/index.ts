export { CalendarRevokedBanner } from './calendar-revoked-banner';
export { CalendarSettingsRow } from './calendar-settings-row';
export { CalendarSyncRow } from './calendar-sync-row';
