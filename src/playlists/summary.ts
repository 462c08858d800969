// A playlist as the strip shows it, on this device or on a remote.
import { playlistsOf, tracksOf } from '@/db/select'
import type { Catalog } from '@/db/tables'
import type { Live, PlayState } from '@/playback/live'
import { fileOfTrack } from './bookmarks'
import { playlistState } from './deck'

export interface PlaylistSummary {
  id: string
  name: string
  state: PlayState
  trackCount: number
  /** The track that plays, or that it was left on. */
  trackName: string | null
}

export const summarisePlaylists = (
  catalog: Catalog,
  live: Pick<Live, 'playlist' | 'held'>,
  boardId: string,
): PlaylistSummary[] =>
  playlistsOf(catalog, boardId).map(({ id, name, currentTrackId }) => ({
    id,
    name,
    state: playlistState(live, id),
    trackCount: tracksOf(catalog, id).length,
    trackName: fileOfTrack(catalog, currentTrackId)?.displayName ?? null,
  }))
