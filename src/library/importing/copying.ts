// Copies one file into the audio folder, leaving nothing behind if that fails.
import { randomUUID } from 'expo-crypto'
import type { AudioFile } from '@/db/tables'
import type { Watcher } from '@/platform/fileTypes'
import { removeBytes } from '../release'
import type { Candidate } from './examine'
import type { Choice } from './placing'

export interface Job extends Candidate {
  choice: Choice
  /** The missing file that this one stands in for. */
  replaces?: AudioFile
}

/** Resolves to the row for the copy, which is not yet saved. */
export async function copyIn(
  { source, extension, facts, choice }: Job,
  watcher: Watcher,
): Promise<AudioFile> {
  const id = randomUUID()
  const localUri = `${id}.${extension}`
  try {
    return {
      ...facts,
      id,
      localUri,
      hash: await source.storeAs(localUri, watcher),
      displayName: choice.name,
      sourceName: source.name.normalize('NFC'),
      sourceFolder: source.folder?.normalize('NFC') ?? null,
      sizeBytes: source.size,
      missing: false,
      keep: false,
      levelDb: null,
      peakDb: null,
      waveform: null,
      addedAt: Date.now(),
    }
  } catch (error) {
    await removeBytes([localUri])
    throw error
  }
}
