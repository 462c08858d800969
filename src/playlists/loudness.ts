// "Even out loudness": one plain gain for each track, so nothing is compressed.
import type { HeardLevel } from '@/audio/types'
import { within } from '@/lib/numbers'

/** RMS level and sample peak, in dBFS. */
export interface Level {
  levelDb: number
  peakDb: number
}

const USUAL_TARGET_DB = -18
/** One faint or spiky file may not pull a whole playlist below this. */
const LOWEST_TARGET_DB = -32
/** Peaks stay under the point where the output's limiter begins to bend them. */
const CEILING_DB = -3.1
const MOST_BOOST_DB = 24
/** How far short of the target a track may fall before the others come down to meet it. */
const SLACK_DB = 2
const SILENCE_DB = -70

/** A guess at mastered music, for a track that nothing is known of yet. */
const UNKNOWN_LEVEL_DB = -14

const ENOUGH_HEARD_MS = 30_000
/** Allowance for a louder moment in the part of a file that has not played yet. */
const UNHEARD_PEAK_DB = 6

/** A file's level, or null until it has been measured. */
export const levelOf = (file: { levelDb: number | null; peakDb: number | null }): Level | null =>
  file.levelDb === null || file.peakDb === null
    ? null
    : { levelDb: file.levelDb, peakDb: file.peakDb }

const isSilent = ({ levelDb }: Level) => levelDb <= SILENCE_DB

/** A file's level from what has played of it, or null while that is too little to go by. */
export function levelFromHearing(heard: HeardLevel | null, durationMs: number): Level | null {
  if (!heard || isSilent(heard) || heard.heardMs < Math.min(ENOUGH_HEARD_MS, durationMs / 2))
    return null
  const unheardShare = Math.max(0, 1 - heard.heardMs / durationMs)
  const allowedDb = Math.min(0, heard.peakDb + UNHEARD_PEAK_DB * unheardShare)
  return { levelDb: heard.levelDb, peakDb: Math.max(heard.peakDb, allowedDb) }
}

const headroomDb = ({ peakDb }: Level) => Math.min(MOST_BOOST_DB, CEILING_DB - peakDb)

/** The usual target, or a lower one where some track cannot reach that without clipping. */
export function commonTargetDb(levels: readonly Level[]): number {
  const reach = levels
    .filter((level) => !isSilent(level))
    .reduce((least, level) => Math.min(least, level.levelDb + headroomDb(level)), 0)
  return within(reach + SLACK_DB, LOWEST_TARGET_DB, USUAL_TARGET_DB)
}

export const evenGainDb = (level: Level, targetDb: number) =>
  isSilent(level) ? 0 : Math.min(targetDb - level.levelDb, headroomDb(level))

/** For a track that is still being measured. It never boosts: a soft opening says too little. */
export const cautiousGainDb = (soFar: Level | null, targetDb: number) =>
  Math.min(0, targetDb - (soFar?.levelDb ?? UNKNOWN_LEVEL_DB))

export const fromDecibels = (db: number) => 10 ** (db / 20)
