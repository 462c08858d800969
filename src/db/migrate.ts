// Brings a database up to this release's format. `user_version` counts the steps applied.
import type { SQLiteDatabase } from 'expo-sqlite'
import steps from './migrations/steps.json'

export const DATABASE_VERSION = steps.length

export async function migrate(sqlite: SQLiteDatabase): Promise<void> {
  const row = await sqlite.getFirstAsync<{ user_version: number }>('PRAGMA user_version')
  const found = row?.user_version ?? 0
  if (found > DATABASE_VERSION) {
    throw new Error('Your data was saved by a newer version of the app. Update the app to open it.')
  }
  for (const [index, step] of steps.entries()) {
    if (index < found) continue
    await sqlite.withTransactionAsync(() =>
      sqlite.execAsync(`${step};\nPRAGMA user_version = ${index + 1}`),
    )
  }
}
