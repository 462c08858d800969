// TODO(LIBRARY)
import type { AudioFile, Catalog } from '@/db/tables'

/** The files that would be deleted along with these tiles and tracks. */
export function filesFreedBy(
  _catalog: Catalog,
  _going: { playerIds?: readonly string[]; trackIds?: readonly string[] },
): AudioFile[] {
  return []
}

/** A sentence for a confirmation that says so, or '' when there are none. */
export const freedText = (_files: readonly AudioFile[]): string => ''

/** Deletes those of the files that nothing refers to any more. */
export async function releaseFiles(_fileIds: readonly string[]) {}
