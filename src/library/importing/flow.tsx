// One import from start to end: read, review, store, report. Every way in comes through here.
import { readRows } from '@/db/catalog'
import { pace } from '@/lib/pace'
import { causeText } from '@/lib/wording'
import { freeBytes } from '@/platform/audioFolder'
import type { SourceFile } from '@/platform/fileTypes'
import { feel } from '@/ui/feel'
import { notify, notifyProblem } from '@/ui/notices'
import { openTray } from '@/ui/trays'
import { ACCEPTED } from '@/formats/types'
import type { Job } from './copying'
import { examine, type Examined } from './examine'
import { ImportTray } from './ImportTray'
import { storeAll } from './pipeline'
import { destinationName, type Destination } from './placing'
import { isTrouble, reportOf, type Report } from './report'
import { entriesFor, type Entry } from './review'
import { showImport, useImport, type Stage, type Working } from './stage'

const REDRAW_EVERY_MS = 100

const show = (stage: Stage) => useImport.setState({ stage })

let queue = Promise.resolve()

/** Runs `steps` with the import sheet to itself, after any import that is under way. */
export function inSheet(overline: string, steps: () => Promise<void>): Promise<void> {
  showImport()
  return (queue = queue.then(async () => {
    let closeSheet = () => {}
    useImport.setState({ overline, hidden: false })
    void openTray((close) => {
      closeSheet = close
      return <ImportTray />
    })
    try {
      await steps()
    } catch (error) {
      notifyProblem(`The import stopped: ${causeText(error)}`)
    } finally {
      closeSheet()
      useImport.setState({ stage: null })
    }
  }))
}

/** Shows progress while `work` runs. It gets a way to move that on, and Cancel's signal. */
async function withProgress<Result>(
  start: Pick<Working, 'title' | 'files' | 'bytes'>,
  work: (update: (change: Partial<Working>) => void, signal: AbortSignal) => Promise<Result>,
) {
  const controller = new AbortController()
  let stage: Working = {
    ...start,
    step: 'working',
    current: '',
    cancel() {
      controller.abort()
      show((stage = { ...stage, title: 'Stopping' }))
    },
  }
  show(stage)
  const redraw = setInterval(() => show(stage), REDRAW_EVERY_MS)
  try {
    return await work((change) => (stage = { ...stage, ...change }), controller.signal)
  } finally {
    clearInterval(redraw)
  }
}

/** Resolves to null if it was cancelled. */
export const readStep = (sources: readonly SourceFile[]): Promise<Examined | null> =>
  withProgress({ title: 'Reading files', files: [0, sources.length] }, async (update, signal) => {
    const onProgress = (done: number) => update({ files: [done, sources.length] })
    const examined = await examine(sources, onProgress, signal)
    return signal.aborted ? null : examined
  })

export function storeStep(jobs: readonly Job[], to?: Destination) {
  const size = jobs.reduce((sum, { source }) => sum + source.size, 0)
  return withProgress(
    { title: 'Copying files', files: [0, jobs.length], bytes: [0, size] },
    (update, signal) =>
      storeAll(jobs, {
        to,
        signal,
        onProgress: ({ files, bytes, current }) =>
          update({ current, files: [files, jobs.length], bytes: [bytes, size] }),
      }),
  )
}

/** Resolves when the report has been read, or passed over. */
export async function reportStep(report: Report): Promise<void> {
  // The last save has just redrawn a board, and both in one go would be a long stall.
  await pace()
  if (!useImport.getState().hidden) {
    feel(report.advice ? 'refuse' : 'done')
    return new Promise((dismiss) => show({ step: 'ended', report, dismiss }))
  }
  // The user has gone back to the game, so no sheet may spring up under a thumb.
  const tell = report.parts.some(isTrouble) ? notifyProblem : notify
  tell(`Import: ${report.parts.map(({ heading }) => heading).join(', ')}.`, {
    label: 'Details',
    run: () => inSheet('Import', () => reportStep(report)),
  })
}

async function importSteps(sources: readonly SourceFile[], to: Destination) {
  const examined = await readStep(sources)
  if (!examined) return
  const { candidates, refused } = examined
  if (candidates.length + refused.length === 0) {
    return notifyProblem(`There is no audio there. Use ${ACCEPTED} files.`)
  }
  let entries: Entry[] | null = entriesFor(readRows(), to, candidates)
  if (to.kind !== 'playlist' && entries.length > 0) {
    const review = { to, entries, refused, freeBytes: await freeBytes() }
    entries = await new Promise((decide) => show({ step: 'review', ...review, decide }))
    if (!entries) return
  }
  const jobs = entries.filter((entry) => !entry.leftOut)
  const report = reportOf(jobs, jobs.length > 0 ? await storeStep(jobs, to) : [], refused)
  const allAdded = report.parts.every(({ kind }) => kind === 'added')
  if (to.kind === 'playlist' && allAdded) notify(`${report.title}.`)
  else await reportStep(report)
}

/** Waits for a picker, a drop or a share, hands its files to `take`, and then lets go of them. */
export async function withSources(
  offered: Promise<SourceFile[] | null>,
  take: (sources: SourceFile[]) => Promise<unknown>,
) {
  const sources = await offered.catch((error: unknown) => {
    notifyProblem(`Those files could not be opened. ${causeText(error)}`)
    return null
  })
  if (sources) await take(sources).finally(() => sources.forEach((source) => source.discard()))
}

export const importTo = (to: Destination, sources: readonly SourceFile[]) =>
  inSheet(`Add to ${destinationName(readRows(), to)}`, () => importSteps(sources, to))
