// M4A: a tree of boxes, whose index says what the sound is and where each frame of it lies.
import { within } from '@/lib/numbers'
import type { ByteSource } from '@/platform/fileTypes'
import { joined, tagAt, viewOf } from './bytes'
import { damaged, Refusal, unsupported, type Stream } from './types'

const LARGEST_INDEX = 32 * 2 ** 20
const CHANNELS = [0, 1, 2, 3, 4, 5, 6, 8]
const CORE_AT_24_KHZ = 6
const VIDEO = /^(avc[13]|hvc1|hev1|av01|vp0[89]|mp4v|s263|encv)$/
const PROTECTED = /^(drms|enca|aavd)$/
const OTHER_CODECS: Record<string, string> = {
  'ac-3': 'Dolby Digital audio',
  'ec-3': 'Dolby Digital audio',
  samr: 'AMR audio',
}

/** The contents of each box of a type, by its path down from `bytes`. */
export function boxes(bytes: Uint8Array, type: string, ...deeper: string[]): Uint8Array[] {
  const found = []
  for (let at = 0, size; at + 8 <= bytes.length; at += size) {
    size = viewOf(bytes).getUint32(at)
    if (size < 8) break
    if (tagAt(bytes, at + 4) === type) found.push(bytes.subarray(at + 8, at + size))
  }
  const [next, ...rest] = deeper
  return next ? found.flatMap((box) => boxes(box, next, ...rest)) : found
}

export async function readIndex(file: ByteSource) {
  for (let at = 0, size; at + 8 <= file.size; at += size) {
    const head = await file.read(at, 16)
    size = viewOf(head).getUint32(0)
    if (size === 1) size = viewOf(head).getUint32(12)
    if (size < 8) break
    if (tagAt(head, 4) !== 'moov') continue
    if (size <= LARGEST_INDEX && at + size <= file.size) return file.read(at + 8, size - 8)
  }
  throw damaged()
}

/** Where each frame starts, and its length. A fragmented file lists none here. */
export function framesOf(table: Uint8Array, fileSize: number) {
  const view = (type: string) => boxes(table, type).map(viewOf)[0]
  const [sizes, runs, wideChunks] = [view('stsz'), view('stsc'), view('co64')]
  const chunks = wideChunks ?? view('stco')
  if (!sizes || !runs || !chunks) throw damaged()
  const declared = sizes.getUint32(8)
  const starts: number[] = []
  const lengthOf = (frame: number) => sizes.getUint32(4) || sizes.getUint32(12 + 4 * frame)
  for (let chunk = 0, run = 0; chunk < chunks.getUint32(4); chunk++) {
    if (run + 1 < runs.getUint32(4) && runs.getUint32(20 + 12 * run) === chunk + 1) run++
    let at = chunks.getUint32(wideChunks ? 12 + 8 * chunk : 8 + 4 * chunk)
    for (let left = runs.getUint32(12 + 12 * run); left > 0 && starts.length < declared; left--) {
      const end = at + lengthOf(starts.length)
      if (end > fileSize) throw damaged()
      starts.push(at)
      at = end
    }
  }
  return { starts, lengthOf }
}

/** The start of AAC's own description, from inside the nested descriptors of `esds`. */
export function aacSetup(entry: Uint8Array) {
  const esds = tagAt(entry, 0, Math.min(256, entry.length)).indexOf('esds')
  let at = esds + 8
  const enter = () => {
    at++
    while ((entry[at++] ?? 0) & 0x80);
  }
  enter()
  at += 3
  enter()
  const isAac = [0x40, 0x66, 0x67, 0x68].includes(entry[at] ?? 0)
  if (esds < 0 || !isAac) throw unsupported('an M4A file that holds neither AAC nor Apple Lossless')
  at += 13
  enter()
  const bits = viewOf(entry).getUint16(at)
  if (![2, 5, 29].includes(bits >> 11)) throw unsupported('a rare kind of AAC')
  return { rateIndex: (bits >> 7) & 15, layout: (bits >> 3) & 15 }
}

/** The ADTS header that makes a frame of AAC playable outside its file. */
export function adtsHeader(
  { rateIndex, layout }: ReturnType<typeof aacSetup>,
  frameLength: number,
) {
  const length = frameLength + 7
  const setup = [0x40 | (rateIndex << 2) | (layout >> 2), (layout << 6) | (length >> 11)]
  return Uint8Array.of(0xff, 0xf1, ...setup, length >> 3, (length << 5) | 0x1f, 0xfc)
}

/** `seconds` is the length that the headers give, over all fragments if it has any. */
export async function readM4a(file: ByteSource, seconds: number): Promise<Stream> {
  const tracks = boxes(await readIndex(file), 'trak', 'mdia').flatMap((media) => {
    const [table] = boxes(media, 'minf', 'stbl')
    const entry = table && boxes(table, 'stsd')[0]?.subarray(8)
    const isSound = boxes(media, 'hdlr').some((handler) => tagAt(handler, 8) === 'soun')
    return entry ? [{ table, entry, isSound, coding: tagAt(entry, 4) }] : []
  })
  const track = tracks.find(({ isSound }) => isSound)
  if (tracks.some(({ coding }) => VIDEO.test(coding))) throw unsupported('a video')
  if (!track) throw damaged()
  const { table, entry, coding } = track
  if (PROTECTED.test(coding)) throw new Refusal('It is copy-protected, so only its store plays it.')
  if (coding !== 'mp4a' && coding !== 'alac') {
    throw unsupported(OTHER_CODECS[coding] ?? 'an M4A file with unusual compression')
  }

  const { starts, lengthOf } = framesOf(table, file.size)
  const view = viewOf(entry)
  if (coding === 'alac') {
    // Its own description ends with the rate, which can be too high for the general field.
    const setup = viewOf(boxes(entry.subarray(36), 'alac')[0] ?? entry)
    return { codec: 'alac', seconds, channels: setup.getUint8(13), sampleRate: setup.getUint32(24) }
  }

  const setup = aacSetup(entry)
  const sampleRate = view.getUint16(32) || 96000
  // The general field often says 2 for mono, but HE-AAC v2 makes stereo from a slow mono core.
  const widened = setup.layout === 1 && setup.rateIndex >= CORE_AT_24_KHZ && sampleRate > 24000
  const channels = (!widened && CHANNELS[setup.layout]) || view.getUint16(24)
  const stream: Stream = {
    codec: 'aac',
    seconds,
    channels,
    sampleRate,
  }
  if (starts.length === 0 || setup.layout === 0) return stream
  return {
    ...stream,
    async excerpt(share, wanted) {
      const count = within(Math.ceil((starts.length * wanted) / seconds) + 3, 1, starts.length)
      const first = Math.floor((starts.length - count) * share)
      const parts = []
      for (const [index, start] of starts.slice(first, first + count).entries()) {
        const frame = await file.read(start, lengthOf(first + index))
        parts.push(adtsHeader(setup, frame.length), frame)
      }
      return joined(parts)
    },
  }
}
