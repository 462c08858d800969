// Applies changes to the catalog in memory exactly as SQLite applies them on disk.
import { getTableConfig } from 'drizzle-orm/sqlite-core'
import type { AnyRow, Change } from './changes'
import { TABLE_NAMES, TABLES, type Catalog, type TableName } from './tables'

/** The references to `parent`, read from the schema so that cascades are declared once. */
const referencesTo = (parent: TableName) =>
  TABLE_NAMES.flatMap((table) =>
    getTableConfig(TABLES[table]).foreignKeys.flatMap((key) => {
      const { foreignTable, columns } = key.reference()
      if (foreignTable !== TABLES[parent]) return []
      return columns.map(({ name }) => ({ table, column: name, onDelete: key.onDelete }))
    }),
  )

export function withChanges(catalog: Catalog, changes: readonly Change[]): Catalog {
  const copies = new Map<TableName, Map<string, AnyRow>>()
  const current = (table: TableName): ReadonlyMap<string, AnyRow> =>
    copies.get(table) ?? catalog[table]
  const editable = (table: TableName) => {
    const rows = copies.get(table) ?? new Map(current(table))
    copies.set(table, rows)
    return rows
  }

  const update = (table: TableName, ids: readonly string[], values: Partial<AnyRow>) => {
    for (const id of ids) {
      const row = current(table).get(id)
      // An unchanged row keeps its identity, so nothing that shows it renders again.
      if (row && Object.keys(values).some((key) => row[key] !== values[key])) {
        editable(table).set(id, { ...row, ...values })
      }
    }
  }

  const remove = (table: TableName, ids: readonly string[]) => {
    if (ids.length === 0) return
    for (const id of ids) editable(table).delete(id)
    const gone = new Set<unknown>(ids)
    for (const { table: child, column, onDelete } of referencesTo(table)) {
      const orphans = [...current(child).values()]
        .filter((row) => gone.has(row[column]))
        .map((row) => row.id)
      if (onDelete === 'cascade') remove(child, orphans)
      else if (onDelete === 'set null') update(child, orphans, { [column]: null })
    }
  }

  for (const change of changes) {
    if (change.op === 'put') for (const row of change.rows) editable(change.table).set(row.id, row)
    else if (change.op === 'patch') update(change.table, change.ids, change.values)
    else if (change.op === 'drop') remove(change.table, change.ids)
    else if (change.op === 'order') {
      change.ids.forEach((id, position) => update(change.table, [id], { position }))
    }
  }
  return copies.size === 0 ? catalog : { ...catalog, ...Object.fromEntries(copies) }
}
