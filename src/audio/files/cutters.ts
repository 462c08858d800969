// How each format is cut into pieces.
import { BLOCK, buffered, joined, skipTags, tagBytes, viewOf } from '@/formats/bytes'
import { firstFrameOf, HEAD_LENGTH, kindAt, readFlac, samplesThrough } from '@/formats/flac'
import { framesIn } from '@/formats/mp3'
import { firstSoundPage, lastPage, pagesIn, readOgg } from '@/formats/ogg'
import { chunk, findChunks } from '@/formats/wav'
import type { ByteSource } from '@/platform/fileTypes'
import type { Clip } from '../types'
import { aacCutter } from './aacCutter'
import { around, searchingCutter, WARM_UP, type Cutter, type Mark } from './marks'
import { mp3Extent } from './padding'

const FRAMES_PER_MARK = 16
const LONGEST_FLAC_BLOCK = 65536

async function wavCutter(file: ByteSource, { codec }: Clip): Promise<Cutter> {
  const { format, start, size } = await findChunks(buffered(file))
  const view = viewOf(format)
  const blockSize = view.getUint16(12, true)
  const blockSeconds = (codec === 'adpcm' ? view.getUint16(18, true) : 1) / view.getUint32(4, true)
  const blocks = Math.floor(size / blockSize)
  return {
    seconds: blocks * blockSeconds,
    async cut(from, to) {
      const first = Math.max(0, Math.floor((from - WARM_UP / 10) / blockSeconds))
      const end = Math.min(blocks, Math.ceil(to / blockSeconds))
      const sound = await file.read(start + first * blockSize, (end - first) * blockSize)
      const parts = [tagBytes('WAVE'), chunk('fmt ', [format]), chunk('data', [sound])]
      return { bytes: chunk('RIFF', parts), end: end * blockSeconds }
    },
  }
}

/** MP3 frames carry no time, so they are counted from the start, as far as is needed. */
async function mp3Cutter(file: ByteSource, clip: Clip): Promise<Cutter> {
  const { lead, skipped, seconds, soundStart } = await mp3Extent(file, clip)
  const marks: Mark[] = [{ at: soundStart, time: skipped - lead }]
  let counting = Promise.resolve()

  async function countTo(time: number) {
    for (let last = marks.at(-1)!; last.time <= time; last = marks.at(-1)!) {
      const length = time - last.time > 30 ? 16 * BLOCK : 3 * BLOCK
      const frames = framesIn(await file.read(last.at, length))
      if (frames.length === 0) return
      let samples = 0
      for (const [index, frame] of frames.entries()) {
        samples += frame.samples
        // Leaves the last read enough frames to recognise.
        const left = frames.length - 1 - index
        const isDue = index % FRAMES_PER_MARK === 0 && left >= 3
        if (!isDue && !(left === 0 && last.at + length >= file.size)) continue
        const at = last.at + frame.at + frame.length
        marks.push({ at, time: last.time + samples / frame.sampleRate })
      }
      if (marks.at(-1) === last) return
    }
  }

  return {
    seconds,
    async cut(from, to) {
      const count = () => countTo(to)
      await (counting = counting.then(count, count))
      const [[start], [, end]] = [around(marks, from - WARM_UP), around(marks, to)]
      return { bytes: joined([await file.read(start.at, end.at - start.at)]), end: end.time }
    },
  }
}

async function oggCutter(file: ByteSource): Promise<Cutter> {
  const ends = buffered(file)
  const { seconds, sampleRate } = await readOgg(ends)
  const { start } = await firstSoundPage(ends)
  const last = await lastPage(ends)
  const span: [Mark, Mark] = [
    { at: start, time: 0 },
    { at: file.size, time: seconds },
  ]
  return searchingCutter(file, await ends.read(0, start), span, (bytes) =>
    pagesIn(bytes)
      .filter(({ samples, serial }) => samples > 0 && serial === last.serial)
      .map(({ end, samples }) => ({
        at: end,
        time: seconds - (last.samples - samples) / sampleRate,
      })),
  )
}

async function flacCutter(file: ByteSource): Promise<Cutter> {
  const ends = buffered(file)
  const afterTags = await skipTags(ends)
  const { seconds, sampleRate } = await readFlac(ends, afterTags)
  const start = await firstFrameOf(ends, afterTags)
  const kind = kindAt(await ends.read(start, 4), 0)
  const head = joined([await ends.read(afterTags, HEAD_LENGTH)])
  const blockSize = viewOf(head).getUint16(10)
  // A piece has no further blocks, no length and no checksum.
  head[4] = 0x80
  head.fill(0, 22)
  const span: [Mark, Mark] = [
    { at: start, time: 0 },
    { at: file.size, time: seconds },
  ]
  return searchingCutter(file, head, span, (bytes) => {
    const marks = []
    let before = NaN
    for (let at = bytes.indexOf(0xff); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
      const through = samplesThrough(bytes, at, kind, blockSize)
      if (through === undefined) continue
      // Sound can look like a frame's header by chance, but not like the next one in order.
      const follows = through > before && through - before <= LONGEST_FLAC_BLOCK
      if (follows) marks.push({ at, time: before / sampleRate })
      before = through
    }
    return marks
  })
}

const CUTTERS: Record<string, (file: ByteSource, clip: Clip) => Promise<Cutter | undefined>> = {
  wav: wavCutter,
  mp3: mp3Cutter,
  m4a: aacCutter,
  ogg: oggCutter,
  flac: flacCutter,
}

/** Undefined for the rare file that cannot be cut. */
export const cutterFor = async (file: ByteSource, clip: Clip) =>
  CUTTERS[clip.localUri.split('.').at(-1)!]?.(file, clip)
