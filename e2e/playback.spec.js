// Tiles, the mixer and scenes, judged by what the page sends to its speakers.
import { RATE, tone, wavFile } from '../test/sound/make'
import { audiblePart, biggestStep, longestGapMs, peak, rms, toneLevel } from '../test/sound/measure'
import {
  addPlayer,
  button,
  createBoard,
  pick,
  slider,
  tab,
  textField,
  tileBorder,
} from './support/app'
import { listen } from './support/ear'
import { createWorld, deleteStoredFile, seed } from './support/seed'
import { expect, test } from './support/test'

/** A tile's default volume of 80, as a gain. */
const GAIN = 0.64

/** Opens a board with a looping one-second tone for each name. */
async function openTones(page, tones, level = 0.2) {
  const world = createWorld()
  const board = world.board()
  const files = Object.entries(tones).map(([name, hz]) => world.file(name, tone(hz, 1, level)))
  for (const file of files) world.player(board, file, { loop: true })
  await seed(page, world, `/board/${board.id}`)
  return files
}

const levelOf = async (page, hz) => toneLevel(await listen(page, 0.3), hz)
const expectLevel = (page, hz, level) => expect.poll(() => levelOf(page, hz)).toBeCloseTo(level, 2)

test('acceptance check 2: a new mp3 player sounds once, bordered in the SFX colour', async ({
  page,
}) => {
  await createBoard(page)
  await addPlayer(page, 'Chime', 'test/sound/files/tone-660.mp3', { type: 'SFX' })
  await expect(tileBorder(page, 'Chime')).toHaveCSS('border-top-color', 'rgb(242, 160, 61)')

  const heard = audiblePart(
    await listen(page, 1.5, async () => {
      await button(page, 'Play Chime').click()
      await expect(page.getByText('Nothing playing')).toBeVisible()
    }),
  )
  expect(heard.length / RATE).toBeCloseTo(1, 1)
  expect(toneLevel(heard, 660)).toBeCloseTo(0.5 * GAIN, 1)
})

test('acceptance check 11: a missing file greys its tile, plays nothing, and can be relinked', async ({
  page,
}) => {
  const [file] = await openTones(page, { Rain: 440 })
  await button(page, 'Back').click()
  await deleteStoredFile(page, file.localUri)
  await button(page, 'Open Crypt Campaign').click()

  await expect(button(page, 'Relink Rain')).toBeVisible()
  await expect(tileBorder(page, 'Rain')).toHaveCSS('border-top-color', 'rgb(171, 164, 152)')
  expect(peak(await listen(page, 0.5, () => button(page, 'Play Rain').click()))).toBe(0)

  await pick(page, 'Relink Rain', wavFile('rain, found again', tone(550, 1, 0.2)))
  await expect(slider(page, 'Rain volume')).toBeVisible()
  await button(page, 'Play Rain').click()
  await expectLevel(page, 550, 0.2 * GAIN)
})

test('a long file that goes while it plays is marked missing, with no error', async ({ page }) => {
  const world = createWorld()
  const file = world.file('Storm', tone(440, 70, 0.2), { waveform: '' })
  const { boardId } = world.player(world.board(), file, { loop: true })
  await seed(page, world, `/board/${boardId}`)
  await button(page, 'Play Storm').click()
  await expectLevel(page, 440, 0.2 * GAIN)

  await deleteStoredFile(page, file.localUri)
  await expect(button(page, 'Relink Storm')).toBeVisible()
  await expect(page.getByText('Nothing playing')).toBeVisible()
  expect(await page.getByText('could not be played').count()).toBe(0)
})

test('32 tones are each found in the mix, and Stop all ends them without a click', async ({
  page,
}) => {
  const pitches = Array.from({ length: 32 }, (_, index) => 200 + 37 * index)
  await page.setViewportSize({ width: 1400, height: 1300 })
  await openTones(page, Object.fromEntries(pitches.map((hz) => [`${hz} Hz`, hz])), 0.03)
  for (const hz of pitches)
    await page.getByLabel(`Play ${hz} Hz`, { exact: true }).dispatchEvent('click')
  await expectLevel(page, pitches.at(-1), 0.03 * GAIN)

  const mix = await listen(page, 1)
  for (const hz of pitches) expect(toneLevel(mix, hz) / (0.03 * GAIN), `${hz} Hz`).toBeCloseTo(1, 1)
  const ending = await listen(page, 1, () => button(page, 'Stop all').click())
  expect(biggestStep(ending)).toBeLessThan(1.05 * biggestStep(mix))
  expect(peak(ending.subarray(-RATE / 10))).toBe(0)
})

