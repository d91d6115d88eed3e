import expo from 'eslint-config-expo/flat.js'
import prettier from 'eslint-plugin-prettier/recommended'
import unusedImports from 'eslint-plugin-unused-imports'
import { defineConfig, globalIgnores } from 'eslint/config'

const TESTS = ['**/__tests__/**', 'test/**']

const STAND_INS = {
  regex: '^(\\.\\.?/)+(dev|test)(/|$)|^@/\\.\\.|^kinweigh-dev',
  message: 'Production code takes stand-ins from its entry point.',
}

// Commands and servers. The rest of dev/ is bundled into the development app.
const NODE_ONLY = [
  'dev/{bench,browser,checkNative,fuzz,replay,server}/**',
  'dev/{start,importPreview}.ts',
  'dev/*.config.{js,ts}',
  'dev/standIns/headlessServices.ts',
]

const message = 'Hermes lacks this, so it would fail only on a phone.'

const MISSING_GLOBALS = ['Buffer', 'crypto', 'Worker']

const MISSING_STATICS = {
  Array: ['fromAsync'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Uint8Array: ['fromBase64', 'fromHex'],
  globalThis: MISSING_GLOBALS,
}

const MISSING_METHODS = ['toSorted', 'toBase64', 'toHex']

const hermes = {
  files: ['index.ts', 'src/**', 'dev/**'],
  ignores: [...TESTS, ...NODE_ONLY, '**/*.web.{ts,tsx}'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...MISSING_GLOBALS.map((name) => ({ name, message })),
    ],
    'no-restricted-properties': [
      'error',
      ...MISSING_METHODS.map((property) => ({ property, message })),
      { property: 'formatToParts', message: 'Number formats lack it on iOS.' },
      ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message })),
      ),
      {
        object: 'Intl',
        allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
        message,
      },
    ],
    'no-restricted-syntax': [
      'error',
      { selector: 'ImportDeclaration[source.value=/^node:/]', message },
      { selector: 'Property[key.name="signDisplay"]', message },
      {
        selector:
          'NewExpression[callee.name="TextDecoder"] > .arguments:first-child:not([value=/^utf-?8$/i])',
        message: 'On a phone, TextDecoder reads UTF-8 only.',
      },
      {
        selector:
          'ImportDeclaration[source.value="fflate"] > ImportSpecifier[imported.name=/^(Async.*|g?(un)?zip|(un)?zlib|(de|in)flate|(de)?compress)$/]',
        message: 'This needs a Worker, which Hermes lacks.',
      },
    ],
  },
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
  hermes,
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
