const expo = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const globals = require('globals')
const tseslint = require('typescript-eslint')
const hermes = require('./eslint.hermes')

const TESTS = ['**/*.test.*', 'test/**', 'e2e/**', 'bench/**']
const SOURCE = ['{app,src,desktop}/**/*.{ts,tsx}']

/** The lower layers, each with the only other folders of `src` it may import. */
const LAYERS = {
  lib: [],
  formats: ['lib', 'platform'],
  db: ['lib', 'platform'],
  audio: ['lib', 'platform', 'formats'],
  platform: ['lib', 'audio'],
  ui: ['lib', 'platform'],
}

const onlyLayers = (layer, allowed) => ({
  regex: `^@/(?!(${[layer, ...allowed].join('|')})/)`,
  message: `src/${layer} may import only: ${allowed.join(', ') || 'libraries'}.`,
})
const noParent = { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias.' }
const noPlatform = {
  name: 'react-native',
  importNames: ['Platform'],
  message: 'Platform branches live in src/platform.',
}
const noPlumbing = {
  group: ['drizzle-orm', 'drizzle-orm/*', 'expo-sqlite', 'react-native-audio-api'],
  message: 'Screens hold no SQL and no audio nodes.',
}
const restrict = (files, paths, patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { paths, patterns: [noParent, ...patterns] }] },
})

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '.expo', '.cache', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // These parse every dependency, and tsc already checks the same.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: { parser: tseslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['{app,src}/**/*.{ts,tsx}'], ignores: [...TESTS, '**/*.web.*'], rules: hermes.rules },
  restrict(SOURCE, [noPlatform], []),
  restrict(['app/**', 'src/**/*.tsx'], [noPlatform], [noPlumbing]),
  Object.entries(LAYERS).map(([layer, allowed]) =>
    restrict([`src/${layer}/**`], layer === 'platform' ? [] : [noPlatform], [
      onlyLayers(layer, allowed),
    ]),
  ),
  {
    files: ['*.{js,mjs}', 'scripts/**', 'plugins/**', 'desktop/**', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.*', 'test/**'], languageOptions: { globals: globals.jest } },
])
