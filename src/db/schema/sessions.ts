import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { boards } from './boards'
import { id, ownedBy, whole, words } from './columns'

export const sessions = sqliteTable('sessions', {
  id: id(),
  boardId: ownedBy(() => boards.id),
  system: text({
    enum: ['dnd', 'pathfinder', 'coc', 'oneRing', 'vtm', 'cyberpunkRed', 'other'],
  }).notNull(),
  systemOtherName: text(),
  title: text(),
  startedAt: whole(),
  utcOffsetMinutes: whole(),
  endedAt: integer(),
  lastAliveAt: whole(),
  state: text({ enum: ['recording', 'ended'] }).notNull(),
  playCount: whole(),
  finish: text({ enum: ['dark', 'parchment'] }).notNull(),
})

/** No references to tiles or tracks: deleting one never changes a recap. */
export const playEvents = sqliteTable(
  'play_events',
  {
    id: id(),
    sessionId: ownedBy(() => sessions.id),
    sequence: whole(),
    playerId: text(),
    playlistTrackId: text(),
    soundId: words(),
    soundName: words(),
    typeName: words(),
    typeColor: words(),
    at: whole(),
  },
  (table) => [index('play_events_session').on(table.sessionId, table.sequence)],
)
