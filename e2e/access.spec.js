// Every screen and sheet, checked by axe and for content wider than the window.
import axe from 'axe-core'
import { expect, test } from './support/test'
import { tour } from './support/tour'

async function faultsOn(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source)
  return page.evaluate(async () => {
    const rules = { 'label-content-name-mismatch': { enabled: true } }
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

/** The browser's own setting, 16 by default. */
async function setFontSize(page, standard) {
  const session = await page.context().newCDPSession(page)
  await session.send('Page.setFontSizes', { fontSizes: { standard } })
}

test('text follows the browser’s font size, as far as its layout allows', async ({ page }) => {
  await setFontSize(page, 20)
  await page.goto('/')
  await expect(page.getByText('Try a sample board')).toHaveCSS('font-size', `${14 * 1.25}px`)
  await expect(page.getByText('Your boards')).toHaveCSS('font-size', `${22 * 1.2}px`)
})

// Text that is still fading in has too little contrast.
test.use({ contextOptions: { reducedMotion: 'reduce' } })

for (const [theme, width, fontSize] of [
  ['dark', 320, 16],
  ['black', 390, 24],
  ['light', 1180, 16],
]) {
  test(`no screen has a serious axe finding: ${theme}, ${width} wide, ${fontSize} px text`, async ({
    page,
    browser,
    server,
  }) => {
    test.slow()
    await page.setViewportSize({ width, height: 800 })
    await setFontSize(page, fontSize)
    const visit = async (device, name) => expect.soft(await faultsOn(device), name).toEqual([])
    await tour({ page, browser, server, preferences: { theme }, visit })
  })
}
