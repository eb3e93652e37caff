import { createInstance } from 'i18next';
import { defineTranslations, setLanguage } from './i18n';

jest.mock('i18next', () => ({ createInstance: jest.fn(jest.requireActual('i18next').createInstance) }));

const i18n = createInstance.mock.results[0].value;
const PLACEHOLDER_PATTERN = /{{\w+}}/g;

function listTexts() {
  const fileNames = require('node:fs').readdirSync(`${__dirname}/..`, { recursive: true });
  for (const name of fileNames) if (/(translations|texts)(\/index)?\.ts$/.test(name)) jest.requireActual(`../${name}`);
  return Object.entries(i18n.getDataByLanguage('en')).flatMap(([namespace, texts]) =>
    Object.entries(texts).map(([key, en]) => ({
      key: `${namespace}.${key}`,
      en,
      es: i18n.getResource('es', namespace, key),
    })),
  );
}

describe("the app's texts", () => {
  const texts = listTexts();

  it('have the same placeholders in both languages', () => {
    // A singular form may spell its count out.
    const joinPlaceholders = (text) =>
      [...new Set(text.replaceAll('{{count}}', '').match(PLACEHOLDER_PATTERN))].sort().join();
    expect(texts.length).toBeGreaterThan(500);
    expect(texts.filter(({ en, es }) => joinPlaceholders(en) !== joinPlaceholders(es))).toEqual([]);
  });

  it('leave no English phrase in Spanish', () => {
    const isPhrase = (text) => /\p{L}{2} \p{Ll}{2}/u.test(text.replace(PLACEHOLDER_PATTERN, '0'));
    expect(texts.filter(({ en, es }) => en === es && isPhrase(en))).toEqual([]);
  });
});

it('groups the digits of a count, and picks its plural form', () => {
  const { translate } = defineTranslations('test', {
    en: { rows_one: '{{count}} row', rows_other: '{{count}} rows' },
    es: { rows_one: '{{count}} fila', rows_other: '{{count}} filas' },
  });
  setLanguage('es');
  expect([1, 50_000, 1_000_000].map((count) => translate('rows', { count }))).toEqual([
    '1 fila',
    '50.000 filas',
    '1.000.000 filas',
  ]);
});

it.each(['{{amount}}', '$t(common:save)', '$& $1', '<b>'])("leaves the user's text %s unchanged", (name) => {
  const texts = { paid: '{{name}}: {{amount}}' };
  const { translate } = defineTranslations('test', { en: texts, es: texts });
  expect(translate('paid', { name, amount: '$ 5' })).toBe(`${name}: $ 5`);
});
