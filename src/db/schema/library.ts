import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { flag, id, whole, words } from './columns'

export const audioFiles = sqliteTable('audio_files', {
  id: id(),
  /** `<id>.<true extension>`, relative to the audio folder, which iOS moves on update. */
  localUri: words(),
  displayName: words(),
  /** The name the file came with, for relinking by name. */
  sourceName: words(),
  sourceFolder: text(),
  titleTag: text(),
  hash: words().unique(),
  codec: words(),
  sampleRate: whole(),
  channels: whole(),
  durationMs: whole(),
  sizeBytes: whole(),
  missing: flag(),
  /** Stays in the Library when no tile or track uses it. */
  keep: flag(),
  /** RMS level and sample peak in dBFS; null until measured. */
  levelDb: real(),
  peakDb: real(),
  /** A base-36 digit a bar, z the tallest; null until measured, and empty if it cannot be. */
  waveform: text(),
  addedAt: whole(),
})

/** The files that a running import has yet to store. Any found at launch were cut off by a kill. */
export const pendingImports = sqliteTable('pending_imports', {
  position: integer().primaryKey(),
  path: words(),
})
