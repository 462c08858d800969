import { PNG } from 'pngjs'
import { campaign } from '../test/campaign'
import { button } from './support/app'
import { seed } from './support/seed'
import { expect, test } from './support/test'

test('the screen stays dark while the data opens', async ({ page }) => {
  const held = []
  await page.route('**/*.wasm', (route) => held.push(route))
  await page.goto('/')
  await page.getByRole('main').waitFor()
  const { data } = PNG.sync.read(await page.screenshot())
  expect(data.some((value, at) => at % 4 < 3 && value > 64)).toBe(false)

  await expect.poll(() => held.length).toBe(1)
  await held[0].continue()
  await expect(button(page, 'Create your first soundboard')).toBeVisible()
})

test('the page itself asks for every font of the first screen, and for no other', async ({
  page,
}) => {
  await page.goto('/')
  await button(page, 'Create your first soundboard').waitFor()
  const { askers, used } = await page.evaluate(() => ({
    askers: performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.ttf'))
      .map(({ initiatorType }) => initiatorType),
    used: document.fonts.size,
  }))
  expect(used).toBeGreaterThan(0)
  expect(askers).toEqual(Array(used).fill('link'))
})

test('a second tab explains itself, gives way to a reload, and takes over', async ({ page }) => {
  await seed(page, campaign())
  await expect(button(page, 'Open Night City')).toBeVisible()
  const second = await page.context().newPage()
  await second.goto('/')
  await expect(second.getByText('Open in another tab')).toBeVisible()
  for (let times = 0; times < 3; times++) {
    await page.reload()
    await expect(button(page, 'Open Night City')).toBeVisible()
    await expect(second.getByText('Open in another tab')).toBeVisible()
  }
  await page.close()
  await expect(button(second, 'Open Night City')).toBeVisible()
})
