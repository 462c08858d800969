// Removing tracks. Those removed in a row share one Undo, and their files last until it lapses.
import { readRows } from '@/db/catalog'
import { tracksOf } from '@/db/select'
import type { PlaylistTrack } from '@/db/tables'
import { filesFreedBy, releaseFiles } from '@/library/release'
import { countText } from '@/lib/wording'
import { notify, notifyProblem } from '@/ui/notices'
import { dropTrack, restoreTrack } from './edits'

interface Removal {
  track: PlaylistTrack
  index: number
  name: string
  freesFile: boolean
}

/** The Undo on show, with its removals latest first. */
let offer: { removals: Removal[]; withdraw: () => void } | null = null

async function putBack({ track, index, name }: Removal) {
  if ((await restoreTrack(track, index)) && !readRows().tracks.has(track.id)) {
    notifyProblem(`“${name}” cannot be put back: its playlist or its file has been deleted.`)
  }
}

function removedText(removals: readonly Removal[]) {
  const files = removals.filter(({ freesFile }) => freesFile).length
  const [what, whichFiles] =
    removals.length === 1
      ? [`“${removals[0]?.name}”`, 'its file']
      : [countText(removals.length, 'track'), countText(files, 'file')]
  return `Removed ${what}${files > 0 ? ` and the app’s copy of ${whichFiles}` : ''}`
}

export async function removeTrack(track: PlaylistTrack, name: string) {
  const index = tracksOf(readRows(), track.playlistId).findIndex(({ id }) => id === track.id)
  const freesFile = filesFreedBy(readRows(), { trackIds: [track.id] }).length > 0
  if (!(await dropTrack(track.id))) return

  const removals = [{ track, index, name, freesFile }, ...(offer?.removals ?? [])]
  const undo = () => {
    offer = null
    return Promise.all(removals.map(putBack))
  }
  const lapse = () => {
    offer = null
    void releaseFiles(removals.map((removal) => removal.track.audioFileId))
  }
  offer?.withdraw()
  offer = { removals, withdraw: notify(removedText(removals), { label: 'Undo', run: undo }, lapse) }
}
