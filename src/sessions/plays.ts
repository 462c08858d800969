// Reads a session's plays. Those of the one being recorded are gathered in memory as it goes on,
// because reading thousands at its end would keep its card waiting.
import { and, eq, gte, sql } from 'drizzle-orm'
import { inTurn, type Orm } from '@/db/connection'
import { playEvents } from '@/db/schema/sessions'
import type { PlaySeries } from './figures'

const { sessionId, soundId, soundName, typeName, typeColor, sequence, at } = playEvents
const ALIKE = { soundId, soundName, typeName, typeColor }
const listOf = (column: typeof at | typeof sequence) =>
  sql`json_group_array(${column})`.mapWith((json: string) => JSON.parse(json) as number[])

interface Gathered {
  id: string
  /** The `sequence` of the first play that has not been read. */
  next: number
  series: Map<string, PlaySeries>
}

let gathered: Gathered | undefined

const gatheredOf = (id: string): Gathered =>
  gathered?.id === id ? gathered : { id, next: 0, series: new Map() }

/** Stored plays never change, so only the new ones need reading. */
async function catchUp(orm: Orm, known: Gathered) {
  const added = await orm
    .select({ ...ALIKE, times: listOf(at), sequences: listOf(sequence) })
    .from(playEvents)
    .where(and(eq(sessionId, known.id), gte(sequence, known.next)))
    .groupBy(...Object.values(ALIKE))
  for (const { times, sequences, ...alike } of added) {
    const key = JSON.stringify(alike)
    const before = known.series.get(key)
    known.series.set(key, {
      ...alike,
      times: before?.times.concat(times) ?? times,
      sequences: before?.sequences.concat(sequences) ?? sequences,
    })
    for (const each of sequences) known.next = Math.max(known.next, each + 1)
  }
}

/** Reads ahead for a session that is being recorded. A failure only leaves more for its end. */
export const gatherPlays = (id: string) =>
  void inTurn((orm) => catchUp(orm, (gathered = gatheredOf(id)))).catch(() => undefined)

export function forgetPlays(id: string) {
  if (gathered?.id === id) gathered = undefined
}

/** Every stored play of a session, those after its end included. For use inside `inTurn`. */
export async function readPlays(orm: Orm, id: string): Promise<PlaySeries[]> {
  const known = gatheredOf(id)
  await catchUp(orm, known)
  return [...known.series.values()]
}
