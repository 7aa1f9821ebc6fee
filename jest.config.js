const { availableParallelism } = require('node:os');

// Jest runs CommonJS, so packages that ship only ES modules or Flow must be compiled too.
const ES_MODULE_PACKAGES = [
  'any-ascii',
  'async-mutex',
  'collapse-white-space',
  'cookie',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'fastify-type-provider-zod',
  'franc',
  'get-port',
  'htmlparser2',
  'n-gram',
  'n2words',
  'nanoid',
  'npyjs',
  'trigram-utils',
];
const REACT_NATIVE_PACKAGES = [
  '@?react-native[^/]*',
  '@?expo[^/]*',
  '@react-navigation',
  '@sentry',
  '@shopify',
  'standard-navigation',
];

function allPackagesBut(names) {
  return [`^(?!.*/node_modules/(${names.join('|')})/).*/node_modules/`];
}

const swc = ['@swc/jest', { jsc: { target: 'es2022' } }];

const underNode = {
  // Looking a global up through Jest's sandbox is slow, and the number crunching does it often.
  sandboxInjectedGlobals: ['Math'],
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  transform: { '\\.m?[jt]s$': swc },
  transformIgnorePatterns: allPackagesBut(ES_MODULE_PACKAGES),
  roots: ['<rootDir>/test'],
};

module.exports = {
  // Jest would leave one core of two idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120_000,
  projects: [
    {
      ...underNode,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(server|e2e)/'],
    },
    { ...underNode, displayName: 'server', testMatch: ['<rootDir>/test/server/**/*.test.ts'] },
    {
      ...underNode,
      displayName: 'journeys',
      globalSetup: '<rootDir>/test/e2e/support/buildVoice.js',
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      globalSetup: '<rootDir>/test/support/startScreensBackend.js',
      testEnvironment: '<rootDir>/test/support/screensEnvironment.js',
      setupFilesAfterEnv: ['<rootDir>/test/support/screensSetup.js'],
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.tsx'],
      // Babel takes many seconds over these packages' tables.
      transform: { [`/node_modules/(${ES_MODULE_PACKAGES.join('|')})/.*js$`]: swc },
      resolver: 'react-native-worklets/jest/resolver',
      transformIgnorePatterns: allPackagesBut([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
    },
  ],
};
