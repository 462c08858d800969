// Turns a manifest's text into rows that are safe to store, or says what is wrong with it.
import { getTableConfig } from 'drizzle-orm/sqlite-core'
import { z } from 'zod'
import type { AnyRow } from '@/db/changes'
import { foldCase } from '@/lib/names'
import { pace } from '@/lib/pace'
import { altered, BACKED_UP, BACKED_UP_NAMES, BadBackup, checksumOf } from './manifest'
import { FORMAT, FORMAT_VERSION, type BackedUp, type Manifest, type Rows } from './manifest'
import { moment, rowRule } from './rowRules'

const heading = z.looseObject({ format: z.literal(FORMAT), version: z.int().positive() })
const body = z.object({
  createdAt: moment,
  checksum: z.string(),
  tables: z.record(z.string(), z.array(z.unknown())),
})

export const notABackup = () =>
  new BadBackup('It is not a backup from this app. Choose the ZIP file that the app made.')

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    throw altered('its manifest cannot be read')
  }
}

async function parseRows(table: BackedUp, found: readonly unknown[]) {
  const rule = rowRule(table)
  const rows = []
  for (const [index, each] of found.entries()) {
    if (index % 200 === 0) await pace()
    const { data, error } = rule.safeParse(each)
    if (error) {
      const where = [table, index + 1, ...(error.issues[0]?.path ?? [])].join(' › ')
      throw altered(`the value at ${where} is not allowed`)
    }
    rows.push(data)
  }
  return rows
}

function requireUnique(what: string, keys: readonly string[]) {
  if (new Set(keys).size < keys.length) throw altered(`two ${what}`)
}

function checkReferences(tables: Record<BackedUp, readonly AnyRow[]>) {
  const ids = new Map<unknown, Set<unknown>>()
  for (const table of BACKED_UP_NAMES) {
    const own = new Set(tables[table].map(({ id }) => id))
    if (own.size < tables[table].length) throw altered(`two rows of ${table} share an id`)
    ids.set(BACKED_UP[table], own)
    for (const key of getTableConfig(BACKED_UP[table]).foreignKeys) {
      const { columns, foreignTable } = key.reference()
      for (const { name } of columns) {
        if (
          tables[table].every((row) => row[name] === null || ids.get(foreignTable)?.has(row[name]))
        )
          continue
        throw altered(`a ${name} in ${table} refers to something that is not in it`)
      }
    }
  }
}

function checkAgreement({ audioFiles, soundTypes, players, playlists, sessions }: Rows) {
  requireUnique(
    'audio files share a name',
    audioFiles.map(({ localUri }) => localUri.toLowerCase()),
  )
  requireUnique(
    'sound types on a board share a name',
    soundTypes.map(({ boardId, foldedName }) => `${boardId} ${foldedName}`),
  )
  const boardOfType = new Map(soundTypes.map(({ id, boardId }) => [id, boardId]))
  for (const { name, typeId, boardId } of [...players, ...playlists]) {
    if (typeId !== null && boardOfType.get(typeId) !== boardId) {
      throw altered(`“${name}” has a sound type from another board`)
    }
  }
  if (sessions.some(({ state, endedAt }) => state === 'ended' && endedAt === null)) {
    throw altered('an ended session has no end time')
  }
}

export async function parseManifest(text: string): Promise<Manifest> {
  const head = heading.safeParse(parseJson(text)).data
  if (!head) throw notABackup()
  if (head.version > FORMAT_VERSION) {
    throw new BadBackup(
      'It was made by a newer version of the app. Update the app, then try again.',
    )
  }
  const manifest = body.safeParse(head).data
  if (!manifest) throw altered('its manifest is incomplete')
  if (manifest.checksum !== (await checksumOf(head.tables))) {
    throw altered('its manifest does not match its checksum')
  }

  const parsed: Record<string, unknown[]> = {}
  for (const table of BACKED_UP_NAMES) {
    parsed[table] = await parseRows(table, manifest.tables[table] ?? [])
  }
  const tables = parsed as Rows
  for (const type of tables.soundTypes) type.foldedName = foldCase(type.name)
  checkReferences(tables)
  checkAgreement(tables)
  return { createdAt: manifest.createdAt, tables }
}
