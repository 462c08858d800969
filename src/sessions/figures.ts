// A recap's figures, worked out from its plays.
import { foldCase } from '@/lib/names'

/** How many equal stretches a session's timeline has. */
export const STRETCHES = 48
export const TOP_SOUNDS = 5
export const MOST_SHARES = 6

const MERGED = { name: 'Other', color: '#7f8ea3' }

/** Plays that are alike but for their order. One play alone is a batch too. */
export interface PlayBatch {
  soundId: string
  soundName: string
  typeName: string
  typeColor: string
  stretch: number
  count: number
  /** The `sequence` of its first and last play. */
  first: number
  last: number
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

export function figuresOf(batches: readonly PlayBatch[]): Figures {
  const inOrder = [...batches].sort((a, b) => a.last - b.last)
  const timelines = new Map<string, number[]>()
  const sounds: Counted[] = []
  const types: Counted[] = []
  for (const { soundId, soundName, typeName, typeColor: color, stretch, count, first } of inOrder) {
    const typeId = foldCase(typeName)
    sounds.push({ id: soundId, name: soundName, color, count, first })
    types.push({ id: typeId, name: typeName, color, count, first })
    const timeline = timelines.get(typeId) ?? Array<number>(STRETCHES).fill(0)
    timeline[stretch] = (timeline[stretch] ?? 0) + count
    timelines.set(typeId, timeline)
  }
  return {
    plays: sum(batches.map(({ count }) => count)),
    sounds: ranked(sounds),
    types: ranked(types).map((type) => ({ ...type, timeline: timelines.get(type.id) ?? [] })),
  }
}

/** The plays in each stretch, whatever their type. */
export const activityOf = ({ types }: Figures) =>
  Array.from({ length: STRETCHES }, (_, at) => sum(types.map(({ timeline }) => timeline[at] ?? 0)))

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
