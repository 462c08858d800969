// Notices files whose stored copy has gone.
import { soundEngine } from '@/audio/engine'
import { readRows, save } from '@/db/catalog'
import { patch } from '@/db/changes'
import { storedNames } from '@/platform/sourceFiles'

/** Marks the files whose stored copy has gone, and unmarks those that came back. */
export async function checkStoredFiles() {
  const before = readRows().audioFiles
  // A folder that cannot be listed says nothing about any file.
  const listed = await storedNames(before.size).catch(() => null)
  if (!listed) return
  const stored = new Set(listed)
  const changed = [...before.values()].filter((file) => file.missing === stored.has(file.localUri))
  if (changed.length === 0) return
  await save(({ audioFiles }) => {
    // A file relinked while the folder was being listed is newer than the list.
    const sure = changed.filter(({ id, hash, missing }) => {
      const now = audioFiles.get(id)
      return now?.hash === hash && now.missing === missing
    })
    return [true, false].map((missing) => {
      const ids = sure.filter((file) => file.missing !== missing).map(({ id }) => id)
      return patch('audioFiles', ids, { missing })
    })
  })
  for (const { id } of changed) soundEngine().forget(id)
}
