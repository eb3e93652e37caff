import { defineErrorTexts, defineTranslations } from '../../i18n';

export const { useTranslate } = defineTranslations('calendar', {
  en: {
    title: 'Google Calendar',
    syncTask: 'Sync to Google Calendar',
    waitsForConnection: 'It will appear there once you connect in Settings',
    linked: 'Connected',
    unlinked: 'Not connected',
    revoked: 'Access was removed',
    connecting: 'Connecting…',
    disconnecting: 'Disconnecting…',
    connect: 'Connect',
    reconnect: 'Reconnect',
    disconnect: 'Disconnect',
    notNow: 'Not now',
    connectTitle: 'Connect Google Calendar?',
    connectMessage: 'The tasks you choose go to a new calendar named Libreta. Your other calendars stay private.',
    disconnectTitle: 'Disconnect Google Calendar?',
    disconnectMessage: 'Your tasks stay here. The events already in Google Calendar stay there and stop updating.',
    revokedBanner: 'Libreta lost access to Google Calendar. Your tasks are safe here.',
  },
  es: {
    title: 'Google Calendar',
    syncTask: 'Sincronizar con Google Calendar',
    waitsForConnection: 'Va a aparecer cuando lo conectes en Ajustes',
    linked: 'Conectado',
    unlinked: 'Sin conectar',
    revoked: 'Se quitó el acceso',
    connecting: 'Conectando…',
    disconnecting: 'Desconectando…',
    connect: 'Conectar',
    reconnect: 'Reconectar',
    disconnect: 'Desconectar',
    notNow: 'Ahora no',
    connectTitle: '¿Conectar Google Calendar?',
    connectMessage:
      'Las tareas que elijas van a un calendario nuevo llamado Libreta. Tus otros calendarios siguen siendo privados.',
    disconnectTitle: '¿Desconectar Google Calendar?',
    disconnectMessage:
      'Tus tareas quedan acá. Los eventos que ya están en Google Calendar quedan ahí y dejan de actualizarse.',
    revokedBanner: 'Libreta perdió el acceso a Google Calendar. Tus tareas están a salvo acá.',
  },
});

defineErrorTexts({
  en: {
    calendar_code_refused: 'Google did not accept the permission. Connect again.',
    calendar_account_mismatch: 'That is another Google account. Choose the one you use to sign in to Libreta.',
    calendar_scope_missing: 'The calendar permission was left unticked. Connect again and tick it.',
    calendar_misconfigured: 'Google Calendar is not set up on this server. Your tasks are safe. Try again later.',
    google_unavailable: 'Google is not answering. Your tasks are safe. Try again in a moment.',
  },
  es: {
    calendar_code_refused: 'Google no aceptó el permiso. Conectá de nuevo.',
    calendar_account_mismatch: 'Esa es otra cuenta de Google. Elegí la que usás para ingresar a Libreta.',
    calendar_scope_missing: 'El permiso del calendario quedó sin marcar. Conectá de nuevo y marcalo.',
    calendar_misconfigured:
      'Google Calendar no está configurado en este servidor. Tus tareas están a salvo. Probá más tarde.',
    google_unavailable: 'Google no responde. Tus tareas están a salvo. Probá de nuevo en un rato.',
  },
});
