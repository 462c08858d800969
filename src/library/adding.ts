// The ways to add sounds to a board, a playlist or the Library.
import { readRows, save } from '@/db/catalog'
import type { AudioFile } from '@/db/tables'
import { countText, numberText } from '@/lib/wording'
import { pickFiles, pickFolder } from '@/platform/pickers'
import { bundledSource } from '@/platform/sourceFiles'
import { notify } from '@/ui/notices'
import { chooseFromLibrary } from './browsing/PickerTray'
import { importTo, withSources } from './importing/flow'
import { destinationName, place, type Destination } from './importing/placing'
import { firstChoice } from './importing/review'
import { importOne } from './importing/single'
import { releaseFiles } from './release'

type WayIn = 'files' | 'folder' | 'library'

/** Adds files that are stored already, without copying them. Resolves to whether it did. */
export async function addStored(to: Destination, files: readonly AudioFile[]): Promise<boolean> {
  let added = 0
  const saved = await save((catalog) => {
    const placements = files.map((file) => {
      const { displayName, sourceFolder: folder, durationMs } = file
      const clues = { name: displayName, folder, durationMs }
      return { file, choice: firstChoice(catalog, to, displayName, clues) }
    })
    const placed = place(catalog, to, placements)
    added = placed.added.length
    return placed.changes
  })
  if (!saved) return false
  const present = added < files.length ? ` ${numberText(files.length - added)} already there.` : ''
  notify(`Added ${countText(added, 'sound')} to “${destinationName(readRows(), to)}”.${present}`)
  return true
}

/** Call it straight from a press, because a browser opens pickers only from one. */
export async function addTo(to: Destination, from: WayIn): Promise<void> {
  if (from === 'library') {
    const overline = `Add to ${destinationName(readRows(), to)}`
    const files = await chooseFromLibrary({ overline, many: true })
    if (files.length > 0) await addStored(to, files)
  } else {
    const offered = from === 'files' ? pickFiles(true) : pickFolder()
    await withSources(offered, (sources) => importTo(to, sources))
  }
}

/** Picks, reviews, imports and adds tiles to a board. Call it straight from a press. */
export const addToBoard = (id: string, from: WayIn) => void addTo({ kind: 'board', id }, from)

/** Picks, imports and appends tracks, with progress but no review. Call it straight from a press. */
export const addToPlaylist = (id: string, from: WayIn) => void addTo({ kind: 'playlist', id }, from)

/** Stores sounds that ship with the app, and resolves to their rows in order; all or none. */
export async function importBundled(
  sounds: { asset: number; name: string }[],
): Promise<AudioFile[]> {
  const files: AudioFile[] = []
  try {
    for (const { asset, name } of sounds) {
      files.push(await importOne(await bundledSource(asset, name)))
    }
    return files
  } catch (error) {
    await releaseFiles(files.map(({ id }) => id))
    throw error
  }
}
