const expoPreset = require('jest-expo/jest-preset')

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' }
const [transformer, babelOptions] = expoPreset.transform['\\.[jt]sx?$']
// Jest's module system has no `import()`, which the app uses to load code on first use.
const babel = [
  transformer,
  { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
]

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      // Rules, stores and the server run under plain Node.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': babel },
      moduleNameMapper,
    },
    {
      // Screens and native adapters run against React Native's own modules.
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['**/__tests__/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      transform: { '\\.[jt]sx?$': babel },
      moduleNameMapper,
    },
  ],
}
