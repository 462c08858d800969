import { index, integer, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core'
import { flag, id, ownedBy, whole, words } from './columns'
import { audioFiles } from './library'

export const boards = sqliteTable('boards', {
  id: id(),
  name: words(),
  sortOrder: whole(),
  createdAt: whole(),
  lastUsedAt: integer(),
  boardEffectId: text(),
  boardEffectMix: whole(),
})

export const soundTypes = sqliteTable(
  'sound_types',
  {
    id: id(),
    boardId: ownedBy(() => boards.id),
    name: words(),
    /** Folded in TypeScript, because SQLite folds ASCII only. */
    foldedName: words(),
    color: words(),
    builtIn: flag(),
    /** Built-in types keep 0, 1 and 2 (Ambient, SFX, Music) under any name. */
    sortOrder: whole(),
    volume: whole(),
  },
  (table) => [unique().on(table.boardId, table.foldedName)],
)

export const players = sqliteTable(
  'players',
  {
    id: id(),
    boardId: ownedBy(() => boards.id),
    name: words(),
    audioFileId: words().references(() => audioFiles.id),
    typeId: text().references(() => soundTypes.id, { onDelete: 'set null' }),
    volume: whole(),
    loop: flag(),
    restartOnTap: flag(),
    fadeInMs: whole(),
    fadeOutMs: whole(),
    effectId: text(),
    effectMix: whole(),
    position: whole(),
  },
  (table) => [
    index('players_board').on(table.boardId),
    index('players_file').on(table.audioFileId),
  ],
)

/** What a scene brings back. An id whose row has since gone is passed over. */
export interface SceneMix {
  loops: { playerId: string; volume: number }[]
  playlist: { playlistId: string; volume: number } | null
  typeVolumes: { typeId: string; volume: number }[]
  effectId: string | null
  effectMix: number
}

export const scenes = sqliteTable('scenes', {
  id: id(),
  boardId: ownedBy(() => boards.id),
  name: words(),
  position: whole(),
  mix: text({ mode: 'json' }).$type<SceneMix>().notNull(),
})
