import { useCatalog } from '@/db/catalog'
import { playlistsOf } from '@/db/select'
import { useLive } from '@/playback/live'
import { send } from '@/playback/send'
import { preloadPlaylist } from './deck'
import { PlaylistCards } from './PlaylistCards'
import { askNewPlaylist, openPlaylist } from './prompts'
import { summarisePlaylists } from './summary'
import { usePreload } from './usePreload'

const onTouch = (playlistId: string) => preloadPlaylist(playlistId, true)

/** A board's playlists, each a tap away. */
export function PlaylistStrip({ boardId }: { boardId: string }) {
  const catalog = useCatalog()
  const playlist = useLive((live) => live.playlist)
  const held = useLive((live) => live.held)
  usePreload(playlistsOf(catalog, boardId))
  return (
    <PlaylistCards
      playlists={summarisePlaylists(catalog, { playlist, held }, boardId)}
      send={send}
      onOpen={openPlaylist}
      onTouch={onTouch}
      onCreate={() => askNewPlaylist(boardId)}
    />
  )
}
