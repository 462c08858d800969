// Which track comes next, and which came before.
import type { Playlist, PlaylistTrack } from '@/db/tables'
import { hashOf, seededRandom } from '@/lib/numbers'

export type Slot = Pick<PlaylistTrack, 'id' | 'position'>

export interface Lineup extends Pick<Playlist, 'shuffle' | 'repeat'> {
  /** Those that can play, in order. */
  tracks: readonly Slot[]
}

/** A track, and the way that led to it. Tracks are named by id, so edits cannot shift them. */
export interface Place {
  /** Keeps its position, so that a removed track still knows what follows it. */
  track: Slot
  /** Decides the order of this shuffle cycle. */
  seed: number
  /** The tracks that have had their turn in this cycle. */
  cycle: readonly string[]
  /** What played before, latest last. */
  past: readonly string[]
  /** What Previous stepped back from, latest last. */
  undone: readonly string[]
}

const LONGEST_HISTORY = 200

/** Previous restarts a track that has played for longer than this. */
export const RESTART_AFTER_MS = 3000

export const placeAt = (track: Slot, seed: number): Place => ({
  track,
  seed,
  cycle: [track.id],
  past: [],
  undone: [],
})

/** The same seed draws the same track, so an edit elsewhere in the list keeps what is up next. */
function draw(tracks: readonly Slot[], seed: number): Slot | undefined {
  const lots = tracks.map(({ id }) => seededRandom(seed ^ hashOf(id))())
  return tracks[lots.indexOf(lots.reduce((least, lot) => Math.min(least, lot), 1))]
}

export function opening({ tracks, shuffle }: Lineup, seed: number): Place | null {
  const track = shuffle ? draw(tracks, seed) : tracks[0]
  return track ? placeAt(track, seed) : null
}

export const stepTo = ({ shuffle }: Lineup, from: Place, track: Slot): Place => ({
  track,
  seed: from.seed,
  cycle: shuffle ? [...from.cycle.filter((id) => id !== track.id), track.id] : [track.id],
  past: [...from.past, from.track.id].slice(-LONGEST_HISTORY),
  undone: [],
})

/** The latest of `ids` that can still play, and the ids before it. */
function latestOf({ tracks }: Lineup, ids: readonly string[]) {
  for (let index = ids.length - 1; index >= 0; index--) {
    const track = tracks.find(({ id }) => id === ids[index])
    if (track) return { track, earlier: ids.slice(0, index) }
  }
  return null
}

function shuffleOn(lineup: Lineup, from: Place): Place | null {
  const retraced = latestOf(lineup, from.undone)
  if (retraced) return { ...stepTo(lineup, from, retraced.track), undone: retraced.earlier }

  const others = lineup.tracks.filter(({ id }) => id !== from.track.id)
  const heard = new Set(from.cycle)
  const unheard = others.filter(({ id }) => !heard.has(id))
  const track = draw(unheard, from.seed)
  if (track) return stepTo(lineup, from, track)
  if (lineup.repeat === 'off') return null

  const seed = hashOf(String(from.seed))
  const opener = draw(others, seed) ?? lineup.tracks[0]
  return opener ? stepTo(lineup, { ...from, seed, cycle: [] }, opener) : null
}

/** Null at the end of a playlist that does not repeat. "Repeat one" steps as "Repeat all" does. */
export function stepOn(lineup: Lineup, from: Place): Place | null {
  const { tracks, shuffle, repeat } = lineup
  if (shuffle) return shuffleOn(lineup, from)
  const later = tracks.find(({ position }) => position > from.track.position)
  const track = later ?? (repeat === 'off' ? undefined : tracks[0])
  return track ? stepTo(lineup, from, track) : null
}

/** With nothing to go back to, it stays where it is. */
export function stepBack(lineup: Lineup, from: Place): Place {
  const { tracks, shuffle, repeat } = lineup
  if (shuffle) {
    const before = latestOf(lineup, from.past)
    if (!before) return from
    const undone = [...from.undone, from.track.id]
    return { ...from, track: before.track, past: before.earlier, undone }
  }
  const earlier = tracks.findLast(({ position }) => position < from.track.position)
  const track = earlier ?? (repeat === 'off' ? undefined : tracks.at(-1))
  return track ? stepTo(lineup, from, track) : from
}

/** A crossfade takes at most half of the shorter track. */
export const overlapOf = (crossfadeMs: number, ...durationsMs: number[]) =>
  Math.min(crossfadeMs, ...durationsMs.map((ms) => ms / 2))
