import { defineTranslations } from '../../i18n';

export const { useTranslate } = defineTranslations('deleteAccount', {
  en: {
    deleteAccount: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your movements, debts, tasks, notes, walks and meals are deleted from your account and from this device, and from your other devices when they next connect. In your groups you stay as a guest with your name, and no balance changes. This cannot be undone.',
    confirm: 'Delete everything',
  },
  es: {
    deleteAccount: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Tus movimientos, deudas, tareas, notas, caminatas y comidas se borran de tu cuenta y de este dispositivo, y de tus otros dispositivos cuando se conecten. En tus grupos queda tu nombre, sin cuenta, y ningún saldo cambia. No se puede deshacer.',
    confirm: 'Eliminar todo',
  },
});
