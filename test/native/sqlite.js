// expo-sqlite's native module on better-sqlite3, so its JS layer and our SQL both run for real.
const Sqlite = require('better-sqlite3')

/** What tests can reach: the open connection, and the file the next one opens. */
const sqliteDouble = { connection: undefined, path: ':memory:' }

const bindable = (value) =>
  typeof value === 'boolean' || Number.isInteger(value) ? BigInt(value) : value

// The addon is loaded once a process, and keeps throwing the `Error` of the first test file's realm.
function run(prepared, args) {
  try {
    return prepared.run(args)
  } catch ({ message }) {
    throw new Error(message)
  }
}

class NativeDatabase {
  async initAsync() {
    this.connection = sqliteDouble.connection = new Sqlite(sqliteDouble.path)
    // The phones' SQLite starts with them off.
    this.connection.pragma('foreign_keys = OFF')
  }
  async execAsync(source) {
    this.connection.exec(source)
  }
  async prepareAsync(statement, source) {
    statement.prepared = this.connection.prepare(source)
  }
  async isInTransactionAsync() {
    return this.connection.inTransaction
  }
  async closeAsync() {
    this.connection.close()
  }
}

class NativeStatement {
  rows = []
  async runAsync(_database, values, blobs) {
    const args = Object.values({ ...values, ...blobs }).map(bindable)
    if (!this.prepared.reader) {
      const { changes, lastInsertRowid } = run(this.prepared, args)
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] }
    }
    const [first = [], ...rest] = this.prepared.raw().all(args)
    this.rows = rest
    return { changes: 0, lastInsertRowId: 0, firstRowValues: first }
  }
  async stepAsync() {
    return this.rows.shift() ?? null
  }
  async getAllAsync() {
    return this.rows.splice(0)
  }
  async getColumnNamesAsync() {
    return this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : []
  }
  async resetAsync() {}
  async finalizeAsync() {}
}

module.exports = {
  __esModule: true,
  sqliteDouble,
  default: {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/databases',
    ensureDatabasePathExistsAsync: async () => {},
  },
}
