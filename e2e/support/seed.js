// Puts a world (see test/world.js) into the browser's storage, and reads storage back.
import Sqlite from 'better-sqlite3'

export { createWorld } from '../../test/world'

/** expo-sqlite keeps each database in a pooled file, behind a header of this size that names it. */
const POOL_HEADER = 4096

/** Leaves the app for an empty page of the same origin, and waits for it to let go of its files. */
async function stepOutside(page) {
  await page.route('**/outside', (route) => route.fulfill({ contentType: 'text/html', body: '' }))
  await page.goto('/outside')
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory()
    for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      let free
      while (!(free = await handle.createWritable().catch(() => null))) {
        await new Promise((again) => setTimeout(again, 20))
      }
      await free.abort()
      const header = await (await handle.getFile()).slice(0, 64).text()
      if (header.includes('.db\0')) window.databaseFile = handle
    }
    window.audioFolder = await root.getDirectoryHandle('audio', { create: true })
  })
}

/** Replaces the database with the world's, adds its audio, and opens the app at `path`. */
export async function seed(page, world, path = '/') {
  await page.goto('/')
  await page.getByRole('tab', { name: 'Boards' }).waitFor()
  await stepOutside(page)
  await page.route('**/seed/*', (route) => {
    const name = route.request().url().split('/').pop()
    return route.fulfill({ body: world.audio.get(name) ?? world.database.serialize() })
  })
  await page.evaluate(
    async ({ names, position }) => {
      const body = async (name) => (await fetch(`/seed/${name}`)).blob()
      const database = await window.databaseFile.createWritable({ keepExistingData: true })
      await database.truncate(position)
      await database.write({ type: 'write', position, data: await body('database') })
      await database.close()
      const copyNext = async () => {
        for (let name; (name = names.pop());) {
          const handle = await window.audioFolder.getFileHandle(name, { create: true })
          await (await body(name)).stream().pipeTo(await handle.createWritable())
        }
      }
      await Promise.all(Array.from({ length: 4 }, copyNext))
    },
    { names: [...world.audio.keys()], position: POOL_HEADER },
  )
  // Routing turns the browser's cache off, which no user's browser does.
  await page.unrouteAll()
  await page.goto(path)
}

/** Leaves the app, and returns a copy of its database and the names in its audio folder. */
export async function readStorage(page) {
  await stepOutside(page)
  const { encoded, audio } = await page.evaluate(async (position) => {
    const reader = new FileReader()
    reader.readAsDataURL((await window.databaseFile.getFile()).slice(position))
    await new Promise((done) => (reader.onload = done))
    const names = await Array.fromAsync(window.audioFolder.keys())
    return { encoded: reader.result.split(',')[1], audio: names.sort() }
  }, POOL_HEADER)
  return { database: new Sqlite(Buffer.from(encoded, 'base64')), audio }
}

/** Deletes a stored file behind the app's back. */
export const deleteStoredFile = (page, name) =>
  page.evaluate(async (entry) => {
    const root = await navigator.storage.getDirectory()
    await (await root.getDirectoryHandle('audio')).removeEntry(entry)
  }, name)
