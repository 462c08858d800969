import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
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
  /** One base-36 digit a bar, 0 for silence and z for the tallest; null until measured. */
  waveform: text(),
  addedAt: whole(),
})
