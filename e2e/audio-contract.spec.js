// The engine's contract, on Chromium's Web Audio. The cases share a page, which is slow to open.
import { expect, test } from '@playwright/test'
import { CASES, MODES } from '../test/contract/cases'
import { openRigged } from '../test/contract/page'

for (const mode of Object.keys(MODES)) {
  test(`the audio contract holds for ${mode} files`, async ({ page }) => {
    test.slow()
    await openRigged(page, 'test/contract/browserRig')
    for (const name of Object.keys(CASES)) {
      const running = page.evaluate((args) => window.rigged.runCase(...args), [name, mode])
      await expect.soft(running, name).resolves.toBeUndefined()
    }
  })
}
