// Measures of rendered sound.
import { RATE } from './make'

export const decibels = (ratio) => 20 * Math.log10(ratio)

export const rms = (samples) =>
  Math.sqrt(samples.reduce((sum, value) => sum + value * value, 0) / samples.length)

export const peak = (samples) => samples.reduce((most, value) => Math.max(most, Math.abs(value)), 0)

/** The amplitude of the sine at `hz`, through a Hann window. */
export function toneLevel(samples, hz, rate = RATE) {
  let real = 0
  let imaginary = 0
  samples.forEach((value, index) => {
    const weighted = value * (1 - Math.cos((2 * Math.PI * index) / samples.length))
    real += weighted * Math.cos((2 * Math.PI * hz * index) / rate)
    imaginary += weighted * Math.sin((2 * Math.PI * hz * index) / rate)
  })
  return (2 * Math.hypot(real, imaginary)) / samples.length
}

/** The longest run of samples quieter than `floor`. */
export function longestGapMs(samples, floor = 0.01, rate = RATE) {
  let run = 0
  let longest = 0
  for (const value of samples) {
    run = Math.abs(value) < floor ? run + 1 : 0
    longest = Math.max(longest, run)
  }
  return (longest / rate) * 1000
}

/** The largest jump between neighbouring samples: a click shows as one the signal cannot make. */
export const biggestStep = (samples) =>
  samples.reduce((most, value, i) => Math.max(most, Math.abs(value - (samples[i - 1] ?? value))), 0)

/** From the first sample louder than `floor` to the last. */
export function audiblePart(samples, floor = 0.01) {
  const loud = (value) => Math.abs(value) >= floor
  return samples.subarray(Math.max(0, samples.findIndex(loud)), samples.findLastIndex(loud) + 1)
}
