// A tile of the host's board.
import { useShallow } from 'zustand/react/shallow'
import { Tile } from '@/boards/Tile'
import type { TileView } from '@/boards/tileView'
import { roomName } from '@/effects/presets'
import { UNTYPED } from '@/lib/colors'
import type { RenderCell } from '@/ui/DragGrid'
import { sendToHost, useJoining } from './joining'
import type { MirroredBoard } from './wire/protocol'

function mirroredTile(board: MirroredBoard | null, id: string): TileView | null {
  const player = board?.players.find((each) => each.id === id)
  if (!board || !player) return null
  const { name, state, volume, durationMs } = player
  const { loop = false, restartOnTap = false, missing = false } = player
  const { name: typeName, color } = board.types[player.type ?? -1] ?? UNTYPED
  const room = roomName(player.effectId ?? null)
  return { id, name, state, volume, loop, restartOnTap, missing, typeName, color, room, durationMs }
}

function RemoteTile({ id, width, move }: { id: string } & Parameters<RenderCell>[1]) {
  const tile = useJoining(useShallow(({ board }) => mirroredTile(board, id)))
  return tile && <Tile tile={tile} width={width} move={move} send={sendToHost} />
}

export const renderRemoteTile: RenderCell = (id, cell) => <RemoteTile id={id} {...cell} />
