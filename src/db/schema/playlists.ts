import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { boards, soundTypes } from './boards'
import { flag, id, ownedBy, whole, words } from './columns'
import { audioFiles } from './library'

export const playlists = sqliteTable('playlists', {
  id: id(),
  boardId: ownedBy(() => boards.id),
  name: words(),
  position: whole(),
  typeId: text().references(() => soundTypes.id, { onDelete: 'set null' }),
  volume: whole(),
  shuffle: flag(),
  repeat: text({ enum: ['off', 'all', 'one'] }).notNull(),
  crossfadeMs: whole(),
  /** Where it was left. An id, not an index, so that editing the list does not move it. */
  currentTrackId: text(),
  resumeAtMs: whole(),
})

export const tracks = sqliteTable(
  'tracks',
  {
    id: id(),
    playlistId: ownedBy(() => playlists.id),
    audioFileId: words().references(() => audioFiles.id),
    position: whole(),
    trimDb: whole(),
  },
  (table) => [
    index('tracks_playlist').on(table.playlistId),
    index('tracks_file').on(table.audioFileId),
  ],
)
