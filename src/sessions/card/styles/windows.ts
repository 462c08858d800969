// Vampire: The Masquerade: the night as lancet windows, whose glass burns where it was busiest.
import {
  atTopAndFoot,
  box,
  diamond,
  fill,
  inEachCorner,
  line,
  onBothSides,
  oval,
  polar,
  polygon,
  ROMAN,
  stroke,
  times,
  type CardStyle,
  type Mark,
  type Point,
  type Scene,
} from '../pen'

const WINDOWS = 11
const BLOOD = { bright: '#e3121b', deep: '#7a040b' }

function lancet(x: number, sill: number, half: number, tall: number) {
  const spring = sill - tall + half * 2.2
  const arc = `A${half * 2.92} ${half * 2.92} 0 0 1`
  return `M${x - half} ${sill}V${spring}${arc} ${x} ${sill - tall}${arc} ${x + half} ${spring}V${sill}Z`
}

const quatrefoil = (centre: Point, radius: number) =>
  times(4, (at) => oval(polar(centre, radius * 0.52, at / 4), radius * 0.48))

const drip = (x: number, y: number, length: number) =>
  `M${x - 9} ${y}q7 1 7 10V${y + length - 9}q-5 9 2 9t2-9V${y + 10}q0-9 7-10Z`

function ornament({ width, height, inks, random, levels, onParchment }: Scene) {
  const bay = width / WINDOWS
  const sill = height - 44
  const half = bay / 2 - 11
  const stone = onParchment ? inks.ink : inks.muted
  const lead = onParchment ? '#1c0506' : inks.edge
  const [glows, panes, drips]: [Mark[], Mark[], string[]] = [[], [], []]

  levels(WINDOWS).forEach((level, at) => {
    const x = (at + 0.5) * bay
    const least = Math.max(96, sill * 0.4)
    const tall = least + level * (sill - least - 24)
    const lit = level >= 0.55
    const top = sill - tall
    const glass = lancet(x, sill, half, tall)
    const lights = [-1, 1].map((side) => lancet(x + (side * half) / 2, sill, half / 2, tall - 54))
    const rose: Point = [x, top + 42]
    const lattice = times((tall - 92) / 20, (row) =>
      [-1, 1]
        .map((side) => diamond([x + (side * half) / 2, sill - 10 - row * 20], half / 2, 10))
        .join(''),
    )
    if (lit) {
      const halo = oval([x, sill - tall / 2], bay * 1.5, tall * 0.68)
      glows.push(
        fill(halo, BLOOD.bright, { fade: 'out', opacity: onParchment ? 0.16 : 0.34 * level }),
      )
      drips.push(
        ...[-18, 2, 19].map((aside) =>
          drip(x + aside + random() * 8 - 4, sill + 9, 19 + random() ** 2 * 24),
        ),
      )
      panes.push(
        fill(glass, BLOOD.deep),
        fill(glass, BLOOD.bright, { fade: 'down', opacity: level }),
      )
    } else {
      panes.push(
        fill(glass, onParchment ? lead : BLOOD.deep, {
          opacity: level * (onParchment ? 0.4 : 0.8),
        }),
      )
    }
    const bars = lit ? lead : stone
    panes.push(
      stroke(lattice, bars, 1.2, { opacity: lit ? 0.75 : 0.3 }),
      stroke([...lights, oval(rose, 15)], bars, lit ? 3.5 : 1.6, { opacity: lit ? 1 : 0.7 }),
      fill(quatrefoil(rose, 11), lit ? '#ffb489' : stone, { opacity: lit ? 0.95 : 0.45 }),
      stroke(glass, bars, lit ? 3 : 1.6, { opacity: lit ? 1 : 0.7 }),
      stroke(lancet(x, sill, half + 6, tall + 10), stone, 2.2),
      fill(diamond([x, top - 15], 3.5, 8), stone),
    )
  })
  return [
    ...glows,
    ...panes,
    fill(drips, onParchment ? inks.accent : '#b60c15'),
    fill([box(0, sill, width, 4), box(0, sill + 8, width, 1.5)], stone),
  ]
}

export const windows: CardStyle = {
  centred: true,
  rank: ROMAN,
  leader: ({ from, to, baseline }, { accent }) =>
    stroke(line([from, baseline - 12], [to, baseline - 12]), accent, 1.5, { opacity: 0.5 }),
  swatch: ([x, y]) => `M${x} ${y - 14}q9 13 9 18a9 9 0 0 1-18 0q0-5 9-18Z`,
  ornament,
  /** Wrought iron: cusped corners, a pointed head and foot, and thorns down the sides. */
  frame({ accent, muted }) {
    const thorns = times(13, (at) => {
      const [y, side] = [190 + at * 36, at % 2 ? -1 : 1]
      return polygon([38, y - 9], [38 + side * 15, y - 13], [38, y + 7])
    })
    return [
      ...inEachCorner([
        stroke('M38 675V128Q76 124 74 74Q124 76 128 44H440Q515 44 540 14', accent, 4),
        stroke('M58 675V144Q90 132 90 90Q132 90 144 58H450Q520 58 540 36', muted, 1.3, {
          opacity: 0.7,
        }),
        fill([...thorns, ...quatrefoil([44, 44], 20)], accent),
        stroke(oval([44, 44], 26), muted, 1.5),
      ]),
      ...onBothSides([fill(diamond([38, 675], 12, 30), accent)]),
      ...atTopAndFoot([fill(diamond([540, 58], 6, 11), accent)]),
    ]
  },
}
