// Any other system: the night as a waveform, on an admission ticket.
import {
  busiest,
  fill,
  inEachCorner,
  line,
  onBothSides,
  oval,
  polar,
  polygon,
  stroke,
  times,
  type CardStyle,
  type Scene,
} from '../pen'

const BARS = 48

function ornament({ width, height, inks, levels: levelsOf }: Scene) {
  const levels = levelsOf(BARS)
  const [step, middle] = [width / BARS, height / 2]
  const peak = busiest(levels)
  const bar = (x: number, level: number) => {
    const reach = 0.1 + level * (middle - 22)
    return line([x, middle - reach], [x, middle + reach])
  }
  const bars = levels.map((level, at) => bar((at + 0.5) * step, level))
  // Fine lines between the bars ring on after each, as a sound does.
  let ringing = 0
  const echoes = levels.slice(0, -1).map((level, at) => {
    ringing = Math.max(level * 0.86, ringing * 0.78, (levels[at + 1] ?? 0) * 0.7)
    return bar((at + 1) * step, ringing + 0.03)
  })
  const glow = oval([(peak + 0.5) * step, middle], 150, middle)
  return [
    ...(peak < 0 ? [] : [fill(glow, inks.second, { fade: 'out', opacity: 0.2 })]),
    stroke(echoes, inks.accent, 2, { opacity: 0.45 }),
    stroke(
      bars.filter((_, at) => at !== peak),
      inks.accent,
      9.5,
    ),
    stroke(bars[peak] ?? '', inks.second, 11),
  ]
}

export const ticket: CardStyle = {
  rank: String,
  swatch: (centre) => oval(centre, 10),
  leader: ({ from, to, baseline, share }, { accent }) =>
    stroke(
      line([to - 4, baseline - 14], [Math.max(from, to - 4 - share * 260), baseline - 14]),
      accent,
      8,
      {
        opacity: 0.35,
      },
    ),
  ornament,
  frame: ({ accent, second }) => [
    ...inEachCorner([
      stroke('M36 641V84A48 48 0 0 0 84 36H540M36 641A34 34 0 0 1 70 675', accent, 3.5),
      stroke('M52 620V98A64 64 0 0 0 98 52H540', accent, 4, { dash: '0.1 14', opacity: 0.65 }),
      fill(polygon(...times(8, (at) => polar([42, 42], at % 2 ? 5 : 16, at / 8))), second),
    ]),
    ...onBothSides([fill(oval([36, 675], 9), second)]),
  ],
}
