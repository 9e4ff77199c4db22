const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const FOLDERS = [
  'rules',
  'constants',
  'i18n',
  'assets',
  'services',
  'device',
  'hooks',
  'components',
  'app',
  'dev',
  'test',
  'server',
];
const APP_FOLDERS = FOLDERS.slice(0, FOLDERS.indexOf('dev'));

const BANNED_EVERYWHERE = [
  {
    regex: '^\\.\\./',
    message: 'Import from "@/…", so that imports between folders can be checked.',
  },
  {
    regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
    message: 'Import each part by its own path: the barrel bloats the bundle.',
  },
];
const FRAMEWORKS = {
  regex: '^(react|expo|@expo|@react-|nativewind|zustand$)',
  message: 'This folder stays free of React and Expo.',
};

/** Lets `folder` import only itself and `values`, plus the types of `types`. */
function importsOf(folder, { values = [], types = [], pure = false, files = [`${folder}/**`] }) {
  const allowed = [folder, ...values, ...types].join('|');
  const patterns = [
    ...BANNED_EVERYWHERE,
    ...(pure ? [FRAMEWORKS] : []),
    {
      regex: `^@/(?!(${allowed})(/|$))(${FOLDERS.join('|')})(/|$)`,
      message: 'See "Folders" in docs/architecture.md.',
    },
    ...types.map((name) => ({ regex: `^@/${name}/`, allowTypeImports: true })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/build', '**/.expo', 'test-results', 'playwright-report'] },
  expo,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // tsc already checks these, and they parse every imported library again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Node and Chromium have these and Hermes does not, so no test would notice.
    files: ['index.tsx', ...APP_FOLDERS.map((folder) => `${folder}/**`), 'test/stand-ins/**'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes has none.' }],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes has none.' }],
    },
  },
  importsOf('rules', { pure: true }),
  importsOf('constants', { types: ['rules'] }),
  importsOf('i18n', { types: ['rules'] }),
  importsOf('assets', { types: ['rules'] }),
  importsOf('services', { values: ['rules'], pure: true }),
  importsOf('device', { values: ['services/ports', 'assets'] }),
  importsOf('hooks', { values: ['services', 'rules', 'constants', 'i18n'] }),
  importsOf('components', {
    values: ['hooks', 'rules', 'constants', 'i18n', 'assets'],
    types: ['services'],
  }),
  importsOf('app', { values: APP_FOLDERS.filter((folder) => folder !== 'device') }),
  importsOf('app', { values: APP_FOLDERS, files: ['index.tsx'] }),
  importsOf('dev', { values: [...APP_FOLDERS, 'test/stand-ins'] }),
  {
    files: ['server/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(@|\\.\\.(/\\.\\.)*)/(${APP_FOLDERS.join('|')})/`,
              message: "The server uses none of the app's code.",
            },
          ],
        },
      ],
    },
  },
]);
