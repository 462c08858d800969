const { defineConfig } = require('@playwright/test')
const { findChromium } = require('./scripts/find-chromium')

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
})
