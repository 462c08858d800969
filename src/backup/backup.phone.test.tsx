import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { readRows, saveOrThrow } from '@/db/catalog'
import { drop, patch } from '@/db/changes'
import { playStarted } from '@/playback/live'
import { beginSession, stopRecording } from '@/sessions/recorder'
import { act, createWorld, findText, openApp, press, screen } from '@test/app'
import { campaign, keptRows } from '@test/campaign'
import { disk } from '@test/native/disk'
import { outlets } from '@test/native/outlets'
import { user } from '@test/native/picker'
import { sqliteDouble } from '@test/native/sqlite'
import { manifestText } from './manifest'

const madeArchive = () => readFileSync(disk.list('Caches').find((path) => path.endsWith('.zip')))

async function backUp(world) {
  await openApp(world, '/settings')
  await press('Back up everything')
  await findText(/Made a backup with 4 audio files/)
  return madeArchive()
}

async function restoreOnEmptyPhone(backup) {
  screen.unmount()
  await openApp(createWorld(), '/settings')
  await offer(backup)
  await press('Restore')
  await findText('The backup was restored.')
}

async function offer(bytes) {
  user.willPick([disk.write(join(disk.outside, 'backup.zip'), bytes)])
  await press('Restore from a backup')
}

const stored = () => keptRows(sqliteDouble.connection)
const named = (table, name) => [...readRows()[table].values()].find((row) => row.name === name)

test('a backup restores whole onto an empty phone, and a bad one changes nothing', async () => {
  const world = campaign()
  const backup = await backUp(world)
  screen.unmount()
  await openApp(createWorld(), '/settings')
  const empty = stored()

  const entries = unzipSync(backup)
  const manifest = JSON.parse(strFromU8(entries['manifest.json']))
  const withManifest = (text) => zipSync({ ...entries, 'manifest.json': strToU8(text) })
  const withTables = async (tables) =>
    withManifest(await manifestText({ createdAt: 0, tables: { ...manifest.tables, ...tables } }))
  const [name] = world.audio.keys()
  for (const [bytes, message] of [
    [backup.subarray(0, 4000), /cut short/],
    [zipSync({ ...entries, [name]: entries[name].subarray(1) }), /not the size/],
    [zipSync({ ...entries, [name]: entries[name].toReversed() }), /does not match its checksum/],
    [zipSync({ ...entries, '../up.wav': entries[name] }), /leads outside/],
    [withManifest(JSON.stringify({ ...manifest, version: 2 })), /newer version/],
    [withManifest(JSON.stringify(manifest).replace('Night', 'Day')), /manifest does not match/],
    [await withTables({ players: [{ ...manifest.tables.players[0], volume: 900 }] }), /volume/],
    [await withTables({ boards: [] }), /refers to something/],
  ]) {
    await offer(bytes)
    await findText(message)
    await press('OK')
    expect(stored()).toEqual(empty)
  }

  await offer(zipSync({ 'Zipped again': entries }))
  await press('Restore')
  await findText('The backup was restored.')
  expect(stored()).toEqual(keptRows(world.database))
  expect(disk.list('Documents/audio')).toHaveLength(world.audio.size)
  for (const [each, bytes] of world.audio) {
    expect(readFileSync(disk.path('Documents/audio', each)).equals(bytes)).toBe(true)
  }
})

test('a restore brings back what was deleted, keeps edits, and makes no doubles', async () => {
  const backup = await backUp(campaign())
  const board = named('boards', 'Crypt Campaign')
  const rain = named('players', 'Rain')
  await act(() =>
    saveOrThrow([patch('boards', board.id, { name: 'Renamed' }), drop('players', rain.id)]),
  )
  await offer(backup)
  await findText('Gets back 1 player')
  await press('Restore')
  await findText('The backup was restored.')
  expect(readRows().boards.get(board.id).name).toBe('Renamed')
  expect(readRows().players.get(rain.id)).toEqual({ ...rain, position: expect.any(Number) })

  await offer(backup)
  await findText('Nothing to add')
  await press('Done')
})

test('a board exported in mid-session comes back alone, with that session ended', async () => {
  await openApp(campaign())
  const board = named('boards', 'Crypt Campaign')
  const { id } = named('players', 'Rain')
  const play = { playerId: id, playlistTrackId: null, soundId: id, soundName: 'Rain' }
  await act(async () => {
    await beginSession(board.id, { system: 'coc', systemOtherName: null, title: 'Tonight' })
    for (const typeName of ['SFX', 'Music'])
      playStarted.emit({ ...play, typeName, typeColor: '#aabbcc' })
  })
  outlets.reset()
  await press('Options for Crypt Campaign')
  await press('Export board')
  await findText(/Made a backup with 3 audio files/)
  await press('Save again')
  expect(outlets.shared.map(({ uri }) => /Crypt%20Campaign/.test(uri))).toEqual([true, true])
  stopRecording()

  await restoreOnEmptyPhone(madeArchive())
  const { boards, audio_files: files, sessions, play_events: plays, settings } = stored()
  const tonight = sessions.find(({ title }) => title === 'Tonight')
  expect(boards.map(({ name }) => name)).toEqual(['Crypt Campaign'])
  expect(files.map(({ displayName }) => displayName).sort()).toEqual(['Door', 'Lute', 'Rain'])
  expect(settings).toMatchObject([{ theme: 'dark' }])
  expect(tonight).toMatchObject({ state: 'ended', playCount: 2, endedAt: tonight.lastAliveAt })
  const counted = plays.filter(
    ({ sessionId, at }) => sessionId === tonight.id && at <= tonight.endedAt,
  )
  expect(counted).toHaveLength(2)
})

const versions = readdirSync('test/fixtures').flatMap(
  (name) => /^backup-(\d+)/.exec(name)?.[1] ?? [],
)

test.each(versions)(
  'format %s opens whole, as a database and as a browser’s backup',
  async (version) => {
    const database = new Sqlite(readFileSync(`test/fixtures/database-${version}.db`))
    const backup = readFileSync(`test/fixtures/backup-${version}.zip`)
    const { 'manifest.json': _, ...audio } = unzipSync(backup)
    await openApp({ database, audio: new Map(Object.entries(audio)) })
    await findText('Night City')
    expect(stored()).toMatchObject(keptRows(database))

    await restoreOnEmptyPhone(backup)
    expect(stored()).toMatchObject(keptRows(database))
  },
)

test('Cancel leaves no archive behind', async () => {
  await openApp(campaign(), '/settings')
  let resume
  const held = new Promise((reached) => {
    disk.midCopy = () => new Promise((go) => reached((resume = go)))
  })
  await press('Back up everything')
  await act(() => held)
  await press('Cancel')
  resume()
  await findText('Cancelled. No file was made.')
  expect(disk.list('Caches')).toEqual([])
})

test.each([
  ['has lost its audio rows', (bytes, page) => bytes.fill(0, page + 3, page + 5), /is damaged/],
  ['is not a database', (bytes) => bytes.fill(7), /is damaged/],
  ['is gone', () => Buffer.alloc(0), /empty or gone/],
])('a database that %s is left as it is, with all the audio', async (_, spoil, message) => {
  const { database, audio } = campaign()
  const root = database.prepare("SELECT rootpage FROM sqlite_master WHERE name = 'audio_files'")
  const bytes = spoil(database.serialize(), (root.pluck().get() - 1) * 4096)
  await openApp({ database: { serialize: () => bytes }, audio })
  await findText(message)
  expect(readFileSync(sqliteDouble.path).equals(bytes)).toBe(true)
  expect(disk.list('Documents/audio')).toHaveLength(audio.size)
})