test('a loop goes on without a gap off its board, under the mixer and the keys', async ({
  page,
}) => {
  await openTones(page, { Rain: 440, Wind: 700 })
  await expect(button(page, 'Play Wind')).toBeVisible()
  await page.keyboard.press('2')
  await expectLevel(page, 700, 0.2 * GAIN)

  const away = await listen(page, 1.2, async () => {
    await button(page, 'Back').click()
    await tab(page, 'Settings').click()
  })
  expect(longestGapMs(away)).toBeLessThan(2)

  await button(page, 'Mixer').click()
  await slider(page, 'Wind level').press('End')
  await expectLevel(page, 700, 0.2)
  for (let press = 0; press < 10; press++) await slider(page, 'SFX level').press('ArrowLeft')
  await expectLevel(page, 700, 0.05)
  await slider(page, 'Master volume').press('Home')
  await expectLevel(page, 700, 0)
  await page.keyboard.press('Escape')

  await page.keyboard.press('s')
  await expect(button(page, 'Stop all')).toHaveCount(0)
})

test('a scene crossfades in one tap, and a loop that both share never dips', async ({ page }) => {
  await openTones(page, { Rain: 440, Fire: 700, Wind: 1100 })
  await button(page, 'Play Rain').click()
  await button(page, 'Play Fire').click()
  await button(page, 'Mixer').click()
  await button(page, 'Save as a scene').click()
  await textField(page, 'Name').fill('Camp')
  await button(page, 'Save').click()
  await button(page, 'Stop Fire').click()
  await button(page, 'Play Wind').click()
  await expectLevel(page, 1100, 0.2 * GAIN)

  const heard = await listen(page, 2.6, () => button(page, 'Scene Camp').click())
  const frames = Array.from({ length: Math.floor(heard.length / 4410) }, (_, index) =>
    [440, 700, 1100].map(
      (hz) => toneLevel(heard.subarray(index * 4410, (index + 1) * 4410), hz) / (0.2 * GAIN),
    ),
  )
  expect(Math.min(...frames.map(([rain]) => rain))).toBeGreaterThan(0.98)
  expect(frames.filter(([, fire, wind]) => fire > 0.1 && wind > 0.1).length).toBeGreaterThan(8)
  expect(frames.at(-1).map((level) => Math.round(level * 20) / 20)).toEqual([1, 1, 0])
})

test('the sample board can be heard at once', async ({ page }) => {
  await page.goto('/')
  await button(page, 'Try a sample board').click()
  const heard = await listen(page, 1, () => button(page, 'Play Thunder').click())
  expect(rms(heard)).toBeGreaterThan(0.01)
  await expect(page.getByRole('slider')).toHaveCount(8)
})

test('a tile’s progress keeps its place under another screen, and holds while paused', async ({
  page,
}) => {
  const SECONDS = 50
  await page.addInitScript(() => {
    window.mediaKeys = {}
    MediaSession.prototype.setActionHandler = (key, run) => (window.mediaKeys[key] = run)
  })
  const world = createWorld()
  const board = world.board()
  world.player(board, world.file('Rain', tone(440, SECONDS)), { loop: true })
  await seed(page, world, `/board/${board.id}`)
  await button(page, 'Play Rain').click()
  const tile = button(page, 'Stop Rain').first().locator('..')
  const read = () =>
    tile.evaluate((face, seconds) => {
      const wave = face.querySelector('svg').getBoundingClientRect()
      const veil = face.querySelector('svg + div').getBoundingClientRect()
      const clock = seconds - face.textContent.match(/−0:(\d+)/)[1]
      return { clock, shown: ((veil.x - wave.x) / wave.width) * seconds }
    }, SECONDS)

  await button(page, 'Edit Rain').click()
  await page.waitForTimeout(4000)
  await page.goBack()
  await expect(tile).toBeVisible()
  await expect(async () => {
    const { clock, shown } = await read()
    expect(Math.abs(shown - clock)).toBeLessThan(2)
  }).toPass({ timeout: 5000 })

  await page.evaluate(() => window.mediaKeys.pause())
  await expect(button(page, 'Resume')).toBeVisible()
  await page.waitForTimeout(300)
  const { shown } = await read()
  await page.waitForTimeout(500)
  expect((await read()).shown).toBeCloseTo(shown, 1)
})
