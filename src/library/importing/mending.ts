// Gives a missing file its sound back.
import { soundEngine } from '@/audio/engine'
import { readRows, saveOrThrow } from '@/db/catalog'
import { drop, patch, put } from '@/db/changes'
import type { AudioFile } from '@/db/tables'
import { renameStored } from '@/platform/sourceFiles'
import { removeBytes } from '../release'
import { filesByHash, playersUsing, tracksUsing } from '../usage'

const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id)

/** Hands every tile and track of `lost` to `heir`, which has the bytes that were chosen for it. */
export async function mergeInto(heir: AudioFile, lost: AudioFile) {
  const values = { audioFileId: heir.id }
  await saveOrThrow((catalog) => [
    patch('players', idsOf(playersUsing(catalog, lost.id)), values),
    patch('tracks', idsOf(tracksUsing(catalog, lost.id)), values),
    ...(lost.keep ? [patch('audioFiles', heir.id, { keep: true })] : []),
    drop('audioFiles', lost.id),
  ])
  soundEngine().forget(lost.id)
}

/**
 * Makes a finished copy the stored file of `wanted`, which keeps its id, name and uses. If another
 * file has those bytes, that one is restored and returned instead.
 */
export async function restoreFrom(copy: AudioFile, wanted: AudioFile): Promise<AudioFile> {
  const lost = filesByHash(readRows()).get(copy.hash) ?? wanted
  const { id, displayName, sourceFolder, keep, addedAt } = lost
  const localUri = copy.localUri.replace(copy.id, id)
  const same = copy.hash === lost.hash
  const row = same ? lost : { ...copy, id, localUri, displayName, sourceFolder, keep, addedAt }
  // Described first and moved second, so a kill between the two leaves it simply missing.
  if (!same) await saveOrThrow([put('audioFiles', [{ ...row, missing: true }])])
  await renameStored(copy.localUri, row.localUri)
  soundEngine().forget(id)
  await saveOrThrow([patch('audioFiles', id, { missing: false })])
  if (row.localUri !== lost.localUri) await removeBytes([lost.localUri])
  return { ...row, missing: false }
}
