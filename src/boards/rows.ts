// New rows for boards, sound types and tiles.
import { randomUUID } from 'expo-crypto'
import { put, type Change } from '@/db/changes'
import { BUILT_IN_TYPES, DEFAULT_ROOM_MIX, PLAYER_DEFAULTS } from '@/db/defaults'
import { boardsOf, playersOf, positionAfter } from '@/db/select'
import type { Catalog, Soundboard, SoundPlayer, SoundType } from '@/db/tables'
import { TYPE_COLORS } from '@/lib/colors'
import { foldCase } from '@/lib/names'

export const sortOrderAfter = (siblings: readonly { sortOrder: number }[]) =>
  (siblings.at(-1)?.sortOrder ?? -1) + 1

export const newBoard = (catalog: Catalog, name: string): Soundboard => ({
  id: randomUUID(),
  name,
  sortOrder: sortOrderAfter(boardsOf(catalog)),
  createdAt: Date.now(),
  lastUsedAt: null,
  boardEffectId: null,
  boardEffectMix: DEFAULT_ROOM_MIX,
})

export const newType = (boardId: string, name: string, color: string, sortOrder: number) => ({
  id: randomUUID(),
  boardId,
  name,
  foldedName: foldCase(name),
  color,
  builtIn: false,
  sortOrder,
  volume: 100,
})

export const builtInTypes = (boardId: string): SoundType[] =>
  [
    newType(boardId, 'Ambient', TYPE_COLORS.Green, BUILT_IN_TYPES.ambient),
    newType(boardId, 'SFX', TYPE_COLORS.Orange, BUILT_IN_TYPES.sfx),
    newType(boardId, 'Music', TYPE_COLORS.Violet, BUILT_IN_TYPES.music),
  ].map((type) => ({ ...type, builtIn: true }))

export type PlayerDraft = Pick<SoundPlayer, 'name' | 'audioFileId'> & Partial<SoundPlayer>

/** Adds new tiles at the end of a board. */
export function appendPlayers(
  catalog: Catalog,
  boardId: string,
  drafts: readonly PlayerDraft[],
): Change {
  const first = positionAfter(playersOf(catalog, boardId))
  return put(
    'players',
    drafts.map((draft, index) => ({
      ...PLAYER_DEFAULTS,
      ...draft,
      id: randomUUID(),
      boardId,
      position: first + index,
    })),
  )
}
