// Cutting a file into pieces that decode by themselves, at places whose time is known.
import { within } from '@/lib/numbers'
import { BLOCK, joined } from '@/formats/bytes'
import type { ByteSource } from '@/platform/fileTypes'
import type { Seconds } from '../types'

/**
 * A small file of its own, and the time in the whole at which it ends. Decoders drop an unknown
 * amount while they warm up, so only the end says where its samples belong.
 */
export interface Piece {
  bytes: Uint8Array<ArrayBuffer>
  end: Seconds
}

export interface Cutter {
  seconds: Seconds
  /** Covers at least `from` to `to`, with enough before it to warm a decoder up. */
  cut(from: Seconds, to: Seconds): Promise<Piece>
}

/** A boundary between two frames or pages. */
export interface Mark {
  at: number
  time: Seconds
}

export const WARM_UP: Seconds = 0.5
const CLOSE_ENOUGH: Seconds = 1
/** Holds at least one whole Ogg page, or two frames of any usual FLAC. */
const WINDOW = 3 * BLOCK

/** The marks on either side of `time`, or the nearest pair. */
export function around(marks: Mark[], time: Seconds): [Mark, Mark] {
  const next = marks.findIndex((mark) => mark.time > time)
  const index = next < 0 ? marks.length - 1 : Math.max(1, next)
  return [marks[index - 1]!, marks[index]!]
}

/** For formats whose frames say when they fall: finds them by searching, without a full scan. */
export function searchingCutter(
  file: ByteSource,
  head: Uint8Array,
  [first, last]: [Mark, Mark],
  marksIn: (bytes: Uint8Array) => Mark[],
): Cutter {
  let marks = [first, last]

  async function find(time: Seconds) {
    for (;;) {
      const [before, after] = around(marks, time)
      if (after.time - before.time <= CLOSE_ENOUGH) return [before, after] as const
      const share = (time - before.time) / (after.time - before.time)
      const guess = Math.floor(before.at + (after.at - before.at) * share - WINDOW / 2)
      const start = within(guess, before.at, Math.max(before.at, after.at - WINDOW))
      const found = marksIn(await file.read(start, WINDOW))
        .map((mark) => ({ ...mark, at: start + mark.at }))
        .filter((mark) => mark.at > before.at && mark.at < after.at)
        .filter((mark) => mark.time > before.time && mark.time < after.time)
      if (found.length === 0) return [before, after] as const
      marks = [first, before, ...found, after, last]
    }
  }

  return {
    seconds: last.time,
    async cut(from, to) {
      const [start] = from > WARM_UP ? await find(from - WARM_UP) : [first]
      const [, end] = to < last.time ? await find(to) : [first, last]
      return { bytes: joined([head, await file.read(start.at, end.at - start.at)]), end: end.time }
    },
  }
}
