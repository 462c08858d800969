// The host's board as clients see it, and what of it they may touch.
import { DEFAULT_ROOM_MIX } from '@/db/defaults'
import { playersOf, playlistsOf, tracksOf, typesOf } from '@/db/select'
import type { Catalog } from '@/db/tables'
import { roomName } from '@/effects/presets'
import type { Command } from '@/playback/commands'
import { tileState, type Live } from '@/playback/live'
import { playlistState } from '@/playlists/deck'
import type { MirroredBoard } from '../wire/protocol'

export function mirrorOf(catalog: Catalog, live: Live): MirroredBoard | null {
  const board = catalog.boards.get(live.boardId ?? '')
  if (!board) return null
  const types = typesOf(catalog, board.id)
  const typeIndexes = new Map<string | null, number>(types.map(({ id }, index) => [id, index]))

  const players = playersOf(catalog, board.id).map((player) => {
    const file = catalog.audioFiles.get(player.audioFileId)
    return {
      id: player.id,
      name: player.name,
      state: tileState(live, player.id),
      volume: player.volume,
      type: typeIndexes.get(player.typeId),
      durationMs: file && Math.round(file.durationMs),
      loop: player.loop || undefined,
      restartOnTap: player.restartOnTap || undefined,
      missing: (file?.missing ?? true) || undefined,
      effectId: player.effectId ?? undefined,
      mix: player.effectMix === DEFAULT_ROOM_MIX ? undefined : player.effectMix,
    }
  })
  const playlists = playlistsOf(catalog, board.id).map(({ id, name, currentTrackId }) => {
    const tracks = tracksOf(catalog, id)
    const track = tracks.findIndex((each) => each.id === currentTrackId) + 1 || undefined
    return { id, name, state: playlistState(live, id), trackCount: tracks.length, track }
  })
  return {
    id: board.id,
    name: board.name,
    effectId: board.boardEffectId,
    mix: board.boardEffectMix,
    types: types.map(({ name, color }) => ({ name, color })),
    players,
    playlists,
  }
}

/** Stop all always passes. Anything else must be on the mirrored board, and name a real room. */
export function isWithinReach(command: Command, catalog: Catalog, live: Live): boolean {
  const isMirrored = (row?: { boardId: string }) => row?.boardId === live.boardId
  if (command.t === 'playlist') {
    return isMirrored(catalog.playlists.get(command.playlistId ?? live.playlist?.playlistId ?? ''))
  }
  if (command.t === 'effect' && command.effectId !== null && !roomName(command.effectId)) {
    return false
  }
  return command.playerId === undefined || isMirrored(catalog.players.get(command.playerId))
}
