// What the user can change before an import, as plain data.
import { playersOf, playlistsOf, tracksOf, typesOf } from '@/db/select'
import type { Catalog } from '@/db/tables'
import { guessLoop, guessType, type Clues } from '../guessing'
import { defaultName } from '../naming'
import type { Job } from './copying'
import type { Candidate } from './examine'
import type { Choice, Destination } from './placing'

export interface Entry extends Job {
  leftOut: boolean
  /** It is at the destination already, so there is nothing to choose. */
  present: boolean
}

export function firstChoice(catalog: Catalog, to: Destination, name: string, clues: Clues): Choice {
  if (to.kind !== 'board') return { name }
  const typeId = guessType(clues, typesOf(catalog, to.id))?.id ?? null
  return { name, typeId, loop: guessLoop(clues) }
}

export function entriesFor(catalog: Catalog, to: Destination, candidates: readonly Candidate[]) {
  const boardId = to.kind === 'board' ? to.id : ''
  const tiles = new Set(playersOf(catalog, boardId).map((tile) => tile.audioFileId))
  const playlists = new Map(
    playlistsOf(catalog, boardId).flatMap(({ id, name }) =>
      tracksOf(catalog, id).map(({ audioFileId }) => [audioFileId, name] as const),
    ),
  )
  // A folder that became a playlist last time goes to that playlist again.
  const playlistByFolder = new Map<string | null, string>()
  for (const { source, twin } of candidates) {
    const playlist = twin && !tiles.has(twin.id) && playlists.get(twin.id)
    if (playlist && source.folder !== null) playlistByFolder.set(source.folder, playlist)
  }

  return candidates.map((candidate): Entry => {
    const { source, facts, twin } = candidate
    const name = defaultName(source.name)
    const clues = { name: source.name, folder: source.folder, durationMs: facts.durationMs }
    const isTile = !!twin && tiles.has(twin.id)
    const playlist = isTile ? undefined : playlistByFolder.get(source.folder)
    const placed = isTile || (!!playlist && playlists.get(twin?.id ?? '') === playlist)
    return {
      ...candidate,
      choice: { ...firstChoice(catalog, to, name, clues), playlist },
      leftOut: false,
      present: twin?.missing === false && (to.kind === 'library' || placed),
    }
  })
}

export type Edit = Partial<Choice> & { leftOut?: boolean }

export function withEdit(
  entries: readonly Entry[],
  targets: readonly Entry[],
  edit: Edit,
): Entry[] {
  const chosen = new Set(targets.map(({ source }) => source))
  const { leftOut, ...choice } = edit
  return entries.map((entry) =>
    chosen.has(entry.source)
      ? {
          ...entry,
          choice: { ...entry.choice, ...choice },
          leftOut: leftOut ?? entry.leftOut,
          present: entry.present && !('playlist' in choice),
        }
      : entry,
  )
}

/** A folder's heading, which stands for all of its files, or one file. */
type ReviewLine = { folder: string | null; entries: Entry[] } | { entry: Entry }

export function linesOf(entries: readonly Entry[]): ReviewLine[] {
  const folders = new Map<string | null, Entry[]>()
  for (const entry of entries) {
    const siblings = folders.get(entry.source.folder) ?? []
    folders.set(entry.source.folder, siblings)
    siblings.push(entry)
  }
  return [...folders].flatMap(([folder, members]) => [
    ...(entries.length > 1 ? [{ folder, entries: members }] : []),
    ...members.map((entry) => ({ entry })),
  ])
}

/** The value that all share, or undefined if they differ. */
export function shared<Value>(entries: readonly Entry[], read: (entry: Entry) => Value) {
  const values = new Set(entries.map(read))
  return values.size === 1 ? [...values][0] : undefined
}
