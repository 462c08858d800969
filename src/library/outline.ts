// A file's waveform and level, from its samples.
import type { AudioFile } from '@/db/tables'

export const BARS = 64

const TALLEST = 35
const SILENCE_DB = -100

/** What a stretch of sound adds up to. */
export interface Bar {
  /** The mean of the squared samples. */
  power: number
  peak: number
}

/** Measures from one share of the way through the samples to another. */
export function barOf(channels: readonly Float32Array[], from: number, to: number): Bar {
  let sum = 0
  let count = 0
  let peak = 0
  for (const samples of channels) {
    const end = Math.ceil(samples.length * to)
    for (let at = Math.floor(samples.length * from); at < end; at++, count++) {
      const square = (samples[at] || 0) ** 2
      sum += square
      if (square > peak) peak = square
    }
  }
  return { power: count > 0 ? sum / count : 0, peak: Math.sqrt(peak) }
}

const decibels = (power: number) =>
  Math.round(Math.max(SILENCE_DB, 10 * Math.log10(power)) * 10) / 10

export type Outline = Pick<AudioFile, 'waveform' | 'levelDb' | 'peakDb'>

export function outlineOf(bars: readonly Bar[]): Outline {
  const loudest = Math.max(...bars.map(({ power }) => power))
  // A little flatter than amplitude, so that a tail still shows beside its attack.
  const height = ({ power }: Bar) => (loudest > 0 ? (power / loudest) ** 0.4 : 0)
  return {
    waveform: bars.map((bar) => Math.round(height(bar) * TALLEST).toString(36)).join(''),
    levelDb: decibels(bars.reduce((sum, { power }) => sum + power, 0) / bars.length),
    peakDb: decibels(Math.max(...bars.map(({ peak }) => peak)) ** 2),
  }
}
