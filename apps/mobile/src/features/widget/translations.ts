import { defineTranslations } from '../../i18n';

export const { translate } = defineTranslations('widget', {
  en: {
    dayTitle: 'Today · {{day}}',
    overdue: 'Overdue',
    empty: 'No tasks for today. Tap to add one.',
    expired: 'Open Libreta to update your tasks.',
    signedOut: 'Sign in to see your tasks.',
  },
  es: {
    dayTitle: 'Hoy · {{day}}',
    overdue: 'Vencida',
    empty: 'No hay tareas para hoy. Tocá para agregar una.',
    expired: 'Abrí Libreta para actualizar tus tareas.',
    signedOut: 'Iniciá sesión para ver tus tareas.',
  },
});
