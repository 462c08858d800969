// Measures a file while it plays, for one whose level could not be had beforehand.
import type { Host } from './platform'
import type { HeardLevel, Seconds } from './types'

const WINDOW_FRAMES = 32768
const SILENT = 1e-10

/** Passes what enters `input` on to `output`, and reports on it from `when` until closed. */
export function startMeter(
  host: Host,
  output: AudioNode,
  when: Seconds,
  report: (heard: HeardLevel) => void,
) {
  const { context } = host
  const input = host.gain(1).node
  const analyser = context.createAnalyser()
  analyser.fftSize = WINDOW_FRAMES
  input.connect(output)
  input.connect(analyser)
  analyser.connect(host.drain)

  const samples = new Float32Array(WINDOW_FRAMES)
  const windowSeconds = WINDOW_FRAMES / context.sampleRate
  let [energy, peak, frames] = [0, 0, 0]
  let cancel = host.wakeAt(when + windowSeconds, read)

  function read() {
    cancel = host.wakeAt(context.currentTime + windowSeconds, read)
    analyser.getFloatTimeDomainData(samples)
    for (const value of samples) {
      energy += value * value
      peak = Math.max(peak, Math.abs(value))
    }
    frames += WINDOW_FRAMES
    report({
      levelDb: 10 * Math.log10(Math.max(SILENT, energy / frames)),
      peakDb: 10 * Math.log10(Math.max(SILENT, peak * peak)),
      heardMs: (frames / context.sampleRate) * 1000,
    })
  }

  return {
    input,
    close() {
      cancel()
      input.disconnect()
      analyser.disconnect()
    },
  }
}
