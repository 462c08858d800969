import { createHash } from 'node:crypto'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, relative } from 'node:path'
import { noise, tone, wav, wavFile } from '../test/sound/make'
import { rms } from '../test/sound/measure'
import { isNearLength, kindOf, readManifest, SAMPLE_FOLDERS } from '../test/sound/samples'
import { button, pick, radio, slider, tab, textField, toggle } from './support/app'
import { listen } from './support/ear'
import { createWorld, readStorage, seed } from './support/seed'
import { expect, test } from './support/test'

/** Writes files under a folder named Pack, and returns its path. */
function makePack(files) {
  for (const [name, bytes] of Object.entries(files)) {
    const path = test.info().outputPath('Pack', name)
    mkdirSync(dirname(path), { recursive: true })
    writeFileSync(path, bytes)
  }
  return test.info().outputPath('Pack')
}

const hit = (number, seconds = 0.1) => wav(noise(number, seconds))
const hits = (count, seconds) =>
  Object.fromEntries(Array.from({ length: count }, (_, at) => [`Hit ${at}.wav`, hit(at, seconds)]))

async function openEmptyBoard(page, path = '') {
  const world = createWorld()
  await seed(page, world, `/board/${world.board().id}${path}`)
}

async function pressAll(page, ...names) {
  for (const name of names) await button(page, name).click()
}

/** Leaves the app, checks that rows and stored files agree, and returns a way to query. */
async function readWhole(page) {
  const { database, audio } = await readStorage(page)
  const query = (sql) => database.prepare(sql).all()
  expect(audio).toEqual(query('SELECT * FROM audio_files ORDER BY 2').map((row) => row.localUri))
  return query
}

for (const folder of SAMPLE_FOLDERS) {
  test(`each sample in ${relative('.', folder)} gets its stated result`, async ({ page }) => {
    const samples = readManifest(folder)
    const isAlac = ({ facts }) => facts.codec === 'alac'
    const refused = samples.filter((sample) => sample.result === 'refused' || isAlac(sample))
    await page.goto('/library')
    await pick(page, 'Add a folder', folder)
    await button(page, 'Import').click()
    await expect(button(page, `${refused.length} refused`)).toBeVisible({ timeout: 60_000 })
    await expect(page.getByText('It is Apple Lossless (ALAC)')).toBeVisible()

    const query = await readWhole(page)
    const rows = new Map(query('SELECT * FROM audio_files').map((row) => [row.hash, row]))
    for (const sample of samples) {
      const row = rows.get(createHash('sha256').update(readFileSync(sample.file)).digest('hex'))
      expect(!!row, sample.path).toBe(sample.result === 'plays' && !isAlac(sample))
      if (!row) continue
      expect(row, sample.path).toMatchObject(sample.facts)
      expect(isNearLength(row.durationMs, sample.durationMs), sample.path).toBe(true)
    }
  })
}

test('a reviewed folder becomes tiles and a playlist, once', async ({ page }) => {
  const pack = makePack({
    'Doors/door_10.wav': hit(1),
    'Doors/door_2.wav': hit(2),
    'Ambience/01 - Rain.wav': wav(tone(300, 1)),
    'Tavern/Jig.mp3': kindOf('tagged.mp3'),
    'Tavern/cover.jpg': 'a picture',
    'Tavern/noise.flac': Buffer.concat([kindOf('plain.flac').subarray(0, 60), hit(3)]),
  })
  await openEmptyBoard(page)
  await pick(page, 'Pick a whole folder', pack)
  await expect(toggle(page, 'Loop Rain')).toBeChecked()
  await toggle(page, 'Loop door 10').click()
  await pressAll(page, 'Type of Pack/Doors: SFX', 'Music')
  await pressAll(page, 'Options for Pack/Tavern', 'Make it a playlist', 'Import')
  await expect(button(page, '1 refused')).toBeVisible()
  await button(page, 'Done').click()
  expect(rms(await listen(page, 2, () => button(page, 'Play Rain').click()))).toBeGreaterThan(0.01)

  await button(page, 'Board menu').click()
  await pick(page, 'Add a folder', pack)
  await button(page, 'Import').click()
  await expect(button(page, '4 already there')).toBeVisible()

  const query = await readWhole(page)
  const tiles = 'SELECT p.name, t.name AS type, loop FROM players p JOIN sound_types t'
  expect(query(`${tiles} ON t.id = typeId ORDER BY position`)).toEqual([
    { name: 'Rain', type: 'Ambient', loop: 1 },
    { name: 'door 2', type: 'Music', loop: 0 },
    { name: 'door 10', type: 'Music', loop: 1 },
  ])
  expect(query('SELECT name FROM tracks JOIN playlists p ON p.id = playlistId')).toEqual([
    { name: 'Tavern' },
  ])
})

