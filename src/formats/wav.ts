// WAV and RF64: a format chunk, and a data chunk of equal blocks.
import type { ByteSource } from '@/platform/fileTypes'
import { joined, tagAt, tagBytes, viewOf } from './bytes'
import { damaged, unsupported, type Codec, type Stream } from './types'

const EXTENSIBLE = 0xfffe
const MOST_CHUNKS = 200

/** By format tag, with the sample sizes that every platform's decoder takes. */
const ENCODINGS: Record<number, { codec: Codec; bits: number[] }> = {
  0x01: { codec: 'pcm', bits: [8, 16, 24, 32] },
  0x02: { codec: 'adpcm', bits: [4] },
  0x03: { codec: 'pcm', bits: [32] },
  0x06: { codec: 'alaw', bits: [8] },
  0x07: { codec: 'mulaw', bits: [8] },
  0x11: { codec: 'adpcm', bits: [4] },
}

export async function findChunks(file: ByteSource) {
  let format: Uint8Array | undefined
  for (let at = 12, seen = 0; at + 8 <= file.size && seen < MOST_CHUNKS; seen++) {
    const head = await file.read(at, 8)
    const length = viewOf(head).getUint32(4, true)
    at += 8
    if (tagAt(head, 0) === 'fmt ') format = await file.read(at, Math.min(length, 256))
    // A cut file, a streamed one and RF64 all declare more than there is.
    if (format && tagAt(head, 0) === 'data') {
      return { format, start: at, size: Math.min(length, file.size - at) }
    }
    at += length + (length % 2)
  }
  throw damaged()
}

export function chunk(name: string, parts: Uint8Array[]) {
  const whole = joined([tagBytes(name), new Uint8Array(4), ...parts])
  viewOf(whole).setUint32(4, whole.length - 8, true)
  return whole
}

export async function readWav(file: ByteSource): Promise<Stream> {
  const { format, start, size } = await findChunks(file)
  const view = viewOf(format)
  const word = (at: number) => view.getUint16(at, true)
  const encoding = ENCODINGS[word(0) === EXTENSIBLE ? word(24) : word(0)]
  if (!encoding) throw unsupported('a WAV file with unusual compression')
  if (!encoding.bits.includes(word(14))) throw unsupported(`a ${word(14)}-bit WAV file`)

  const sampleRate = view.getUint32(4, true)
  const blockSize = word(12)
  const blockSeconds = (encoding.codec === 'adpcm' ? word(18) : 1) / sampleRate
  const blocks = Math.floor(size / blockSize)
  return {
    codec: encoding.codec,
    sampleRate,
    channels: word(2),
    seconds: blocks * blockSeconds,
    async excerpt(share, seconds) {
      const count = Math.min(blocks, Math.ceil(seconds / blockSeconds))
      const first = Math.floor((blocks - count) * share)
      const sound = await file.read(start + first * blockSize, count * blockSize)
      return chunk('RIFF', [tagBytes('WAVE'), chunk('fmt ', [format]), chunk('data', [sound])])
    },
  }
}
