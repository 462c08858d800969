const { defineConfig } = require('@playwright/test')
const flows = require('../../playwright.config')

module.exports = defineConfig({ ...flows, testDir: '.', outputDir: '../../test-results/cards-run' })