test('a folder dropped on a board is added to it', async ({ page }) => {
  await openEmptyBoard(page)
  await button(page, 'Add files').waitFor()
  const session = await page.context().newCDPSession(page)
  const data = { items: [], files: [makePack({ 'Deep/Gong.wav': hit(1) })], dragOperationsMask: 1 }
  const drag = (type) => session.send('Input.dispatchDragEvent', { type, x: 200, y: 400, data })
  await drag('dragEnter')
  await drag('dragOver')
  await expect(page.getByText('Drop to add to Crypt Campaign')).toBeVisible()
  await drag('drop')
  await pressAll(page, 'Import', 'Done')
  await expect(button(page, 'Play Gong')).toBeVisible()
})

test('a full disk keeps what fits and names the space needed', async ({ page, baseURL }) => {
  await openEmptyBoard(page)
  await button(page, 'Add files').waitFor()
  const session = await page.context().newCDPSession(page)
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin: baseURL })
  const quotaSize = usage + 7 * 2 ** 20
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize })
  await pick(page, 'Pick a whole folder', makePack(hits(12, 11)))
  await button(page, 'Import').click()
  await expect(page.getByText(/Not enough space: [\d.]+ MB needed\. Make room/)).toBeVisible()

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL })
  const { length } = (await readWhole(page))('SELECT id FROM players')
  expect(length).toBeGreaterThan(0)
  expect(length).toBeLessThan(12)
})

/** Keeps the files whose names match from their workers, until `window.letGo()`. */
const holdCopies = (page, pattern) =>
  page.evaluate((source) => {
    const { postMessage } = Worker.prototype
    const released = new Promise((resolve) => (window.letGo = resolve))
    Worker.prototype.postMessage = function (message, ...rest) {
      const post = () => postMessage.call(this, message, ...rest)
      if (message.name && new RegExp(source).test(message.file.name)) released.then(post)
      else post()
    }
  }, pattern)

test('sound and deleting go on behind a hidden import, and Cancel ends it', async ({ page }) => {
  const world = createWorld()
  const board = world.board()
  world.player(board, world.file('Rain', tone(300, 1)), { loop: true })
  world.file('Spare', noise(99, 0.2), { keep: true })
  await seed(page, world, `/board/${board.id}`)
  await pressAll(page, 'Play Rain', 'Back')
  await tab(page, 'Library').click()
  await holdCopies(page, 'Hit [2-9]')
  await pick(page, 'Add a folder', makePack(hits(9)))
  await button(page, 'Import').click()
  await expect(page.getByText('2 of 9 files')).toBeVisible()
  await pressAll(page, 'Hide', 'Spare', 'Delete file', 'Delete')
  await expect(page.getByText('Deleted “Spare”.')).toBeVisible()
  expect(rms(await listen(page, 0.3))).toBeGreaterThan(0.01)

  await pressAll(page, 'Show the import', 'Cancel')
  await page.evaluate(() => window.letGo())
  // The four that were under way are finished, and the last three never start.
  await expect(button(page, '6 added')).toBeVisible()
  await expect(button(page, '3 left to import')).toBeVisible()
  expect((await readWhole(page))('SELECT id FROM audio_files')).toHaveLength(7)
})

test('a kill in mid-import keeps finished files and says what is left', async ({ page }) => {
  await openEmptyBoard(page)
  await pick(page, 'Pick a whole folder', makePack(hits(5)))
  await holdCopies(page, 'Hit 2')
  await button(page, 'Import').click()
  await expect(page.getByText('2 of 5 files')).toBeVisible()
  await page.reload()
  await expect(button(page, '3 left to import')).toBeVisible()
  await button(page, 'Done').click()
  await expect.poll(() => countStored(page)).toBe(2)
  expect((await readWhole(page))('SELECT id FROM players')).toHaveLength(2)
})

