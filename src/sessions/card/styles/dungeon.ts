// Dungeons & Dragons: the night as rooms on graph paper, each as large as its stretch was busy.
import {
  box,
  busiest,
  diamond,
  dottedLeader,
  fill,
  inEachCorner,
  inset,
  line,
  onBothSides,
  oval,
  polar,
  polygon,
  stroke,
  times,
  type CardStyle,
  type Point,
  type Scene,
} from '../pen'

const COLUMNS = 40
const ROOMS = 7
const SIDES: Point[] = [
  [0, -1],
  [1, 0],
  [0, 1],
  [-1, 0],
]

/** Rooms from left to right and the passages between them, in squares. */
function dig({ levels, random }: Scene, rows: number) {
  const busy = levels(ROOMS)
  const tallest = rows - 2
  const widths = busy.map((level) => 2 + Math.round(level * 2.4) + Number(level === 1))
  const spare = COLUMNS - 4 - widths.reduce((all, wide) => all + wide)
  let taken = 3
  const rooms = busy.map((level, at) => {
    const wide = widths[at] ?? 2
    const tall = Math.round(2 + level * (Math.min(tallest, 11) - 2))
    // Small rooms swing high and low, so that the passages have to turn.
    const swing = at % 2 ? 0.65 + random() * 0.35 : random() * 0.35
    const x = taken + Math.round((Math.max(spare, 0) * at) / (ROOMS - 1))
    taken += wide
    return { x, y: 1 + Math.round((tallest - tall) * swing), wide, tall }
  })
  const floor = new Map<string, Point>()
  const carve = (x: number, y: number, toX: number, toY: number) =>
    times(Math.abs(toX - x) + 1, (across) =>
      times(Math.abs(toY - y) + 1, (down) => {
        const square: Point = [Math.min(x, toX) + across, Math.min(y, toY) + down]
        floor.set(String(square), square)
      }),
    )
  const doors: Point[] = []
  let from: Point | undefined
  for (const { x, y, wide, tall } of rooms) {
    const row = y + Math.floor(tall / 2)
    const [fromX, fromY] = from ?? [0, row]
    carve(x, y, x + wide - 1, y + tall - 1)
    carve(fromX, fromY, fromX, row)
    carve(fromX, row, x, row)
    doors.push([x, row])
    from = [x + Math.floor(wide / 2), row]
  }
  const has = (x: number, y: number) => floor.has(String([x, y]))
  const inPassage = ([x, y]: Point) => !has(x - 1, y - 1) && !has(x - 1, y + 1)
  const stairs = doors[0]?.[1] ?? 0
  return { rooms, has, stairs, squares: [...floor.values()], doors: doors.filter(inPassage), busy }
}

