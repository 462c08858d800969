// Works out what a backup adds to the rows that are here. Nothing here is replaced or removed: a
// row whose id is present is passed over, so restoring twice adds nothing the second time.
import { boardsOf, playersOf, playlistsOf, scenesOf, tracksOf, typesOf } from '@/db/select'
import type { AudioFile, Catalog, GameSession, TableName } from '@/db/tables'
import type { Rows } from './manifest'

export interface Merge {
  added: Omit<Rows, 'settings'>
  /** Files here that are missing, and whose bytes the backup has. */
  mended: AudioFile[]
  /** The backup's files whose bytes are needed. */
  wanted: AudioFile[]
}

/** Puts rows after their siblings here. With no siblings they keep their numbers exactly. */
function behind<Key extends string, Row extends Record<Key, number>>(
  key: Key,
  siblingsOf: (row: Row) => readonly Record<Key, number>[],
) {
  return (row: Row): Row => ({
    ...row,
    [key]: row[key] + (siblingsOf(row).at(-1)?.[key] ?? -1) + 1,
  })
}

/** A type that was deleted and made again under its name is the same type. */
function mergeTypes(catalog: Catalog, types: Rows['soundTypes']) {
  const twins = new Map<string, string>()
  const added = types.flatMap((type) => {
    if (catalog.soundTypes.has(type.id)) return []
    const siblings = typesOf(catalog, type.boardId)
    const twin = siblings.find(({ foldedName }) => foldedName === type.foldedName)
    if (!twin) return [{ ...type, builtIn: type.builtIn && siblings.length === 0 }]
    twins.set(type.id, twin.id)
    return []
  })
  return { added, idHere: (id: string) => twins.get(id) ?? id }
}

/** For a file whose id has gone to other audio. Not random: the plan is worked out more than once. */
function underNewId(file: AudioFile, taken: ReadonlySet<string>): AudioFile {
  const stem = file.hash.slice(0, 32)
  let id = stem
  for (let count = 2; taken.has(id); count++) id = `${stem}-${count}`
  return { ...file, id, localUri: file.localUri.replace(/^[^.]+/, id) }
}

/** The same bytes are stored once, so files match by hash. `used` are those that new rows play. */
function mergeFiles(catalog: Catalog, files: readonly AudioFile[], used: ReadonlySet<string>) {
  const here = [...catalog.audioFiles.values()]
  const byHash = new Map(here.map((file) => [file.hash, file]))
  const names = new Set(here.map(({ localUri }) => localUri))
  const ids = new Set([...here, ...files].map(({ id }) => id))
  const twins = new Map<string, string>()
  const added: AudioFile[] = []
  const mended: AudioFile[] = []
  const wanted: AudioFile[] = []

  // Those with bytes go first, in case a missing one has the same hash.
  for (const file of [...files].sort((a, b) => Number(a.missing) - Number(b.missing))) {
    const relinked = catalog.audioFiles.get(file.id)
    const twin = byHash.get(file.hash) ?? (file.missing ? relinked : undefined)
    if (twin) {
      twins.set(file.id, twin.id)
      if (!twin.missing || file.missing) continue
      mended.push(twin)
      byHash.set(file.hash, { ...twin, missing: false })
    } else if (used.has(file.id) || (file.keep && !file.missing)) {
      const row = relinked || names.has(file.localUri) ? underNewId(file, ids) : file
      twins.set(file.id, row.id)
      byHash.set(file.hash, row)
      added.push(row)
    } else {
      continue
    }
    if (!file.missing) wanted.push(file)
  }
  return { added, mended, wanted, idHere: (id: string) => twins.get(id) ?? id }
}

/** A session that was still being recorded ends where the backup last saw it. */
const ended = (session: GameSession): GameSession =>
  session.state === 'ended'
    ? session
    : { ...session, state: 'ended', endedAt: Math.max(session.startedAt, session.lastAliveAt) }

export function merge(catalog: Catalog, rows: Rows): Merge {
  const absent = <T extends TableName>(table: T) =>
    (rows[table] as { id: string }[]).filter(({ id }) => !catalog[table].has(id)) as Rows[T]
  const [players, tracks, sessions] = [absent('players'), absent('tracks'), absent('sessions')]
  const used = new Set([...players, ...tracks].map(({ audioFileId }) => audioFileId))
  const files = mergeFiles(catalog, rows.audioFiles, used)
  const types = mergeTypes(catalog, rows.soundTypes)
  const sessionIds = new Set(sessions.map(({ id }) => id))

  const retyped = <Row extends { typeId: string | null }>(row: Row): Row => ({
    ...row,
    typeId: row.typeId && types.idHere(row.typeId),
  })
  const refiled = <Row extends { audioFileId: string }>(row: Row): Row => ({
    ...row,
    audioFileId: files.idHere(row.audioFileId),
  })

  const added: Merge['added'] = {
    audioFiles: files.added,
    boards: absent('boards').map(behind('sortOrder', () => boardsOf(catalog))),
    soundTypes: types.added.map(behind('sortOrder', (row) => typesOf(catalog, row.boardId))),
    players: players
      .map((row) => refiled(retyped(row)))
      .map(behind('position', (row) => playersOf(catalog, row.boardId))),
    playlists: absent('playlists')
      .map(retyped)
      .map(behind('position', (row) => playlistsOf(catalog, row.boardId))),
    tracks: tracks.map(refiled).map(behind('position', (row) => tracksOf(catalog, row.playlistId))),
    scenes: absent('scenes')
      .map((row) => ({
        ...row,
        mix: { ...row.mix, typeVolumes: row.mix.typeVolumes.map(retyped) },
      }))
      .map(behind('position', (row) => scenesOf(catalog, row.boardId))),
    sessions: sessions.map(ended),
    playEvents: rows.playEvents.filter(({ sessionId }) => sessionIds.has(sessionId)),
  }
  return { added, mended: files.mended, wanted: files.wanted }
}
