// Checks a database and brings it up to this release's format. One that fails is left untouched.
import type { SQLiteDatabase } from 'expo-sqlite'
import { listStored } from '@/platform/audioFolder'
import steps from './migrations/steps.json'

/** `user_version` counts the steps applied. */
export const DATABASE_VERSION = steps.length

/** Clean-up deletes the audio that these tables do not mention, so they have to be whole. */
const GUARDED_TABLES = ['audio_files', 'players', 'tracks']

const HEALTH = `SELECT (SELECT count(*) FROM settings), ${GUARDED_TABLES.map(
  (table) => `(SELECT quick_check FROM pragma_quick_check('${table}')) = 'ok'`,
).join(' AND ')}`

/** The first launch stores the settings before any audio, so audio without them means a loss. */
async function refuseIfAudioRemains() {
  if ((await listStored()).length === 0) return
  throw new Error('The database is empty or gone, but your audio is still here.')
}

/** The format of a database that is fit to open. `ask` gives the first row of a query. */
export async function checkedVersion(ask: (source: string) => Promise<number[]>): Promise<number> {
  // Both are asked at once. An empty or newer database may fail the second, which is then not read.
  const version = ask('PRAGMA user_version')
  const health = ask(HEALTH)
  await Promise.allSettled([version, health])
  const [found = 0] = await version
  if (found > DATABASE_VERSION) {
    throw new Error('Your data was saved by a newer version of the app. Update the app to open it.')
  }
  const [settings, whole] = found === 0 ? [0, 1] : await health
  if (!whole) throw new Error('The database is damaged.')
  if (!settings) await refuseIfAudioRemains()
  return found
}

export async function migrate(sqlite: SQLiteDatabase, found: number): Promise<void> {
  for (const [index, step] of steps.entries()) {
    if (index < found) continue
    // A step that rebuilds a table would otherwise delete the rows that point to it.
    await sqlite.execAsync('PRAGMA foreign_keys = OFF')
    await sqlite.withTransactionAsync(() =>
      sqlite.execAsync(`${step};\nPRAGMA user_version = ${index + 1}`),
    )
    await sqlite.execAsync('PRAGMA foreign_keys = ON')
  }
}
