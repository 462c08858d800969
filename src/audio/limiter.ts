// A soft ceiling on the output. Lossy files decode above full scale, and 32 voices add up.
import type { AudioPlatform } from './platform'

/** The shaper's curve covers this many times full scale. */
const HEADROOM = 4
const KNEE = 0.7
const CEILING = 0.98
const CURVE_POINTS = 4097

function limited(value: number) {
  const over = Math.abs(value) - KNEE
  if (over <= 0) return value
  return Math.sign(value) * (KNEE + (CEILING - KNEE) * Math.tanh(over / (CEILING - KNEE)))
}

/** Returns its input. */
export function connectLimiter({ context, createGain }: AudioPlatform): AudioNode {
  const input = createGain(1 / HEADROOM)
  const shaper = context.createWaveShaper()
  shaper.curve = Float32Array.from({ length: CURVE_POINTS }, (_, index) =>
    limited(HEADROOM * ((2 * index) / (CURVE_POINTS - 1) - 1)),
  )
  input.connect(shaper)
  shaper.connect(context.destination)
  return input
}
