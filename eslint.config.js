const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const DOMAIN = ['books', 'voices', 'speech', 'playback', 'plan', 'outreach'];

// Imports run one way: a layer may use the ones after it, never the ones before.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks'],
  ['services'],
  DOMAIN,
  ['db', 'api', 'stores'],
  ['types', 'utils'],
];

const inSource = (names) => names.map((name) => `./src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSource(layer),
    from: inSource(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run one way; see docs/architecture.md.',
  })),
  {
    target: inSource(LAYERS.slice(3).flat()),
    from: inSource(['components', 'theme']),
    message: 'Only screens and navigation draw.',
  },
  {
    target: inSource(['components', 'theme']),
    from: inSource(LAYERS.slice(0, -1).flat()),
    message: 'Components take props and call callbacks.',
  },
  {
    target: ['./App.tsx', ...inSource([...LAYERS.flat(), 'components', 'theme'])],
    from: ['./src/device', './modules'],
    message: 'Only entry points import adapters.',
  },
  {
    target: ['./index.ts', './App.tsx', './src', './modules', './server/src'],
    from: ['./dev', './test', './scripts'],
    message: 'Nothing shipped imports tooling.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '.data', 'dist', 'android', 'ios', 'dev/phone/{android,ios}']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'WebAssembly', 'document', 'window'],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'DisplayNames', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks it.' },
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { property: 'throwIfAborted', message: "React Native's AbortSignal lacks it." },
      ],
    },
  },
  {
    files: LAYERS.slice(3)
      .flat()
      .map((name) => `src/${name}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|onnxruntime|node:)',
              allowTypeImports: true,
              message: 'This code runs on the phone, in tests and under Node alike.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/playback/**', 'src/speech/**', 'src/plan/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name=/^set(Timeout|Interval)$/]',
          message: 'Android freezes JS timers on a locked phone.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
