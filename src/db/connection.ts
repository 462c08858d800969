// The one SQLite connection. Every statement waits its turn, because overlapping transactions
// fail and take unrelated writes down with them.
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite'
import { checkedVersion, DATABASE_VERSION, migrate } from './migrate'

export const DATABASE_NAME = 'soundboard.db'

export type Orm = SqliteRemoteDatabase

interface Connection {
  sqlite: SQLiteDatabase
  orm: Orm
}

let connection: Connection | undefined
let queue: Promise<unknown> = Promise.resolve()

/** Fetches no more than `method` wants: nothing, the first row, or all rows. */
async function execute(
  sqlite: SQLiteDatabase,
  source: string,
  params: SQLiteBindValue[],
  method: 'run' | 'get' | 'all' | 'values',
): Promise<unknown[]> {
  const statement = await sqlite.prepareAsync(source)
  try {
    const result = await statement.executeForRawResultAsync(params)
    if (method === 'run') return []
    return (await (method === 'get' ? result.getFirstAsync() : result.getAllAsync())) as unknown[]
  } finally {
    // It fails only by repeating the statement's failure, in words that hide the cause.
    await statement.finalizeAsync().catch(() => undefined)
  }
}

/** Opens the database, and returns what `read` finds in it. */
export async function connect<Rows>(read: (orm: Orm) => Promise<Rows>): Promise<Rows> {
  await queue
  await connection?.sqlite.closeAsync()
  connection = undefined
  const sqlite = await openDatabaseAsync(DATABASE_NAME)
  const orm = drizzle(async (source, params: SQLiteBindValue[], method) => ({
    rows: await execute(sqlite, source, params, method),
  }))
  // Grouping thousands of plays would otherwise go through a temporary file.
  const tuned = sqlite.execAsync('PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY')
  const version = checkedVersion(
    async (source) => (await execute(sqlite, source, [], 'get')) as number[],
  )
  // Read beside the check, so that SQLite never idles. It is thrown away if the format is old.
  const rows = read(orm)
  await Promise.allSettled([tuned, version, rows])
  try {
    await migrate(sqlite, await version)
    await tuned
  } catch (error) {
    await sqlite.closeAsync()
    throw error
  }
  connection = { sqlite, orm }
  return (await version) === DATABASE_VERSION ? rows : inTurn(read)
}

/** Runs `work` with the database to itself. It must not call this again, or `save`. */
export function inTurn<Result>(work: (orm: Orm) => PromiseLike<Result>): Promise<Result> {
  const turn = queue.then(() => {
    if (!connection) throw new Error('The database is not open.')
    return work(connection.orm)
  })
  queue = turn.catch(() => undefined)
  return turn
}

/** All of `work` is stored, or none of it. For use inside `inTurn`. */
export async function atomically(work: () => Promise<void>): Promise<void> {
  const sqlite = connection?.sqlite
  if (!sqlite) throw new Error('The database is not open.')
  await sqlite.execAsync('BEGIN')
  try {
    await work()
    await sqlite.execAsync('COMMIT')
  } catch (error) {
    // On a full disk SQLite has rolled back already, and a second try would hide the cause.
    if (await sqlite.isInTransactionAsync()) await sqlite.execAsync('ROLLBACK')
    throw error
  }
}
