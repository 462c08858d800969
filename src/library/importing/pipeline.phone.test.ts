// The pipeline on the phone's own adapters, over a real folder and real SQLite.
import { cpSync, readFileSync, rmSync, truncateSync } from 'node:fs'
import { basename, join } from 'node:path'
import { createWorld, openWorld } from '@test/catalog'
import { disk } from '@test/native/disk'
import { user } from '@test/native/picker'
import { sqliteDouble } from '@test/native/sqlite'
import { noise, tone, wav } from '@test/sound/make'
import { kindOf } from '@test/sound/samples'
import { openCatalog, readRows, saveOrThrow } from '@/db/catalog'
import { drop, patch } from '@/db/changes'
import { playersOf } from '@/db/select'
import { pickFiles, pickFolder } from '@/platform/pickers'
import { storedSource } from '@/platform/sourceFiles'
import { measure } from '../measuring'
import { checkStoredFiles } from '../missing'
import { deleteFiles, filesFreedBy, releaseFiles, sweepFolder } from '../release'
import { HEADROOM } from '../space'
import { examine, LARGEST_FILE } from './examine'
import { readPending } from './journal'
import { storeAll } from './pipeline'
import { reportOf } from './report'
import { entriesFor } from './review'
import { importOne } from './single'

let to
beforeEach(async () => {
  const world = createWorld()
  to = { kind: 'board', id: world.board().id }
  await openWorld(world)
})

const own = (path, bytes) => disk.write(join(disk.outside, path), bytes)
const SIZE = wav(noise(0, 1)).length
const makePack = (count) =>
  Array.from({ length: count }, (_, at) => own(`Pack/Hit ${at + 1}.wav`, wav(noise(at, 1))))
const hits = (...numbers) => numbers.map((number) => `Hit ${number}`)

const files = () => [...readRows().audioFiles.values()]
const tileNames = () => playersOf(readRows(), to.id).map(({ name }) => name)

function expectNoOrphans() {
  const stored = disk.list('Documents/audio')
  const rows = files().sort((a, b) => (a.localUri < b.localUri ? -1 : 1))
  expect(stored.map((path) => [basename(path), readFileSync(path).length])).toEqual(
    rows.map(({ localUri, sizeBytes }) => [localUri, sizeBytes]),
  )
}

async function importPack(options = {}) {
  user.willPickFolder(join(disk.outside, 'Pack'))
  const { candidates, refused } = await examine(await pickFolder())
  const jobs = entriesFor(readRows(), to, candidates)
  const report = reportOf(jobs, await storeAll(jobs, { to, ...options }), refused)
  return { ...report, headings: report.parts.map(({ heading }) => heading) }
}

async function pickOne(path, options) {
  user.willPick([path])
  return importOne((await pickFiles(false))[0], options)
}

test('a folder comes in whole, once, under its true extensions', async () => {
  own('Pack/Ambience/Forêt 100% #2.wav', kindOf('tagged.mp3'))
  own('Pack/Ambience/same again.mp3', kindOf('tagged.mp3'))
  own('Pack/Lossless.m4a', kindOf('alac.m4a'))
  own('Pack/old.wma', kindOf('other.wma'))
  for (const litter of ['cover.jpg', '._old.wma', '__MACOSX/x.mp3']) own(`Pack/${litter}`, 'x')

  expect((await importPack()).headings).toEqual(['2 added', '1 already there', '1 refused'])
  expect(playersOf(readRows(), to.id)).toMatchObject([
    { name: 'Lossless', loop: false, fadeInMs: 0 },
    { name: 'Forêt 100% #2', loop: true, fadeInMs: 2000, fadeOutMs: 2000 },
  ])
  const [, forest] = files()
  expect(forest).toMatchObject({ localUri: `${forest.id}.mp3`, sourceFolder: 'Pack/Ambience' })
  expect([...disk.keptFromCloud]).toEqual([disk.path('Documents/audio')])

  own('Pack/New.ogg', kindOf('vorbis.ogg'))
  expect((await importPack()).headings).toEqual(['1 added', '3 already there', '1 refused'])
  expectNoOrphans()
  expect(disk.list('Caches')).toEqual([])
})

