// Makes a world (see world.js) the database that the app opens.
import { mkdtempSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { openCatalog } from '@/db/catalog'
import { disk } from './native/disk'
import { sqliteDouble } from './native/sqlite'

export { createWorld } from './world'

export function installWorld(world) {
  sqliteDouble.path = join(mkdtempSync(join(tmpdir(), 'soundboard-')), 'soundboard.db')
  writeFileSync(sqliteDouble.path, world.database.serialize())
  disk.reset()
  for (const [name, bytes] of world.audio) disk.write(disk.path('Documents/audio', name), bytes)
}

/** For tests that need the rows but no screens. */
export function openWorld(world) {
  installWorld(world)
  return openCatalog()
}
