// Small sounds for tests, as mono samples and as WAV files.
import { seededRandom } from '../../src/lib/numbers'

export const RATE = 44100

export const tone = (hz, seconds, level = 0.5, rate = RATE) =>
  Float32Array.from(
    { length: Math.round(seconds * rate) },
    (_, index) => level * Math.sin((2 * Math.PI * hz * index) / rate),
  )

export function noise(seed, seconds, level = 0.25, rate = RATE) {
  const random = seededRandom(seed)
  return Float32Array.from({ length: Math.round(seconds * rate) }, () => level * (random() * 2 - 1))
}

/** A 16-bit mono WAV file. */
export function wav(samples, rate = RATE) {
  const data = Buffer.from(Int16Array.from(samples, (value) => Math.round(value * 32767)).buffer)
  const head = Buffer.alloc(44)
  head.write('RIFF....WAVEfmt ')
  head.writeUInt32LE(36 + data.length, 4)
  ;[16, 0x10001, rate, rate * 2, 0x100002].forEach((word, index) =>
    head.writeUInt32LE(word, 16 + index * 4),
  )
  head.write('data', 36)
  head.writeUInt32LE(data.length, 40)
  return Buffer.concat([head, data])
}

/** A file as Playwright's file chooser takes it. */
export const wavFile = (name, samples, rate = RATE) => ({
  name: `${name}.wav`,
  mimeType: 'audio/wav',
  buffer: wav(samples, rate),
})
