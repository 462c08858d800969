// The top of the card: the system and date, the title, and the duration beside the plays.
import { numberText } from '@/lib/wording'
import { durationParts } from '../times'
import {
  bodyFor,
  hasShortNumerals,
  LEFT,
  MIDDLE,
  RIGHT,
  ROOM,
  type Block,
  type Setting,
} from './blocks'
import { cutTo, faceFor, fitTitle, widthOf } from './lettering'
import { box, fill } from './pen'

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
  // With no plays the card says so in words, and an old-style zero would read as a letter.
  const counted = card.plays > 0
  const left = style.centred ? MIDDLE - (width + (counted ? gap + aside : 0)) / 2 : LEFT
  const beside = style.centred
    ? { x: left + width + gap }
    : ({ x: RIGHT, anchor: 'right' } as const)
  const baseline = hasShortNumerals(faces) ? 164 : 170
  const rule = box(left + width + gap / 2, baseline - 108, 2, 116)
  return {
    height: 206,
    words: [
      ...words.map((run) => ({ ...run, x: left + run.x, baseline })),
      ...(counted
        ? [
            { ...count, ...beside, baseline: baseline - 54 },
            { ...unit, ...beside, baseline },
          ]
        : []),
    ],
    marks: style.centred && counted ? [fill(rule, inks.muted, { opacity: 0.45 })] : [],
  }
}
