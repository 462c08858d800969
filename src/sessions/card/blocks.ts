// The card's parts. Each is set from its own top edge, and says how tall it came out.
import { blend, contrast, legibleOn } from '@/lib/colors'
import { within } from '@/lib/numbers'
import { numberText } from '@/lib/wording'
import { sum } from '../figures'
import { durationParts } from '../times'
import { NO_SOUNDS, percentText, type CardContent } from './content'
import {
  cutTo,
  faceFor,
  fitTitle,
  SMALLEST_TEXT,
  widthOf,
  wrapTo,
  type Lettering,
} from './lettering'
import type { Inks, Look } from './looks'
import { box, CARD, fill, times, type CardStyle, type Mark } from './pen'

export const LEFT = 100
export const RIGHT = CARD.width - LEFT
export const ROOM = RIGHT - LEFT
export const MIDDLE = CARD.width / 2

export interface Words extends Lettering {
  text: string
  color: string
  /** Where its start, middle or end lies. */
  x: number
  anchor?: 'center' | 'right'
  baseline: number
}

export interface Block {
  height: number
  words: Words[]
  marks: Mark[]
}

export interface Setting {
  card: CardContent
  style: CardStyle
  faces: Look['faces']
  inks: Inks
  /** Whether long names may take more lines, at the ornament's expense. */
  roomy: boolean
}

/** Alegreya and Fell are small for their size, and are set larger to match the rest. */
const bodyFor = (text: string, { faces }: Setting, size = SMALLEST_TEXT): Lettering => {
  const face = faceFor(text, faces.body, 'Alegreya_500Medium')
  return { face, size: /^(Alegreya|IMFell)/.test(face) ? size + 4 : size }
}

/** Old-style numerals are short and hang below the line, so they are set larger. */
const hasShortNumerals = ({ numerals }: Look['faces']) =>
  /^(Alegreya|Uncial|Playfair)/.test(numerals)

const aligned = ({ style }: Setting) =>
  style.centred ? ({ x: MIDDLE, anchor: 'center' } as const) : { x: LEFT }

export function dateline(setting: Setting): Block {
  const { card, style, inks } = setting
  const named = bodyFor(card.systemName, setting)
  const system = { ...named, text: cutTo(card.systemName, named, ROOM), color: inks.second }
  const date = { ...bodyFor(card.date, setting), text: card.date, color: inks.muted }
  const spare = ROOM - widthOf(system.text, system) - widthOf(date.text, date)
  if (spare < 56) {
    const words = [system, date].map((each, row) => ({
      ...each,
      ...aligned(setting),
      baseline: 36 + row * 50,
    }))
    return { height: 100, words, marks: [] }
  }
  const margin = style.centred ? (spare - 56) / 2 : 0
  const dot = style.swatch([LEFT + margin + widthOf(system.text, system) + 28, 24])
  return {
    height: 50,
    words: [
      { ...system, x: LEFT + margin, baseline: 36 },
      { ...date, x: RIGHT - margin, anchor: 'right', baseline: 36 },
    ],
    marks: style.centred ? [fill(dot, inks.accent)] : [],
  }
}

export function title(setting: Setting): Block {
  const { card, faces, inks } = setting
  const face = faceFor(card.title, faces.display, 'Alegreya_800ExtraBold')
  const { size, lines } = fitTitle(card.title, face, ROOM)
  const step = size * 1.14
  const set = { face, size, color: inks.ink, ...aligned(setting) }
  return {
    height: lines.length * step + 10,
    words: lines.map((text, row) => ({ ...set, text, baseline: 10 + size * 0.88 + row * step })),
    marks: [],
  }
}

/** The duration, in runs that sit side by side on one baseline. */
export function durationRuns({ card, faces, inks }: Setting, size: number) {
  let x = 0
  const words = durationParts(card.durationMs).flatMap(({ value, unit }) =>
    [
      { text: String(value), face: faces.numerals, size, gap: size * 0.025 },
      { text: unit, face: faces.display, size: size * 0.5, gap: size * 0.14 },
    ].map(({ gap, ...run }) => {
      const start = x
      x += widthOf(run.text, run) + gap
      return { ...run, color: inks.accent, x: start }
    }),
  )
  return { words, width: x - size * 0.14 }
}

export function hero(setting: Setting): Block {
  const { card, style, faces, inks } = setting
  const count = { text: numberText(card.plays), face: faces.numerals, size: 68, color: inks.ink }
  const word = card.plays === 1 ? 'play' : 'plays'
  const unit = { ...bodyFor(word, setting), text: word, color: inks.muted }
  const aside = Math.max(widthOf(count.text, count), widthOf(word, unit))
  const gap = 84
  const largest = hasShortNumerals(faces) ? 184 : 164
  const size = Math.min(largest, (100 * (ROOM - aside - gap)) / durationRuns(setting, 100).width)
  const { words, width } = durationRuns(setting, size)
  const left = style.centred ? MIDDLE - (width + gap + aside) / 2 : LEFT
  const beside = style.centred
    ? { x: left + width + gap }
    : ({ x: RIGHT, anchor: 'right' } as const)
  const baseline = hasShortNumerals(faces) ? 150 : 158
  const rule = box(left + width + gap / 2, baseline - 108, 2, 116)
  return {
    height: 194,
    words: [
      ...words.map((run) => ({ ...run, x: left + run.x, baseline })),
      { ...count, ...beside, baseline: baseline - 54 },
      { ...unit, ...beside, baseline },
    ],
    marks: style.centred ? [fill(rule, inks.muted, { opacity: 0.45 })] : [],
  }
}

