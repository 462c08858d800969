// A recap's figures, worked out from its plays.
import { foldCase } from '@/lib/names'
import { within } from '@/lib/numbers'

/** How many equal stretches a session's timeline has. */
export const STRETCHES = 48
export const TOP_SOUNDS = 5
const MOST_SHARES = 6

const MERGED = { name: 'Other', color: '#7f8ea3' }

/** The plays of one sound under one name and type. The two lists run side by side. */
export interface PlaySeries {
  soundId: string
  soundName: string
  typeName: string
  typeColor: string
  times: number[]
  sequences: number[]
}

export interface Counted {
  /** A sound's id, or a type's case-folded name. */
  id: string
  name: string
  color: string
  count: number
  first: number
}

export interface Figures {
  plays: number
  /** Both lists have the most played first. */
  sounds: Counted[]
  types: (Counted & { timeline: number[] })[]
}

export type Share = Counted & { percent: number }

export const sum = (values: readonly number[]) => values.reduce((all, value) => all + value, 0)

/** Most plays first; a tie goes to the one played earlier. */
const byRank = (a: Counted, b: Counted) => b.count - a.count || a.first - b.first

/** Adds up the entries that share an id. Each takes the name and colour of its last entry. */
export function ranked(entries: readonly Counted[]): Counted[] {
  const totals = new Map<string, Counted>()
  for (const entry of entries) {
    const { count = 0, first = entry.first } = totals.get(entry.id) ?? {}
    totals.set(entry.id, {
      ...entry,
      count: count + entry.count,
      first: Math.min(first, entry.first),
    })
  }
  return [...totals.values()].sort(byRank)
}

/** What a series comes to between two times. Plays after the end do not count. */
function tallyOf({ times, sequences }: PlaySeries, startedAt: number, endedAt: number) {
  const stretchMs = Math.max(1, endedAt - startedAt) / STRETCHES
  const timeline = Array<number>(STRETCHES).fill(0)
  let [first, last] = [Infinity, -Infinity]
  times.forEach((at, index) => {
    if (at > endedAt) return
    const stretch = within(Math.floor((at - startedAt) / stretchMs), 0, STRETCHES - 1)
    timeline[stretch] = (timeline[stretch] ?? 0) + 1
    first = Math.min(first, sequences[index] ?? first)
    last = Math.max(last, sequences[index] ?? last)
  })
  return { timeline, count: sum(timeline), first, last }
}

const addedUp = (timelines: readonly number[][]) =>
  Array.from({ length: STRETCHES }, (_, at) => sum(timelines.map((each) => each[at] ?? 0)))

export function figuresOf(
  plays: readonly PlaySeries[],
  startedAt: number,
  endedAt: number,
): Figures {
  const tallies = plays
    .map((series) => ({
      ...series,
      ...tallyOf(series, startedAt, endedAt),
      typeId: foldCase(series.typeName),
    }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => a.last - b.last)
  const rankedBy = (id: 'soundId' | 'typeId', name: 'soundName' | 'typeName') =>
    ranked(
      tallies.map(({ typeColor: color, count, first, ...each }) => ({
        id: each[id],
        name: each[name],
        color,
        count,
        first,
      })),
    )
  const timelineOf = (id: string) =>
    addedUp(tallies.filter(({ typeId }) => typeId === id).map(({ timeline }) => timeline))
  return {
    plays: sum(tallies.map(({ count }) => count)),
    sounds: rankedBy('soundId', 'soundName'),
    types: rankedBy('typeId', 'typeName').map((type) => ({
      ...type,
      timeline: timelineOf(type.id),
    })),
  }
}

/** The plays in each stretch, whatever their type. */
export const activityOf = ({ types }: Figures) => addedUp(types.map(({ timeline }) => timeline))

/** Past six types the smallest become "Other", which a type of that name joins. */
function fewEnough(types: readonly Counted[]): readonly Counted[] {
  if (types.length <= MOST_SHARES) return types
  const id = foldCase(MERGED.name)
  const kept = types.filter((type) => type.id !== id).slice(0, MOST_SHARES - 1)
  const rest = types.filter((type) => !kept.includes(type))
  return [...kept, ...ranked(rest.map((type) => ({ ...type, ...MERGED, id })))]
}

/** Whole percentages that total 100, by largest remainder. */
export function sharesOf(types: readonly Counted[]): Share[] {
  const shown = fewEnough(types)
  const plays = sum(shown.map(({ count }) => count))
  const floor = ({ count }: Counted) => Math.floor((count * 100) / plays)
  const remainder = ({ count }: Counted) => (count * 100) % plays
  const roundedUp = [...shown]
    .sort((a, b) => remainder(b) - remainder(a) || byRank(a, b))
    .slice(0, 100 - sum(shown.map(floor)))
  return shown.map((type) => ({ ...type, percent: floor(type) + Number(roundedUp.includes(type)) }))
}
