// Reads the mirrored tables from SQLite, and writes changes to it.
import { getTableColumns, inArray, sql } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'
import { inChunks } from '@/lib/lists'
import type { Change } from './changes'
import type { Orm } from './connection'
import { TABLE_NAMES, TABLES, type Catalog } from './tables'

/** Keeps a statement well under SQLite's 32,766 bound values. */
export const ROWS_A_STATEMENT = 500

type KeyedTable = SQLiteTable & { id: SQLiteColumn }

/**
 * A table comes as one JSON text, which leaves SQLite faster than its values do one by one.
 * A real keeps 15 digits, and the only reals are measured levels.
 */
function asJson(table: KeyedTable) {
  const values = sql.join(Object.values(getTableColumns(table)), sql`, `)
  return sql`(SELECT json_group_array(json_array(${values})) FROM ${table})`
}

function rowsFrom(json: string, table: KeyedTable) {
  const columns = Object.entries(getTableColumns(table))
  const rows = new Map<unknown, Record<string, unknown>>()
  for (const stored of JSON.parse(json) as unknown[][]) {
    const row: Record<string, unknown> = {}
    columns.forEach(([key, column], at) => {
      row[key] = stored[at] === null ? null : column.mapFromDriverValue(stored[at])
    })
    rows.set(row.id, row)
  }
  return rows
}

/** In one statement, because in a browser each costs several trips to SQLite's worker. */
export async function readCatalog(orm: Orm): Promise<Catalog> {
  const tables = TABLE_NAMES.map((name) => asJson(TABLES[name]))
  const texts = await orm.get<string[]>(sql`SELECT ${sql.join(tables, sql`, `)}`)
  const read = TABLE_NAMES.map((name, at) => [name, rowsFrom(texts[at]!, TABLES[name])])
  return Object.fromEntries(read) as Catalog
}

/** An upsert, not REPLACE, which would delete the old row and cascade to its children. */
const incomingValues = (table: KeyedTable) =>
  Object.fromEntries(
    Object.entries(getTableColumns(table))
      .filter(([key]) => key !== 'id')
      .map(([key]) => [key, sql`excluded.${sql.identifier(key)}`]),
  )

export async function writeChange(orm: Orm, change: Change): Promise<void> {
  if (change.op === 'sql') {
    await change.run(orm)
    return
  }
  const table: KeyedTable = TABLES[change.table]
  if (change.op === 'put') {
    const upsert = { target: table.id, set: incomingValues(table) }
    for (const rows of inChunks(change.rows, ROWS_A_STATEMENT)) {
      await orm.insert(table).values(rows).onConflictDoUpdate(upsert)
    }
    return
  }
  if (change.op === 'order') {
    await orm.run(sql`
      UPDATE ${table} SET position = place.key FROM json_each(${JSON.stringify(change.ids)}) place
      WHERE ${table.id} = place.value AND position <> place.key`)
    return
  }
  for (const ids of inChunks(change.ids, ROWS_A_STATEMENT)) {
    const chosen = inArray(table.id, ids)
    if (change.op === 'drop') await orm.delete(table).where(chosen)
    else await orm.update(table).set(change.values).where(chosen)
  }
}