const countStored = (page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory()
    return (await Array.fromAsync((await root.getDirectoryHandle('audio')).keys())).length
  })

test('the editor names a refusal, and leaves nothing when abandoned', async ({ page }) => {
  await openEmptyBoard(page, '/player/new')
  await pick(page, 'Choose file', { ...wavFile('Nothing', tone(1, 0)), buffer: Buffer.alloc(0) })
  await expect(page.getByText('It is empty.')).toBeVisible()
  await pick(page, 'Choose file', wavFile('owl_hoot', tone(500, 1)))
  await expect(button(page, 'Audition owl hoot')).toBeVisible()
  await expect(textField(page, 'Name')).toHaveValue('owl hoot')
  await pressAll(page, 'Back', 'Discard')
  await expect.poll(() => countStored(page)).toBe(0)
})

test('the Library searches, auditions, renames, adds and cleans up', async ({ page }) => {
  const world = createWorld()
  world.player(world.board(), world.file('Door', noise(1, 0.1)))
  world.file('Forêt', tone(300, 60, 0.5), { keep: true, sourceFolder: 'Wild' })
  world.file('Spare', noise(2, 0.1), { keep: true })
  await seed(page, world, '/library')

  await textField(page, 'Search the Library').fill('FORET')
  await expect(page.getByText('1 of 3 files')).toBeVisible()
  await button(page, 'Audition Forêt').click()
  const position = async () =>
    Number(await slider(page, 'Audition position').getAttribute('aria-valuenow'))
  await expect.poll(position).toBeGreaterThan(0)
  const before = await position()
  for (let step = 0; step < 6; step++) await slider(page, 'Audition position').press('ArrowRight')
  await expect.poll(position).toBeGreaterThan(before + 17_000)
  await pressAll(page, 'End audition', 'Forêt', 'Rename file')
  await textField(page, 'Name').fill('Woods')
  await pressAll(page, 'Rename')
  await expect(textField(page, 'Name')).toBeHidden()
  await pressAll(page, 'Close', 'Clear search', 'Folder: every', 'Wild')
  await pressAll(page, 'Select files', 'Select all', 'Add to', 'Crypt Campaign')
  await pressAll(page, 'Storage', 'Delete unused files', 'Delete')
  await expect(page.getByText('Deleted “Spare”.')).toBeVisible()
  await button(page, 'Close').click()
  await radio(page, 'Unused').click()
  await expect(page.getByText('No sounds match')).toBeVisible()
  await expect.poll(() => countStored(page)).toBe(2)

  expect((await readWhole(page))('SELECT name FROM players ORDER BY position')).toEqual([
    { name: 'Door' },
    { name: 'Woods' },
  ])
})

test('a long Library scrolls to its last file', async ({ page }) => {
  const world = createWorld()
  for (let at = 1; at <= 100; at++) {
    world.file(`Hit ${at}`, noise(at, 0.001), { keep: true, waveform: '' })
  }
  await seed(page, world, '/library')
  await button(page, 'Hit 3').hover()
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(button(page, 'Hit 100')).toBeInViewport({ timeout: 300 })
  }).toPass()
})

test('a folder relinks missing files by content, then by name', async ({ page }) => {
  const world = createWorld()
  const board = world.board()
  for (const [at, name] of ['Bell', 'Gong', 'Horn'].entries()) {
    world.player(board, world.file(name, noise(at, 0.1)))
  }
  world.audio.clear()
  await seed(page, world, '/library')
  const pack = makePack({ 'renamed.wav': hit(0), 'GONG.ogg': kindOf('vorbis.ogg') })
  await pick(page, 'Relink missing files', pack)
  await expect(button(page, '2 relinked')).toBeVisible()
  await button(page, 'Done').click()
  await pick(page, 'Relink Horn', wavFile('any', tone(200, 1)))
  await expect(page.getByText('Relinked “Horn”.')).toBeVisible()

  const query = await readWhole(page)
  expect(query('SELECT displayName, codec, missing FROM audio_files ORDER BY 1')).toEqual([
    { displayName: 'Bell', codec: 'pcm', missing: 0 },
    { displayName: 'Gong', codec: 'vorbis', missing: 0 },
    { displayName: 'Horn', codec: 'pcm', missing: 0 },
  ])
})
