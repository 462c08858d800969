import { adjustAll, readRows } from '@/db/catalog'
import { withChanges } from '@/db/mirror'
import type { Scene } from '@/db/tables'
import { useLive } from '@/playback/live'
import { followTileEdits, playTile, stopTiles } from '@/playback/tiles'
import { setHeld } from '@/playback/voices'
import { commandPlaylist, followPlaylistEdits, stopPlaylist } from '@/playlists/deck'
import { changeTo } from './mix'

export const SCENE_FADE_MS = 2000

/** Crossfades from whatever plays to the scene. */
export function recallScene(scene: Scene) {
  const { levels, start, stop, playlistId } = changeTo(readRows(), useLive.getState(), scene)
  // Stopping comes first, so that the voices it frees can be taken.
  stopTiles(stop, SCENE_FADE_MS)
  if (playlistId === null) stopPlaylist(SCENE_FADE_MS)
  setHeld(false)

  // Told before the catalog changes, running voices glide to their levels instead of jumping.
  const levelled = withChanges(readRows(), levels)
  followTileEdits(levelled, SCENE_FADE_MS)
  followPlaylistEdits(levelled, SCENE_FADE_MS)
  adjustAll(levels)

  for (const playerId of start) playTile(playerId, SCENE_FADE_MS)
  if (playlistId) commandPlaylist('play', playlistId, SCENE_FADE_MS)
}
