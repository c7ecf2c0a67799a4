import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const testFiles = ['test/**', '**/*.test.ts'];

// Node and browsers implement these, so only a phone would reveal their use.
const propertiesMissingFromHermes = [
  { property: 'toSorted', message: 'Hermes lacks toSorted. Sort a copy.' },
  { property: 'formatRange', message: 'Hermes lacks formatRange. Use core/time/format.' },
  { property: 'formatToParts', message: 'formatToParts is unreliable on Hermes for iOS.' },
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property, message: `Hermes lacks Intl.${property}.` }),
  ),
  ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
    property,
    message: 'The result depends on the device time zone and Hermes cannot parse it. Use core/time/format.',
  })),
];

const noEnvironmentBranches = {
  selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
  message: 'Production code has no development branches. Inject the dependency from dev/.',
};

const noSystemClock = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
  message: 'core/ reads no clock. Take `now` as a parameter.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'app/src/data/api-types.d.ts', 'app/public/*.mjs']),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['{app,core,server}/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', noEnvironmentBranches] },
  },
  {
    files: ['core/**/*.ts'],
    rules: { 'no-restricted-syntax': ['error', noEnvironmentBranches, noSystemClock] },
  },
  {
    files: ['{app,core}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-properties': ['error', ...propertiesMissingFromHermes],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['dayjs/plugin/timezone*'], message: 'It fails on Hermes. Use core/time/london.' },
          ],
        },
      ],
    },
  },
  { files: ['app/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: [...testFiles, '**/*.{js,cjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { 'no-undef': 'off' },
  },
);
