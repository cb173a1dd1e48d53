const {compilerOptions} = require('./tsconfig.json');

const testFiles = ['**/*.test.ts', '**/*.test.tsx'];

const appImports = {
  group: [...Object.keys(compilerOptions.paths), '../**/src/**', '**/App'],
  message: 'core and server must not import the app.',
};
const serverImports = {
  group: ['@bladetime/server', '**/server/**'],
  message: 'core and the app must not import the server.',
};
const devImports = {
  group: ['**/dev/**', '**/e2e/**', '**/bench/**'],
  message: 'Only tests and benchmarks may import dev/.',
};
const coreInternalImports = {
  group: ['@bladetime/core/*', '**/core/src/**'],
  message: 'Import core through @bladetime/core.',
};
const runtimeImports = {
  group: ['react', 'react-*', '@react-*/*', 'node:*', 'axios', 'zustand'],
  message: 'core is pure TypeScript: no React and no I/O.',
};
const nativeOnlyImports = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@services/native/*',
    'react-native-background-timer',
    'react-native-get-random-values',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-notify-kit',
    'react-native-share',
  ],
  message: 'Only src/services/native/ may import a native-only library.',
};
const dataLayerImports = {
  group: [
    '@api/*',
    '@db/*',
    '@hooks/*',
    '@reminders/*',
    '@screens/*',
    '@store/*',
    '@sync/*',
  ],
  message: 'Components are presentational: pass data and actions as props.',
};

const globalTranslatorImport = {
  group: ['i18next'],
  importNames: ['t'],
  message:
    'The global i18next instance has no strings: import t from @i18n/i18n.',
};

const appBoundaries = [
  serverImports,
  devImports,
  coreInternalImports,
  globalTranslatorImport,
];

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: testFiles,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'output/', 'coverage/', '!.*.js'],
  rules: {
    // `void promise` marks a promise that is deliberately not awaited.
    'no-void': ['error', {allowAsStatement: true}],
    'no-duplicate-imports': 'error',
    'import/order': [
      'error',
      {
        groups: [
          ['builtin', 'external', 'internal', 'unknown'],
          'parent',
          ['sibling', 'index'],
        ],
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    restrictImports(
      ['core/**'],
      [appImports, serverImports, devImports, runtimeImports],
    ),
    restrictImports(
      ['server/**'],
      [appImports, devImports, coreInternalImports],
    ),
    restrictImports(
      ['App.tsx', 'src/**'],
      [...appBoundaries, nativeOnlyImports],
    ),
    restrictImports(
      ['src/components/**'],
      [...appBoundaries, nativeOnlyImports, dataLayerImports],
    ),
    restrictImports(['./index.js', 'src/services/native/**'], appBoundaries),
    {
      files: ['core/**'],
      excludedFiles: testFiles,
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message:
              'core must not read the clock: take the date as a parameter.',
          },
        ],
      },
    },
  ],
};
