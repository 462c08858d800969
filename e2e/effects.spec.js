import { noise, RATE, tone } from '../test/sound/make'
import { biggestStep, longestGapMs, peak, rms, toneLevel } from '../test/sound/measure'
import { button, faceOf, radio, slider } from './support/app'
import { listen } from './support/ear'
import { createWorld, seed } from './support/seed'
import { expect, test } from './support/test'

const WINDOW = RATE / 20
const windowsOf = (samples) =>
  Array.from({ length: Math.floor(samples.length / WINDOW) }, (_, index) =>
    samples.subarray(index * WINDOW, (index + 1) * WINDOW),
  )

/** A low steady tone under a high pip every 0.2 s: only a room can fill the time between pips. */
const drips = (seconds) => {
  const pip = tone(2000, 0.02, 0.3).map(
    (value, at, all) => value * Math.sin((Math.PI * at) / all.length),
  )
  return tone(200, seconds, 0.1).map((value, at) => value + (pip[at % (RATE / 5)] ?? 0))
}

/** When the pips begin to ring: the first window of four in a row that all hold some of them. */
const ringingFrom = (samples) => {
  const rings = windowsOf(samples).map((part) => toneLevel(part, 2000) > 2e-4)
  const index = rings.findIndex((_, at) => [0, 1, 2, 3].every((next) => rings[at + next]))
  return index < 0 ? Infinity : (index * WINDOW) / RATE
}

/** Presses a room from inside the page, and returns how much had been recorded by then. */
const chooseRoom = (page, name) =>
  radio(page, name).evaluate((room) => {
    room.click()
    return window.ear.chunks.length * 1024
  })

test('acceptance check 4: Tavern is heard within 0.5 s on a loop that never stops', async ({
  page,
}) => {
  const world = createWorld()
  const board = world.board()
  world.player(board, world.file('Drips', drips(2)), { type: 'Ambient', loop: true })
  await seed(page, world, `/board/${board.id}`)
  await button(page, 'Play Drips').click()
  await button(page, 'Effects').click()
  await expect(radio(page, 'None')).toBeChecked()
  await expect.poll(async () => rms(await listen(page, 0.1))).toBeGreaterThan(0.01)
  expect(ringingFrom(await listen(page, 0.6))).toBe(Infinity)

  let tappedAt
  const heard = await listen(page, 1.2, async () => (tappedAt = await chooseRoom(page, 'Tavern')))
  expect(ringingFrom(heard.subarray(tappedAt))).toBeLessThan(0.5)
  expect(longestGapMs(heard, 0.002)).toBeLessThan(5)
  // A 2 kHz pip moves by 28% of its peak from one sample to the next.
  expect(biggestStep(heard)).toBeLessThan(0.29 * peak(heard))

  await expect(radio(page, 'Tavern')).toBeChecked()
  await page.keyboard.press('Escape')
  await expect(button(page, 'Stop Drips')).toBeVisible()
  await expect(faceOf(button(page, 'Effects'))).toContainText('Tavern')
})

test('a streamed playlist takes the board’s room, and Stop all leaves no tail', async ({
  page,
}) => {
  const world = createWorld()
  const board = world.board()
  world.playlist(board, 'Caves', [world.file('Drips', drips(70))])
  await seed(page, world, `/board/${board.id}`)
  await button(page, 'Play playlist Caves').click()
  await button(page, 'Effects').click()
  await radio(page, 'Cathedral').click()
  await page.keyboard.press('Escape')
  await expect.poll(async () => ringingFrom(await listen(page, 0.4))).toBe(0)

  const heard = await listen(page, 1, () => button(page, 'Stop all').click())
  expect(peak(heard.subarray(-RATE / 5))).toBeLessThan(1e-5)
})

test('a player’s room is stored and shown, loads with its board, and holds the first tap', async ({
  page,
}) => {
  const world = createWorld()
  const board = world.board()
  world.player(board, world.file('Door', noise(1, 0.1, 0.5)))
  await seed(page, world, `/board/${board.id}`)
  await button(page, 'Effects').click()
  await radio(page, 'One player').click()
  await slider(page, 'Wet/dry').press('End')
  await radio(page, 'Crypt').click()
  await page.keyboard.press('Escape')
  await expect(page.getByText('Crypt', { exact: true })).toBeVisible()
  await expect(faceOf(button(page, 'Effects'))).toContainText('Effects')
  await button(page, 'Board menu').click()
  await button(page, 'Rename').click()
  await page.getByRole('textbox').fill('Tomb')
  await page.keyboard.press('Enter')
  // Writes go in order, so the room is stored once the new name shows.
  await expect(page.getByRole('heading', { name: 'Tomb', level: 1 })).toBeVisible()

  const loaded = []
  page.on('requestfinished', (request) => loaded.push(...(request.url().match(/rooms\/\w+/) ?? [])))
  await page.goto('/')
  await expect(button(page, 'Open Tomb')).toBeVisible()
  expect(loaded).toEqual([])
  await button(page, 'Open Tomb').click()
  await expect.poll(() => loaded).toEqual(['rooms/crypt'])
  await listen(page, 0.5)

  const heard = await listen(page, 1.2, () => button(page, 'Play Door').click())
  // Dry, white noise jumps by its whole range between samples. A crypt lets none of that through.
  expect(biggestStep(heard)).toBeLessThan(peak(heard) / 2)
  expect(windowsOf(heard).filter((part) => rms(part) > 0.001).length).toBeGreaterThan(10)
})
