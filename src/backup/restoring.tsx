// A restore from start to end: check, review, then store in one transaction.
import { soundEngine } from '@/audio/engine'
import { readRows, saveOrThrow } from '@/db/catalog'
import { patch, put, statement, type Change } from '@/db/changes'
import { ROWS_A_STATEMENT } from '@/db/persist'
import { playEvents } from '@/db/schema/sessions'
import { preferencesOf } from '@/db/select'
import { TABLE_NAMES, type Catalog } from '@/db/tables'
import { inChunks } from '@/lib/lists'
import { everyFewAtOnce } from '@/lib/pace'
import { checkStoredFiles } from '@/library/missing'
import { sweepFolder } from '@/library/release'
import { whileStoring } from '@/library/storing'
import { storedBytes } from '@/library/usage'
import type { SourceFile } from '@/platform/fileTypes'
import { renameStored } from '@/platform/sourceFiles'
import { feel } from '@/ui/feel'
import { notify } from '@/ui/notices'
import { openTray } from '@/ui/trays'
import { runJob, tellFailure, type Job } from './job'
import type { Rows } from './manifest'
import { merge, type Merge } from './merging'
import { readBackup, type Unpacked } from './reading'
import { RestoreReview, type Decision } from './RestoreReview'

function changesFor(catalog: Catalog, { added, mended }: Merge, settings: Rows['settings']) {
  const { id } = preferencesOf(catalog)
  const rows = { ...added, settings: settings.slice(0, 1).map((row) => ({ ...row, id })) }
  const mendedIds = mended.map((file) => file.id)
  const changes: Change[] = [
    ...TABLE_NAMES.map((table) => put(table, rows[table])),
    patch('audioFiles', mendedIds, { missing: false }),
    ...inChunks(added.playEvents, ROWS_A_STATEMENT).map((plays) =>
      statement((orm) => orm.insert(playEvents).values(plays)),
    ),
  ]
  return changes
}

const needingBytes = ({ added, mended }: Merge) => [
  ...added.audioFiles.filter(({ missing }) => !missing),
  ...mended,
]

/** The files take their names first and the rows follow, so no row is ever without its audio. */
async function store({ tables, staged }: Unpacked, { withSettings }: Decision, job: Job) {
  const files = needingBytes(merge(readRows(), tables))
  const { onBytes } = job.step('Adding boards and audio', storedBytes(files))
  const placed = new Set<string>()
  let done = 0
  await everyFewAtOnce(files, 4, async ({ hash, localUri, sizeBytes }) => {
    const name = staged.get(hash)
    if (!name) return
    await renameStored(name, localUri)
    placed.add(localUri)
    onBytes((done += sizeBytes))
  })
  await saveOrThrow((catalog) => {
    const plan = merge(catalog, tables)
    if (needingBytes(plan).some(({ localUri }) => !placed.has(localUri))) {
      throw new Error('Your library changed while the backup was being checked. Try again.')
    }
    return changesFor(catalog, plan, withSettings ? tables.settings : [])
  })
  for (const { id } of files) soundEngine().forget(id)
}

async function restoreSteps(source: SourceFile) {
  const backup = await runJob({ overline: 'Restore', title: source.name }, async (job) => {
    await checkStoredFiles()
    return readBackup(source, ({ tables }) => merge(readRows(), tables).wanted, job)
  })
  if (!backup) return notify('Cancelled. Nothing was changed.')
  const catalog = readRows()
  const plan = merge(catalog, backup.tables)
  const decision = await openTray<Decision>((close) => (
    <RestoreReview catalog={catalog} backup={backup} plan={plan} onClose={close} />
  ))
  if (!decision) return
  const heading = { overline: 'Restore', title: 'Restoring', final: true }
  await runJob(heading, (job) => store(backup, decision, job))
  feel('done')
  notify('The backup was restored.')
}

export async function restore(source: SourceFile) {
  try {
    await whileStoring(() => restoreSteps(source))
  } catch (error) {
    tellFailure('This file was not restored', error)
  }
  // Not awaited: it waits for any import, and the next backup should not. Launch sweeps too.
  sweepFolder().catch(() => undefined)
}
