import './plural-rules';
import type { Language } from '@libreta/domain';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { formatNumber } from './numbers';

/** Spanish or English, whichever the device lists first. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'es' || code === 'en') ?? 'es';
}

const i18n = createInstance();
// React renders text as text, so interpolated values need no escaping.
void i18n.init({ lng: getDeviceLanguage(), resources: {}, initAsync: false, interpolation: { escapeValue: false } });

export function getLanguage(): Language {
  return i18n.language as Language;
}

export function setLanguage(language: Language): void {
  if (language !== getLanguage()) void i18n.changeLanguage(language);
}

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

type Translate<Key extends string> = (key: Key, values?: Record<string, string | number>) => string;

export interface Translations<Key extends string> {
  useTranslate: () => Translate<Key>;
  /** For code outside React; it uses the language that is current at the call. */
  translate: Translate<Key>;
}

/**
 * Registers a feature's texts. Both languages must have the same keys. Plurals end in `_one` and `_other`, and the
 * integer `{{count}}` is written with the device's digit grouping.
 */
export function defineTranslations<Key extends string>(
  namespace: string,
  texts: { en: Record<Key, string>; es: Record<NoInfer<Key>, string> },
): Translations<WithoutPluralSuffix<Key>> {
  // Spanish has a `many` form for whole millions, which reads like `other` when the count is written in digits.
  const manyForms = Object.entries(texts.es).map(([key, text]) => [key.replace(/_other$/, '_many'), text] as const);
  i18n.addResourceBundle('es', namespace, { ...Object.fromEntries(manyForms), ...texts.es });
  i18n.addResourceBundle('en', namespace, texts.en);

  const createTranslate =
    (lng: Language): Translate<string> =>
    (key, values) => {
      const count = typeof values?.count === 'number' ? values.count : undefined;
      const replace = count === undefined ? values : { ...values, count: formatNumber(count) };
      return i18n.t(key, { lng, ns: namespace, count, replace });
    };
  const translateFunctions = { es: createTranslate('es'), en: createTranslate('en') };
  return {
    useTranslate: () => translateFunctions[useLanguage()],
    translate: (key, values) => translateFunctions[getLanguage()](key, values),
  };
}

/** Registers the texts of error codes, which `translateError` then finds whichever feature declared them. */
export function defineErrorTexts<Code extends string>(texts: {
  en: Record<Code, string>;
  es: Record<NoInfer<Code>, string>;
}): void {
  defineTranslations('errors', texts);
}

/** Returns the text for the `code` of `error`; an error without a known code gets the general one. */
export function translateError(error: unknown): string {
  const { code, limit } = (error ?? {}) as { code?: unknown; limit?: number };
  const limitText = typeof limit === 'number' ? formatNumber(limit, Number.isInteger(limit) ? 0 : 1) : undefined;
  return i18n.t([typeof code === 'string' ? code : 'unexpected', 'unexpected'], { ns: 'errors', limit: limitText });
}
