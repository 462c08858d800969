// The bar of plays by type, and its legend.
import { blend, legibleOn } from '@/lib/colors'
import { sum } from '../figures'
import { bodyFor, LEFT, MIDDLE, ROOM, type Block, type Setting } from './blocks'
import { NO_SOUNDS, percentText } from './content'
import { cutTo, widthOf } from './lettering'
import { box, fill, times } from './pen'

const [SWATCH_ROOM, COLUMN_GAP] = [34, 30]

export function typeSplit(setting: Setting): Block {
  const { card, style, inks, roomy } = setting
  if (card.plays === 0) {
    const lettering = bodyFor(NO_SOUNDS, setting, 56)
    const place = { x: MIDDLE, anchor: 'center', baseline: 60 } as const
    const words = [{ ...lettering, ...place, text: NO_SOUNDS, color: inks.muted }]
    return { height: 120, words, marks: [] }
  }
  const entries = card.shares.map((share) => {
    const lettering = bodyFor(share.name, setting)
    const percent = ` ${percentText(share)}`
    const fixed = SWATCH_ROOM + widthOf(percent, lettering)
    const color =
      card.finish === 'dark'
        ? blend(blend(share.color, inks.muted, 0.15), inks.ground, 0.12)
        : legibleOn(inks.ground, share.color, 3.6)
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