test('a document that cannot be read out of order is still imported, with one copy', async () => {
  makePack(2)
  disk.piped = true
  expect((await importPack()).headings).toEqual(['2 added'])
  expect([disk.copies, disk.list('Caches')]).toEqual([2, []])
})

test('a loss is noticed even while the file’s row is changing', async () => {
  makePack(1)
  await importPack()
  const [{ id, localUri }] = files()
  rmSync(disk.path('Documents/audio', localUri))
  await Promise.all([saveOrThrow([patch('audioFiles', id, { waveform: 'z' })]), checkStoredFiles()])
  expect(files()).toMatchObject([{ waveform: 'z', missing: true }])
})

test('one byte over the limit is refused before any copying', async () => {
  const [atLimit, over] = makePack(2)
  truncateSync(atLimit, LARGEST_FILE)
  truncateSync(over, LARGEST_FILE + 1)
  user.willPickFolder(join(disk.outside, 'Pack'))
  const { candidates, refused } = await examine(await pickFolder())
  expect(candidates.map(({ source }) => source.name)).toEqual(['Hit 1.wav'])
  expect(refused[0].reason).toBe('It is too big: 1 byte over the limit of 500 MB.')
  expect(disk.copies).toBe(0)
})

test.each([
  ['known beforehand', () => (disk.capacity = HEADROOM + 3.5 * SIZE)],
  ['met on the way', () => Object.assign(disk, { capacity: 5.2 * SIZE, claimedFree: 2 ** 30 })],
])('a full disk, %s, keeps what fits and says what is left', async (_how, fill) => {
  makePack(8)
  fill()
  const { advice, parts } = await importPack()
  const kept = tileNames().length
  expect(kept).toBeGreaterThanOrEqual(3)
  expect(parts.map(({ heading }) => heading)).toEqual([`${kept} added`, `${8 - kept} did not fit`])
  expect(advice).toMatch(`Not enough space: ${Math.round(((8 - kept) * SIZE) / 1024)} KB needed.`)
  expectNoOrphans()
  expect(await readPending()).toEqual([])

  disk.capacity = 2 ** 30
  expect((await importPack()).headings).toEqual([`${8 - kept} added`, `${kept} already there`])
})

test('a database with no room for every row keeps the files whose rows fit', async () => {
  makePack(60)
  let limited = false
  disk.midCopy = async () => {
    const { connection } = sqliteDouble
    if (limited) return
    limited = true
    connection.pragma(`max_page_count = ${connection.pragma('page_count', { simple: true })}`)
  }
  expect((await importPack()).title).toBe('Storage is full')
  expect(tileNames().length).toBeGreaterThan(0)
  expect(tileNames()).toHaveLength(files().length)
  expectNoOrphans()
})

test('Cancel keeps what has finished and lists the rest', async () => {
  makePack(9)
  const controller = new AbortController()
  disk.midCopy = async (path) => path.endsWith('Hit 4.wav') && controller.abort()
  const { headings } = await importPack({ signal: controller.signal })
  expect(headings).toEqual(['4 added', '5 left to import'])
  expect(tileNames()).toEqual(hits(1, 2, 3, 4))
  expectNoOrphans()
})

test('a kill in mid-copy keeps every finished file, and leaves no partial one', async () => {
  makePack(6)
  const frozen = join(disk.outside, 'frozen')
  let saveSeen
  const saved = new Promise((resolve) => (saveSeen = resolve))
  disk.midCopy = async (path) => {
    if (!path.endsWith('Hit 3.wav')) return
    await saved
    cpSync(disk.container, join(frozen, 'container'), { recursive: true })
    cpSync(sqliteDouble.path, join(frozen, 'database'))
  }
  await importPack({ onProgress: ({ files: count }) => count === 2 && saveSeen() })

  rmSync(disk.container, { recursive: true })
  cpSync(join(frozen, 'container'), disk.container, { recursive: true })
  sqliteDouble.path = join(frozen, 'database')
  expect(disk.list('Documents/audio').length).toBeGreaterThan(2)
  await openCatalog()
  await sweepFolder()
  expect(tileNames()).toEqual(hits(1, 2))
  expectNoOrphans()
  expect(await readPending()).toEqual(hits(3, 4, 5, 6).map((name) => `Pack/${name}.wav`))

  disk.midCopy = async () => {}
  await importPack()
  expect(tileNames()).toEqual(hits(1, 2, 3, 4, 5, 6))
  expect(await readPending()).toEqual([])
})

