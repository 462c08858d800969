// Rules run once. Screens and phone adapters run under both phones' presets.
const PHONE_TESTS = '\\.phone\\.test\\.tsx?$'

const project = (platform, options) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  cacheDirectory: '<rootDir>/.cache/jest',
  setupFiles: ['<rootDir>/test/native/index.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@(assets|test)/(.*)$': '<rootDir>/$1/$2' },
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
