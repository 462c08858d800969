import { PNG } from 'pngjs'
import { button } from './support/app'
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
