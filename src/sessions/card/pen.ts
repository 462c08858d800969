// Paths as plain data, in the card's own pixels.
import type { Inks } from './looks'

export const CARD = { width: 1080, height: 1350 }

export type Point = readonly [x: number, y: number]

export interface Mark {
  d: string
  fill?: string
  stroke?: string
  weight?: number
  opacity?: number
  dash?: string
  /** Thins the fill to nothing, outward from its centre or toward its foot. */
  fade?: 'out' | 'down'
  transform?: string
}

/** What an ornament is drawn from. Its origin is its own top left corner. */
export interface Scene {
  width: number
  height: number
  inks: Inks
  onParchment: boolean
  random: () => number
  /** How busy each of `count` equal parts of the session was, from 0 to 1 for the busiest. */
  levels: (count: number) => number[]
}

/** The space beside a top sound's name, and that sound's plays as a share of the first's. */
export interface Leader {
  from: number
  to: number
  baseline: number
  share: number
}

export interface CardStyle {
  centred?: boolean
  rank: (place: number) => string
  frame: (inks: Inks, random: () => number) => Mark[]
  ornament: (scene: Scene) => Mark[]
  leader: (leader: Leader, inks: Inks) => Mark
  /** The shape of a type's colour in the legend. */
  swatch: (centre: Point) => string
}

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: Math.max(0, Math.floor(count)) }, (_, index) => make(index))

/** The place of the busiest level, or -1 if nothing was played. */
export const busiest = (levels: readonly number[]) => levels.indexOf(1)

const at = ([x, y]: Point) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`

export const line = (...points: Point[]) => `M${points.map(at).join('L')}`
export const polygon = (...points: Point[]) => `${line(...points)}Z`

export const box = (x: number, y: number, width: number, height: number) =>
  polygon([x, y], [x + width, y], [x + width, y + height], [x, y + height])

/** A rectangle `by` inside the card's edge. */
export const inset = (by: number) => box(by, by, CARD.width - by * 2, CARD.height - by * 2)

export const oval = ([x, y]: Point, across: number, down = across) =>
  `M${at([x - across, y])}A${across} ${down} 0 1 0 ${at([x + across, y])}` +
  `A${across} ${down} 0 1 0 ${at([x - across, y])}Z`

export const diamond = ([x, y]: Point, across: number, down = across) =>
  polygon([x, y - down], [x + across, y], [x, y + down], [x - across, y])

/** `turns` runs clockwise from straight up, with 1 for a full circle. */
export const polar = ([x, y]: Point, radius: number, turns: number): Point => [
  x + Math.sin(turns * 2 * Math.PI) * radius,
  y - Math.cos(turns * 2 * Math.PI) * radius,
]

export const between = (from: Point, to: Point, share: number): Point => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
]

/** Points along a smooth curve that passes through every one of `points`. */
export function smooth(points: readonly Point[], steps = 8): Point[] {
  const spans = points.slice(1).flatMap((end, index) => {
    const [start = end, before = start, after = end] = [0, -1, 2].map((by) => points[index + by])
    return times(steps, (step): Point => {
      const t = step / steps
      const along = (axis: 0 | 1) => {
        const [a, b, c, d] = [before[axis], start[axis], end[axis], after[axis]]
        return b + (t / 2) * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))
      }
      return [along(0), along(1)]
    })
  })
  return [...spans, ...points.slice(-1)]
}

type Paths = string | readonly string[]
const joined = (paths: Paths) => (typeof paths === 'string' ? paths : paths.join(''))

export const stroke = (
  paths: Paths,
  color: string,
  weight: number,
  more?: Partial<Mark>,
): Mark => ({
  d: joined(paths),
  stroke: color,
  weight,
  ...more,
})

export const fill = (paths: Paths, color: string, more?: Partial<Mark>): Mark => ({
  d: joined(paths),
  fill: color,
  ...more,
})

export const placed = (marks: readonly Mark[], transform: string) =>
  marks.map((mark) => ({ ...mark, transform: `${transform} ${mark.transform ?? ''}`.trim() }))

const FLIP_ACROSS = `translate(${CARD.width} 0) scale(-1 1)`
const FLIP_DOWN = `translate(0 ${CARD.height}) scale(1 -1)`

export const onBothSides = (marks: Mark[]) => [...marks, ...placed(marks, FLIP_ACROSS)]
export const atTopAndFoot = (marks: Mark[]) => [...marks, ...placed(marks, FLIP_DOWN)]

/** Repeats what is drawn in the top left corner in all four. */
export const inEachCorner = (marks: Mark[]) => atTopAndFoot(onBothSides(marks))

export const ROMAN = (place: number) => ['I', 'II', 'III', 'IV', 'V'][place - 1] ?? ''

export const dottedLeader: CardStyle['leader'] = ({ from, to, baseline }, { muted }) =>
  stroke(line([to, baseline - 2], [from, baseline - 2]), muted, 3.5, {
    dash: '0.1 13',
    opacity: 0.6,
  })
