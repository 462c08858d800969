// The Effects button and sheet of the host's board.
import { useEffect } from 'react'
import { DEFAULT_ROOM_MIX } from '@/db/defaults'
import { EffectsButton } from '@/effects/EffectsButton'
import { EffectsTray } from '@/effects/EffectsTray'
import { openTray } from '@/ui/trays'
import { sendToHost, useJoining } from './joining'

function HostEffects({ onClose }: { onClose: () => void }) {
  const board = useJoining((view) => (view.phase === 'joined' ? view.board : null))
  // It would hide "Reconnecting…", and take choices that go nowhere.
  useEffect(() => void (board || onClose()), [board, onClose])
  if (!board) return null
  const players = board.players.map(({ effectId = null, mix = DEFAULT_ROOM_MIX, ...player }) => ({
    ...player,
    effectId,
    effectMix: mix,
  }))
  return (
    <EffectsTray
      board={{ name: board.name, effectId: board.effectId, effectMix: board.mix }}
      players={players}
      send={sendToHost}
      onClose={onClose}
    />
  )
}

export function RemoteEffects() {
  const effectId = useJoining(({ board }) => board?.effectId ?? null)
  const open = () => void openTray((close) => <HostEffects onClose={close} />)
  return <EffectsButton effectId={effectId} onPress={open} />
}
