// Ordered views of the catalog. Each is worked out once per change of its table, so they are safe
// to call in a `useCatalog` selector.
import { BUILT_IN_TYPES, DEFAULT_PREFERENCES, type BuiltInType } from './defaults'
import type { Catalog, RowOf, TableName } from './tables'

const NONE: readonly never[] = []

/** Makes a view of one table's rows under a parent, sorted by `rank`. */
export function grouped<T extends TableName>(
  table: T,
  parentOf: (row: RowOf<T>) => string,
  rank: (row: RowOf<T>) => number,
) {
  const cache = new WeakMap<object, Map<string, RowOf<T>[]>>()
  return (catalog: Catalog, parentId: string): readonly RowOf<T>[] => {
    const rows: Catalog[T] = catalog[table]
    let groups = cache.get(rows)
    if (!groups) {
      groups = new Map()
      for (const row of rows.values()) {
        const siblings = groups.get(parentOf(row))
        if (siblings) siblings.push(row)
        else groups.set(parentOf(row), [row])
      }
      for (const siblings of groups.values()) siblings.sort((a, b) => rank(a) - rank(b))
      cache.set(rows, groups)
    }
    return groups.get(parentId) ?? NONE
  }
}

const boardId = (row: { boardId: string }) => row.boardId
const position = (row: { position: number }) => row.position
const sortOrder = (row: { sortOrder: number }) => row.sortOrder

export const playersOf = grouped('players', boardId, position)
export const playlistsOf = grouped('playlists', boardId, position)
export const scenesOf = grouped('scenes', boardId, position)
export const typesOf = grouped('soundTypes', boardId, sortOrder)
export const tracksOf = grouped('tracks', (track) => track.playlistId, position)

const boardsUnder = grouped('boards', () => '', sortOrder)
export const boardsOf = (catalog: Catalog) => boardsUnder(catalog, '')

export const lastUsedBoard = (catalog: Catalog) =>
  [...boardsOf(catalog)].sort((a, b) => (b.lastUsedAt ?? 0) - (a.lastUsedAt ?? 0))[0]

export const preferencesOf = (catalog: Catalog) =>
  catalog.settings.get(DEFAULT_PREFERENCES.id) ?? DEFAULT_PREFERENCES

/** The type of a tile or playlist; undefined when it is untyped. */
export const typeOf = (catalog: Catalog, { typeId }: { typeId: string | null }) =>
  typeId === null ? undefined : catalog.soundTypes.get(typeId)

export const builtInAmong = (types: readonly RowOf<'soundTypes'>[], kind: BuiltInType) =>
  types.find((type) => type.builtIn && type.sortOrder === BUILT_IN_TYPES[kind])

export const builtInTypeOf = (catalog: Catalog, board: string, kind: BuiltInType) =>
  builtInAmong(typesOf(catalog, board), kind)

/** The position for a row added after `siblings`, which are in order. */
export const positionAfter = (siblings: readonly { position: number }[]) =>
  (siblings.at(-1)?.position ?? -1) + 1
