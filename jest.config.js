const expoPreset = require('jest-expo/jest-preset')

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' }
const resolver = 'react-native-worklets/jest/resolver'
const [transformer, babelOptions] = expoPreset.transform['\\.[jt]sx?$']

function babelFor(platform = 'ios') {
  const babel = [
    transformer,
    {
      ...babelOptions,
      caller: { ...babelOptions.caller, platform },
      // Jest's module system has no `import()`, which the app uses to load code on first use.
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ]
  return { '\\.[jt]sx?$': babel, '\\.mjs$': babel }
}

/** The whole app, with one platform's own files and branches. */
function phone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/app/__tests__/*.test.tsx'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setUp.ts'],
    resolver,
    transform: babelFor(platform),
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify|victory-native|d3-|internmap|'),
    ),
    moduleNameMapper,
  }
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      // Rules, stores and the server run under plain Node.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      transform: babelFor(),
      moduleNameMapper,
    },
    {
      // Native adapters run against React Native's own modules.
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['**/__tests__/**/*.test.tsx', '!**/src/app/**'],
      resolver,
      transform: babelFor(),
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
}
