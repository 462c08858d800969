// The sample board's sounds. Each takes a seeded source of numbers from 0 to 1.
import {
  fadedOut,
  filter,
  looped,
  normalised,
  place,
  plucked,
  RATE,
  render,
  struck,
  TAU,
} from './synth.mjs'

const whiteFrom = (random) => () => random() * 2 - 1

function burst(random, seconds, hz, damping = 0.8) {
  const shape = filter(damping)
  return render(seconds, (t) => shape(random() * 2 - 1, hz).band * Math.exp((-6 * t) / seconds))
}

function scattered(mix, count, random, make) {
  for (let i = 0; i < count; i++) place(mix, make(), (random() * mix.length) / RATE, random() ** 3)
  return mix
}

function rain(random) {
  const hiss = filter(1.5)
  const bed = render(13, (t) => 0.2 * hiss(random() * 2 - 1, 2600 + 300 * Math.sin(t)).band)
  const drop = () => burst(random, 0.02, 1200 + 4000 * random(), 0.25)
  return normalised(scattered(looped(bed), 1600, random, drop), 0.5)
}

function campfire(random) {
  const roar = filter(1.2)
  const bed = render(13, (t) => 0.6 * roar(random() * 2 - 1, 170 + 50 * Math.sin(2.3 * t)).low)
  const crackle = () => burst(random, 0.004 + 0.025 * random(), 1500 + 4000 * random())
  return normalised(scattered(looped(bed), 170, random, crackle), 0.7)
}

function wind(random) {
  const [howl, body] = [filter(0.08), filter(1)]
  const gusts = render(17, (t) => {
    const gust = 0.5 + 0.3 * Math.sin((TAU * t) / 8) + 0.2 * Math.sin((TAU * t) / 3.2 + 1)
    const air = random() * 2 - 1
    return (0.25 + gust) * (0.35 * howl(air, 280 + 330 * gust).band + body(air, 260).low)
  })
  return normalised(looped(gusts), 0.45)
}

function thunder(random) {
  const [rumble, roll] = [filter(1.1), filter(1)]
  const sound = render(6, (t) => {
    const swell = 0.4 + 45 * Math.abs(roll(random() * 2 - 1, 7).low)
    const hz = 120 + 2200 * Math.exp(-3.5 * t)
    return rumble(random() * 2 - 1, hz).low * swell * Math.min(1, t * 60) * Math.exp(-0.45 * t)
  })
  return normalised(fadedOut(sound, 2), 0.9)
}

function swords(random) {
  const mix = new Float32Array(1.6 * RATE)
  for (const [at, hz] of [
    [0, 1180],
    [0.27, 1420],
  ]) {
    const modes = [1, 1.47, 2.09, 2.76, 3.4, 4.31, 5.4].map((ratio) => [
      hz * ratio,
      0.3 + random(),
      0.08 + 0.2 * random(),
    ])
    place(place(mix, struck(1.3, modes), at), burst(random, 0.12, 4800), at, 6)
  }
  return normalised(fadedOut(mix), 0.7)
}

function door(random) {
  const wood = [430, 820, 1370, 2300].map((hz) => [hz, filter(0.06)])
  let phase = 0
  const creak = render(2.4, (t) => {
    phase += (38 + 150 * Math.sin((Math.PI * t) / 2.1) ** 2 + 22 * Math.sin(11 * t)) / RATE
    const slip = t < 1.8 && phase >= 1 ? 0.6 + 0.4 * random() : 0
    phase %= 1
    return wood.reduce((sum, [hz, ring]) => sum + ring(slip, hz * (1 + 0.06 * t)).band, 0)
  })
  return normalised(
    fadedOut(
      place(
        creak,
        struck(0.5, [
          [68, 1, 0.09],
          [131, 0.6, 0.05],
        ]),
        1.85,
      ),
    ),
    0.7,
  )
}

