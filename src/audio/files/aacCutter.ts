// Cuts the AAC in an M4A file into pieces of raw AAC.
import { within } from '@/lib/numbers'
import { buffered, joined, tagAt, viewOf } from '@/formats/bytes'
import { aacSetup, adtsHeader, boxes, framesOf, readIndex } from '@/formats/m4a'
import type { ByteSource } from '@/platform/fileTypes'
import type { Clip } from '../types'
import { WARM_UP, type Cutter } from './marks'
import { m4aExtent, soundTrackOf } from './padding'

const FRAME_SAMPLES = 1024
const RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000]

/** Reads a box's optional fields in order: each is there only if its flag is set. */
function fieldsOf(box: Uint8Array) {
  const view = viewOf(box)
  let at = 8
  return (flag: number) => (view.getUint32(0) & flag ? view.getUint32((at += 4) - 4) : undefined)
}

/** The frames of a file that lists them fragment by fragment, as streaming sites' downloads do. */
async function fragmentFrames(file: ByteSource) {
  const [starts, lengths]: [number[], number[]] = [[], []]
  for (let at = 0, size; at + 8 <= file.size; at += size) {
    const head = await file.read(at, 8)
    size = viewOf(head).getUint32(0)
    if (size < 8) break
    if (tagAt(head, 4) !== 'moof') continue
    for (const track of boxes(await file.read(at + 8, size - 8), 'traf')) {
      const setting = fieldsOf(boxes(track, 'tfhd')[0]!)
      const [, base = at, , , usualLength = 0] = [0x1, 0x1, 0x2, 0x8, 0x10].map(setting)
      let position = base
      for (const run of boxes(track, 'trun')) {
        const field = fieldsOf(run)
        const [offset] = [0x1, 0x4].map(field)
        if (offset !== undefined) position = base + offset
        for (let left = viewOf(run).getUint32(4); left > 0; left--) {
          const [, length = usualLength] = [0x100, 0x200, 0x400, 0x800].map(field)
          if (length === 0 || position + length > file.size) break
          starts.push(position)
          lengths.push(length)
          position += length
        }
      }
    }
  }
  return { starts, lengthOf: (frame: number) => lengths[frame]! }
}

export async function aacCutter(file: ByteSource, clip: Clip): Promise<Cutter | undefined> {
  const index = await readIndex(file)
  const { table } = soundTrackOf(index)
  const setup = aacSetup(boxes(table, 'stsd')[0]!.subarray(8))
  const rate = RATES[setup.rateIndex]
  // Raw AAC cannot describe an unusual rate or arrangement of channels.
  if (!rate || setup.layout === 0) return
  const listed = framesOf(table, file.size)
  const { starts, lengthOf } = listed.starts.length ? listed : await fragmentFrames(buffered(file))
  const { lead, seconds } = m4aExtent(index, clip)
  const frameSeconds = FRAME_SAMPLES / rate

  return {
    seconds: Math.min(seconds, starts.length * frameSeconds - lead),
    async cut(from, to) {
      // HE-AAC says how to rebuild its treble only about once a second.
      const first = within(
        Math.floor((lead + from - 2 * WARM_UP) / frameSeconds),
        0,
        starts.length - 1,
      )
      const end = within(Math.ceil((lead + to) / frameSeconds), first + 1, starts.length)
      const base = starts[first]!
      const bytes = await file.read(base, starts[end - 1]! + lengthOf(end - 1) - base)
      const parts = starts.slice(first, end).flatMap((start, frame) => {
        const length = lengthOf(first + frame)
        return [adtsHeader(setup, length), bytes.subarray(start - base, start - base + length)]
      })
      return { bytes: joined(parts), end: end * frameSeconds - lead }
    },
  }
}
