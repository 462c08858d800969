// Makes a backup of everything or of one board, and hands it to the user.
import { format } from 'date-fns/format'
import { readRows } from '@/db/catalog'
import { DATABASE_NAME } from '@/db/connection'
import { shortened } from '@/lib/names'
import { everyFewAtOnce } from '@/lib/pace'
import { causeText, countText, sizeText } from '@/lib/wording'
import { whileStoring } from '@/library/storing'
import { storedBytes } from '@/library/usage'
import { listStored } from '@/platform/audioFolder'
import { sharesOf } from '@/platform/fileTypes'
import { storedNames, storedSource } from '@/platform/sourceFiles'
import { AFTER_HAND_OVER, inspectStored, makeZip } from '@/platform/zip'
import type { HandOver, Inspected } from '@/platform/zipTypes'
import { ask } from '@/ui/ask'
import { notify } from '@/ui/notices'
import { runJob, tellFailure, type Job } from './job'
import { MANIFEST_NAME, manifestText } from './manifest'
import { snapshot } from './snapshot'

interface Listed {
  localUri: string
  displayName: string
  sizeBytes: number
}

const sizeOf = (files: readonly Listed[]) => files.reduce((sum, file) => sum + file.sizeBytes, 0)

/** Reads each file as it is now: with its old hash, one that had decayed would spoil the backup. */
async function inspect(files: readonly Listed[], job: Job) {
  const nextShare = sharesOf(job.step('Checking the audio', sizeOf(files)))
  const found = new Map<string, Inspected>()
  await everyFewAtOnce(files, 4, async ({ localUri, displayName, sizeBytes }) => {
    const share = nextShare()
    try {
      if (share.signal.aborted) throw new Error('Cancelled')
      found.set(localUri, await inspectStored(localUri, share))
    } catch (error) {
      throw new Error(`“${displayName}” could not be read: ${causeText(error)}`)
    }
    share.onBytes(sizeBytes)
  })
  return found
}

/** Safe on every system, and short enough for any of them. */
function fileNameFor(name: string) {
  const plain = name.replace(/[\0-\x1f\\/:*?"<>|%#]+/g, ' ').replace(/^[. ]+/, '')
  const stem = shortened(plain, 40).trim()
  const fits = stem && new TextEncoder().encode(stem).length < 200
  return `${fits ? stem : 'Soundboard'} ${format(Date.now(), 'yyyy-MM-dd HH.mm')}.zip`
}

async function pack(name: string, boardId: string | undefined, job: Job) {
  const rows = await snapshot(boardId)
  const stored = new Set(await storedNames(readRows().audioFiles.size))
  const present = rows.audioFiles.filter(({ localUri }) => stored.has(localUri))
  const found = await inspect(present, job)
  const audioFiles = rows.audioFiles.map((file) => {
    const now = found.get(file.localUri)
    return { ...file, missing: !now, ...(now && { hash: now.hash, sizeBytes: now.size }) }
  })
  const manifest = await manifestText({ createdAt: Date.now(), tables: { ...rows, audioFiles } })
  const texts = { [MANIFEST_NAME]: manifest }
  const packing = { fileName: fileNameFor(name), texts, audio: [...found.values()] }
  return { audioFiles, handOver: await makeZip(packing, job.step('Packing', sizeOf(present))) }
}

const tellMissing = (count: number) =>
  ask({
    title: 'Some audio is not in the backup',
    message: `${countText(count, 'file is', 'files are')} missing from this device. Players and tracks that use missing files are in the backup, and can be relinked.`,
    answers: { OK: 'plain' },
  })

/** Neither a download nor a share sheet says whether the file was kept, so it is offered again. */
async function deliver(handOver: HandOver, made: string, missing = 0) {
  try {
    await handOver()
    if (missing > 0) await tellMissing(missing)
    const again = { label: 'Save again', run: () => deliver(handOver, made) }
    notify(`${made} ${AFTER_HAND_OVER}`, again)
  } catch (error) {
    tellFailure('The file was not saved', error)
  }
}

export async function backUp(boardId?: string) {
  const name = (boardId && readRows().boards.get(boardId)?.name) ?? 'Soundboard backup'
  const heading = boardId
    ? { overline: 'Export board', title: name }
    : { overline: 'Backup', title: 'Backing up everything' }
  try {
    // Clean-up is held off, so that no file goes between being listed and being packed.
    const packed = await runJob(heading, (job) => whileStoring(() => pack(name, boardId, job)))
    if (!packed) return notify('Cancelled. No file was made.')
    const { audioFiles: files, handOver } = packed
    const missing = files.filter((file) => file.missing).length
    const audio = `${countText(files.length - missing, 'audio file')} (${sizeText(storedBytes(files))})`
    await deliver(handOver, `Made a backup with ${audio}.`, missing)
  } catch (error) {
    tellFailure('The backup was not made', error)
  }
}

async function packRawFiles(job: Job) {
  const files: Listed[] = []
  for (const name of await listStored()) {
    files.push({ localUri: name, displayName: name, sizeBytes: (await storedSource(name)).size })
  }
  const audio = [...(await inspect(files, job)).values()]
  const fileName = fileNameFor('Soundboard files')
  const packing = { fileName, texts: {}, audio, database: DATABASE_NAME }
  return { audio, handOver: await makeZip(packing, job.step('Packing', sizeOf(files))) }
}

/** For when the database will not open: it and the audio, exactly as they lie. */
export async function saveRawFiles() {
  try {
    const packed = await runJob({ overline: 'Rescue', title: 'Saving your files' }, packRawFiles)
    if (!packed) return
    const { audio, handOver } = packed
    await deliver(handOver, `Made a ZIP with ${countText(audio.length, 'audio file')}.`)
  } catch (error) {
    tellFailure('Your files were not saved', error)
  }
}
