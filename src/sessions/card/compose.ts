// Lays a card out as words and marks. Nothing here knows the screen, so every device gets the same.
import { seededRandom } from '@/lib/numbers'
import { sum } from '../figures'
import type { GameSystem } from '../systems'
import { LEFT, MIDDLE, ROOM, type Block, type Setting, type Words } from './blocks'
import type { CardContent } from './content'
import { dateline, durationRuns, hero, title } from './heading'
import { LOOKS } from './looks'
import { placed, times, type CardStyle, type Mark } from './pen'
import { chart } from './styles/chart'
import { dungeon } from './styles/dungeon'
import { ridge } from './styles/ridge'
import { signal } from './styles/signal'
import { soundings } from './styles/soundings'
import { ticket } from './styles/ticket'
import { windows } from './styles/windows'
import { topSounds } from './topSounds'
import { typeSplit } from './typeSplit'

const STYLES: Record<GameSystem, CardStyle> = {
  dnd: dungeon,
  pathfinder: chart,
  coc: soundings,
  oneRing: ridge,
  vtm: windows,
  cyberpunkRed: signal,
  other: ticket,
}

const [TOP, FOOT] = [100, 1222]
const ORNAMENT = { least: 230, most: 520, quiet: 380, margin: 14 }

export interface Drawing {
  words: Words[]
  marks: Mark[]
}

/** Shares the stretches out among `count` parts, and scales them so that the busiest is 1. */
function levelsOf(activity: readonly number[], count: number) {
  const step = activity.length / count
  const overlap = (part: number, stretch: number) =>
    Math.max(0, Math.min((part + 1) * step, stretch + 1) - Math.max(part * step, stretch))
  const parts = times(count, (part) => sum(activity.map((plays, at) => plays * overlap(part, at))))
  const most = Math.max(...parts)
  return parts.map((plays) => (most > 0 ? plays / most : 0))
}

const settingFor = (card: CardContent, roomy: boolean): Setting => ({
  card,
  roomy,
  style: STYLES[card.system],
  faces: LOOKS[card.system].faces,
  inks: LOOKS[card.system][card.finish],
})

function ornament({ card, style, inks }: Setting, room: number): Block {
  const height = Math.min(
    card.plays > 0 ? ORNAMENT.most : ORNAMENT.quiet,
    room - ORNAMENT.margin * 2,
  )
  const marks = style.ornament({
    width: ROOM,
    height,
    inks,
    onParchment: card.finish === 'parchment',
    random: seededRandom(card.seed),
    levels: (count) => levelsOf(card.activity, count),
  })
  return {
    height: height + ORNAMENT.margin * 2,
    words: [],
    marks: placed(marks, `translate(${LEFT} ${ORNAMENT.margin})`),
  }
}

/**
 * Stacks blocks inside the frame, with the ornament between them. Room that the ornament cannot
 * use is shared out above each block, so that a sparse card has no hole in it.
 */
function stack(setting: Setting, above: Block[], below: Block[]) {
  const room = FOOT - TOP - sum([...above, ...below].map(({ height }) => height))
  const blocks = [...above, ornament(setting, room), ...below].filter(({ height }) => height > 0)
  const gap = (FOOT - TOP - sum(blocks.map(({ height }) => height))) / (blocks.length + 1)
  const marks = setting.style.frame(setting.inks, seededRandom(setting.card.seed))
  const words: Words[] = []
  let top = TOP + gap
  for (const block of blocks) {
    words.push(...block.words.map((each) => ({ ...each, baseline: each.baseline + top })))
    marks.push(...placed(block.marks, `translate(0 ${top})`))
    top += block.height + gap
  }
  return { words, marks, room }
}

export function composeCard(card: CardContent, roomy = true): Drawing {
  const setting = settingFor(card, roomy)
  const above = [dateline(setting), title(setting), hero(setting)]
  const { words, marks, room } = stack(setting, above, [topSounds(setting), typeSplit(setting)])
  if (roomy && room < ORNAMENT.least) return composeCard(card, false)
  const footer: Words = {
    text: 'TABLETOP SOUNDBOARD',
    face: setting.faces.body,
    size: 22,
    spacing: 5,
    color: setting.inks.muted,
    x: MIDDLE,
    anchor: 'center',
    baseline: 1266,
  }
  return { words: [...words, footer], marks }
}

/** The card for a list, where only its frame, duration and ornament are large enough to see. */
export function composeMiniature(card: CardContent): Drawing {
  const setting = settingFor(card, false)
  const size = Math.min(300, (90 * ROOM) / durationRuns(setting, 100).width)
  const { words, width } = durationRuns(setting, size)
  const set = words.map((run) => ({ ...run, x: MIDDLE - width / 2 + run.x, baseline: 350 }))
  return stack(setting, [{ height: 420, words: set, marks: [] }], [])
}
