const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const SHIPPED_FILES = ['index.tsx', 'app/**', 'components/**', 'src/**'];

/** The directories of `src/services`, lowest first. Each may import only those before it. */
const SERVICE_DIRECTORIES = [
  ...['scheduling', 'math', 'theme', 'drawing', 'formatting', 'storage', 'constants'],
  ...['editor', 'expression', 'typesetting', 'text'],
  'analysis',
  ...['variables', 'settings', 'workspace', 'history', 'memory', 'purchase'],
  ...['keypad', 'plot', 'export'],
  ...['stores', 'device'],
];

/** The same for `components`. */
const COMPONENT_DIRECTORIES = [
  ...['ui', 'lists', 'result', 'editor'],
  ...['keypad', 'solve', 'sliders', 'variables'],
  ...['themes', 'settings', 'constants', 'history', 'memory'],
  ...['export', 'plot', 'calculator'],
];

function createOrderZones(parentDirectory, directories) {
  const paths = directories.map((directory) => `${parentDirectory}/${directory}`);
  return paths.slice(0, -1).map((target, index) => ({ target, from: paths.slice(index + 1) }));
}

/** Each zone forbids files under `target` to import files under `from`. */
const LAYER_ZONES = [
  { target: './components', from: './app' },
  { target: './src/context', from: ['./app', './components'] },
  { target: './src/services', from: ['./app', './components', './src/context'] },
  {
    target: ['./app/**', './components/**', './src/*.tsx', './src/context/**'],
    from: './src/services/device',
  },
  ...createOrderZones('./src/services', SERVICE_DIRECTORIES),
  ...createOrderZones('./components', COMPONENT_DIRECTORIES),
  {
    target: ['./index.tsx', './app', './components', './src'],
    from: ['./dev', './tests', './benchmarks', './scripts'],
  },
];

const REACT_AND_NATIVE_MODULES = [
  'react',
  'react-native',
  'react-native-*',
  '!react-native-uuid',
  '@react-native*/*',
  '@gorhom/*',
  'expo',
  'expo-*',
  '@expo/*',
];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'test-results', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // fast-check's documented usage is `import fc from 'fast-check'` with `fc.assert`.
  { files: TEST_FILES, rules: { 'import/no-named-as-default-member': 'off' } },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
      ],
      'no-eval': 'error',
      'no-new-func': 'error',
    },
  },
  {
    files: ['src/services/**'],
    ignores: ['src/services/device/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': ['error', { patterns: REACT_AND_NATIVE_MODULES }],
    },
  },
]);
