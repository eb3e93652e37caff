import { defineTranslations } from '../../i18n';

export const { useTranslate } = defineTranslations('shell', {
  en: {
    navigation: 'Main navigation',
    record: 'Record',
    recordAnything: 'Record something else',
    more: 'More',
    notFound: 'Page not found',
    screenFailed: 'This screen failed',
  },
  es: {
    navigation: 'Navegación principal',
    record: 'Registrar',
    recordAnything: 'Registrar otra cosa',
    more: 'Más',
    notFound: 'Página no encontrada',
    screenFailed: 'Falló esta pantalla',
  },
});
