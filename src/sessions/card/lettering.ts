// Fits text to the card by the bundled fonts' own letter widths.
import { splitGraphemes } from 'unicode-segmenter/grapheme'
import MEASURES from '@assets/card/letters.json'
import { sum } from '../figures'
import type { Face } from './fonts'

/** Chat apps show the card about a quarter size, where anything smaller cannot be read. */
export const SMALLEST_TEXT = 40

export interface Lettering {
  face: Face
  size: number
  /** Extra room after each letter. */
  spacing?: number
}

const tables = new Map<Face, Map<string, number | undefined>>()

function widthsIn(face: Face) {
  const { letters, widths } = MEASURES[face]
  const table = tables.get(face) ?? new Map([...letters].map((each, at) => [each, widths[at]]))
  tables.set(face, table)
  return table
}

/** Symbols and emoji, which come from the system's fonts whatever the face. */
const PICTURE = /[\u2100-\u2bff\ufe0f\u{1f000}-\u{1faff}]/u
/** Hebrew and Arabic, whose letters are far narrower than those of China, Japan and Korea. */
const NARROW = /[\u0590-\u06ff]/

export function widthOf(text: string, { face, size, spacing = 0 }: Lettering): number {
  const widths = widthsIn(face)
  // What the face lacks is taken at its widest on any system.
  const thousandths = (letter: string) =>
    widths.get(letter) ?? (PICTURE.test(letter) ? 1360 : NARROW.test(letter) ? 720 : 1030)
  return sum([...splitGraphemes(text)].map((each) => (thousandths(each) * size) / 1000 + spacing))
}

/** `face`, or if it lacks a letter of `text` another for the whole of it, never a mix. */
export function faceFor(text: string, face: Face, standIn: Face): Face {
  const letters = [...splitGraphemes(text)].filter((letter) => !PICTURE.test(letter))
  const hasAll = (each: Face) => letters.every((letter) => widthsIn(each).has(letter))
  // Alegreya stands in for the serif faces only.
  return (face.startsWith('Chakra') ? [face] : [face, standIn]).find(hasAll) ?? 'Inter_500Medium'
}

/** How far the baseline lies below the middle of its line. */
export const baselineDrop = ({ face, size }: Lettering) =>
  ((MEASURES[face].ascent - MEASURES[face].descent) * size) / 2000

/** The longest start of `text` that fits. */
function startOf(text: string, lettering: Lettering, room: number) {
  let [start, used] = ['', 0]
  for (const letter of splitGraphemes(text)) {
    used += widthOf(letter, lettering)
    if (used > room) break
    start += letter
  }
  return start
}

/** `text`, ending in an ellipsis if it would not fit. */
export const cutTo = (text: string, lettering: Lettering, room: number) =>
  widthOf(text, lettering) <= room + 0.01
    ? text
    : `${startOf(text, lettering, room - widthOf('…', lettering)).trimEnd()}…`

/** Up to `most` lines, broken at a space where there is one. The last is cut if need be. */
export function wrapTo(text: string, lettering: Lettering, room: number, most: number): string[] {
  const start = startOf(text, lettering, room)
  if (most === 1 || start === text) return [cutTo(text, lettering, room)]
  const space = text.lastIndexOf(' ', start.length)
  const end = space > 0 ? space : start.length
  return [text.slice(0, end), ...wrapTo(text.slice(end).trimStart(), lettering, room, most - 1)]
}

/** How many lines a title may take at each size, the most handsome first. */
const TITLE_FITS = [
  { lines: 1, from: 96, to: 66 },
  { lines: 2, from: 70, to: 44 },
  { lines: 3, from: 48, to: SMALLEST_TEXT },
]

/** A title as large as it goes, in lines of about one length. */
export function fitTitle(text: string, face: Face, room: number) {
  const whole = (lines: string[]) => lines.join('').replace(/ /g, '') === text.replace(/ /g, '')
  for (const { lines: most, from, to } of TITLE_FITS) {
    for (let size = from; size >= to; size -= 2) {
      const within = (width: number) => wrapTo(text, { face, size }, width, most)
      if (!whole(within(room))) continue
      const keepsWords = (lines: string[]) =>
        whole(lines) && (lines.join(' ') === text || !text.includes(' '))
      let width = room
      while (most > 1 && keepsWords(within(width - 24))) width -= 24
      return { size, lines: within(width) }
    }
  }
  return { size: SMALLEST_TEXT, lines: wrapTo(text, { face, size: SMALLEST_TEXT }, room, 3) }
}
