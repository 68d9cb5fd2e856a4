const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|bench)/',
  message: 'Release code must not import dev or test code.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react($|-native)|@?expo|@react-)',
  message: 'This module must run in plain Node.',
};
const UI_IMPORTS = {
  regex: '^(\\.\\./)+(screens|components|navigation|hooks|stores|theme)(/|$)',
  message: 'Imports point from screens to services, never back.',
};
const SERVICE_IMPORTS = {
  regex: '^(\\.\\./)+services/',
  message: 'Imports point from services to db and platform, never back.',
};
const REPOSITORY_IMPORTS = {
  regex: '/db/\\w+Repository$',
  message: 'Interface code reads and writes through services.',
};
const STORAGE_IMPORTS = {
  regex: '^(\\.\\./)+(db|platform)/',
  message: 'Pure modules must not import db or platform.',
};

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const ITERATOR_HELPER_CALL =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([object.callee.object.name="Object"])[property.name=/^(map|filter|find|some|every|reduce|forEach|toArray)$/]';

const USER_TEXT_ATTRIBUTES = [
  'title',
  'subtitle',
  'label',
  'message',
  'placeholder',
  'hint',
  'aria-label',
  'accessibilityLabel',
  'accessibilityHint',
];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] } };
}

module.exports = defineConfig([
  { ignores: ['**/.expo', 'dist', 'screenshots', 'test-results', 'bench/output'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Metro evaluates a `require` on first use, which keeps large libraries and locales out of start-up.
      '@typescript-eslint/no-require-imports': 'off',
      // These rules parse every imported package, and tsc checks the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'dev/**/*.{ts,tsx}', 'modules/**/*.ts', 'scripts/**/*.ts', 'App.tsx', 'index.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    plugins: { i18next },
    rules: {
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: 'Hermes lacks this API.' })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_CALL, message: 'Hermes lacks iterator helpers.' },
      ],
      'no-restricted-globals': ['error', 'Buffer', 'WebAssembly', 'crypto', 'document', 'fetch', 'window'],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: USER_TEXT_ATTRIBUTES },
          callees: { exclude: ['t', 'formatDate'] },
        },
      ],
    },
  },
  {
    // `npm ci` at the root does not install the dependencies of bench/.
    files: ['bench/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^@pdfme/', '^better-sqlite3$', '^esbuild$'] }] },
  },
  restrictImports(['src/**', 'App.tsx', 'index.ts'], []),
  restrictImports(['src/{screens,components,navigation,hooks,stores}/**'], [REPOSITORY_IMPORTS]),
  restrictImports(['src/services/**'], [UI_IMPORTS]),
  restrictImports(['src/{db,platform}/**'], [UI_IMPORTS, SERVICE_IMPORTS]),
  restrictImports(
    ['src/{domain,roster,catalog,editing}/**', 'src/rendering/**/*.ts'],
    [UI_IMPORTS, SERVICE_IMPORTS, STORAGE_IMPORTS, FRAMEWORK_IMPORTS],
  ),
]);