test('a sweep waits for an import, whose files have no rows yet', async () => {
  makePack(3)
  const sweeps = []
  disk.midCopy = async () => void sweeps.push(sweepFolder())
  await importPack()
  await Promise.all(sweeps)
  expect(files()).toHaveLength(3)
  expectNoOrphans()
})

test('a delete does not wait for an import, which leaves that file out', async () => {
  makePack(1)
  await importPack()
  const [first] = files()
  makePack(3)
  let deleted
  const onProgress = () => (disk.midCopy = () => (deleted ??= deleteFiles([first.id])))
  expect((await importPack({ onProgress })).headings).toEqual(['2 added', '1 refused'])
  expect(tileNames()).toEqual(hits(2, 3))
  expectNoOrphans()
})

test('files are still found after the system moves the storage root', async () => {
  const [path] = makePack(2)
  await importPack()
  disk.moveContainer()
  await checkStoredFiles()
  expect(files().map(({ missing }) => missing)).toEqual([false, false])
  const source = await storedSource(files()[0].localUri)
  expect(Buffer.from(await source.read(0, SIZE)).equals(readFileSync(path))).toBe(true)
})

test('a file goes with its last tile, and a copy that was called off goes at once', async () => {
  const [first, second] = makePack(2)
  const controller = new AbortController()
  disk.midCopy = async () => controller.abort()
  await expect(pickOne(first, { signal: controller.signal })).rejects.toThrow('cancelled')
  expect(disk.list('Documents/audio')).toEqual([])

  rmSync(second)
  await importPack()
  const playerIds = [...readRows().players.keys()]
  const freed = filesFreedBy(readRows(), { playerIds }).map(({ id }) => id)
  await releaseFiles(freed)
  expect(files()).toHaveLength(1)
  await saveOrThrow([drop('players', playerIds)])
  await releaseFiles(freed)
  expect([files(), disk.list('Documents/audio')]).toEqual([[], []])
})

test('a missing file is mended by its own bytes, by others, or by a stored twin', async () => {
  const paths = makePack(4)
  await importPack()
  const [same, changed, merged, heir] = files()
  for (const { localUri } of [same, changed, merged]) rmSync(disk.path('Documents/audio', localUri))
  await checkStoredFiles()
  expect(files().map(({ missing }) => missing)).toEqual([true, true, true, false])

  await pickOne(paths[0], { replaces: same })
  await pickOne(own('other.ogg', kindOf('opus.ogg')), { replaces: changed })
  await pickOne(paths[3], { replaces: merged })
  expect(files()).toMatchObject([
    same,
    { id: changed.id, displayName: 'Hit 2', codec: 'opus', missing: false },
    heir,
  ])
  const used = playersOf(readRows(), to.id).map(({ audioFileId }) => audioFileId)
  expect(used).toEqual([same.id, changed.id, heir.id, heir.id])
  expectNoOrphans()
})

test.each([2, 120])('%i s of sound get a waveform and a level', async (seconds) => {
  const samples = tone(440, seconds, 0.5, 8000).fill(0, 0, seconds * 4000)
  const file = await pickOne(own('late.wav', wav(samples, 8000)))
  const source = await storedSource(file.localUri)
  const read = jest.spyOn(source, 'read')
  const { waveform, levelDb, peakDb } = await measure(file, source)
  expect(waveform).toMatch(/^0{31}..z{31}$/)
  expect(levelDb).toBeCloseTo(-12, 0)
  expect(peakDb).toBeCloseTo(-6, 0)
  expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBeLessThan(2 ** 17)
})
