const { existsSync } = require('node:fs')
const { delimiter, join } = require('node:path')
const { chromium } = require('@playwright/test')

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']
const INSTALLS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
]

/** The browser for tests: `CHROMIUM`, then the system's, then Playwright's own. */
exports.findChromium = () =>
  process.env.CHROMIUM ??
  [
    ...process.env.PATH.split(delimiter).flatMap((dir) => NAMES.map((name) => join(dir, name))),
    ...INSTALLS,
    chromium.executablePath(),
  ].find((path) => existsSync(path))
