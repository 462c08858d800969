import { readFileSync } from 'node:fs'
import { PNG } from 'pngjs'
import { addNight, HOUR } from '../test/nights'
import { tone } from '../test/sound/make'
import { button, radio, textField } from './support/app'
import { createWorld, seed } from './support/seed'
import { expect, test } from './support/test'

const card = (page) => page.getByRole('img', { name: /^[^.]+\. .+ \d{4}\. / })
const badge = (page) => page.getByRole('timer')

async function startSession(page) {
  const world = createWorld()
  const board = world.board()
  Object.entries({ Door: 'SFX', Bell: 'SFX', Lute: 'Music' }).forEach(([name, type], at) =>
    world.player(board, world.file(name, tone(300 + at, 0.05)), { type }),
  )
  await seed(page, world, `/board/${board.id}`)
  await button(page, 'Start Session').click()
  await radio(page, 'Pathfinder').click()
  await button(page, 'Start').click()
  return board
}

async function play(page, names, before = 0) {
  for (const [at, name] of names.entries()) {
    await button(page, `Play ${name}`).click()
    await expect(badge(page)).toContainText(`${before + at + 1} play`)
  }
}

/** Moves the page's calendar on, and leaves its timers alone. */
const passTime = (page, ms) =>
  page.evaluate((by) => {
    const now = Date.now
    Date.now = () => now() + by
  }, ms)

/** The mean red, green and blue of a picture that must be whole and opaque. */
function colourOf(bytes) {
  const { width, height, data } = PNG.sync.read(bytes)
  expect([width, height]).toEqual([1080, 1350])
  const totals = [0, 0, 0, 0]
  data.forEach((value, at) => (totals[at % 4] += value))
  const means = totals.map((total) => total / (width * height))
  expect(means.pop()).toBe(255)
  return means
}

async function savePng(page) {
  const download = page.waitForEvent('download')
  await button(page, 'Save PNG').click()
  return readFileSync(await (await download).path())
}

test('acceptance check 6: the bar shows the dot, the running time and the count', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await startSession(page)
  await play(page, ['Door', 'Bell', 'Lute'])
  await expect(badge(page)).toHaveText(/^00:\d\d:\d\d3 plays$/)
  await expect(badge(page)).not.toHaveText(await badge(page).textContent())
  await expect(badge(page).locator('div:empty')).toHaveCSS('background-color', 'rgb(255, 59, 71)')
  await expect(button(page, 'Effects')).toBeInViewport({ ratio: 1 })

  await test.step('it survives a kill, and shows on other screens', async () => {
    await page.goto('/recaps')
    await button(page, 'Resume').click()
    await expect(badge(page)).toContainText('3 plays')
  })
})

test('acceptance check 7: the card shows the duration, top sounds and split', async ({ page }) => {
  const board = await startSession(page)
  await play(page, ['Lute', 'Door', 'Door', 'Bell', 'Door', 'Lute'])
  await passTime(page, HOUR / 2)
  await button(page, 'End Session').click()
  await button(page, 'End').click()
  await expect(card(page)).toContainText(/Pathfinder.*Crypt Campaign3\dm/)
  await expect(card(page)).toContainText('6plays1Door×32Lute×23Bell×1SFX 67%Music 33%')

  await test.step('the next session remembers the system, and a short one can be discarded', async () => {
    await page.goto(`/board/${board.id}`)
    await button(page, 'Start Session').click()
    await expect(radio(page, 'Pathfinder')).toBeChecked()
    await button(page, 'Start').click()
    await button(page, 'End Session').click()
    await button(page, 'Discard').click()
    await button(page, 'Start Session').waitFor()
    await page.goto(`/board/${board.id}/sessions`)
    await expect(page.getByRole('button', { name: /^Open recap/ })).toHaveCount(1)
  })
})

