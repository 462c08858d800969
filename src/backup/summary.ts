// What a restore would add, in words.
import { DEFAULT_PREFERENCES } from '@/db/defaults'
import { preferencesOf } from '@/db/select'
import type { Catalog, Preferences } from '@/db/tables'
import { countText } from '@/lib/wording'
import type { Rows } from './manifest'
import type { Merge } from './merging'

interface BoardLine {
  id: string
  name: string
  isNew: boolean
  /** Such as "3 players, 1 playlist". */
  gains: string
}

/** The boards that are new or gain something. */
export function boardLines(catalog: Catalog, rows: Rows, { added }: Merge): BoardLine[] {
  const boardOfPlaylist = new Map(rows.playlists.map(({ id, boardId }) => [id, boardId]))
  const kinds: Record<string, readonly { boardId: string | undefined }[]> = {
    player: added.players,
    playlist: added.playlists,
    track: added.tracks.map(({ playlistId }) => ({ boardId: boardOfPlaylist.get(playlistId) })),
    scene: added.scenes,
    'sound type': added.soundTypes.filter(({ builtIn }) => !builtIn),
    recap: added.sessions,
  }
  return [...rows.boards]
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .flatMap(({ id, name }) => {
      const gains = Object.entries(kinds).flatMap(([kind, all]) => {
        const count = all.filter(({ boardId }) => boardId === id).length
        return count > 0 ? [countText(count, kind)] : []
      })
      const here = catalog.boards.get(id)
      if (here && gains.length === 0) return []
      return [{ id, name: here?.name ?? name, isNew: !here, gains: gains.join(', ') }]
    })
}

const alike = (a: Preferences, b: Preferences) =>
  (Object.keys(a) as (keyof Preferences)[]).every((key) => key === 'id' || a[key] === b[key])

export const settingsDiffer = (catalog: Catalog, { settings: [theirs] }: Rows) =>
  !!theirs && !alike(preferencesOf(catalog), theirs)

/** Only then do a backup's settings overwrite nothing. */
export const isUnused = (catalog: Catalog) =>
  catalog.boards.size === 0 && alike(preferencesOf(catalog), DEFAULT_PREFERENCES)
