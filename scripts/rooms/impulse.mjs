// Synthesises a room's stereo impulse response: reflections that blur into noise, decaying by band.
import { hashOf, seededRandom } from '../../src/lib/numbers.ts'
import { fadedOut, RATE, render, TAU } from '../samples/synth.mjs'
import { shapeOf } from './shapes.mjs'

/** A convolver's cost grows with its response. */
const LONGEST_SECONDS = 3
/** A response ends where it has fallen by about 50 dB. */
const KEPT_SHARE_OF_DECAY = 0.85
const BASS_HZ = 250
const TREBLE_HZ = 2200

/** A second-order Butterworth filter. */
function pass(side, hz, sound) {
  const cos = Math.cos((TAU * hz) / RATE)
  const alpha = Math.sin((TAU * hz) / RATE) * Math.SQRT1_2
  const middle = side === 'low' ? 1 - cos : -1 - cos
  const outer = Math.abs(middle) / 2
  let [x1, x2, y1, y2] = [0, 0, 0, 0]
  return sound.map((x) => {
    const y = (outer * (x + x2) + middle * x1 + 2 * cos * y1 - (1 - alpha) * y2) / (1 + alpha)
    ;[x1, x2, y1, y2] = [x, x1, y, y1]
    return y
  })
}

/** Two filters in a row, so that the two sides of a split add up flat. */
const split = (hz, sound) => ['low', 'high'].map((side) => pass(side, hz, pass(side, hz, sound)))

/** Both channels at a steady power, which moves from distinct reflections to noise. */
function reflections(seconds, { gapMs, uneven, blurMs }, random) {
  const spread = () => random() * 2 - 1
  const distinct = (time) => Math.exp((-time * 1000) / blurMs)
  const channels = [0, 1].map(() =>
    render(seconds, (time) => spread() * Math.sqrt(3 * (1 - distinct(time)))),
  )
  for (let time = 0; time < seconds;) {
    const gap = (gapMs / 1000) * (1 + 0.8 * uneven * spread())
    const level = Math.sqrt(gap * RATE * distinct(time)) * (random() < uneven / 2 ? -1 : 1)
    // A reflection from one side is louder in that ear, and reaches it sooner.
    const side = time === 0 ? 0 : 0.6 * spread()
    channels.forEach((channel, ear) => {
      const nearness = ear === 0 ? -side : side
      const at = Math.round((time + 0.0004 * (1 - nearness)) * RATE)
      if (at < channel.length) channel[at] += level * Math.sqrt(1 + nearness)
    })
    time += gap
  }
  return channels
}

function decayed(sound, decaySec, { bass, treble }) {
  const [low, rest] = split(BASS_HZ, sound)
  const [middle, high] = split(TREBLE_HZ, rest)
  const fall = (index, ratio) => 1000 ** (-index / (RATE * decaySec * ratio))
  return middle.map(
    (value, at) => low[at] * fall(at, bass) + value * fall(at, 1) + high[at] * fall(at, treble),
  )
}

/** The mean power gain over the octaves that carry most of a sound's loudness. */
function loudness(channels) {
  const click = render(0.5, (time) => (time === 0 ? 1 : 0))
  const gains = [125, 250, 500, 1000, 2000, 4000, 8000].flatMap((hz) => {
    const power = (sound) =>
      split(hz * Math.SQRT2, split(hz / Math.SQRT2, sound)[1])[0].reduce((sum, x) => sum + x * x, 0)
    return channels.map((channel) => power(channel) / power(click))
  })
  return gains.reduce((sum, gain) => sum + gain) / gains.length
}

/** The left and right channels for a preset, about as loud fully wet as the dry sound is. */
export function impulseOf({ id, decaySec, preDelayMs, lowCutHz, highCutHz }) {
  const shape = shapeOf(id)
  const wait = render(preDelayMs / 1000, () => 0)
  const ring = decaySec * KEPT_SHARE_OF_DECAY * Math.max(1, shape.treble)
  const seconds = Math.min(ring, LONGEST_SECONDS - preDelayMs / 1000)
  const channels = reflections(seconds, shape, seededRandom(hashOf(id))).map((channel) => {
    // The low-pass also keeps the phone's convolver accurate: it mistreats the very top.
    const coloured = pass(
      'low',
      highCutHz,
      pass('high', lowCutHz, decayed(channel, decaySec, shape)),
    )
    return Float32Array.from([...wait, ...fadedOut(coloured, seconds / 8)])
  })
  const gain = 1 / Math.sqrt(loudness(channels))
  return channels.map((channel) => channel.map((value) => value * gain))
}
