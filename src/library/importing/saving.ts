// Saves the rows for files whose bytes are in the audio folder, with their tiles or tracks.
import { saveOrThrow } from '@/db/catalog'
import { put } from '@/db/changes'
import type { AudioFile } from '@/db/tables'
import { causeText } from '@/lib/wording'
import { removeBytes } from '../release'
import { isDiskFull } from '../space'
import { filesByHash } from '../usage'
import { noteFinished } from './journal'
import { place, type Destination, type Placement } from './placing'

/** How much of a batch is tried again when its rows do not fit on the disk. */
const RETRIED_SHARE = 0.75

export type Outcome =
  | { kind: 'added' | 'present' | 'relinked'; file: AudioFile }
  | { kind: 'noSpace' | 'cancelled' }
  | { kind: 'refused'; reason: string }

export interface Ready extends Placement {
  /** Of its job. */
  index: number
  /** A file that is `added` has no row yet. */
  kind: 'added' | 'present' | 'relinked'
}

export const failure = (error: unknown): Outcome =>
  isDiskFull(error)
    ? { kind: 'noSpace' }
    : { kind: 'refused', reason: `It could not be stored: ${causeText(error)}` }

const DELETED: Outcome = { kind: 'refused', reason: 'It was deleted during the import.' }

const copiesIn = (batch: readonly Ready[]) =>
  batch.filter(({ kind }) => kind === 'added').map(({ file }) => file)

/** Resolves to those that were saved: all but any whose stored file has been deleted meanwhile. */
async function saveTogether(batch: readonly Ready[], to: Destination | undefined) {
  let saved: Ready[] = []
  let added = new Set<Placement>()
  await saveOrThrow((catalog) => {
    const known = filesByHash(catalog)
    const isThere = ({ kind, file }: Ready) => kind === 'added' || catalog.audioFiles.has(file.id)
    saved = batch.filter(isThere).map((ready) => {
      const twin = ready.kind === 'added' && known.get(ready.file.hash)
      if (twin) return { ...ready, file: twin, kind: 'present' }
      known.set(ready.file.hash, ready.file)
      return ready
    })
    const rows = put('audioFiles', copiesIn(saved))
    if (!to) return [rows]
    const placed = place(catalog, to, saved)
    added = new Set(placed.added)
    return [rows, ...placed.changes, noteFinished((batch.at(-1)?.index ?? 0) + 1)]
  })
  const kept = new Set(copiesIn(saved))
  await removeBytes(copiesIn(batch).flatMap((copy) => (kept.has(copy) ? [] : [copy.localUri])))
  return saved.map((ready) => (added.has(ready) ? { ...ready, kind: 'added' as const } : ready))
}

/** Says what became of each file, by its job. A copy that gets no row is deleted. */
export async function saveBatch(ready: readonly Ready[], to: Destination | undefined) {
  const outcomes = new Map(ready.map(({ index }) => [index, DELETED]))
  const batch = [...ready]
  while (batch.length > 0) {
    try {
      for (const { index, kind, file } of await saveTogether(batch, to)) {
        outcomes.set(index, { kind, file })
      }
      break
    } catch (error) {
      // Giving up the newest copies may make room for the rows of the others.
      const lost = batch.splice(isDiskFull(error) ? Math.floor(batch.length * RETRIED_SHARE) : 0)
      await removeBytes(copiesIn(lost).map(({ localUri }) => localUri))
      for (const { index } of lost) outcomes.set(index, failure(error))
    }
  }
  return outcomes
}
