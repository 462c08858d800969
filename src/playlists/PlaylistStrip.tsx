import { useCatalog } from '@/db/catalog'
import { useLive } from '@/playback/live'
import { send } from '@/playback/send'
import { PlaylistCards } from './PlaylistCards'
import { askNewPlaylist, openPlaylist } from './prompts'
import { summarisePlaylists } from './summary'

/** A board's playlists, each a tap away. */
export function PlaylistStrip({ boardId }: { boardId: string }) {
  const catalog = useCatalog()
  const playlist = useLive((live) => live.playlist)
  const held = useLive((live) => live.held)
  return (
    <PlaylistCards
      playlists={summarisePlaylists(catalog, { playlist, held }, boardId)}
      send={send}
      onOpen={openPlaylist}
      onCreate={() => askNewPlaylist(boardId)}
    />
  )
}
