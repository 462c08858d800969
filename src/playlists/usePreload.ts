import { useEffect } from 'react'
import type { Playlist } from '@/db/tables'
import { useLive } from '@/playback/live'
import { preloadPlaylist } from './deck'

/** Keeps the playlists on show ready to start from wherever they stand. */
export function usePreload(playlists: readonly Playlist[] | Playlist | undefined) {
  const live = useLive(({ playlist }) => playlist)
  useEffect(() => {
    for (const { id } of [playlists ?? []].flat()) preloadPlaylist(id)
  }, [playlists, live])
}
