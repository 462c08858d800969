// Call of Cthulhu: sounding lines dropped from a waterline. The deepest has woken something.
import { within } from '@/lib/numbers'
import {
  atTopAndFoot,
  box,
  busiest,
  diamond,
  dottedLeader,
  fill,
  inEachCorner,
  line,
  oval,
  placed,
  polar,
  polygon,
  stroke,
  times,
  type CardStyle,
  type Mark,
  type Point,
  type Scene,
} from '../pen'

const LINES = 24
const SURFACE = 64

const STEAMER =
  'M-52-15L-44 2H42L56-19L26-15V-26H12L10-47H0V-26H-8L-10-47H-20V-26H-30V-15Z' +
  'M38-16V-52H40V-16ZM-41-15V-44H-39V-15Z'

/** An arm that rises from `root` and curls at its tip. A negative `lean` mirrors it. */
function tentacle(root: Point, length: number, lean: number, { inks }: Scene): Mark[] {
  const steps = 60
  let spot = root
  const spine = times(steps, (step) => {
    const along = step / (steps - 1)
    const heading = lean * (0.13 - Math.sin(along * 4.4) * 0.2 + along ** 5 * 0.95)
    spot = polar(spot, (length / steps) * (1.35 - along * 0.85), heading)
    return {
      spot,
      side: heading + Math.sign(lean) / 4,
      girth: 1 + (1 - along) ** 1.1 * length * 0.06,
    }
  })
  const edge = (way: number) =>
    spine.map(({ spot: at, side, girth }, step): Point => {
      const [x, y] = polar(at, girth * way, side)
      return [x, step === 0 ? root[1] + 3 : Math.min(y, root[1] + 3)]
    })
  const suckers = spine
    .filter((_, step) => step % 3 === 2 && step < 50)
    .map(({ spot: at, side, girth }) => oval(polar(at, girth * 0.42, side), girth * 0.3))
  return [
    stroke(polygon(...edge(1), ...edge(-1).reverse()), inks.ground, 2, { fill: inks.accent }),
    fill(suckers, inks.ground, { opacity: 0.85 }),
  ]
}

function ornament(scene: Scene) {
  const { width, height, inks, random } = scene
  const levels = scene.levels(LINES)
  const deepest = busiest(levels)
  const xOf = (at: number) => ((at + 0.5) * width) / LINES
  const floor = height - 8
  const depthOf = (level: number) => SURFACE + 22 + level * (floor - SURFACE - 100)
  const swell = (y: number, rise: number, from: number, to: number) =>
    line(
      ...times((to - from) / 4 + 1, (step): Point => {
        const x = from + step * 4
        return [x, y - rise + Math.abs(Math.sin((x * Math.PI * LINES) / width + y)) * rise]
      }),
    )
  // The sea is engraved: broken lines that thin out with depth.
  const water = times((floor - SURFACE) / 11 - 1, (row) => {
    const strokes: string[] = []
    for (let x = random() * 20; x < width - 20; x += 10 + random() * (12 + row * 5)) {
      const end = Math.min(width, x + 30 + random() * 110)
      strokes.push(swell(SURFACE + 13 + row * 11, 2.5, x, end))
      x = end
    }
    return strokes.join('')
  })
  const ship = deepest < 0 ? width / 2 : within(xOf(deepest), 60, width - 60)
  const moon: Point = [ship > width / 2 ? 130 : width - 130, 26]
  const eye: Point = [within(xOf(deepest), 190, width - 190), floor - 26]
  const reach = Math.min(330, (floor - SURFACE) * 1.2)
  const [x, y] = eye
  const lids = `M${x - 50} ${y}Q${x} ${y - 50} ${x + 50} ${y}Q${x} ${y + 50} ${x - 50} ${y}Z`
  const arms = [
    [-128, 0.62, -1.1],
    [128, 0.7, 1.1],
    [-76, 1, -0.9],
    [78, 0.9, 0.95],
  ] as const

  return [
    fill(box(0, SURFACE, width, floor - SURFACE), inks.accent, { fade: 'down', opacity: 0.16 }),
    stroke(water, inks.accent, 1.3, { opacity: 0.3 }),
    fill(oval(moon, 60, 44), inks.second, { fade: 'out', opacity: 0.3 }),
    fill(`M${moon[0] + 8} 4a23 23 0 1 0 12 36a21 21 0 0 1-12-36Z`, inks.second),
    stroke(
      levels.map((level, at) => line([xOf(at), SURFACE], [xOf(at), depthOf(level)])),
      inks.ink,
      2,
      {
        opacity: 0.8,
      },
    ),
    fill(
      levels.map((level, at) => {
        const [lead, size] = [[xOf(at), depthOf(level)] as const, 4 + level * 4]
        return `${oval([lead[0], lead[1] + size], size)}${polygon(
          [lead[0], lead[1] - size * 1.8],
          [lead[0] - size * 0.95, lead[1] + size * 0.7],
          [lead[0] + size * 0.95, lead[1] + size * 0.7],
        )}`
      }),
      inks.second,
    ),
    ...(deepest < 0
      ? []
      : [
          ...arms.flatMap(([aside, size, lean]) =>
            tentacle([x + aside, floor], reach * size, lean, scene),
          ),
          fill(oval(eye, 120, 50), inks.second, { fade: 'out', opacity: 0.35 }),
          stroke(lids, inks.accent, 4, { fill: inks.ground }),
          fill(oval(eye, 22), inks.second),
          fill(oval(eye, 5, 19), inks.ground),
        ]),
    ...placed([fill(STEAMER, inks.ink)], `translate(${ship} ${SURFACE - 4}) rotate(-3)`),
    stroke(swell(SURFACE + 3, 8, 0, width), inks.accent, 3.5),
    stroke(line([0, floor + 3], [width, floor + 3]), inks.accent, 2, { opacity: 0.7 }),
  ]
}

export const soundings: CardStyle = {
  centred: true,
  rank: (place) => `${place}.`,
  leader: dottedLeader,
  swatch: (centre) => oval(centre, 9),
  ornament,
  /** Stepped corners and a fan, as on a title page of the 1920s. */
  frame: ({ second }) => [
    ...inEachCorner([
      stroke(
        line([36, 675], [36, 104], [56, 104], [56, 56], [104, 56], [104, 36], [470, 36]),
        second,
        3.5,
      ),
      stroke(
        line([48, 675], [48, 150], [70, 150], [70, 70], [150, 70], [150, 48], [470, 48]),
        second,
        1.5,
      ),
      stroke(
        [box(30, 30, 52, 52), line([24, 130], [24, 420]), line([130, 24], [360, 24])],
        second,
        1.5,
      ),
      fill([box(38, 38, 11, 11), diamond([24, 430], 5, 11), diamond([370, 24], 11, 5)], second),
    ]),
    ...atTopAndFoot([
      stroke(
        [
          line([470, 48], [470, 24], [610, 24], [610, 48]),
          ...times(11, (ray) =>
            line(
              polar([540, 24], 16, 0.3 + ray * 0.04),
              polar([540, 24], ray % 2 ? 38 : 48 - Math.abs(ray - 5), 0.3 + ray * 0.04),
            ),
          ),
        ],
        second,
        2,
      ),
      fill('M529 24a11 11 0 0 0 22 0Z', second),
    ]),
  ],
}
