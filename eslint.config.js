import { readdirSync } from 'node:fs';
import javascript from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP_SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'benchmarks/**'];
const EXTENSIONS = ['.ts', '.tsx', '.js', '.json'];

/** Each layer may import only from the layers after it. */
const APP_LAYERS = ['root', 'features', 'state', 'ui', 'sync', 'database', 'i18n', 'platform'];

const layerZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `${APP_SOURCE}/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map((upperLayer) => `${APP_SOURCE}/${upperLayer}`),
  })),
  ...readdirSync(`${import.meta.dirname}/${APP_SOURCE}/features`).map((feature, _, features) => ({
    target: `${APP_SOURCE}/features/${feature}`,
    from: `${APP_SOURCE}/features`,
    except: [feature, ...features.map((otherFeature) => `${otherFeature}/index.ts`)],
    message: 'A feature uses another only through its index.ts.',
  })),
  { target: 'packages', from: ['apps', 'server', 'dev', 'test'] },
  { target: 'server', from: ['apps', 'dev', 'test'] },
  { target: 'apps', from: ['server', 'dev', 'test'] },
];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const hermesGaps = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['NumberFormat', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((gap) => ({ ...gap, message: HERMES_MESSAGE }));

const unbundledImports = ['date-fns', 'date-fns/locale', 'date-fns-tz', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Metro does not tree-shake; import the single module.',
}));

const LITERAL_WORD = '[value=/[a-z]{2}/][value!=/^\\s*(Libreta|kcal|km)\\s*$/]';
const untranslatedTexts = [
  `JSXText${LITERAL_WORD}`,
  `JSXAttribute[name.name=/(label|title|message|placeholder|text)$/i] > Literal${LITERAL_WORD}`,
].map((selector) => ({ selector, message: 'Text that users see comes from defineTranslations.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/android', '**/ios', '**/expo-env.d.ts', 'test-results']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,dev}/**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{apps,packages,server}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/ignore': ['node_modules', '\\.json$'],
      'import-x/resolver-next': [createNodeResolver({ extensions: EXTENSIONS })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layerZones }],
    },
  },
  {
    files: ['{apps,packages,server,dev}/**/*.{ts,tsx,mts}'],
    // Drizzle infers each table's types from its column builders.
    ignores: [...TEST_FILES, '**/{columns,tables}.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['{apps,dev}/**/*.{ts,tsx}'], ignores: TEST_FILES, extends: [reactHooks.configs.flat.recommended] },
  {
    files: [`${APP_SOURCE}/**`, 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...hermesGaps],
      'no-restricted-imports': ['error', { paths: unbundledImports }],
      'no-restricted-syntax': ['error', ...untranslatedTexts],
    },
  },
  {
    files: ['packages/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: unbundledImports,
          patterns: [{ regex: '^(node:|react|expo|drizzle)', message: 'The domain package does no I/O.' }],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Time is a parameter in the domain package.',
        },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, and Jest mocks load with require.
  { files: TEST_FILES, rules: { 'no-empty-pattern': 'off', '@typescript-eslint/no-require-imports': 'off' } },
);
