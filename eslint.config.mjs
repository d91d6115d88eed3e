import expo from 'eslint-config-expo/flat.js'
import prettier from 'eslint-plugin-prettier/recommended'
import unusedImports from 'eslint-plugin-unused-imports'
import { defineConfig, globalIgnores } from 'eslint/config'

const TESTS = ['**/__tests__/**', 'test/**']

const STAND_INS = {
  regex: '^(\\.\\.?/)+(dev|test)(/|$)|^@/\\.\\.|^kinweigh-dev',
  message: 'Production code takes stand-ins from its entry point.',
}

function forbidImports(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [STAND_INS, ...patterns] },
      ],
    },
  }
}

function layers(...names) {
  return {
    group: names.map((name) => `@/${name}/*`),
    message: 'This layer sits above the current one: see docs/architecture.md.',
  }
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  prettier,
  {
    plugins: { 'unused-imports': unusedImports },
    rules: {
      'unused-imports/no-unused-imports': 'error',
      // TypeScript and Jest already catch these, without parsing every dependency.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  forbidImports(['index.ts', 'src/**']),
  forbidImports(['src/lib/**'], layers('stores', 'hooks', 'components', 'app')),
  forbidImports(['src/stores/**'], layers('hooks', 'components', 'app')),
  forbidImports(['src/hooks/**'], layers('components', 'app')),
  forbidImports(['src/components/**'], layers('app')),
  forbidImports(['server/**'], {
    group: ['@/*'],
    message: 'The server imports only itself.',
  }),
])
