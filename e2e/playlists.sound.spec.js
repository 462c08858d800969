// Playlists, judged by what reaches the speakers.
import { noise, RATE, tone } from '../test/sound/make'
import { audiblePart, decibels, longestGapMs, peak, rms, toneLevel } from '../test/sound/measure'
import { button, slider } from './support/app'
import { listen } from './support/ear'
import { createWorld, seed } from './support/seed'
import { expect, test } from './support/test'

const PLAIN = { evenLoudness: false }

/** Pieces of `seconds` each. */
const windows = (samples, seconds) =>
  Array.from({ length: Math.floor(samples.length / (seconds * RATE)) }, (_, index) =>
    samples.subarray(index * seconds * RATE, (index + 1) * seconds * RATE),
  )

const loudest = (samples, pitches) =>
  pitches.toSorted((a, b) => toneLevel(samples, b) - toneLevel(samples, a))[0]

/** The pitches in the order they were heard. */
const melody = (samples, pitches) =>
  windows(audiblePart(samples), 0.1)
    .map((piece) => loudest(piece, pitches))
    .filter((pitch, index, all) => pitch !== all[index - 1])

/** Opens a playlist of `sounds`, each a name, samples and further facts, with the output live. */
async function openPlaylist(page, sounds, values, preferences = PLAIN) {
  const world = createWorld(preferences)
  const files = sounds.map((sound) => world.file(...sound))
  const playlist = world.playlist(world.board(), 'Tavern', files, { repeat: 'off', ...values })
  await seed(page, world, `/playlist/${playlist.id}`)
  await slider(page, 'Volume').press('End')
}

/** Waits until `seconds` have been recorded, inside a `listen`. */
const audioTime = (page, seconds) =>
  page.waitForFunction((frames) => window.ear.chunks.length * 1024 > frames, seconds * RATE)

const pressPlay = (page) => () => button(page, 'Play').click()

test('tracks follow with no gap, past a broken file, while timers are frozen', async ({ page }) => {
  await openPlaylist(
    page,
    [
      ['One', tone(440, 1.5)],
      ['Two', tone(660, 1.5)],
      ['Broken', Buffer.from('not audio at all'), { durationMs: 1000 }],
      ['Three', tone(880, 1.5)],
    ],
    { crossfadeMs: 0 },
  )
  const heard = await listen(page, 5.5, async () => {
    // As on a locked phone or in a hidden tab. Only the recorder's own poll gets a timer.
    await button(page, 'Play').evaluate((play) => {
      const { setTimeout } = window
      window.setTimeout = (run, ms) => (run.name === '' && ms === 20 ? setTimeout(run, ms) : 0)
      window.setInterval = window.requestAnimationFrame = () => 0
      play.click()
    })
  })
  expect(melody(heard, [440, 660, 880])).toEqual([440, 660, 880])
  expect(longestGapMs(audiblePart(heard))).toBeLessThan(2)
  expect(audiblePart(heard).length / RATE).toBeCloseTo(4.5, 1)
})

test('a crossfade holds its level, at a natural end and on Next', async ({ page }) => {
  const sounds = [noise(1, 2.5), noise(2, 15), noise(3, 15)].map((each, n) => [`Noise ${n}`, each])
  await openPlaylist(page, sounds, { crossfadeMs: 1000 })
  const heard = await listen(page, 1.5, async () => {
    await button(page, 'Play').click()
    await expect(button(page, 'Play track Noise 1')).toHaveAttribute('aria-current', 'true')
    await expect(slider(page, 'Position')).toHaveAttribute('aria-valuetext', /^0:0[1-9]/)
    await button(page, 'Next').click()
  })
  const levels = windows(audiblePart(heard), 0.1).map((piece) => decibels(rms(piece)))
  expect(levels.length).toBeGreaterThan(35)
  expect(Math.max(...levels.map((level) => Math.abs(level - levels[3])))).toBeLessThan(1)
})

test('Tavern, Combat, then Tavern picks up where it left off, also after a restart', async ({
  page,
}) => {
  // A pitch for each second, so the sound itself says how far in it is.
  const pitches = Array.from({ length: 30 }, (_, second) => 400 + 50 * second)
  const ladder = Float32Array.from(pitches.flatMap((pitch) => [...tone(pitch, 1)]))
  const world = createWorld(PLAIN)
  const board = world.board()
  const intro = world.file('Intro', tone(200, 1))
  world.playlist(board, 'Tavern', [intro, world.file('Lute', ladder)], { crossfadeMs: 0 })
  world.playlist(board, 'Combat', [world.file('Drums', tone(2000, 10))], { crossfadeMs: 0 })
  await seed(page, world, `/board/${board.id}`)
  const tap = (name) => () => button(page, `Play playlist ${name}`).click()
  const all = [200, ...pitches, 2000]

  await tap('Tavern')()
  await expect(button(page, 'Pause playlist Tavern')).toHaveAccessibleDescription('Lute')
  await listen(page, 1.5)
  const away = await listen(page, 1.5, async () => {
    await audioTime(page, 0.5)
    await tap('Combat')()
  })
  const [left, combat] = melody(away, all).slice(-2)
  expect([left >= 450, combat]).toEqual([true, 2000])
  const back = melody(await listen(page, 0.8, tap('Tavern')), all)
  expect([left, left + 50]).toContain(back.find((pitch) => pitch !== 2000))

  await page.reload()
  await button(page, 'Stop all').click()
  const [relaunched] = melody(await listen(page, 0.8, tap('Tavern')), all)
  expect(pitches.filter((pitch) => pitch >= left)).toContain(relaunched)
})

test.describe('Even out loudness', () => {
  const QUIET = 0.5 / 10 ** (15 / 20)
  const facts = (level) => ({ levelDb: decibels(level / Math.SQRT2), peakDb: decibels(level) })

  function spreadDb(heard) {
    const pieces = windows(heard, 0.2)
    const [loud, quiet] = [440, 880].map((pitch) =>
      Math.max(...pieces.map((piece) => toneLevel(piece, pitch))),
    )
    return Math.abs(decibels(loud / quiet))
  }

  test('brings two tracks 15 dB apart within 3 dB, without clipping', async ({ page }) => {
    const sounds = [
      ['Loud', tone(440, 1, 0.5), facts(0.5)],
      ['Quiet', tone(880, 1, QUIET), facts(QUIET)],
    ]
    await openPlaylist(page, sounds, { crossfadeMs: 0 }, {})
    const heard = await listen(page, 2.5, pressPlay(page))
    expect(melody(heard, [440, 880])).toEqual([440, 880])
    expect(spreadDb(heard)).toBeLessThan(3)
    expect(peak(heard)).toBeLessThan(0.7)
  })

  test('measures a level that was unknown during the first play', async ({ page }) => {
    // Stored as a file that the import could outline but not measure.
    const sounds = [
      ['Loud', tone(440, 3, 0.5), { waveform: 'z' }],
      ['Quiet', tone(880, 3, QUIET), { waveform: 'z' }],
    ]
    await openPlaylist(page, sounds, { crossfadeMs: 0 }, {})
    await listen(page, 6.2, pressPlay(page))
    const heard = await listen(page, 4, pressPlay(page))
    expect(melody(heard, [440, 880])).toEqual([440, 880])
    expect(spreadDb(heard)).toBeLessThan(3)
  })
})