function ornament(scene: Scene) {
  const { width, height, inks, random, onParchment } = scene
  const unit = width / COLUMNS
  const rows = Math.floor(height / unit)
  const top = (height - rows * unit) / 2
  const point = (x: number, y: number): Point => [x * unit, top + y * unit]
  const area = (x: number, y: number, wide = 1, tall = 1) =>
    box(...point(x, y), wide * unit, tall * unit)
  const { rooms, has, stairs, squares, doors, busy } = dig(scene, rows)

  const walls = squares.flatMap(([x, y]) =>
    SIDES.filter(([dx, dy]) => !has(x + dx, y + dy) && x + dx >= 0).map(([dx, dy]) => {
      const [midX, midY] = [x + 0.5 + dx / 2, y + 0.5 + dy / 2]
      return { midX, midY, dx, dy }
    }),
  )
  // Rock is shaded as on a hand-drawn map: bundles of three strokes, each at its own slant.
  const hatching = walls.flatMap(({ midX, midY, dx, dy }) =>
    [-0.3, 0.25].flatMap((along) => {
      const out = 0.26 + random() * 0.24
      const centre = point(midX + dx * out + dy * along, midY + dy * out + dx * along)
      const slant = random()
      return [-4, 0, 4].map((aside) => {
        const middle = polar(centre, aside, slant + 0.25)
        return line(polar(middle, 6.5, slant), polar(middle, -6.5, slant))
      })
    }),
  )
  const pillars = rooms.flatMap(({ x, y, wide, tall }) =>
    wide < 4 || tall < 5
      ? []
      : times((tall - 1) / 2 + 0.5, (step) => y + 1 + (tall % 2) / 2 + step * 2)
          .filter((row) => row < y + tall - 0.6)
          .flatMap((row) => [x + 1, x + wide - 1].map((column) => oval(point(column, row), 4.5))),
  )
  const floor = squares.map(([x, y]) => area(x, y))
  const wallInk = onParchment ? inks.ink : inks.second
  const graph = [
    ...times(COLUMNS + 1, (x) => line(point(x, 0), point(x, rows))),
    ...times(rows + 1, (y) => line(point(0, y), point(COLUMNS, y))),
  ]
  const lair = rooms[busiest(busy)]
  const heart = lair && point(lair.x + lair.wide / 2, lair.y + lair.tall / 2)
  return [
    stroke(graph, inks.second, 1, { opacity: onParchment ? 0.24 : 0.14 }),
    stroke(hatching, wallInk, 1.4, { opacity: 0.72 }),
    fill(floor, onParchment ? '#fbf1d6' : '#3b2016'),
    ...(lair && heart
      ? [
          fill(oval(heart, 170, height / 2), inks.accent, { fade: 'out', opacity: 0.3 }),
          fill(area(lair.x, lair.y, lair.wide, lair.tall), inks.accent),
        ]
      : []),
    stroke(floor, wallInk, 1, { opacity: 0.3 }),
    stroke(
      times(6, (step) => {
        const [x, reach] = [0.3 + step * 0.36, 0.12 + step * 0.06]
        return line(point(x, stairs + 0.5 - reach), point(x, stairs + 0.5 + reach))
      }),
      wallInk,
      2,
    ),
    stroke(
      walls.map(({ midX, midY, dx, dy }) =>
        line(point(midX - dy / 2, midY - dx / 2), point(midX + dy / 2, midY + dx / 2)),
      ),
      wallInk,
      4.5,
    ),
    stroke(
      doors.map(([x, y]) => area(x - 0.2, y + 0.12, 0.4, 0.76)),
      wallInk,
      2.5,
      { fill: inks.ground },
    ),
    fill(pillars, wallInk),
    ...(heart
      ? [
          stroke(oval(heart, 17), inks.ground, 2.5),
          fill(polygon(...times(5, (tip) => polar(heart, 14, tip * 0.4))), inks.ground),
        ]
      : []),
  ]
}

/** A twenty-sided die, face on. */
function die(centre: Point, radius: number) {
  const rim = (corner: number) => polar(centre, radius, corner / 6)
  const face = (corner: number) => polar(centre, radius * 0.6, corner / 3)
  const edges = times(3, (at) => [-1, 0, 1].map((by) => line(face(at), rim(at * 2 + by))))
  return { rim: polygon(...times(6, rim)), edges: [polygon(...times(3, face)), ...edges.flat()] }
}

export const dungeon: CardStyle = {
  rank: String,
  leader: dottedLeader,
  swatch: (centre) => die(centre, 12).rim,
  ornament,
  frame({ second, accent, ground }) {
    const { rim, edges } = die([540, 54], 38)
    return [
      stroke(inset(38), second, 5),
      ...inEachCorner([
        stroke(
          line([52, 675], [52, 88], [70, 88], [70, 70], [88, 70], [88, 52], [486, 52]),
          second,
          1.8,
        ),
        fill([box(30, 30, 28, 28), box(35, 35, 120, 10), box(35, 35, 10, 120)], second),
        fill(diamond([44, 44], 9), ground),
        fill(diamond([486, 52], 7), second),
      ]),
      ...onBothSides([stroke(diamond([45, 675], 15, 26), second, 3, { fill: accent })]),
      stroke(line([486, 1298], [594, 1298]), second, 1.8),
      stroke(rim, second, 4, { fill: accent }),
      stroke(edges, ground, 2.2),
    ]
  },
}
