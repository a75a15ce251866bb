const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SHIPPED = ['index.ts', '{app,src,domain,functions/src}/**'];
const TESTS = ['test/**', '**/*.test.*'];

const LAYERS = ['components', 'hooks', 'services', 'sync', 'store', 'api'];
const layer = (name) => [`@/src/${name}`, `@/src/${name}/**`, `../**/${name}/**`];
const FIREBASE = ['/firebase', '/@firebase'];
const SERVER = ['@/functions/**', 'firebase-admin', 'firebase-admin/*'];
const REACT = ['react', 'react-*', 'expo', 'expo-*'];

const forbidImports = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: ['dev', 'test', 'bench'].flatMap((name) => [`@/${name}/**`, `../**/${name}/**`]),
            message: 'Nothing that ships imports dev/, test/ or bench/.',
          },
          { group, message: 'Imports run one way: see docs/architecture.md.' },
        ],
      },
    ],
  },
});

const mayImport = (files, allowed, forbidden = FIREBASE) =>
  forbidImports(files, [
    '@/app/**',
    ...LAYERS.filter((name) => !allowed.includes(name)).flatMap(layer),
    ...SERVER,
    ...forbidden,
  ]);

const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'union' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((missing) => ({ ...missing, message: 'Hermes does not have it.' }));

const MISCOMPILED = {
  selector: 'ObjectPattern:has(> RestElement) > Property[computed=true]',
  message: 'The production build drops a computed key that stands beside a rest element.',
};

module.exports = defineConfig([
  globalIgnores([
    '.cache',
    '**/.expo',
    'android',
    'ios',
    'functions/lib',
    'dev/public',
    'test-results',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // tsc resolves every import, and these rules would parse node_modules to do it again.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: SHIPPED, ignores: TESTS, rules: { 'no-console': 'error' } },
  {
    files: ['{app,src,domain}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES] },
  },
  {
    files: ['{app,src}/**'],
    ignores: [...TESTS, 'src/constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        MISCOMPILED,
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the tokens in src/constants.',
        },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Words come from src/locales.' },
        {
          selector: 'Property[key.name=/^(signDisplay|notation)$/]',
          message: 'Hermes ignores this option on iOS.',
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        MISCOMPILED,
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'The domain has no clock: take the time as an argument.',
        },
      ],
    },
  },
  mayImport(['index.ts', 'src/*'], LAYERS),
  mayImport(['app/**', 'src/components/**'], ['components', 'hooks']),
  mayImport(['src/hooks/**'], ['hooks', 'services', 'sync', 'store', 'api']),
  mayImport(['src/sync/**'], ['sync', 'store', 'api', 'services']),
  mayImport(['src/services/**'], ['services']),
  mayImport(['src/store/**'], ['store']),
  mayImport(['src/api/**'], ['api', 'services'], []),
  mayImport(['src/{constants,locales,utils}/**'], []),
  forbidImports(['domain/**'], ['@/src/**', '@/app/**', ...REACT, ...FIREBASE, ...SERVER]),
  forbidImports(['functions/src/**'], ['@/src/**', '@/app/**', ...REACT, ...FIREBASE]),
]);