export function topSounds(setting: Setting): Block {
  const { card, style, faces, inks, roomy } = setting
  const numerals = { face: faces.numerals, size: hasShortNumerals(faces) ? 46 : 42 }
  const ranks = card.top.map((_, at) => style.rank(at + 1))
  const nameAt = LEFT + Math.max(0, ...ranks.map((rank) => widthOf(rank, numerals))) + 24
  const block: Block = { height: 0, words: [], marks: [] }

  card.top.forEach(({ name, count }, at) => {
    const tally = `×${numberText(count)}`
    const tallyAt = RIGHT - widthOf(tally, numerals) - 22
    const usual = bodyFor(name, setting, 42)
    const fitting = Math.floor((usual.size * (tallyAt - nameAt)) / widthOf(name, usual))
    const lettering = { ...usual, size: within(fitting, SMALLEST_TEXT, usual.size) }
    const lines = wrapTo(name, lettering, tallyAt - nameAt, roomy ? 2 : 1)
    const first = block.height + 42
    const baseline = first + (lines.length - 1) * 48
    const rank = { x: (LEFT + nameAt - 24) / 2, anchor: 'center', baseline: first } as const
    block.words.push(
      { ...numerals, ...rank, text: ranks[at] ?? '', color: inks.second },
      ...lines.map((text, row) => ({
        ...lettering,
        text,
        color: inks.ink,
        x: nameAt,
        baseline: first + row * 48,
      })),
      { ...numerals, text: tally, color: small(inks), x: RIGHT, anchor: 'right', baseline },
    )
    const from = nameAt + widthOf(lines.at(-1) ?? '', lettering) + 22
    const share = count / (card.top[0]?.count ?? count)
    if (tallyAt - from > 30) {
      block.marks.push(style.leader({ from, to: tallyAt, baseline, share }, inks))
    }
    block.height = baseline + 17
  })
  return block
}

/** Blood red on black is clear in the duration, but not in small text. */
const small = ({ ground, accent, ink }: Inks) => (contrast(ground, accent) < 4.5 ? ink : accent)

const [SWATCH_ROOM, COLUMN_GAP] = [34, 30]

export function typeSplit(setting: Setting): Block {
  const { card, style, inks, roomy } = setting
  if (card.plays === 0) {
    const lettering = bodyFor(NO_SOUNDS, setting, 56)
    const place = { x: MIDDLE, anchor: 'center', baseline: 70 } as const
    const words = [{ ...lettering, ...place, text: NO_SOUNDS, color: inks.muted }]
    return { height: 150, words, marks: [] }
  }
  const entries = card.shares.map((share) => {
    const lettering = bodyFor(share.name, setting)
    const percent = ` ${percentText(share)}`
    const fixed = SWATCH_ROOM + widthOf(percent, lettering)
    const color =
      card.finish === 'dark'
        ? blend(blend(share.color, inks.muted, 0.25), inks.ground, 0.12)
        : legibleOn(inks.ground, share.color, 4.2)
    return { ...share, color, lettering, percent, fixed, wide: widthOf(share.name, lettering) }
  })

  /** The legend's column widths when no name is wider than `cap`. */
  const widthsOf = (columns: number, cap = ROOM) =>
    times(columns, (column) =>
      Math.max(
        ...entries
          .filter((_, at) => at % columns === column)
          .map(({ fixed, wide }) => fixed + Math.min(cap, wide)),
      ),
    )
  const fits = (widths: number[]) => sum(widths) + (widths.length - 1) * COLUMN_GAP <= ROOM
  const fewest = Math.ceil(entries.length / (roomy ? 3 : 2))
  const columns =
    [1, 2].map((rows) => Math.ceil(entries.length / rows)).find((count) => fits(widthsOf(count))) ??
    fewest
  let cap = ROOM
  while (!fits(widthsOf(columns, cap))) cap -= 4
  const widths = widthsOf(columns, cap)
  const gap = Math.min(columns > 2 ? ROOM : 72, (ROOM - sum(widths)) / Math.max(1, columns - 1))
  const left = style.centred ? MIDDLE - (sum(widths) + gap * (columns - 1)) / 2 : LEFT

  const block: Block = { height: 0, words: [], marks: [] }
  // Every type keeps a sliver of the bar, however few its plays.
  const [seam, sliver] = [6, 6]
  const spread = ROOM + seam - entries.length * (seam + sliver)
  let barAt = LEFT
  entries.forEach(({ name, count, color, lettering, percent }, at) => {
    const length = sliver + (spread * count) / card.plays
    const column = at % columns
    const x = left + sum(widths.slice(0, column)) + gap * column
    const baseline = 86 + Math.floor(at / columns) * 50
    const text = cutTo(name, lettering, cap) + percent
    const paths = [box(barAt, 24, length, 11), style.swatch([x + 10, baseline - 13])]
    block.marks.push(fill(paths, color))
    block.words.push({ ...lettering, text, color: inks.muted, x: x + SWATCH_ROOM, baseline })
    block.height = baseline + 12
    barAt += length + seam
  })
  return block
}
