// New rows for playlists and their tracks.
import { randomUUID } from 'expo-crypto'
import { put, type Change } from '@/db/changes'
import { PLAYLIST_DEFAULTS } from '@/db/defaults'
import { builtInTypeOf, playlistsOf, positionAfter, tracksOf } from '@/db/select'
import type { Catalog, Playlist } from '@/db/tables'

export const newPlaylist = (catalog: Catalog, boardId: string, name: string): Playlist => ({
  ...PLAYLIST_DEFAULTS,
  id: randomUUID(),
  boardId,
  name,
  position: positionAfter(playlistsOf(catalog, boardId)),
  typeId: builtInTypeOf(catalog, boardId, 'music')?.id ?? null,
})

export function appendTracks(
  catalog: Catalog,
  playlistId: string,
  fileIds: readonly string[],
): Change {
  const first = positionAfter(tracksOf(catalog, playlistId))
  return put(
    'tracks',
    fileIds.map((audioFileId, index) => ({
      id: randomUUID(),
      playlistId,
      audioFileId,
      position: first + index,
      trimDb: 0,
    })),
  )
}
