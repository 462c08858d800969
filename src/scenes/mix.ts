// What a scene remembers of the moment, and what it takes to get back to it.
import { patch, type Patch } from '@/db/changes'
import type { SceneMix } from '@/db/schema/boards'
import { typesOf } from '@/db/select'
import type { Catalog, Scene, Soundboard } from '@/db/tables'
import type { Live } from '@/playback/live'

const liveLoops = (catalog: Catalog, live: Live) =>
  [...live.tiles].flatMap(([id, { phase }]) => {
    const player = catalog.players.get(id)
    return player?.loop && phase !== 'fading' ? [player] : []
  })

const livePlaylist = (catalog: Catalog, { playlist }: Live) =>
  playlist?.state === 'playing' ? catalog.playlists.get(playlist.playlistId) : undefined

export function mixNow(catalog: Catalog, live: Live, board: Soundboard): SceneMix {
  const playlist = livePlaylist(catalog, live)
  return {
    loops: liveLoops(catalog, live).map(({ id, volume }) => ({ playerId: id, volume })),
    playlist: playlist ? { playlistId: playlist.id, volume: playlist.volume } : null,
    typeVolumes: typesOf(catalog, board.id).map(({ id, volume }) => ({ typeId: id, volume })),
    effectId: board.boardEffectId,
    effectMix: board.boardEffectMix,
  }
}

interface SceneChange {
  levels: Patch[]
  start: string[]
  stop: string[]
  /** The playlist to play; null to stop the one that plays, and undefined to leave it be. */
  playlistId: string | null | undefined
}

/** Loops and a playlist that are in the scene already are left running. One-shots play out. */
export function changeTo(catalog: Catalog, live: Live, { mix, boardId }: Scene): SceneChange {
  const running = liveLoops(catalog, live).map(({ id }) => id)
  const wanted = mix.loops
    .map(({ playerId }) => catalog.players.get(playerId))
    .flatMap((player) =>
      player?.loop && !catalog.audioFiles.get(player.audioFileId)?.missing ? [player.id] : [],
    )
  const playlist = mix.playlist && catalog.playlists.get(mix.playlist.playlistId)
  return {
    levels: [
      ...mix.loops.map(({ playerId, volume }) => patch('players', playerId, { volume })),
      ...mix.typeVolumes.map(({ typeId, volume }) => patch('soundTypes', typeId, { volume })),
      ...(mix.playlist
        ? [patch('playlists', mix.playlist.playlistId, { volume: mix.playlist.volume })]
        : []),
      patch('boards', boardId, { boardEffectId: mix.effectId, boardEffectMix: mix.effectMix }),
    ],
    start: wanted.filter((id) => !running.includes(id)),
    stop: running.filter((id) => !wanted.includes(id)),
    playlistId:
      playlist?.id === livePlaylist(catalog, live)?.id ? undefined : (playlist?.id ?? null),
  }
}

/** Whether what plays, and the room it plays in, are the scene's. Levels may have moved since. */
export function isOnStage(catalog: Catalog, live: Live, scene: Scene): boolean {
  const { start, stop, playlistId } = changeTo(catalog, live, scene)
  const sameRoom = catalog.boards.get(scene.boardId)?.boardEffectId === scene.mix.effectId
  return sameRoom && start.length + stop.length === 0 && playlistId === undefined
}
