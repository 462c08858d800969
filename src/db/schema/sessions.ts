import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { boards } from './boards'
import { id, ownedBy, whole, words } from './columns'

/** What the card shows in place of a sound's name, by sound id. Null hides the row. */
export type CardNames = Record<string, string | null>

export const sessions = sqliteTable('sessions', {
  id: id(),
  boardId: ownedBy(() => boards.id),
  system: text({
    enum: ['dnd', 'pathfinder', 'coc', 'oneRing', 'vtm', 'cyberpunkRed', 'other'],
  }).notNull(),
  systemOtherName: text(),
  title: text(),
  startedAt: whole(),
  /** Minutes east of UTC where the session began. */
  utcOffsetMinutes: whole(),
  endedAt: integer(),
  lastAliveAt: whole(),
  lastTouchAt: integer(),
  state: text({ enum: ['recording', 'ended'] }).notNull(),
  /** Once ended, this leaves out the plays after `endedAt`, whose events are still kept. */
  playCount: whole(),
  finish: text({ enum: ['dark', 'parchment'] }).notNull(),
  cardNames: text({ mode: 'json' }).$type<CardNames>(),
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

/** Sums of play events, as JSON. A row that is absent or has an old stamp is worked out again. */
const tallyTable = (name: string, owner: Parameters<typeof ownedBy>[0]) =>
  sqliteTable(name, { id: ownedBy(owner).primaryKey(), stamp: words(), sums: words() })

export const sessionTallies = tallyTable('session_tallies', () => sessions.id)
export const boardTallies = tallyTable('board_tallies', () => boards.id)
