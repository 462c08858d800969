// Copies one file into the audio folder, leaving nothing behind if that fails.
import { randomUUID } from 'expo-crypto'
import type { AudioFile } from '@/db/tables'
import { causeText, sizeText } from '@/lib/wording'
import { removeBytes } from '../release'
import type { Candidate } from './examine'
import type { Choice } from './placing'

/** Left free, so that the database can still record what was copied. */
export const HEADROOM = 4 * 2 ** 20

export interface Job extends Candidate {
  choice: Choice
  /** The missing file that this one stands in for. */
  replaces?: AudioFile
}

export const isDiskFull = (error: unknown) =>
  /disk is full|ENOSPC|no space|enough space|quota|disk I\/O/i.test(causeText(error))

export const spaceText = (bytes: number) => `Not enough space: ${sizeText(bytes)} needed.`

/** Resolves to the row for the copy, which is not yet saved. */
export async function copyIn(
  { source, extension, facts, choice }: Job,
  onBytes: (done: number) => void,
  signal: AbortSignal,
): Promise<AudioFile> {
  const id = randomUUID()
  const localUri = `${id}.${extension}`
  try {
    return {
      ...facts,
      id,
      localUri,
      hash: await source.storeAs(localUri, onBytes, signal),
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
