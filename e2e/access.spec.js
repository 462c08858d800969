// Every screen and sheet, checked by axe and for content wider than the window.
import axe from 'axe-core'
import { button } from './support/app'
import { campaign } from './support/campaign'
import { seed } from './support/seed'
import { expect, test } from './support/test'

async function faultsOn(page) {
  await page.evaluate(axe.source)
  return page.evaluate(async () => {
    // That rule wants a row's details in its name too. Ours give them as the description.
    const rules = { 'label-content-name-mismatch': { enabled: false } }
    const { violations } = await window.axe.run({ resultTypes: ['violations'], rules })
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, any }) => `${id}: ${any[0]?.message} ${html.slice(0, 160)}`),
      )
    const overflow = document.documentElement.scrollWidth > window.innerWidth
    return overflow ? [...serious, 'wider than the window'] : serious
  })
}

for (const [theme, width] of [
  ['dark', 320],
  ['light', 1180],
]) {
  test(`no screen has a serious axe finding: ${theme}, ${width} wide`, async ({ page }) => {
    test.slow()
    await page.emulateMedia({ reducedMotion: 'reduce' })
    await page.setViewportSize({ width, height: 800 })
    const { world, screens } = campaign({ theme })
    await seed(page, world)

    for (const { path, sheets = [] } of screens) {
      await page.goto(path)
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible()
      expect.soft(await faultsOn(page), path).toEqual([])
      for (const opener of sheets) {
        await button(page, opener).click()
        await page
          .getByRole('dialog')
          .evaluate((sheet) =>
            Promise.all(sheet.getAnimations({ subtree: true }).map(({ finished }) => finished)),
          )
        expect.soft(await faultsOn(page), opener).toEqual([])
        await page.keyboard.press('Escape')
        await expect(page.getByRole('dialog')).toHaveCount(0)
        await expect.soft(button(page, opener)).toBeFocused()
      }
    }
  })
}
