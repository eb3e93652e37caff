import { defineTranslations } from '../../../i18n';
import { ENGLISH_TEXTS } from './en';
import './error-texts';
import { SPANISH_TEXTS } from './es';

export const { useTranslate, translate } = defineTranslations('groups', { en: ENGLISH_TEXTS, es: SPANISH_TEXTS });
