// Which tiles a board shows, and what a drag among only some of them means.
import type { SoundPlayer } from '@/db/tables'
import { moved } from '@/lib/lists'
import { searchFor, searchKey } from '@/lib/names'

export interface TileFilter {
  /** Undefined shows every type, and null the untyped. */
  typeId?: string | null
  query: string
}

export function visibleTiles(players: readonly SoundPlayer[], { typeId, query }: TileFilter) {
  const ofType = typeId === undefined ? players : players.filter((tile) => tile.typeId === typeId)
  if (query === '') return ofType
  const matches = searchFor(query)
  return ofType.filter(({ name }) => matches(searchKey(name)))
}

/** Moves one of the `visible` rows to `toIndex` among them. Hidden rows keep their slots. */
export function movedAmong<Row extends { id: string }>(
  rows: readonly Row[],
  visible: readonly string[],
  id: string,
  toIndex: number,
): readonly Row[] {
  const shown = new Set(visible)
  const movable = rows.filter((row) => shown.has(row.id))
  const from = movable.findIndex((row) => row.id === id)
  if (from < 0) return rows
  const reordered = moved(movable, from, toIndex).values()
  return rows.map((row) => (shown.has(row.id) ? (reordered.next().value ?? row) : row))
}
