// The host's board with the client's own slider moves shown ahead of the host's answer.
import type { Command } from '@/playback/commands'
import type { MirroredBoard, MirroredPlayer } from '../wire/protocol'

const withPlayer = (board: MirroredBoard, id: string, values: Partial<MirroredPlayer>) => ({
  ...board,
  players: board.players.map((player) => (player.id === id ? { ...player, ...values } : player)),
})

export function foresee(board: MirroredBoard, command: Command): MirroredBoard {
  if (command.t === 'volume') return withPlayer(board, command.playerId, { volume: command.value })
  if (command.t !== 'effect') return board
  const { playerId, effectId, mix } = command
  return playerId === undefined
    ? { ...board, effectId, mix }
    : withPlayer(board, playerId, { effectId: effectId ?? undefined, mix })
}
