import { defineTranslations } from '../../i18n';

export const { useTranslate } = defineTranslations('shell', {
  en: {
    navigation: 'Main navigation',
    skipNavigation: 'Skip to content',
    record: 'Record',
    recordAnything: 'Record something else',
    more: 'More',
    moreWithSyncProblem: 'More. Sync needs attention',
    notFound: 'Page not found',
    screenFailed: 'This screen failed',
  },
  es: {
    navigation: 'Navegación principal',
    skipNavigation: 'Ir al contenido',
    record: 'Registrar',
    recordAnything: 'Registrar otra cosa',
    more: 'Más',
    moreWithSyncProblem: 'Más. La sincronización requiere atención',
    notFound: 'Página no encontrada',
    screenFailed: 'Falló esta pantalla',
  },
});
