// The One Ring: the night as a mountain range in pen and ink, highest where it was busiest.
import { within } from '@/lib/numbers'
import {
  between,
  busiest,
  CARD,
  dottedLeader,
  fill,
  inEachCorner,
  line,
  oval,
  placed,
  polar,
  polygon,
  ROMAN,
  smooth,
  stroke,
  times,
  type CardStyle,
  type Mark,
  type Point,
  type Scene,
} from '../pen'

const PEAKS = 12

function mountain(x: number, foot: number, tall: number, scene: Scene): Mark[] {
  const { width, inks, random, onParchment } = scene
  const spread = 44 + tall * 0.55
  const top: Point = [x, foot - tall]
  const rough = Math.min(9, tall / 14)
  /** From the top to the foot: steep at first, with crags on the way. */
  const slope = (toX: number, sway = 1) =>
    times(10, (step): Point => {
      const down = step / 9
      const crag = step % 9 === 0 ? 0 : (step % 2 ? 1 : -1) * (0.3 + random()) * rough * sway
      return [x + (toX - x) * down ** 1.25 + crag, top[1] + tall * down]
    })
  const lit = slope(Math.max(0, x - spread), 0.7)
  const shaded = slope(Math.min(width, x + spread), 0.7)
  const spine = slope(x - spread * 0.12, 1.5)
  const along = (path: Point[], share: number) => {
    const at = Math.min(share * 9, 8.999)
    return between(path[Math.floor(at)] ?? top, path[Math.floor(at) + 1] ?? top, at % 1)
  }
  const count = tall / 5.2
  const hatching = times(count, (step) => {
    const share = (step + 1) / count
    const from = along(shaded, share * 0.86)
    return line(
      from,
      between(from, along(spine, Math.min(1, share * 1.12)), 1.04 - share * random() * 0.55),
    )
  })
  const gullies = times((tall * 0.7 - 8) / 26, (step) => {
    const share = 0.3 + (step * 26) / tall
    const from = between(along(lit, share), along(spine, share), 0.4 + random() * 0.35)
    return line(from, polar(from, 10 + random() * 14, 0.59))
  })
  const pen = onParchment ? inks.ink : inks.accent
  const skyline = [...[...lit].reverse(), ...shaded]
  return [
    fill(polygon(...skyline), inks.ground),
    stroke([...hatching, ...gullies], pen, 1.5, { opacity: 0.85 }),
    stroke(line(...spine.slice(0, 8)), pen, 2.2),
    stroke(line(...skyline), pen, 3.2),
  ]
}

function ornament(scene: Scene) {
  const { width, height, inks, random, onParchment } = scene
  const levels = scene.levels(PEAKS)
  const foot = height - 34
  const peaks = levels.map((level, at) => ({
    x: 56 + ((width - 112) * at) / (PEAKS - 1) + (random() - 0.5) * 20,
    tall: foot * (0.1 + random() * 0.07) + level * (foot * 0.83 - 42),
  }))
  const highest = peaks[busiest(levels)] ?? { x: width / 2, tall: foot * 0.3 }
  const radius = Math.min(58, height / 5.5)
  const sun: Point = [
    within(highest.x + 44, 90, width - 90),
    Math.max(radius + 30, foot - highest.tall + 22),
  ]
  const rays = times(36, (ray) =>
    line(polar(sun, radius + 8, ray / 36), polar(sun, radius + (ray % 2 ? 15 : 24), ray / 36)),
  )
  const flock = sun[0] + (sun[0] > width / 2 ? -220 : 150)
  const birds = times(4, (at) => {
    const y = sun[1] - radius - 16 + (at % 2) * 22 + random() * 12
    return `M${flock + at * 30} ${y}q8-7 13 3q5-10 13-3`
  })
  const sunInk = onParchment ? inks.second : '#d9743c'
  const firs = times(
    width / 16 - 1,
    (at) => [12 + at * 16 + random() * 3, foot + 4 + random() * 12] as const,
  )
    .filter(([x]) => Math.sin(x / 58 + highest.x) > -0.1)
    .map(([x, y]) => polygon([x, y - 25 - random() * 8], [x + 7, y], [x - 7, y]))
  const river = smooth(times(9, (at): Point => [(width * at) / 8, height - 9 + (at % 2 ? -4 : 4)]))
  return [
    fill(oval(sun, radius), sunInk, { opacity: 0.92 }),
    stroke(rays, sunInk, 2),
    stroke(birds, inks.muted, 2.2),
    ...[...peaks]
      .sort((a, b) => b.tall - a.tall)
      .flatMap(({ x, tall }) => mountain(x, foot, tall, scene)),
    stroke(firs, inks.ground, 1, { fill: onParchment ? inks.accent : inks.second }),
    stroke(line(...river), inks.muted, 2, { dash: '90 12 30 10 4 10', opacity: 0.8 }),
  ]
}

const LEAF = 'M0 0Q11-12 30 0Q11 12 0 0Z'

/** Two strands plaited along an edge of `length`, each passing under the other in turn. */
function plait(length: number) {
  const crossings = Math.round(length / 74) * 2
  const span = length / crossings
  // A strand is drawn from one under-crossing to the next, and stops short of both.
  return times(crossings + 1, (start) =>
    line(
      ...times(25, (step) => start - 1 + 0.13 + (step / 24) * 1.74)
        .filter((at) => at >= 0 && at <= crossings)
        .map((at): Point => [at * span, Math.sin(at * Math.PI) * (start % 2 ? 10 : -10)]),
    ),
  )
}

export const ridge: CardStyle = {
  centred: true,
  rank: (place) => ROMAN(place).toLowerCase(),
  leader: dottedLeader,
  swatch: ([x, y]) => `M${x - 10} ${y + 10}q-2-22 20-20q2 22-20 20Z`,
  ornament,
  frame({ accent, second }) {
    const [edge, corner] = [46, 84]
    const across = [stroke(plait(CARD.width - corner * 2), accent, 3.6)]
    const down = [stroke(plait(CARD.height - corner * 2), accent, 3.6)]
    return [
      ...[edge, CARD.height - edge].flatMap((y) => placed(across, `translate(${corner} ${y})`)),
      ...[edge, CARD.width - edge].flatMap((x) =>
        placed(down, `translate(${x} ${corner}) rotate(90)`),
      ),
      ...inEachCorner([
        stroke(oval([edge + 4, edge + 4], 33), accent, 3.6),
        ...times(4, (at) =>
          fill(LEAF, second, { transform: `translate(50 50) rotate(${45 + at * 90}) scale(0.92)` }),
        ),
      ]),
    ]
  },
}
