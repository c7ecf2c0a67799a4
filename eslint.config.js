import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const generatedFiles = [
  '**/dist',
  '**/.expo',
  'test-results',
  'app/public/*.mjs',
  'app/src/data/api-types.d.ts',
];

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

const globalsMissingFromPhones = [
  'crypto',
  'document',
  'history',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
].map((name) => ({ name, message: 'Only a browser provides this. Add a member to the Device.' }));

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
  globalIgnores(generatedFiles),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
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
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['app/src/device/browser/**'],
    rules: { 'no-restricted-globals': ['error', ...globalsMissingFromPhones] },
  },
  { files: ['app/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    // These files have no type annotations and are in no TypeScript project. Their globals vary by runner.
    files: [...testFiles, '**/*.{js,cjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { 'no-undef': 'off' },
  },
  {
    files: ['test/browser/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'waitForTimeout', message: 'Wait for a condition, not for a duration.' },
      ],
    },
  },
);
