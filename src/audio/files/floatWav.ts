import { tagBytes, viewOf } from '@/formats/bytes'
import { chunk } from '@/formats/wav'

const FLOAT_FORMAT = 3

/** Samples as a WAV file, which is the way into a browser's good resampler. */
export function floatWav(channels: Float32Array[], sampleRate: number) {
  const count = channels.length
  const samples = new Float32Array((channels[0]?.length ?? 0) * count)
  for (const [channel, values] of channels.entries()) {
    for (let at = 0; at < values.length; at++) samples[at * count + channel] = values[at]!
  }
  const format = new Uint8Array(16)
  const words = [
    FLOAT_FORMAT | (count << 16),
    sampleRate,
    sampleRate * count * 4,
    (count * 4) | (32 << 16),
  ]
  words.forEach((word, index) => viewOf(format).setUint32(4 * index, word, true))
  const sound = chunk('data', [new Uint8Array(samples.buffer)])
  return chunk('RIFF', [tagBytes('WAVE'), chunk('fmt ', [format]), sound])
}
