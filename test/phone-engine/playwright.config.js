// Playwright is only the runner here, so that the browser's audio tests can share their helpers.
const { defineConfig } = require('@playwright/test')

module.exports = defineConfig({
  testDir: '..',
  testMatch: 'phone-*/*.spec.js',
  outputDir: '../../test-results/phone',
  timeout: 180_000,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
})
