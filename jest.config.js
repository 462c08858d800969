// Rules run once. Screens and phone adapters run under both phones' presets.
const PHONE_TESTS = '\\.phone\\.test\\.tsx?$'

/** Published only as ES modules, so Jest has to compile them. */
const ES_MODULES =
  'music-metadata|strtok3|token-types|uint8array-extras|file-type|win-guid|media-typer|@tokenizer|@borewit|@audio'
const [uncompiled, ...neverCompiled] = require('jest-expo/jest-preset').transformIgnorePatterns

const project = (platform, options) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  cacheDirectory: '<rootDir>/.cache/jest',
  setupFiles: ['<rootDir>/test/native/index.js'],
  transformIgnorePatterns: [uncompiled.replace('(?!(', `(?!(${ES_MODULES}|`), ...neverCompiled],
  moduleNameMapper: {
    '^music-metadata$': '<rootDir>/node_modules/music-metadata/lib/core.js',
    '^file-type$': '<rootDir>/node_modules/file-type/core.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(assets|test)/(.*)$': '<rootDir>/$1/$2',
  },
  transform: { '\\.ogg$': 'jest-expo/src/preset/assetFileTransformer.js' },
  testMatch: ['**/*.test.ts?(x)'],
  ...options,
})

module.exports = {
  testTimeout: 180_000,
  projects: [
    project('ios', { displayName: 'rules', testPathIgnorePatterns: [PHONE_TESTS] }),
    ...['ios', 'android'].map((platform) =>
      project(platform, { displayName: platform, testMatch: ['**/*.phone.test.ts?(x)'] }),
    ),
  ],
}
