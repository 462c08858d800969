// Deleting files: the row goes first, so a kill can leave only bytes, which the next launch sweeps.
import { soundEngine } from '@/audio/engine'
import { readRows, save } from '@/db/catalog'
import { drop } from '@/db/changes'
import type { AudioFile, Catalog } from '@/db/tables'
import { fewAtOnce } from '@/lib/pace'
import { countText, sizeText } from '@/lib/wording'
import { removeStored } from '@/platform/audioFolder'
import { storedNames } from '@/platform/sourceFiles'
import { betweenStores } from './storing'
import { countUses, filesWithIds, playersUsing, storedBytes, tracksUsing } from './usage'

const usesOf = (catalog: Catalog, id: string) => [
  ...playersUsing(catalog, id),
  ...tracksUsing(catalog, id),
]

/** The files that would be deleted along with these tiles and tracks. */
export function filesFreedBy(
  catalog: Catalog,
  {
    playerIds = [],
    trackIds = [],
  }: { playerIds?: readonly string[]; trackIds?: readonly string[] },
): AudioFile[] {
  const going = new Set([...playerIds, ...trackIds])
  const fileIds = [...going].flatMap(
    (id) => (catalog.players.get(id) ?? catalog.tracks.get(id))?.audioFileId ?? [],
  )
  return filesWithIds(catalog, new Set(fileIds)).filter(
    (file) => !file.keep && usesOf(catalog, file.id).every(({ id }) => going.has(id)),
  )
}

/** A sentence for a confirmation that says so, or '' when there are none. */
export function freedText(files: readonly AudioFile[]): string {
  if (files.length === 0) return ''
  const what = `${countText(files.length, 'audio file')} (${sizeText(storedBytes(files))})`
  return files.length === 1
    ? `The app’s copy of ${what} is deleted too, as nothing else uses it.`
    : `The app’s copies of ${what} are deleted too, as nothing else uses them.`
}

/** Bytes that cannot be deleted now are swept at the next launch. */
export const removeBytes = (names: readonly string[]) =>
  fewAtOnce(names, 4, (name) => removeStored(name).catch(() => undefined))

async function deleteChosen(choose: (catalog: Catalog) => AudioFile[]) {
  let files: AudioFile[] = []
  const saved = await save((catalog) => {
    files = choose(catalog)
    if (files.length === 0) return []
    const ids = files.map(({ id }) => id)
    const uses = ids.flatMap((id) => usesOf(catalog, id)).map(({ id }) => id)
    return [drop('players', uses), drop('tracks', uses), drop('audioFiles', ids)]
  })
  if (!saved) return false
  for (const { id } of files) soundEngine().forget(id)
  await removeBytes(files.map(({ localUri }) => localUri))
  return true
}

/**
 * Deletes files with every tile and track that uses them, and resolves to whether it did. It does
 * not wait for an import, which leaves out any of them that it was about to place.
 */
export const deleteFiles = (ids: readonly string[]) =>
  deleteChosen((catalog) => filesWithIds(catalog, ids))

/** Deletes those of the files that nothing refers to any more. An import may be about to. */
export async function releaseFiles(fileIds: readonly string[]) {
  const unwanted = (catalog: Catalog) =>
    filesWithIds(catalog, new Set(fileIds)).filter(
      (file) => !file.keep && countUses(catalog, file.id) === 0,
    )
  await betweenStores(() => deleteChosen(unwanted))
}

/** Deletes the bytes that no row names: partial copies, and what a kill cut off from its row. */
export const sweepFolder = () =>
  betweenStores(async () => {
    const named = new Set(Array.from(readRows().audioFiles.values(), (file) => file.localUri))
    await removeBytes((await storedNames(named.size)).filter((name) => !named.has(name)))
  })
