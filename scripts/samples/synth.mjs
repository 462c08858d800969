// The few building blocks that the sample sounds are made from.
export const RATE = 44100
export const TAU = 2 * Math.PI

export const render = (seconds, sampleAt) =>
  Float32Array.from({ length: Math.round(seconds * RATE) }, (_, index) => sampleAt(index / RATE))

/** A state-variable filter whose frequency may move from sample to sample. */
export function filter(damping = 1) {
  let low = 0
  let band = 0
  return (input, hz) => {
    const step = 2 * Math.sin((Math.PI * hz) / RATE)
    low += step * band
    band += step * (input - low - damping * band)
    return { low, band }
  }
}

/** Adds `sound` into `mix` at a time. What runs past the end comes round, so loops are seamless. */
export function place(mix, sound, seconds, gain = 1) {
  const start = Math.round(seconds * RATE)
  sound.forEach((value, index) => (mix[(start + index) % mix.length] += value * gain))
  return mix
}

/** A struck object: decaying sines, each `[hz, level, seconds to fall by 1/e]`. */
export const struck = (seconds, partials) =>
  render(seconds, (t) =>
    partials.reduce(
      (sum, [hz, level, decay]) => sum + level * Math.exp(-t / decay) * Math.sin(TAU * hz * t),
      0,
    ),
  )

/** A plucked string, by Karplus and Strong's method. */
export function plucked(note, seconds, white) {
  const period = RATE / (440 * 2 ** ((note - 69) / 12))
  const soften = filter(1.4)
  const string = new Float32Array(Math.round(seconds * RATE))
  const at = (position) => {
    const index = Math.floor(position)
    return string[index] + (string[index + 1] - string[index]) * (position - index)
  }
  for (let index = 0; index < string.length; index++) {
    string[index] =
      index < period + 2
        ? soften(white(), 2200).low
        : 0.498 * (at(index - period + 0.5) + at(index - period - 0.5))
  }
  return string.map((value, index) => value * Math.min(1, (string.length - index) / 4000))
}

/** Folds the last `seconds` over the first at equal power, so that noise loops with no seam. */
export function looped(sound, seconds = 1) {
  const overlap = Math.round(seconds * RATE)
  const length = sound.length - overlap
  return sound.slice(0, length).map((value, index) => {
    const angle = (Math.min(1, index / overlap) * Math.PI) / 2
    return value * Math.sin(angle) + (sound[length + index] ?? 0) * Math.cos(angle)
  })
}

export function normalised(sound, peak) {
  const loudest = sound.reduce((most, value) => Math.max(most, Math.abs(value)), 0)
  return sound.map((value) => (value * peak) / loudest)
}

export const fadedOut = (sound, seconds = 0.15) =>
  sound.map((value, index) => value * Math.min(1, (sound.length - index) / (seconds * RATE)))
