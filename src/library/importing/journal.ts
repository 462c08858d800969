// The list of files that an import has yet to store, kept so that a kill can be reported.
import { lt } from 'drizzle-orm'
import { statement } from '@/db/changes'
import { inTurn } from '@/db/connection'
import { ROWS_A_STATEMENT } from '@/db/persist'
import { pendingImports } from '@/db/schema/library'
import { inChunks } from '@/lib/lists'

export const notePending = (paths: readonly string[]) =>
  statement(async (orm) => {
    await orm.delete(pendingImports)
    const rows = paths.map((path, position) => ({ position, path }))
    for (const some of inChunks(rows, ROWS_A_STATEMENT)) {
      await orm.insert(pendingImports).values(some)
    }
  })

/** Strikes off the first `count` files. */
export const noteFinished = (count: number) =>
  statement((orm) => orm.delete(pendingImports).where(lt(pendingImports.position, count)))

export async function readPending(): Promise<string[]> {
  const rows = await inTurn((orm) =>
    orm.select().from(pendingImports).orderBy(pendingImports.position),
  )
  return rows.map(({ path }) => path)
}
