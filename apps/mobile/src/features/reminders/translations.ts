import { defineTranslations } from '../../i18n';

export const { useTranslate, translate } = defineTranslations('reminders', {
  en: {
    channelName: 'Reminders',
    taskBody: 'Task for {{time}}',
    debtTitle: 'A debt is due today',
    i_owe: 'You owe {{counterpart}} {{amount}}',
    owed_to_me: '{{counterpart}} owes you {{amount}}',
    permissionDenied: 'Notifications are off, so Libreta cannot remind you.',
    openSettings: 'Open settings',
  },
  es: {
    channelName: 'Recordatorios',
    taskBody: 'Tarea de las {{time}}',
    debtTitle: 'Hoy vence una deuda',
    i_owe: 'Le debés {{amount}} a {{counterpart}}',
    owed_to_me: '{{counterpart}} te debe {{amount}}',
    permissionDenied: 'Las notificaciones están desactivadas, así que Libreta no puede avisarte.',
    openSettings: 'Abrir ajustes',
  },
});
