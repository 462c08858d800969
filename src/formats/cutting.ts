// Cuts a stretch out of a stream whose frames carry their time but vary widely in size.
import type { ByteSource } from '@/platform/fileTypes'

const MOST_TRIES = 10
const NEAR_ENOUGH = 0.005

/** A whole frame or page within a piece of the file. */
export interface Unit {
  at: number
  end: number
  /** The time at its end. */
  seconds: number
}

interface Run {
  file: ByteSource
  /** Where the sound starts in the file, and how long it is. */
  start: number
  seconds: number
  /** Of one unit, in bytes. */
  longest: number
  unitsIn(bytes: Uint8Array, atEnd: boolean): Unit[]
}

/** Whole units that hold about `wanted` seconds, from `share` of the way through. */
export async function cutAt(run: Run, share: number, wanted: number): Promise<Uint8Array> {
  const { file, start, seconds, longest } = run
  const size = file.size - start
  const length = Math.ceil((size * wanted) / seconds + (share > 0 ? 2 : 1) * longest)
  const target = share * seconds
  let [low, high] = [0, Math.max(0, size - length)]
  let offset = Math.floor(high * share)

  // Silence takes almost no bytes, so a guess by size is checked against the time found there.
  for (let tries = 1; ; tries++) {
    const bytes = await file.read(start + offset, length)
    const units = run.unitsIn(bytes, offset + length >= size)
    const from = units.findIndex((unit) => unit.seconds >= target)
    const isEarly = from < 0
    const isLate = from === 0 && units[0]!.seconds > target + wanted + NEAR_ENOUGH * seconds
    if (isEarly) low = offset
    if (isLate) high = offset
    const next = high - low < length ? (isEarly ? high : low) : Math.floor((low + high) / 2)
    if ((isEarly || isLate) && next !== offset && tries < MOST_TRIES) {
      offset = next
      continue
    }
    const first = units[Math.max(0, from)]
    const last = units.find((unit) => unit.seconds >= (first?.seconds ?? 0) + wanted)
    return bytes.subarray(first?.at, (last ?? units.at(-1))?.end)
  }
}
