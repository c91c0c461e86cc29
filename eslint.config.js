const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const SHIPPED_FILES = [
  'apps/mobile/index.ts',
  'apps/mobile/{src,modules}/**/*.{ts,tsx}',
  'packages/{ui,content}/src/**/*.{ts,tsx}',
  'packages/artwork/src/*.ts',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/test/**/*.{js,ts,tsx}'];

// Node and TypeScript accept these, so neither a test nor the type check would catch them.
const HERMES_MESSAGE = 'Hermes does not have it.';
const MISSING_METHODS = [
  'toSorted',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
  'symmetricDifference',
  'difference',
];
const MISSING_MEMBERS = [
  'Intl.Segmenter',
  'Intl.RelativeTimeFormat',
  'Intl.PluralRules',
  'Intl.ListFormat',
  'Intl.DisplayNames',
  'Intl.supportedValuesOf',
  'Object.groupBy',
  'Map.groupBy',
  'Array.fromAsync',
];
const MISSING_SYNTAX = [
  // Set operations. zod has functions of the same names.
  "CallExpression[callee.property.name=/^(union|intersection)$/][callee.object.name!='z']",
  // Iterator helpers, as in map.values().filter().
  "CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!='Object']",
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'apps/mobile/dev/public/', 'apps/mobile/{ios,android}/'] },
  expoConfig,
  { rules: { 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    // The type check covers the names that dependencies export, and parsing them again triples the lint time.
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: '.', from: ['./apps/mobile/dev', './apps/mobile/test'] }] },
      ],
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'localStorage', 'navigator', 'crypto', 'Iterator', '__DEV__'],
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'phosphor-react-native',
          allowTypeImports: true,
          message: 'Import each icon from phosphor-react-native/src/icons/: the index adds 6 MB.',
        },
        { name: 'date-fns', message: 'Import each function by its own path.' },
        { name: 'zod', message: 'Import zod/v3, which is 600 kB smaller.' },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...MISSING_MEMBERS.map((member) => member.split('.')).map(([object, property]) => ({
          object,
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': ['error', ...MISSING_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE }))],
    },
  },
  {
    // These tables defer a module's evaluation until its first use.
    files: ['apps/mobile/src/bootstrap/screens.ts', '**/*.loaders.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
