// What the card's parts share. Each is set from its own top edge, and says how tall it came out.
import type { CardContent } from './content'
import { faceFor, SMALLEST_TEXT, type Lettering } from './lettering'
import type { Inks, Look } from './looks'
import { CARD, type CardStyle, type Mark } from './pen'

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
export const bodyFor = (text: string, { faces }: Setting, size = SMALLEST_TEXT): Lettering => {
  const face = faceFor(text, faces.body, 'Alegreya_500Medium')
  return { face, size: /^(Alegreya|IMFell)/.test(face) ? size + 4 : size }
}

/** Old-style numerals are short and hang below the line, so they are set larger. */
export const hasShortNumerals = ({ numerals }: Look['faces']) =>
  /^(Alegreya|Uncial|Playfair)/.test(numerals)
