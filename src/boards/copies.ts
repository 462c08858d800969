// Copies of a board, and of tiles onto another board. Copies share the audio files.
import { randomUUID } from 'expo-crypto'
import { put, type Change } from '@/db/changes'
import { NAME_LIMITS } from '@/db/defaults'
import type { SceneMix } from '@/db/schema/boards'
import { playersOf, playlistsOf, scenesOf, tracksOf, typeOf, typesOf } from '@/db/select'
import type { Catalog, SoundPlayer, SoundType } from '@/db/tables'
import { copyName } from '@/lib/names'
import { appendPlayers, newBoard, newType, sortOrderAfter } from './rows'

/** Types, tiles, playlists and scenes come along; sessions stay behind. */
export function copyOfBoard(catalog: Catalog, boardId: string): Change[] {
  const original = catalog.boards.get(boardId)
  if (!original) return []
  const { boardEffectId, boardEffectMix } = original
  const board = newBoard(catalog, copyName(original.name, NAME_LIMITS.board))
  const types = typesOf(catalog, original.id)
  const players = playersOf(catalog, original.id)
  const playlists = playlistsOf(catalog, original.id)
  const tracks = playlists.flatMap(({ id }) => tracksOf(catalog, id))
  const scenes = scenesOf(catalog, original.id)

  const rows = [...types, ...players, ...playlists, ...tracks, ...scenes]
  const fresh = new Map(rows.map(({ id }) => [id, randomUUID()]))
  // A scene may name a loop on another board, which stays what it is.
  const twin = (id: string) => fresh.get(id) ?? id
  const onBoard = <Row extends { id: string }>(row: Row) => ({
    ...row,
    id: twin(row.id),
    boardId: board.id,
  })
  const retyped = <Row extends { typeId: string | null }>(row: Row) => ({
    ...row,
    typeId: row.typeId && twin(row.typeId),
  })
  const remixed = ({ loops, playlist, typeVolumes, ...room }: SceneMix): SceneMix => ({
    ...room,
    loops: loops.map((loop) => ({ ...loop, playerId: twin(loop.playerId) })),
    playlist: playlist && { ...playlist, playlistId: twin(playlist.playlistId) },
    typeVolumes: typeVolumes.map((level) => ({ ...level, typeId: twin(level.typeId) })),
  })

  return [
    put('boards', [{ ...board, boardEffectId, boardEffectMix }]),
    put('soundTypes', types.map(onBoard)),
    put('players', players.map(onBoard).map(retyped)),
    put(
      'playlists',
      playlists.map((list) => ({ ...retyped(onBoard(list)), currentTrackId: null, resumeAtMs: 0 })),
    ),
    put(
      'tracks',
      tracks.map((track) => ({ ...track, id: twin(track.id), playlistId: twin(track.playlistId) })),
    ),
    put(
      'scenes',
      scenes.map((scene) => ({ ...onBoard(scene), mix: remixed(scene.mix) })),
    ),
  ]
}

/** Each tile takes the board's type of the same name or role, which is added if there is none. */
export function copiesOfTiles(
  catalog: Catalog,
  players: readonly SoundPlayer[],
  boardId: string,
): Change[] {
  const existing = typesOf(catalog, boardId)
  const added: SoundType[] = []

  const counterpart = (type: SoundType) => {
    const known = [...existing, ...added]
    const match =
      known.find(({ foldedName }) => foldedName === type.foldedName) ??
      known.find(
        ({ builtIn, sortOrder }) => builtIn && type.builtIn && sortOrder === type.sortOrder,
      )
    if (match) return match
    const created = newType(boardId, type.name, type.color, sortOrderAfter(known))
    added.push(created)
    return created
  }

  const drafts = players.map((player) => {
    const type = typeOf(catalog, player)
    return { ...player, typeId: type ? counterpart(type).id : null }
  })
  return [put('soundTypes', added), appendPlayers(catalog, boardId, drafts)]
}
