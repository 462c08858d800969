// What can be done to one stored file or to many.
import { readRows, save } from '@/db/catalog'
import { patch } from '@/db/changes'
import type { AudioFile } from '@/db/tables'
import { countText, sizeText } from '@/lib/wording'
import { askName, confirmLoss } from '@/ui/ask'
import { notify } from '@/ui/notices'
import { addStored } from '../adding'
import { stopAudition } from '../audition'
import { FILE_NAME_LIMIT } from '../naming'
import { deleteFiles } from '../release'
import { playersUsing, storedBytes, tracksUsing } from '../usage'
import { chooseDestination } from './destinations'

const nameOf = (files: readonly AudioFile[]) =>
  files.length === 1 ? `“${files[0]?.displayName}”` : countText(files.length, 'file')

export const askToRenameFile = ({ id, displayName }: AudioFile) =>
  askName({
    overline: 'Library',
    title: 'Rename file',
    action: 'Rename',
    limit: FILE_NAME_LIMIT,
    initial: displayName,
    submit: (name) => save([patch('audioFiles', id, { displayName: name })]),
  })

/** Resolves to whether they were added. */
export async function askWhereToAdd(files: readonly AudioFile[]) {
  const to = await chooseDestination(nameOf(files))
  return to !== null && addStored(to, files)
}

/** Resolves to whether they were deleted. */
export async function askToDeleteFiles(files: readonly AudioFile[]) {
  const ids = files.map(({ id }) => id)
  const tiles = ids.flatMap((id) => playersUsing(readRows(), id)).length
  const tracks = ids.flatMap((id) => tracksUsing(readRows(), id)).length
  const uses = [tiles > 0 && countText(tiles, 'tile'), tracks > 0 && countText(tracks, 'track')]
    .filter(Boolean)
    .join(' and ')
  const size = sizeText(storedBytes(files))
  const message = `${uses && `This also deletes ${uses}. `}It frees ${size}. Originals outside the app are not touched.`
  if (!(await confirmLoss(`Delete ${nameOf(files)}?`, message))) return false
  stopAudition()
  const deleted = await deleteFiles(ids)
  if (deleted) notify(`Deleted ${nameOf(files)}.`)
  return deleted
}

export async function keepFiles(files: readonly AudioFile[]) {
  const ids = files.map(({ id }) => id)
  const kept = await save([patch('audioFiles', ids, { keep: true })])
  if (kept) notify(`Keeping ${nameOf(files)}, even when unused.`)
  return kept
}
