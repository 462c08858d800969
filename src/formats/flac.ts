// FLAC: a description of the stream, then frames that each say where in it they fall.
import type { ByteSource } from '@/platform/fileTypes'
import { BLOCK, joined, viewOf } from './bytes'
import { cutAt } from './cutting'
import { damaged, type Stream } from './types'

/** The signature and the stream's description. */
export const HEAD_LENGTH = 42
const FRAME_HEAD = 16
/** How far from the end to look for the last frame; a tag with a picture may follow it. */
const TAILS = [BLOCK, 32 * BLOCK]

function crc8(bytes: Uint8Array) {
  let crc = 0
  for (const byte of bytes) {
    crc ^= byte
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x80 ? 7 : 0)) & 0xff
  }
  return crc
}

/** What all of a stream's frame headers share: the sync code, rate and sample size. */
export const kindAt = (bytes: Uint8Array, at: number) => viewOf(bytes).getUint32(at) & 0xffff0f0f

/** The samples up to the end of the frame at `at`, if there is one. */
export function samplesThrough(bytes: Uint8Array, at: number, kind: number, blockSize: number) {
  if (at + 6 > bytes.length || kindAt(bytes, at) !== kind) return
  let cursor = at + 4
  const next = () => bytes[cursor++] ?? 0
  // The frame's number is coded as UTF-8 codes a character.
  const lead = next()
  const ones = Math.clz32(~(lead << 24))
  let number = lead & (0x7f >> ones)
  for (let more = 1; more < ones; more++) number = number * 64 + (next() & 0x3f)

  const codes = bytes[at + 2] ?? 0
  const sizeCode = codes >> 4
  let samples = sizeCode === 1 ? 192 : sizeCode < 6 ? 144 << sizeCode : 1 << sizeCode
  if (sizeCode === 6) samples = next() + 1
  if (sizeCode === 7) samples = next() * 256 + next() + 1
  cursor += { 12: 1, 13: 2, 14: 2 }[codes & 15] ?? 0
  if (crc8(bytes.subarray(at, cursor)) !== bytes[cursor]) return
  const countsSamples = (bytes[at + 1] ?? 0) & 1
  return (countsSamples ? number : number * blockSize) + samples
}

export async function firstFrameOf(file: ByteSource, afterTags: number) {
  for (let at = afterTags + 4; ;) {
    const block = viewOf(await file.read(at, 4)).getUint32(0)
    if (block === 0) throw damaged()
    at += 4 + (block & 0xffffff)
    if (block >>> 31) return at
  }
}

export async function readFlac(file: ByteSource, afterTags: number): Promise<Stream> {
  const head = joined([await file.read(afterTags, HEAD_LENGTH)])
  const view = viewOf(head)
  const blockSize = view.getUint16(10)
  const sampleRate = view.getUint32(18) >>> 12
  const declaredSamples = view.getUint32(22) || Infinity
  const start = await firstFrameOf(file, afterTags)
  const kind = kindAt(await file.read(start, 4), 0)
  if (kind >>> 17 !== 0x7ffc) throw damaged()

  function framesIn(bytes: Uint8Array) {
    const frames = []
    for (let at = bytes.indexOf(0xff); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
      const through = samplesThrough(bytes, at, kind, blockSize)
      if (through !== undefined && through <= declaredSamples) frames.push({ at, through })
    }
    return frames
  }

  // The header's length is absent from a streamed encode, and too long in a cut file.
  let samples = 0
  for (const tail of TAILS) {
    const frames = framesIn(await file.read(Math.max(start, file.size - tail), tail))
    samples = frames.at(-1)?.through ?? 0
    if (samples > 0) break
  }

  // An excerpt has no further blocks, no length and no checksum.
  head[4] = 0x80
  head.fill(0, 22)
  const seconds = samples / sampleRate
  const longest = view.getUint32(14) & 0xffffff || BLOCK
  const unitsIn = (bytes: Uint8Array, atEnd: boolean) =>
    framesIn(bytes)
      .map(({ at, through }, index, frames) => ({
        at,
        end: frames[index + 1]?.at ?? bytes.length,
        seconds: through / sampleRate,
      }))
      .filter(({ end }) => atEnd || end < bytes.length)
  const run = { file, start, seconds, longest: longest + FRAME_HEAD, unitsIn }
  return {
    codec: 'flac',
    sampleRate,
    channels: ((view.getUint8(20) >> 1) & 7) + 1,
    seconds,
    excerpt: async (share, wanted) => joined([head, await cutAt(run, share, wanted)]),
  }
}
