import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { flag, id, whole } from './columns'

/** One row. */
export const settings = sqliteTable('settings', {
  id: id(),
  theme: text({ enum: ['dark', 'black', 'light'] }).notNull(),
  keepAwake: flag(),
  haptics: flag(),
  evenLoudness: flag(),
  masterVolume: whole(),
})
