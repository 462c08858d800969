// The Effects button and sheet of a board on this device.
import { useEffect } from 'react'
import { useCatalog } from '@/db/catalog'
import { playersOf } from '@/db/select'
import { tileState, useLive } from '@/playback/live'
import { send } from '@/playback/send'
import { openTray } from '@/ui/trays'
import { EffectsButton } from './EffectsButton'
import { EffectsTray } from './EffectsTray'
import { prepareEveryRoom } from './placement'

function BoardEffects({ boardId, onClose }: { boardId: string; onClose: () => void }) {
  const board = useCatalog(({ boards }) => boards.get(boardId))
  const players = useCatalog((catalog) => playersOf(catalog, boardId))
  const live = useLive()
  useEffect(() => void prepareEveryRoom(), [])
  if (!board) return null
  return (
    <EffectsTray
      board={{ name: board.name, effectId: board.boardEffectId, effectMix: board.boardEffectMix }}
      players={players.map((player) => ({ ...player, state: tileState(live, player.id) }))}
      send={send}
      onClose={onClose}
    />
  )
}

export function EffectsControl({ boardId }: { boardId: string }) {
  const effectId = useCatalog(({ boards }) => boards.get(boardId)?.boardEffectId ?? null)
  const open = () => void openTray((close) => <BoardEffects boardId={boardId} onClose={close} />)
  return <EffectsButton effectId={effectId} onPress={open} />
}
