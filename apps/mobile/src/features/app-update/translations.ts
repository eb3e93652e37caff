import { defineTranslations } from '../../i18n';

export const { useTranslate } = defineTranslations('appUpdate', {
  en: { message: 'A new version of Libreta is ready.', update: 'Update' },
  es: { message: 'Hay una versión nueva de Libreta.', update: 'Actualizar' },
});
