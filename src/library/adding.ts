// TODO(LIBRARY)
import type { AudioFile } from '@/db/tables'

export type WayIn = 'files' | 'folder' | 'library'

/** Picks, reviews, imports and adds tiles to a board. Call it straight from a press. */
export function addToBoard(_boardId: string, _from: WayIn) {}

/** Picks, imports and appends tracks, with progress but no review. Call it straight from a press. */
export function addToPlaylist(_playlistId: string, _from: WayIn) {}

/** Stores sounds that ship with the app, and resolves to their rows in the same order. */
export async function importBundled(
  _sounds: { asset: number; name: string }[],
): Promise<AudioFile[]> {
  return []
}
