// Cyberpunk RED: the night as a stepped trace over a tick scale, with its peak locked on.
import {
  box,
  busiest,
  fill,
  line,
  placed,
  polygon,
  stroke,
  times,
  type CardStyle,
  type Point,
  type Scene,
} from '../pen'

const STEPS = 32

function ornament({ width, height, inks, levels: levelsOf, random, onParchment }: Scene) {
  const levels = levelsOf(STEPS)
  const step = width / STEPS
  const zero = height - 40
  const yOf = (level: number) => zero - 6 - level * (zero - 40)
  const trace = levels.flatMap((level, at): Point[] => [
    [at * step, yOf(level)],
    [(at + 1) * step, yOf(level)],
  ])
  const cells = (at: number) =>
    times((zero - yOf(levels[at] ?? 0) - 6) / 10, (row) =>
      box(at * step + 4, zero - 8 - row * 10, step - 8, 5),
    )
  const peak = busiest(levels)
  const [x, y] = [(peak + 0.5) * step, yOf(1)]
  const sights = [-1, 1].flatMap((across) =>
    [-1, 1].map((down) =>
      line(
        [x + across * 30, y + down * 16],
        [x + across * 30, y + down * 30],
        [x + across * 16, y + down * 30],
      ),
    ),
  )
  const crosses = times(9, (column) =>
    times(
      zero / 70,
      (row) => `M${(width * (column + 0.5)) / 9 - 6} ${zero - 60 - row * 70}h12m-6-6v12`,
    ),
  )
  const tears = times(7, () =>
    box(random() * (width - 90), 20 + random() * (zero - 60), 20 + random() * 70, 3),
  )
  const ticks = times(STEPS * 2 + 1, (at) =>
    line([(at * step) / 2, zero + 8], [(at * step) / 2, zero + (at % 8 ? 16 : 30)]),
  )
  return [
    stroke(crosses.flat(), inks.muted, 1.5, { opacity: 0.4 }),
    fill(polygon([0, zero], ...trace, [width, zero]), inks.accent, { fade: 'down', opacity: 0.3 }),
    fill(
      levels.flatMap((_, at) => (at === peak ? [] : cells(at))),
      inks.accent,
      { opacity: 0.5 },
    ),
    fill(tears, inks.second, { opacity: 0.45 }),
    ...placed([stroke(line(...trace), inks.second, 2, { opacity: 0.8 })], 'translate(-5 -6)'),
    ...(onParchment ? [] : [stroke(line(...trace), inks.accent, 16, { opacity: 0.16 })]),
    stroke(line(...trace), inks.accent, 5),
    ...(peak < 0
      ? []
      : [
          fill(cells(peak), inks.second),
          stroke(line([0, y], [width, y]), inks.second, 1.5, { dash: '3 9', opacity: 0.7 }),
          stroke(sights, inks.second, 3.5),
        ]),
    stroke([line([0, zero + 8], [width, zero + 8]), ...ticks], inks.second, 2),
  ]
}

export const signal: CardStyle = {
  rank: (place) => `0${place}`,
  swatch: ([x, y]) => polygon([x - 4, y - 11], [x + 12, y - 11], [x + 4, y + 11], [x - 12, y + 11]),
  /** A meter that fills from the count toward the name. */
  leader: ({ from, to, baseline, share }, { second }) =>
    fill(
      times(Math.min((to - from) / 13, Math.ceil(share * 22)), (at) =>
        box(to - 7 - at * 13, baseline - 24, 7, 20),
      ),
      second,
      { opacity: 0.55 },
    ),
  ornament,
  /** A cut plate, with hazard stripes and a bar code that differs from night to night. */
  frame({ accent, second }, random) {
    const stripe = (x: number, y: number) =>
      polygon([x + 16, y], [x + 30, y], [x + 14, y + 20], [x, y + 20])
    return [
      stroke(
        'M96 38H640L664 62H1042V520L1028 534V816L1042 830V1254L984 1312H400L380 1292H38V900L52 886V464L38 450V96Z',
        accent,
        3.5,
      ),
      fill(
        [
          'M96 38H380L358 60H104L60 104V250L38 272V96Z',
          'M984 1312H760L778 1294H976L1024 1246V1130L1042 1112V1254Z',
        ],
        accent,
      ),
      fill(
        [
          ...times(13, (at) => stripe(676 + at * 28, 28)),
          ...times(11, (at) => stripe(38 + at * 28, 1304)),
        ],
        accent,
      ),
      fill(
        times(34, (at) => box(24, 482 + at * 11.5, 18, 2 + Math.floor(random() * 3) * 3)),
        second,
      ),
      fill([...times(5, (at) => box(1040, 552 + at * 22, 12, 12)), box(1044, 670, 3, 130)], second),
      stroke(['M28 70V28H70', 'M1052 1280V1322H1010'], second, 3),
    ]
  },
}
