// What the phone's and the browser's ZIP code have in common.
import type { Watcher } from './fileTypes'

/** A file in the audio folder, as it is now. */
export interface Inspected {
  name: string
  hash: string
  size: number
  /** Absent on a phone, whose ZIP library works it out. */
  crc32?: number
}

/** Offers a finished archive to the user, as often as it is called. */
export type HandOver = () => Promise<void>

/** What goes into an archive, all of it at the top level. */
export interface Packing {
  fileName: string
  /** Text files, by name. */
  texts: Record<string, string>
  audio: readonly Inspected[]
  /** A database whose files are copied as they lie, journal included. */
  database?: string
}

export interface ZipEntry {
  /** As the archive spells it, which may be unsafe. */
  path: string
  /** As the archive claims it. */
  size: number
  encrypted: boolean
}

/** Without a name in the audio folder to store it under, an entry is only hashed. */
export interface Unpacking {
  entry: ZipEntry
  storeAs: string | null
  /** Gets the SHA-256 and size of what was really there. Throwing stops the unpacking. */
  check(found: { hash: string; size: number }): void
}

export interface OpenZip {
  /** Folders included. */
  entries: readonly ZipEntry[]
  text(entry: ZipEntry): Promise<string>
  /** A failure may leave files in the audio folder, but nothing is still writing there. */
  unpack(orders: readonly Unpacking[], watcher: Watcher): Promise<void>
  close(): void
}

export class NoRoom extends Error {
  constructor(
    readonly needed: number,
    readonly free: number,
  ) {
    super('Not enough space')
  }
}
