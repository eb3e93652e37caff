import { defineTranslations } from '../../i18n/i18n';

export const { useTranslate } = defineTranslations('auth', {
  en: {
    tagline: 'Your money, your days and your notes, in one place.',
    money: 'Pesos and dollars, side by side',
    groups: 'Shared expenses without the arguments',
    offline: 'Works offline and syncs by itself',
    signIn: 'Sign in with Google',
    sessionExpired: 'Your session ended. Sign in again with the same account to send what you saved on this device.',
    signInFailed: 'We could not sign you in. Check your connection and try again.',
  },
  es: {
    tagline: 'Tu plata, tus días y tus notas, en un solo lugar.',
    money: 'Pesos y dólares, lado a lado',
    groups: 'Gastos compartidos sin discusiones',
    offline: 'Anda sin conexión y se sincroniza',
    signIn: 'Ingresar con Google',
    sessionExpired:
      'Tu sesión terminó. Volvé a ingresar con la misma cuenta para enviar lo que guardaste en este dispositivo.',
    signInFailed: 'No pudimos iniciar tu sesión. Revisá la conexión y probá de nuevo.',
  },
});
