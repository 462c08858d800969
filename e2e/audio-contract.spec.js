// The engine's contract, on Chromium's Web Audio.
import { test } from '@playwright/test'
import { CASES, MODES } from '../test/contract/cases'
import { openRigged } from '../test/contract/page'

for (const mode of Object.keys(MODES)) {
  for (const name of Object.keys(CASES)) {
    test(`${mode}: ${name}`, async ({ page }) => {
      await openRigged(page, 'test/contract/browserRig')
      await page.evaluate((args) => window.rigged.runCase(...args), [name, mode])
    })
  }
}
