// A tile of this device's own board. It subscribes to its own rows and nothing more.
import { router } from 'expo-router'
import { useEffect } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { useCatalog } from '@/db/catalog'
import { relink } from '@/library/relinking'
import { tileState, useLive } from '@/playback/live'
import { send } from '@/playback/send'
import { preloadTile, tilePositionMs } from '@/playback/tiles'
import type { RenderCell } from '@/ui/DragGrid'
import { toggleSelected, useSelection } from './selection'
import { Tile } from './Tile'
import { tileView } from './tileView'

/** Long enough that tiles flying past in a scroll are not decoded. */
const PRELOAD_AFTER_MS = 60

function BoardTile({ id, width, move }: { id: string } & Parameters<RenderCell>[1]) {
  const player = useCatalog(({ players }) => players.get(id))
  const state = useLive((live) => tileState(live, id))
  const serial = useLive(({ tiles }) => tiles.get(id)?.phase === 'playing' && tiles.get(id)?.serial)
  const tile = useCatalog(useShallow((catalog) => player && tileView(catalog, player, state)))
  const selected = useSelection((ids) => ids?.has(id))

  useEffect(() => {
    const timer = setTimeout(() => preloadTile(id), PRELOAD_AFTER_MS)
    return () => clearTimeout(timer)
  }, [id, serial, player?.audioFileId, tile?.loop, tile?.missing])

  if (!player || !tile) return null
  return (
    <Tile
      tile={tile}
      width={width}
      move={move}
      send={send}
      progress={serial ? { serial, readPositionMs: () => tilePositionMs(id) } : undefined}
      selection={
        selected === undefined ? undefined : { selected, toggle: () => toggleSelected(id) }
      }
      onTouch={() => preloadTile(id, true)}
      onEdit={() => router.push(`/board/${player.boardId}/player/${id}`)}
      onRelink={() => relink(player.audioFileId)}
    />
  )
}

export const renderBoardTile: RenderCell = (id, cell) => <BoardTile id={id} {...cell} />