test.describe('on a dense screen', () => {
  test.use({ deviceScaleFactor: 1.5, permissions: ['clipboard-read', 'clipboard-write'] })

  test('acceptance check 8: the parchment card is saved, and pastes elsewhere', async ({
    page,
    context,
  }) => {
    const world = createWorld()
    await seed(page, world, `/recap/${addNight(world, world.board()).id}`)
    expect(Math.max(...colourOf(await savePng(page)))).toBeLessThan(70)

    await radio(page, 'Parchment').click()
    const saved = await savePng(page)
    const [red, green, blue] = colourOf(saved)
    expect(red).toBeGreaterThan(190)
    expect([red - green > 10, green - blue > 20]).toEqual([true, true])
    await button(page, 'Copy').click()
    await expect(page.getByText(/^Card copied/)).toBeVisible()

    const otherApp = await context.newPage()
    await otherApp.setContent('<div contenteditable style="height:99px"></div>')
    await otherApp.locator('div').click()
    await otherApp.keyboard.press('ControlOrMeta+V')
    const pasted = await otherApp.locator('img').getAttribute('src')
    expect(colourOf(Buffer.from(pasted.split(',')[1], 'base64'))).toEqual([red, green, blue])

    await page.reload()
    await expect(radio(page, 'Parchment')).toBeChecked()
  })
})

test('a killed session ends when the app last ran, and its recap can be edited', async ({
  page,
}) => {
  const world = createWorld()
  addNight(world, world.board(), { state: 'recording' })
  await seed(page, world)
  await expect(page.getByText(/102 plays.*Fri 8 Jan, 23:42/)).toBeVisible()
  await button(page, 'End now').click()
  await expect(card(page)).toHaveAccessibleName(/4 hours 12 minutes, 102 plays/)

  await button(page, 'Sword clash, 31 plays').click()
  await button(page, 'Hide from card').click()
  await expect(card(page)).toContainText('1Tavern crowd×18')

  await button(page, 'Edit session').click()
  await radio(page, 'Other').click()
  await textField(page, 'System name').fill('x'.repeat(41))
  await expect(page.getByRole('alert')).toHaveText('Use 40 characters or fewer. This has 41.')
  await textField(page, 'System name').fill('Mothership')
  await textField(page, 'Session title').fill('<b>Hull</b> breach')
  await textField(page, 'Hours played').fill('2')
  await button(page, 'Save changes').click()
  await expect(card(page)).toHaveAccessibleName(
    /^<b>Hull<\/b> breach\. Mothership, 8 Jan 2021\. 2 hours 12 minutes, \d\d plays/,
  )

  await page.evaluate(() => {
    navigator.canShare = () => true
    navigator.share = async ({ files: [file] }) => {
      const { width, height } = await createImageBitmap(file)
      window.shared = [file.name, file.type, width, height]
    }
  })
  await button(page, 'Share').click()
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual(['b Hull b breach 8 Jan 2021.png', 'image/png', 1080, 1350])
  await expect(button(page, 'Share')).toBeEnabled()
  await expect(page.getByText(/not shared/)).toHaveCount(0)

  await page.evaluate(() => (navigator.canShare = undefined))
  await button(page, 'Share').click()
  await expect(page.getByText(/not shared.*Use Save PNG/)).toBeVisible()

  await button(page, 'Delete session').click()
  await button(page, 'Delete').click()
  await expect(page.getByText('Session deleted.')).toBeVisible()
  await page.goto('/recaps')
  await expect(page.getByText('No recaps yet')).toBeVisible()
})

test('history adds up each campaign, and the card’s fonts wait until then', async ({ page }) => {
  const world = createWorld()
  const [crypt, city] = [world.board(), world.board('Night City')]
  for (const each of [1, 2]) addNight(world, crypt, { seed: each })
  addNight(world, city, { sounds: [], lengthMs: HOUR, seed: 3 })
  await seed(page, world)
  await button(page, 'Open Night City').waitFor()
  const fetched = await page.evaluate(() => performance.getEntries().map(({ name }) => name))
  expect(fetched.filter((name) => /Cinzel|Alegreya|\/Card-|assets\/card/.test(name))).toEqual([])

  await page.goto(`/board/${crypt.id}/sessions`)
  await expect(page.getByRole('main')).toContainText('8 h24 m2Sessions204Plays')
  await expect(page.getByRole('main')).toContainText('Sword clash×62')
  await page.goto('/recaps')
  await expect(page.getByRole('main')).toContainText('9 h24 m3Sessions')
  await button(page, 'Open recap Night City, 22 Jan 2021').click()
  await expect(card(page)).toContainText('No sounds played')
})
