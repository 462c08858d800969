// Saves a card in every style, and the hard cases, through the app's own Save PNG. The pictures
// go to test-results/cards, for a person to look at.
import { button, radio } from '../../e2e/support/app'
import { createWorld, seed } from '../../e2e/support/seed'
import { test } from '../../e2e/support/test'
import { addNight, HOUR, MINUTE } from '../../test/nights'

const TYPES = ['SFX', 'Ambient', 'SFX', 'Music', 'SFX', 'Ambient', 'Music']
const night = (system, title, minutes, names, seedNumber) => ({
  system,
  title,
  seed: seedNumber,
  startedAt: Date.UTC(2026, 9, seedNumber * 9, 19),
  lengthMs: minutes * MINUTE,
  sounds: [...names.split(', '), 'Wind', 'Theme'].map((name, at) => [
    name,
    TYPES[at],
    Math.round((34 + seedNumber * 3) / (1 + at * (0.25 + ((seedNumber * 3) % 7) * 0.14))),
  ]),
})

const STYLES = [
  night(
    'dnd',
    'The Sunken Crypt',
    252,
    'Sword clash, Dripping cavern, Fireball, Battle drums, Door creak',
    1,
  ),
  night(
    'pathfinder',
    'Road to the Salt Gate',
    218,
    'Arrow volley, Campfire, Wolves, Marching song, Rockslide',
    2,
  ),
  night(
    'coc',
    'What the Tide Left',
    311,
    'Whispers, Harbour fog, Ship’s bell, Gramophone waltz, Wet footsteps',
    3,
  ),
  night(
    'oneRing',
    'Over the Grey Fells',
    205,
    'Hunting horn, Moorland rain, Ravens, Hearth song, Hoofbeats',
    4,
  ),
  night(
    'vtm',
    'A Debt Before Dawn',
    287,
    'Heartbeat, Rain on glass, Church bell, Cello nocturne, Sirens',
    5,
  ),
  night(
    'cyberpunkRed',
    'Dead Drop at Pier 9',
    236,
    'Burst fire, Night market, Drone pass, Chase synth, Alarm',
    6,
  ),
  {
    ...night(
      'other',
      'Thursday Night',
      174,
      'Dice roll, Tavern crowd, Thunder, Victory fanfare, Gasp',
      7,
    ),
    systemOtherName: 'Homebrew',
  },
]

const LONG_NAMES = [
  'The portcullis grinds slowly up its rail',
  'Wind howling through the abandoned mines',
  'W'.repeat(40),
  'Distant chanting from beneath the chapel',
  'A thousand wings stirring in the rafters',
  'Rain',
  'Bell',
]
const MANY_TYPES = [
  'SFX',
  'Ambient',
  'Music',
  'Weather',
  'Monsters and other horrors',
  'Voices',
  'Magic',
]

const HARD_CASES = {
  silent: { sounds: [], lengthMs: 45_000 },
  single: { sounds: [['Thunder', 'SFX', 1]], lengthMs: 61 * MINUTE },
  crowded: {
    title: 'The Long and Winding Road to the Ruined Keep Beyond the Moor',
    systemOtherName: 'Blades in the Dark, with our house rules',
    lengthMs: 30 * HOUR + 48 * MINUTE,
    sounds: LONG_NAMES.map((name, at) => [name, MANY_TYPES[at], Math.ceil(1400 / (at + 1) ** 2)]),
  },
  foreign: {
    title: 'Тайна старого маяка 🐉',
    sounds: [
      ['竜の洞窟 전투', 'SFX', 20],
      ['🐉 Dragon roar 🧙‍♂️', 'Погода', 14],
      ['Forêt enchantée', 'Ambient', 9],
      [LONG_NAMES[0], 'Music', 5],
      ['صوت المطر', 'Voices', 3],
      ['Bell', 'Magic', 2],
    ],
  },
}

async function saveCards(page, nights) {
  const world = createWorld()
  const board = world.board()
  const sessions = nights.map(({ file: _, ...values }) => addNight(world, board, values))
  await seed(page, world)
  for (const [at, { id }] of sessions.entries()) {
    await page.goto(`/recap/${id}`)
    const { file, finish } = nights[at]
    for (const each of finish ? [finish] : ['dark', 'parchment']) {
      await radio(page, each === 'dark' ? 'Dark' : 'Parchment').click()
      const download = page.waitForEvent('download')
      await button(page, 'Save PNG').click()
      await (await download).saveAs(`test-results/cards/${file}-${each}.png`)
    }
  }
}

test('every style', ({ page }) =>
  saveCards(
    page,
    STYLES.map((style, at) => ({ ...style, file: `style-${at}` })),
  ))

Object.entries(HARD_CASES).forEach(([name, values], turn) => {
  test(`hard case: ${name}`, ({ page }) =>
    saveCards(
      page,
      STYLES.map(({ system }, at) => ({
        ...values,
        system,
        seed: at + 11,
        finish: (at + turn) % 2 ? 'parchment' : 'dark',
        file: `${name}-${at}`,
      })),
    ))
})
