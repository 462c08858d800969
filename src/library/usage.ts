// Which tiles and tracks use each file.
import { grouped } from '@/db/select'
import type { AudioFile, Catalog } from '@/db/tables'

const fileId = (row: { audioFileId: string }) => row.audioFileId
const position = (row: { position: number }) => row.position

export const playersUsing = grouped('players', fileId, position)
export const tracksUsing = grouped('tracks', fileId, position)

export const countUses = (catalog: Catalog, id: string) =>
  playersUsing(catalog, id).length + tracksUsing(catalog, id).length

export const unusedFiles = (catalog: Catalog) =>
  [...catalog.audioFiles.values()].filter(({ id }) => countUses(catalog, id) === 0)

export const missingFiles = (catalog: Catalog) =>
  [...catalog.audioFiles.values()].filter((file) => file.missing)

/** The space that these files take; a missing one takes none. */
export const storedBytes = (files: readonly AudioFile[]) =>
  files.reduce((sum, file) => sum + (file.missing ? 0 : file.sizeBytes), 0)

export const filesByHash = (catalog: Catalog) =>
  new Map(Array.from(catalog.audioFiles.values(), (file) => [file.hash, file]))

export const filesWithIds = (catalog: Catalog, ids: Iterable<string>) =>
  Array.from(ids).flatMap((id) => catalog.audioFiles.get(id) ?? [])
