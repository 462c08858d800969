import { readFileSync } from 'node:fs'
import { crc32 } from 'node:zlib'
import { strFromU8, unzipSync, zipSync } from 'fflate'
import { campaign, keptRows } from '../test/campaign'
import { button, pick } from './support/app'
import { readStorage, seed } from './support/seed'
import { expect, test } from './support/test'

async function download(page, control) {
  const coming = page.waitForEvent('download')
  await button(page, control).click()
  return readFileSync(await (await coming).path())
}

const offer = (page, bytes) =>
  pick(page, 'Restore from a backup', {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  })

test('back up, wipe and restore brings back every row and byte, once', async ({
  page,
  browser,
  baseURL,
}) => {
  const world = campaign()
  await seed(page, world, '/settings')
  const backup = await download(page, 'Back up everything')
  const entries = unzipSync(backup)
  for (const [name, bytes] of world.audio) {
    expect(bytes.equals(entries[name])).toBe(true)
    // Phones check this field of the ZIP's index, which is 30 bytes before an entry's name.
    expect(backup.readUInt32LE(backup.lastIndexOf(name) - 30)).toBe(crc32(bytes))
  }

  const fresh = await browser.newPage({ baseURL })
  await fresh.goto('/settings')
  const [name] = world.audio.keys()
  for (const [bytes, message] of [
    [backup.subarray(0, backup.length / 2), 'cut short'],
    [zipSync({ ...entries, [name]: entries[name].toReversed() }), 'does not match its checksum'],
    [zipSync({ ...entries, '../up.wav': entries[name] }), 'leads outside its folder'],
  ]) {
    await offer(fresh, bytes)
    await expect(fresh.getByText(message)).toBeVisible()
    await button(fresh, 'OK').click()
  }
  await offer(fresh, backup)
  await button(fresh, 'Restore').click()
  await expect(fresh.getByText('The backup was restored.')).toBeVisible()

  await offer(fresh, zipSync({ 'Zipped again': entries }))
  await expect(fresh.getByText('Nothing to add')).toBeVisible()
  await button(fresh, 'Done').click()
  const again = unzipSync(await download(fresh, 'Back up everything'))
  for (const [each, bytes] of world.audio) expect(bytes.equals(again[each])).toBe(true)
  const { database, audio } = await readStorage(fresh)
  expect(keptRows(database)).toEqual(keptRows(world.database))
  expect(audio).toEqual([...world.audio.keys()].sort())
  await fresh.close()
})

/** An archive's audio by name, and its rows by table and id. */
function contentsOf(archive) {
  const { 'manifest.json': manifest, ...audio } = unzipSync(archive)
  const tables = Object.entries(JSON.parse(strFromU8(manifest)).tables)
  const rows = tables.flatMap(([name, all]) => all.map((row) => [`${name} ${row.id}`, row]))
  return { audio, rows: Object.fromEntries(rows) }
}

test('a backup in Android’s packing restores whole', async ({ page }) => {
  const backup = readFileSync('test/fixtures/android-backup-1.zip')
  await page.goto('/settings')
  await offer(page, backup)
  await button(page, 'Restore').click()
  await expect(page.getByText('The backup was restored.')).toBeVisible()
  expect(contentsOf(await download(page, 'Back up everything'))).toMatchObject(contentsOf(backup))
})

for (const [fault, spoil, message] of [
  ['from a newer version', (database) => database.pragma('user_version = 99'), 'newer version'],
  ['that was emptied', (database) => database.exec('DELETE FROM settings'), 'empty or gone'],
]) {
  test(`a database ${fault} is left alone, and the files can be saved`, async ({ page }) => {
    const world = campaign()
    spoil(world.database)
    await seed(page, world)
    await expect(page.getByText(message)).toBeVisible()
    await button(page, 'Try again').click()
    const saved = unzipSync(await download(page, 'Save my files'))
    expect(world.database.serialize().equals(saved['soundboard.db'])).toBe(true)
    for (const [name, bytes] of world.audio) expect(bytes.equals(saved[name])).toBe(true)
  })
}
