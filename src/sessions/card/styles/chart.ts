// Pathfinder: the night as a trail across a chart, which climbs where the table was busy.
import {
  box,
  busiest,
  CARD,
  diamond,
  fill,
  inEachCorner,
  inset,
  line,
  oval,
  polar,
  polygon,
  smooth,
  stroke,
  times,
  type CardStyle,
  type Mark,
  type Point,
  type Scene,
} from '../pen'

const WAYPOINTS = 9

const distance = (a: Point, b: Point) => Math.hypot(a[0] - b[0], a[1] - b[1])

function compass(centre: Point, radius: number, ink: string, ground: string): Mark[] {
  const blades = (side: number) =>
    [1, 3, 5, 7, 0, 2, 4, 6].map((at) =>
      polygon(
        centre,
        polar(centre, radius * (at % 2 ? 0.58 : 1), at / 8),
        polar(centre, radius * 0.2, (at + side) / 8),
      ),
    )
  return [
    stroke([oval(centre, radius * 0.68), oval(centre, radius * 0.76)], ink, 1.4),
    stroke(blades(-1), ink, 1.4, { fill: ground }),
    fill(blades(1), ink),
  ]
}

const pine = ([x, y]: Point, size: number) =>
  polygon(
    ...[
      [0, -2],
      [0.5, -1.1],
      [0.25, -1.1],
      [0.75, -0.3],
      [0.1, -0.3],
      [0.1, 0.1],
    ].flatMap(([dx = 0, dy = 0]): Point[] => [[x + dx * size, y + dy * size]]),
    ...[
      [0.1, 0.1],
      [0.1, -0.3],
      [0.75, -0.3],
      [0.25, -1.1],
      [0.5, -1.1],
    ].map(([dx = 0, dy = 0]): Point => [x - dx * size, y + dy * size]),
  )

/** The outline of the land at one height, by marching over a grid of squares. */
function contour(heightAt: (point: Point) => number, level: number, { width, height }: Scene) {
  const step = 8
  return times(width / step, (column) =>
    times(height / step, (row) => {
      const [x, y] = [column * step, row * step]
      const corners: Point[] = [
        [x, y],
        [x + step, y],
        [x + step, y + step],
        [x, y + step],
      ]
      const crossings = corners.flatMap((from, at): Point[] => {
        const to = corners[(at + 1) % 4] ?? from
        const [a, b] = [heightAt(from) - level, heightAt(to) - level]
        const share = a / (a - b)
        return a * b < 0
          ? [[from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share]]
          : []
      })
      return crossings.length > 1 ? line(...crossings.slice(0, 2)) : ''
    }).join(''),
  ).join('')
}

function ornament(scene: Scene) {
  const { width, height, inks, random } = scene
  const levels = scene.levels(WAYPOINTS)
  const stops = levels.map((level, at): Point => [
    24 + ((width - 48) * at) / (WAYPOINTS - 1),
    height - 44 - level * (height - 124) + (random() - 0.5) * 26,
  ])
  const trail = smooth(stops, 12)
  const summit = stops[busiest(levels)]

  // Each waypoint raises a hill, and the land sinks away toward the edges of the chart.
  const phase = random() * 9
  const heights = new Map<number, number>()
  const heightAt = ([x, y]: Point) => {
    const known = heights.get(x * 4096 + y)
    if (known !== undefined) return known
    const bent: Point = [x + Math.sin(y / 31 + phase) * 13, y + Math.sin(x / 43 + phase) * 13]
    const hills = stops.reduce(
      (all, [stopX, stopY], at) =>
        all +
        (0.2 + (levels[at] ?? 0)) * Math.exp(-((distance(bent, [stopX, stopY + 40]) / 112) ** 2)),
      0,
    )
    const [across, down] = [
      (bent[0] * 2) / (width - 30) - 1.03,
      (bent[1] * 2 - 22) / (height - 30) - 1,
    ]
    const shore = 1 - across ** 8 - down ** 4
    const value = hills * Math.sin((Math.max(0, shore) * Math.PI) / 2)
    heights.set(x * 4096 + y, value)
    return value
  }

  const clearance = (point: Point) => Math.min(...trail.map((step) => distance(step, point)))
  const [rose = [0, 0]] = times(12, (at): Point => [60 + ((width - 120) * at) / 11, 62]).sort(
    (a, b) => clearance(b) - clearance(a),
  )
  const trees: Point[] = []
  for (let tries = 0; tries < 900; tries++) {
    const spot: Point = [14 + random() * (width - 28), 34 + random() * (height - 40)]
    const wooded = Math.sin(spot[0] / 62 + phase) + Math.sin(spot[1] / 47 + phase * 2) > 0.35
    const free = distance(spot, rose) > 92 && trees.every((tree) => distance(tree, spot) > 23)
    const open = !summit || distance(spot, [summit[0] + 20, summit[1] - 30]) > 70
    if (wooded && free && open && clearance([spot[0], spot[1] - 12]) > 36) trees.push(spot)
  }

  const [x, y] = summit ?? [0, 0]
  const pennant = polygon(
    [x, y - 62],
    [x + 46, y - 59],
    [x + 33, y - 47],
    [x + 46, y - 34],
    [x, y - 34],
  )
  return [
    stroke(
      times(8, (ring) => contour(heightAt, 0.1 + ring * 0.17, scene)),
      inks.muted,
      1.5,
      {
        opacity: 0.36,
      },
    ),
    fill(
      trees.map((tree) => pine(tree, 11 + random() * 4)),
      inks.muted,
      { opacity: 0.62 },
    ),
    ...compass(rose, 56, inks.accent, inks.ground),
    stroke(line(...trail), inks.second, 6, { dash: '13 14' }),
    stroke(
      stops.map((stop, at) => oval(stop, 7 + (levels[at] ?? 0) * 7)),
      inks.accent,
      4.5,
      { fill: inks.ground },
    ),
    ...(summit
      ? [
          fill(pennant, inks.second),
          stroke(line(summit, [x, y - 64]), inks.accent, 4),
          fill(oval(summit, 14), inks.accent),
        ]
      : []),
  ]
}

export const chart: CardStyle = {
  rank: String,
  swatch: (centre) => diamond(centre, 12),
  leader: ({ from, to, baseline }, { muted }) =>
    stroke(line([to, baseline - 11], [from, baseline - 11]), muted, 2, {
      dash: '9 11',
      opacity: 0.5,
    }),
  ornament,
  /** A chart's border, with its degrees in alternate bars. */
  frame({ accent, ground }) {
    const bars = (length: number, count: number, bar: (from: number, size: number) => string) =>
      times(count / 2, (at) =>
        bar(68 + ((length - 136) / count) * (at * 2 + 1), (length - 136) / count),
      )
    return [
      stroke([inset(40), inset(54)], accent, 2.2),
      stroke(inset(30), accent, 1.2, { opacity: 0.6 }),
      fill(
        [
          ...[40, CARD.height - 54].flatMap((y) =>
            bars(CARD.width, 15, (x, size) => box(x, y, size, 14)),
          ),
          ...[40, CARD.width - 54].flatMap((x) =>
            bars(CARD.height, 19, (y, size) => box(x, y, 14, size)),
          ),
        ],
        accent,
      ),
      ...inEachCorner([
        stroke(box(24, 24, 46, 46), accent, 2.5, { fill: ground }),
        fill(polygon(...times(8, (at) => polar([47, 47], at % 2 ? 6 : 19, at / 8))), accent),
      ]),
    ]
  },
}
