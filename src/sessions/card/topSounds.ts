// The most played sounds, each with its rank and its count.
import { contrast } from '@/lib/colors'
import { numberText } from '@/lib/wording'
import { bodyFor, hasShortNumerals, LEFT, RIGHT, type Block, type Setting } from './blocks'
import { SMALLEST_TEXT, widthOf, wrapTo } from './lettering'
import type { Inks } from './looks'

export function topSounds(setting: Setting): Block {
  const { card, style, faces, inks, roomy } = setting
  const numerals = { face: faces.numerals, size: hasShortNumerals(faces) ? 46 : 42 }
  const ranks = card.top.map((_, at) => style.rank(at + 1))
  const nameAt = LEFT + Math.max(0, ...ranks.map((rank) => widthOf(rank, numerals))) + 24
  const rows = card.top.map(({ name, count }) => {
    const tally = `×${numberText(count)}`
    const tallyAt = RIGHT - widthOf(tally, numerals) - 22
    const usual = bodyFor(name, setting, 42)
    const fitting = Math.floor((usual.size * (tallyAt - nameAt)) / widthOf(name, usual))
    return { name, count, tally, tallyAt, usual, excess: usual.size - fitting }
  })
  // The names shrink together, and the leaders end in one line, so that their lengths compare.
  const shrink = Math.max(0, ...rows.map(({ excess }) => excess))
  const to = Math.min(...rows.map(({ tallyAt }) => tallyAt))
  const block: Block = { height: 0, words: [], marks: [] }

  rows.forEach(({ name, count, tally, tallyAt, usual }, at) => {
    const lettering = { ...usual, size: Math.max(SMALLEST_TEXT, usual.size - shrink) }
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
    if (to - from > 48) block.marks.push(style.leader({ from, to, baseline, share }, inks))
    block.height = baseline + 17
  })
  return block
}

/** Blood red on black is clear in the duration, but not in small text. */
const small = ({ ground, accent, ink }: Inks) => (contrast(ground, accent) < 4.5 ? ink : accent)
