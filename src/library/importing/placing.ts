// Turns stored files into tiles and tracks, leaving out what is there already.
import { appendPlayers, type PlayerDraft } from '@/boards/rows'
import { patch, put, type Change } from '@/db/changes'
import { LOOP_DEFAULTS, NAME_LIMITS } from '@/db/defaults'
import { playersOf, playlistsOf, tracksOf } from '@/db/select'
import type { AudioFile, Catalog } from '@/db/tables'
import { foldCase, shortened, tidyName } from '@/lib/names'
import { appendTracks, newPlaylist } from '@/playlists/rows'

export type Destination = { kind: 'library' } | { kind: 'board' | 'playlist'; id: string }

/** How a file is to appear. */
export interface Choice {
  name: string
  typeId?: string | null
  loop?: boolean
  /** On a board, the name of the playlist that it joins in place of becoming a tile. */
  playlist?: string
}

export interface Placement {
  file: AudioFile
  choice: Choice
}

export function destinationName(catalog: Catalog, to: Destination): string {
  if (to.kind === 'library') return 'Library'
  return (to.kind === 'board' ? catalog.boards : catalog.playlists).get(to.id)?.name ?? ''
}

/** Those whose file is not among `rows`, each file once. */
function notYetIn(rows: readonly { audioFileId: string }[], placements: readonly Placement[]) {
  const present = new Set(rows.map((row) => row.audioFileId))
  return placements.filter(({ file }) => !present.has(file.id) && present.add(file.id))
}

const draftOf = (catalog: Catalog, { file, choice }: Placement): PlayerDraft => ({
  name: shortened(choice.name, NAME_LIMITS.player),
  audioFileId: file.id,
  typeId: catalog.soundTypes.get(choice.typeId ?? '')?.id ?? null,
  ...(choice.loop && LOOP_DEFAULTS),
})

interface Placed {
  changes: Change[]
  /** Those that became a tile or a track. */
  added: Placement[]
}

function inPlaylist(catalog: Catalog, id: string, placements: readonly Placement[]): Placed {
  const added = notYetIn(tracksOf(catalog, id), placements)
  const fileIds = added.map(({ file }) => file.id)
  return { added, changes: [appendTracks(catalog, id, fileIds)] }
}

const playlistNameOf = ({ choice }: Placement) =>
  shortened(tidyName(choice.playlist ?? ''), NAME_LIMITS.playlist)

function onBoard(catalog: Catalog, id: string, placements: readonly Placement[]): Placed {
  const keyOf = (placement: Placement) => foldCase(playlistNameOf(placement))
  const under = (key: string) => placements.filter((placement) => keyOf(placement) === key)
  const added = notYetIn(playersOf(catalog, id), under(''))
  const drafts = added.map((placement) => draftOf(catalog, placement))
  const changes = [appendPlayers(catalog, id, drafts)]

  const names = new Map(placements.map((each) => [keyOf(each), playlistNameOf(each)]))
  names.delete('')
  let created = 0
  for (const [key, name] of names) {
    let playlist = playlistsOf(catalog, id).find((each) => foldCase(each.name) === key)
    if (!playlist) {
      playlist = newPlaylist(catalog, id, name)
      changes.push(put('playlists', [{ ...playlist, position: playlist.position + created++ }]))
    }
    const tracks = inPlaylist(catalog, playlist.id, under(key))
    changes.push(...tracks.changes)
    added.push(...tracks.added)
  }
  return { added, changes }
}

export function place(catalog: Catalog, to: Destination, placements: readonly Placement[]): Placed {
  if (to.kind === 'library') {
    const ids = placements.map(({ file }) => file.id)
    return { added: [], changes: [patch('audioFiles', ids, { keep: true })] }
  }
  if (!destinationName(catalog, to)) throw new Error(`The ${to.kind} has been deleted.`)
  return (to.kind === 'board' ? onBoard : inPlaylist)(catalog, to.id, placements)
}