function spell(random) {
  const rush = filter(0.3)
  const mix = render(
    3,
    (t) => 0.5 * rush(random() * 2 - 1, 400 + 2600 * t).band * t * Math.exp(-2.6 * t),
  )
  for (const [step, note] of [0, 3, 7, 10, 12, 15, 19, 22, 24].entries()) {
    const hz = 587 * 2 ** (note / 12)
    place(
      mix,
      struck(2.2, [
        [hz, 0.1, 0.45],
        [hz * 1.006, 0.08, 0.4],
      ]),
      step * 0.07,
    )
  }
  return normalised(fadedOut(mix, 0.6), 0.6)
}

function bell() {
  const modes = [
    [0.5, 0.6, 2],
    [1, 0.8, 1.5],
    [1.19, 0.7, 1.1],
    [1.5, 0.3, 0.8],
    [2, 1, 0.9],
    [2.66, 0.35, 0.4],
    [3.01, 0.4, 0.35],
    [4.1, 0.25, 0.2],
  ]
  return normalised(
    fadedOut(
      struck(
        5,
        modes.map(([ratio, ...rest]) => [294 * ratio, ...rest]),
      ),
      1.5,
    ),
    0.7,
  )
}

/** A tune in six-eight: a bass note and two broken-chord notes a half bar, under a wandering air. */
const lute = (roots, beat) => (random) => {
  const SCALE = [0, 2, 3, 5, 7, 9, 10]
  const note = (degree) => 50 + 12 * Math.floor(degree / 7) + SCALE[((degree % 7) + 7) % 7]
  const bars = [...roots, ...roots]
  const mix = new Float32Array(Math.round((bars.length * 6 * beat + 2) * RATE))
  const pluck = (degree, at, gain) =>
    place(mix, plucked(note(degree), 1.8, whiteFrom(random)), at, gain)
  const turns = roots.map(() => [0, 1, 2, 3].map(() => Math.floor(random() * 3)))
  bars.forEach((root, bar) => {
    const start = bar * 6 * beat
    ;[0, 4, 7, 0, 4, 2].forEach((step, i) =>
      pluck(root + step, start + i * beat, i % 3 ? 0.35 : 0.6),
    )
    const [a, b, c, d] = turns[bar % roots.length]
    const air = [
      [0, 7 + 2 * a],
      [2, 8 + b],
      [3, 7 + 2 * c],
      [5, 8 + d],
    ]
    for (const [i, step] of air) pluck(root + step, start + i * beat + 0.01, 0.8)
  })
  for (const step of [0, 4, 7, 9]) pluck(step, bars.length * 6 * beat + step * 0.012, 0.6)
  return normalised(mix, 0.7)
}

function drums(random) {
  const BEAT = 0.24
  const skin = (hz) =>
    place(
      render(
        0.7,
        (t) => Math.exp(-7 * t) * Math.sin(TAU * hz * (t + 0.02 * (1 - Math.exp(-30 * t)))),
      ),
      burst(random, 0.08, hz * 9),
      0,
      1.5,
    )
  const mix = new Float32Array(Math.round(96 * BEAT * RATE))
  for (let step = 0; step < 96; step++) {
    const hit = 'B..B..B.B..Bm.mmB..B..B.B.m.mmmm'[step % 32]
    if (hit !== '.')
      place(mix, fadedOut(skin(hit === 'B' ? 72 : 128)), step * BEAT, hit === 'B' ? 1 : 0.6)
    place(mix, burst(random, 0.05, 3000), step * BEAT, step % 2 ? 0.1 : 0.2)
    const note = [38, 38, 41, 39][Math.floor(step / 8) % 4] + (step % 4 === 3 ? 12 : 0)
    place(mix, plucked(note, 0.5, whiteFrom(random)), step * BEAT, 0.7)
  }
  return normalised(mix, 0.8)
}

export const SOUNDS = {
  rain,
  campfire,
  wind,
  thunder,
  swords,
  door,
  spell,
  bell,
  hearthside: lute([0, -1, 0, -3, 2, -1, -3, 0], 0.3),
  reel: lute([2, -1, 0, 3, 2, -1, 3, 0], 0.22),
  drums,
}
