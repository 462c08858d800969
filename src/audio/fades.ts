// The shape of a voice's fades, as points on the audio clock.
import { within } from '@/lib/numbers'
import { SHORTEST_RAMP, type Point } from './level'
import type { FadeCurve, Seconds } from './types'

export interface Fade {
  at: Seconds
  over: Seconds
  from: number
  to: number
  curve: FadeCurve
}

/** Keeps a curve within 0.02 dB of a sine, and two of them within the phone's 64 events. */
const CURVE_STEPS = 12

export function fadeValue({ at, over, from, to, curve }: Fade, time: Seconds): number {
  const share = over > 0 ? within((time - at) / over, 0, 1) : 1
  if (curve === 'linear') return from + (to - from) * share
  const angle = (share * Math.PI) / 2
  return to > from ? from + (to - from) * Math.sin(angle) : to + (from - to) * Math.cos(angle)
}

/** The product of `fades` from `now` on, reached within a few ms from wherever the gain is. */
export function fadePoints(fades: Fade[], now: Seconds): Point[] {
  const soon = now + SHORTEST_RAMP
  const times = fades.flatMap(({ at, over, curve }) => {
    const steps = curve === 'linear' ? 1 : CURVE_STEPS
    return Array.from({ length: steps + 1 }, (_, step) => at + (over * step) / steps)
  })
  return [...new Set([soon, ...times.filter((time) => time > soon)])]
    .sort((a, b) => a - b)
    .map((time) => ({ time, value: fades.reduce((all, fade) => all * fadeValue(fade, time), 1) }))
}

/** Fades that together outlast the sound shrink in proportion. */
export function fitFades(fadeIn: Seconds, fadeOut: Seconds, length: Seconds): [Seconds, Seconds] {
  const scale = fadeIn + fadeOut > length ? length / (fadeIn + fadeOut) : 1
  return [fadeIn * scale, fadeOut * scale]
}
