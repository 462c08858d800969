// MP3: a run of frames, which may or may not begin with one that counts the rest.
import { pace } from '@/lib/pace'
import type { ByteSource } from '@/platform/fileTypes'
import { BLOCK, joined, tagAt, viewOf } from './bytes'
import { damaged, type Stream } from './types'

const KILOBITS_MPEG1 = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320]
const KILOBITS_MPEG2 = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160]
const RATES = [44100, 48000, 32000]
/** By the version bits: MPEG 2.5, reserved, MPEG 2 and MPEG 1. */
const RATE_DIVISORS = [4, 0, 2, 1]
const LONGEST_FRAME = 1441
const BIT_RATE_PROBES = 6

interface Frame {
  at: number
  length: number
  kilobits: number
  samples: number
  sampleRate: number
  channels: number
}

function frameAt(bytes: Uint8Array, at: number): Frame | undefined {
  const kind = bytes[at + 1] ?? 0
  if (bytes[at] !== 0xff || (kind & 0xe6) !== 0xe2) return
  const speeds = bytes[at + 2] ?? 0
  const divisor = RATE_DIVISORS[(kind >> 3) & 3]
  const kilobits = (divisor === 1 ? KILOBITS_MPEG1 : KILOBITS_MPEG2)[speeds >> 4]
  const rate = RATES[(speeds >> 2) & 3]
  if (!divisor || !kilobits || !rate) return
  const samples = divisor === 1 ? 1152 : 576
  const sampleRate = rate / divisor
  const length = Math.floor((samples * 125 * kilobits) / sampleRate) + ((speeds >> 1) & 1)
  const channels = (bytes[at + 3] ?? 0) >> 6 === 3 ? 1 : 2
  return { at, length, kilobits, samples, sampleRate, channels }
}

/** The first frame that two more follow; any bytes can look like one frame by chance. */
export function findFrame(bytes: Uint8Array, from = 0): Frame | undefined {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const first = frameAt(bytes, at)
    const second = first && frameAt(bytes, at + first.length)
    const third = second && frameAt(bytes, second.at + second.length)
    if (third && third.sampleRate === first.sampleRate) return first
  }
}

/** The whole frames in a piece of the file, passing over tags and damage between them. */
export function framesIn(bytes: Uint8Array): Frame[] {
  const frames = []
  let frame = findFrame(bytes)
  while (frame && frame.at + frame.length <= bytes.length) {
    frames.push(frame)
    const next = frame.at + frame.length
    frame = frameAt(bytes, next) ?? findFrame(bytes, next)
  }
  return frames
}

const endOf = (frames: Frame[]) => (frames.at(-1)?.at ?? 0) + (frames.at(-1)?.length ?? 0)

/** The counts in a Xing or Info frame. */
export function declared(head: Uint8Array, { at, samples, channels }: Frame) {
  const tag = at + 4 + (samples === 1152 ? [17, 32] : [9, 17])[channels - 1]!
  if (!/^(Xing|Info)$/.test(tagAt(head, tag))) return
  const view = viewOf(head)
  if ((view.getUint32(tag + 4) & 3) !== 3) return
  // The encoder's own tag follows, with the silent samples that it added at each end.
  const gaps = /^(LAME|Lav)/.test(tagAt(head, tag + 120)) ? view.getUint32(tag + 140) : 0
  const delay = (gaps >> 12) & 0xfff
  const padding = delay + (gaps & 0xfff)
  return { frames: view.getUint32(tag + 8), bytes: view.getUint32(tag + 12), delay, padding }
}

/** Whether the bit rate is the same throughout, and frames run to the end of the file. */
async function isSteady(file: ByteSource, start: number, kilobits: number) {
  for (let probe = 0; probe < BIT_RATE_PROBES; probe++) {
    const position = start + ((file.size - start - BLOCK) * probe) / (BIT_RATE_PROBES - 1)
    const frames = framesIn(await file.read(Math.floor(position), BLOCK))
    if (endOf(frames) < BLOCK - 2 * LONGEST_FRAME) return false
    if (frames.some((frame) => frame.kilobits !== kilobits)) return false
  }
  return true
}

async function countFrames(file: ByteSource, start: number) {
  const piece = 8 * BLOCK
  let count = 0
  for (let position = start; position < file.size;) {
    const frames = framesIn(await file.read(position, piece))
    count += frames.length
    position += Math.max(endOf(frames), piece - LONGEST_FRAME)
    await pace()
  }
  return count
}

async function secondsOf(file: ByteSource, start: number, head: Uint8Array, first: Frame) {
  const size = file.size - start
  const frameSeconds = first.samples / first.sampleRate
  const counts = declared(head, first)
  // A cut download keeps the whole file's counts, and so does the first of two joined files.
  if (counts?.frames && Math.abs(counts.bytes - size) <= Math.max(512, size / 1000)) {
    return counts.frames * frameSeconds - counts.padding / first.sampleRate
  }
  if (!counts && size > 8 * BLOCK && (await isSteady(file, start, first.kilobits))) {
    return size / 125 / first.kilobits
  }
  return ((await countFrames(file, start)) - (counts ? 1 : 0)) * frameSeconds
}

export async function readMp3(file: ByteSource, afterTags: number): Promise<Stream> {
  const head = await file.read(afterTags, BLOCK)
  const first = findFrame(head)
  if (!first) throw damaged()
  const start = afterTags + first.at
  const seconds = await secondsOf(file, start, head, first)
  const size = file.size - start
  return {
    codec: 'mp3',
    sampleRate: first.sampleRate,
    channels: first.channels,
    seconds,
    async excerpt(share, wanted) {
      const length = Math.ceil((size * wanted) / seconds) + 4 * LONGEST_FRAME
      const position = start + Math.floor(Math.max(0, size - length) * share)
      const bytes = await file.read(position, length)
      return joined(
        framesIn(bytes).map((frame) => bytes.subarray(frame.at, frame.at + frame.length)),
      )
    },
  }
}
