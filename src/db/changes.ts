// Edits as plain data, so that one description serves SQLite and the mirror in memory.
import type { Orm } from './connection'
import type { RowOf, TableName } from './tables'

export interface AnyRow {
  id: string
  [column: string]: unknown
}

export interface Patch {
  op: 'patch'
  table: TableName
  ids: readonly string[]
  values: Partial<AnyRow>
}

export type Change =
  | { op: 'put'; table: TableName; rows: readonly AnyRow[] }
  | Patch
  | { op: 'drop'; table: TableName; ids: readonly string[] }
  | { op: 'order'; table: TableName; ids: readonly string[] }
  | { op: 'sql'; run: (orm: Orm) => PromiseLike<unknown> }

export type Values<T extends TableName> = Partial<Omit<RowOf<T>, 'id'>>

const listed = (ids: string | readonly string[]) => (typeof ids === 'string' ? [ids] : ids)

/** Adds whole rows, or replaces those with the same id. */
export const put = <T extends TableName>(table: T, rows: readonly RowOf<T>[]): Change => ({
  op: 'put',
  table,
  rows,
})

export const patch = <T extends TableName>(
  table: T,
  ids: string | readonly string[],
  values: Values<T>,
): Patch => ({ op: 'patch', table, ids: listed(ids), values })

/** Deletes rows, and whatever the schema's cascades take with them. */
export const drop = (table: TableName, ids: string | readonly string[]): Change => ({
  op: 'drop',
  table,
  ids: listed(ids),
})

/** Gives each of `rows` its index as its position. */
export const inOrder = <T extends 'players' | 'playlists' | 'tracks'>(
  table: T,
  rows: readonly RowOf<T>[],
): Change => ({ op: 'order', table, ids: rows.map(({ id }) => id) })

/** A statement for a table that is not mirrored, in the same transaction. */
export const statement = (run: (orm: Orm) => PromiseLike<unknown>): Change => ({ op: 'sql', run })
