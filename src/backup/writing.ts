// Makes a backup of everything or of one board, and hands it to the user.
import { format } from 'date-fns/format'
import { eq, inArray } from 'drizzle-orm'
import { readRows } from '@/db/catalog'
import { DATABASE_NAME, inTurn } from '@/db/connection'
import { playEvents, sessions } from '@/db/schema/sessions'
import { playersOf, playlistsOf, scenesOf, tracksOf, typesOf } from '@/db/select'
import { TABLE_NAMES, type AudioFile, type Catalog } from '@/db/tables'
import { shortened } from '@/lib/names'
import { everyFewAtOnce } from '@/lib/pace'
import { countText, sizeText } from '@/lib/wording'
import { whileStoring } from '@/library/storing'
import { filesWithIds, storedBytes } from '@/library/usage'
import { listStored } from '@/platform/audioFolder'
import { storedSource } from '@/platform/sourceFiles'
import { saveZip } from '@/platform/zip'
import { ask } from '@/ui/ask'
import { notify } from '@/ui/notices'
import { runJob, tellFailure, type Job } from './job'
import { MANIFEST_NAME, manifestText, type Rows } from './manifest'

type Mirrored = Omit<Rows, 'playEvents'>

const everythingIn = (catalog: Catalog) =>
  Object.fromEntries(TABLE_NAMES.map((name) => [name, [...catalog[name].values()]])) as Mirrored

function oneBoardIn(catalog: Catalog, id: string): Mirrored {
  const players = [...playersOf(catalog, id)]
  const playlists = [...playlistsOf(catalog, id)]
  const tracks = playlists.flatMap((playlist) => tracksOf(catalog, playlist.id))
  const fileIds = new Set([...players, ...tracks].map(({ audioFileId }) => audioFileId))
  return {
    settings: [],
    audioFiles: filesWithIds(catalog, fileIds),
    boards: [...catalog.boards.values()].filter((board) => board.id === id),
    soundTypes: [...typesOf(catalog, id)],
    players,
    playlists,
    tracks,
    scenes: [...scenesOf(catalog, id)],
    sessions: [...catalog.sessions.values()].filter(({ boardId }) => boardId === id),
  }
}

/** In one turn, so that a session being recorded agrees with its plays. */
const snapshot = (boardId?: string) =>
  inTurn(async (orm): Promise<Rows> => {
    const plays = orm.select().from(playEvents)
    if (!boardId) return { ...everythingIn(readRows()), playEvents: await plays }
    const own = orm.select({ id: sessions.id }).from(sessions).where(eq(sessions.boardId, boardId))
    const rows = oneBoardIn(readRows(), boardId)
    return { ...rows, playEvents: await plays.where(inArray(playEvents.sessionId, own)) }
  })

/** Describes each file as it is now, or one that had decayed would spoil the whole backup. */
async function asStored(files: readonly AudioFile[], job: Job) {
  const { onBytes, signal } = job.step('Checking the audio', storedBytes(files))
  const stored = new Set(await listStored())
  const rows = files.map((file) => ({ ...file, missing: !stored.has(file.localUri) }))
  let done = 0
  await everyFewAtOnce(rows, 3, async (row) => {
    if (row.missing || signal.aborted) return
    const source = await storedSource(row.localUri)
    Object.assign(row, { hash: await source.hash(), sizeBytes: source.size })
    onBytes((done += source.size))
  })
  return rows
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
  const audioFiles = await asStored(rows.audioFiles, job)
  const manifest = await manifestText({ createdAt: Date.now(), tables: { ...rows, audioFiles } })
  const audio = audioFiles.filter(({ missing }) => !missing).map(({ localUri }) => localUri)
  await saveZip(
    { fileName: fileNameFor(name), texts: { [MANIFEST_NAME]: manifest }, audio },
    job.step('Packing', storedBytes(audioFiles)),
  )
  return audioFiles
}

export async function backUp(boardId?: string) {
  const name = (boardId && readRows().boards.get(boardId)?.name) ?? 'Soundboard backup'
  const heading = boardId
    ? { overline: 'Export board', title: name }
    : { overline: 'Backup', title: 'Backing up everything' }
  try {
    // Clean-up is held off, so that no file goes between being listed and being packed.
    const files = await runJob(heading, (job) => whileStoring(() => pack(name, boardId, job)))
    if (!files) return notify('Cancelled. No file was made.')
    const missing = files.filter((file) => file.missing).length
    const audio = `${countText(files.length - missing, 'audio file')} (${sizeText(storedBytes(files))})`
    if (missing === 0) return notify(`Made a backup with ${audio}.`)
    await ask({
      title: 'Some audio is not in the backup',
      message: `It has ${audio}, but not the ${countText(missing, 'file')} missing from this device. Players and tracks that use missing files are in it, and can be relinked.`,
      answers: { OK: 'plain' },
    })
  } catch (error) {
    tellFailure('The backup was not made', error)
  }
}

/** For when the database will not open: it and the audio, exactly as they lie. */
export async function saveRawFiles() {
  try {
    const audio = await runJob({ overline: 'Rescue', title: 'Saving your files' }, async (job) => {
      const names = await listStored()
      let total = 0
      for (const name of names) total += (await storedSource(name)).size
      const fileName = fileNameFor('Soundboard files')
      const packing = { fileName, texts: {}, audio: names, database: DATABASE_NAME }
      await saveZip(packing, job.step('Packing', total))
      return names
    })
    if (audio) notify(`Made a ZIP with ${countText(audio.length, 'audio file')}.`)
  } catch (error) {
    tellFailure('Your files were not saved', error)
  }
}
