// Stores files a few at a time, and saves their rows in order, in small transactions. So whenever
// it is cut off, every file is either whole with its tile, or has no row and is swept away.
import { readRows, saveOrThrow } from '@/db/catalog'
import type { AudioFile } from '@/db/tables'
import { fewAtOnce } from '@/lib/pace'
import { freeBytes, prepareAudioFolder } from '@/platform/audioFolder'
import { pathOf } from '../naming'
import { removeBytes } from '../release'
import { HEADROOM, isDiskFull } from '../space'
import { whileStoring } from '../storing'
import { copyIn, type Job } from './copying'
import { bytesNeeded } from './examine'
import { notePending } from './journal'
import { mergeInto, restoreFrom } from './mending'
import type { Destination } from './placing'
import { failure, saveBatch, type Outcome, type Ready } from './saving'

const AT_ONCE = 4
const SAVE_EVERY_MS = 300

export interface Progress {
  /** Counts only what is saved for good. */
  files: number
  bytes: number
  current: string
}

export interface RunOptions {
  /** Without one, the files are stored and the caller refers to them or releases them. */
  to?: Destination
  signal?: AbortSignal
  onProgress?: (progress: Progress) => void
}

const latest = (file?: AudioFile) => readRows().audioFiles.get(file?.id ?? '')

/** Gets a job's bytes into the audio folder, calling `copy` only if they are not there. */
async function bringIn(
  job: Job,
  copy: () => Promise<AudioFile>,
): Promise<Pick<Ready, 'file' | 'kind'>> {
  const lost = latest(job.replaces)
  let file = latest(job.twin)
  if (file && !file.missing && !lost) return { file, kind: 'present' }
  if (!file || file.missing) {
    const copied = await copy()
    const owner = latest(file) ?? latest(lost)
    if (!owner) return { file: copied, kind: 'added' }
    file = await restoreFrom(copied, owner).finally(() => removeBytes([copied.localUri]))
  }
  if (lost && lost.id !== file.id) await mergeInto(file, lost)
  return { file, kind: 'relinked' }
}

async function run(jobs: readonly Job[], options: RunOptions): Promise<Outcome[]> {
  const { to, signal = new AbortController().signal, onProgress } = options
  const outcomes = jobs.map((): Outcome => ({ kind: 'cancelled' }))
  /** By job; null for one that failed. */
  const finished = new Map<number, Ready | null>()
  let progress: Progress = { files: 0, bytes: 0, current: '' }
  let through = 0
  let saving = Promise.resolve()
  let timer: ReturnType<typeof setTimeout> | undefined

  const advance = (change: Partial<Progress>) => {
    progress = { ...progress, ...change }
    onProgress?.(progress)
  }

  async function saveFinished() {
    timer = undefined
    const batch: Ready[] = []
    for (let ready; (ready = finished.get(through)) !== undefined; through++) {
      if (ready) batch.push(ready)
    }
    let files = progress.files
    for (const [index, outcome] of await saveBatch(batch, to)) {
      outcomes[index] = outcome
      if ('file' in outcome) files++
      if (outcome.kind === 'noSpace') room = 0
    }
    advance({ files })
  }

  await prepareAudioFolder()
  let room = (await freeBytes()) - HEADROOM
  if (to) await saveOrThrow([notePending(jobs.map(({ source }) => pathOf(source)))])

  await fewAtOnce(jobs, AT_ONCE, async (job, index) => {
    if (signal.aborted) return
    let counted = 0
    const onBytes = (done: number) => {
      advance({ bytes: progress.bytes + done - counted, current: job.choice.name })
      counted = done
    }
    const copy = async () => {
      const needed = bytesNeeded([job])
      if (needed > Math.max(0, room)) throw new Error('The disk is full.')
      room -= needed
      return copyIn(job, { onBytes, signal }).catch((error: unknown) => {
        // Browsers overstate the free space; further copies would take what the rows need.
        if (isDiskFull(error)) room = 0
        throw error
      })
    }
    onBytes(0)
    try {
      finished.set(index, { ...(await bringIn(job, copy)), index, choice: job.choice })
    } catch (error) {
      finished.set(index, null)
      if (!signal.aborted) outcomes[index] = failure(error)
    }
    onBytes(job.source.size)
    timer ??= setTimeout(() => (saving = saving.then(saveFinished)), SAVE_EVERY_MS)
  })
  clearTimeout(timer)
  await saving.then(saveFinished)
  if (to && outcomes.some((outcome) => !('file' in outcome))) {
    // Failing here costs only a needless report at the next launch.
    await saveOrThrow([notePending([])]).catch(() => undefined)
  }
  return outcomes
}

/** Resolves to what became of each job, in order. It never rejects. */
export const storeAll = (jobs: readonly Job[], options: RunOptions = {}): Promise<Outcome[]> =>
  whileStoring(() => run(jobs, options)).catch((error: unknown) => jobs.map(() => failure(error)))
