// TODO(PLAYLISTS): plays playlists, and publishes `playlist` in `useLive`.
import type { Catalog } from '@/db/tables'
import type { PlaylistAction } from '@/playback/commands'

/** `crossfadeMs` overrides the playlist's own, for a scene. */
export function commandPlaylist(
  _action: PlaylistAction,
  _playlistId?: string,
  _crossfadeMs?: number,
) {}

/** Keeps its place. Called again with a shorter fade, it hurries whatever is still fading. */
export function stopPlaylist(_fadeMs: number) {}

/** Called after every change of the catalog. */
export function followPlaylistEdits(_catalog: Catalog, _glideMs?: number) {}

export function seekPlaylist(_positionMs: number) {}

export const playlistPositionMs = (): number => 0
