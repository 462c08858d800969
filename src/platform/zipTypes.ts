// What the phone's and the browser's ZIP code have in common.

export interface Watcher {
  /** The bytes dealt with so far. */
  onBytes(done: number): void
  signal: AbortSignal
}

/** What goes into an archive, all of it at the top level. */
export interface Packing {
  fileName: string
  /** Text files, by name. */
  texts: Record<string, string>
  /** Names in the audio folder. */
  audio: readonly string[]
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

export const wrongSize = () => new Error('an entry is not the size that it claims')

export class NoRoom extends Error {
  constructor(
    readonly needed: number,
    readonly free: number,
  ) {
    super('Not enough space')
  }
}
