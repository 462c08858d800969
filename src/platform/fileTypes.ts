// What the phone's and the browser's files have in common.

export interface ByteSource {
  size: number
  /** Gives fewer bytes only at the end of the file. */
  read(position: number, length: number): Promise<Uint8Array>
}

export interface Watcher {
  /** The bytes dealt with so far. */
  onBytes(done: number): void
  signal: AbortSignal
}

/** Makes a watcher for each of several files, which all count toward `whole`. */
export function sharesOf(whole: Watcher): () => Watcher {
  let sum = 0
  return () => {
    let counted = 0
    const onBytes = (done: number) => {
      whole.onBytes((sum += done - counted))
      counted = done
    }
    return { signal: whole.signal, onBytes }
  }
}

/** An address that a media player can open, until it is released. */
interface Loan {
  uri: string
  release(): void
}

/** A file that the user has offered, or one that is stored already. */
export interface SourceFile extends ByteSource {
  name: string
  /** From the picked folder down, joined with `/`. Null for a file picked by itself. */
  folder: string | null
  /** The system has made the app a copy already, so storing it takes no more space. */
  temporary: boolean
  /** SHA-256, in hex. */
  hash(): Promise<string>
  /** Puts it in the audio folder and resolves to its hash. A failure may leave a partial file. */
  storeAs(name: string, watcher: Watcher): Promise<string>
  lend(): Loan
  /** Deletes a temporary copy that was not stored. */
  discard(): void
}

/** Files that came without a picker: dropped on the window, or shared from another app. */
export interface Arrivals {
  /** Something is being dragged over the screen at `path`, or with null no longer is. */
  onHover(path: string | null): void
  /** `path` is the screen that they were dropped on; null when they came from another app. */
  onFiles(files: Promise<SourceFile[]>, path: string | null): void
}

/** Folders that systems and tools keep beside a user's own. */
export const isSystemFolder = (name: string) =>
  /^(\.|__MACOSX$|\$RECYCLE\.BIN$|@eaDir$|System Volume Information$)/.test(name)
