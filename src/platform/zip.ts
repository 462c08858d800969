// ZIP archives on a phone. The native library works from path to path, off the JS thread.
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { defaultDatabaseDirectory } from 'expo-sqlite'
import { cancel, listContents, NO_COMPRESSION, unzip, zip } from 'react-native-zip-archive'
import { pace } from '@/lib/pace'
import { plainPath, storedUri } from './audioFolder'
import type { SourceFile, Watcher } from './fileTypes'
import { scratchFile, sourceAt, storedSource } from './sourceFiles'
import { NoRoom } from './zipTypes'
import type { HandOver, Inspected, OpenZip, Packing, Unpacking, ZipEntry } from './zipTypes'

const PROGRESS_EVERY_MS = 200
/** Each call reads the whole index, and each entry waits in the cache until it has been checked. */
const BATCH = { entries: 25, bytes: 128 * 2 ** 20 }

/** Kept after sharing, because Android's receiver reads it later. The next launch clears it. */
let lastShared: Directory | undefined

function scratchFolder() {
  const folder = new Directory(scratchFile().uri)
  folder.create()
  return folder
}

const remove = (place?: File | Directory) => place?.exists && place.delete()

function requireRoom(bytes: number) {
  if (bytes > Paths.availableDiskSpace) throw new NoRoom(bytes, Paths.availableDiskSpace)
}

/** The library's own `signal` rejects while the native side is still writing, so wait for it. */
async function stoppable(signal: AbortSignal, work: () => Promise<unknown>) {
  const stop = () => void cancel()
  signal.addEventListener('abort', stop)
  try {
    if (!signal.aborted) await work()
    if (signal.aborted) throw new Error('Cancelled')
  } finally {
    signal.removeEventListener('abort', stop)
  }
}

/** Progress is the size of the file being written: the library counts files, wrongly on Android. */
async function growing(target: File, { onBytes, signal }: Watcher, work: () => Promise<unknown>) {
  const watch = setInterval(() => onBytes(target.exists ? target.size : 0), PROGRESS_EVERY_MS)
  await stoppable(signal, work).finally(() => clearInterval(watch))
}

const databaseFiles = (name: string) =>
  [name, `${name}-journal`]
    .map((each) => new File(`file://${encodeURI(defaultDatabaseDirectory as string)}`, each))
    .filter((file) => file.exists)

/** The share sheet does not say whether anything was chosen. */
export const AFTER_HAND_OVER = 'It is kept only where you saved or sent it.'

export async function inspectStored(name: string, _watcher: Watcher): Promise<Inspected> {
  const { size, hash } = await storedSource(name)
  return { name, size, hash: await hash() }
}

export async function makeZip(packing: Packing, watcher: Watcher): Promise<HandOver> {
  remove(lastShared)
  const folder = (lastShared = scratchFolder())
  const target = new File(folder, packing.fileName)
  try {
    const files = packing.database ? databaseFiles(packing.database) : []
    for (const [name, text] of Object.entries(packing.texts)) {
      const file = new File(folder, name)
      file.write(text)
      files.unshift(file)
    }
    for (const { name } of packing.audio) {
      await pace()
      files.push(new File(storedUri(name)))
    }
    requireRoom(files.reduce((sum, { size }) => sum + size, 0))
    const paths = files.map(({ uri }) => plainPath(uri))
    await growing(target, watcher, () => zip(paths, plainPath(target.uri), NO_COMPRESSION))
  } catch (error) {
    remove(folder)
    throw error
  }
  return () => shareAsync(target.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' })
}

function inBatches(orders: readonly Unpacking[]) {
  const batches: Unpacking[][] = []
  let bytes = 0
  for (const order of orders) {
    const last = batches.at(-1)
    bytes += order.entry.size
    if (last && last.length < BATCH.entries && bytes <= BATCH.bytes) {
      last.push(order)
    } else {
      batches.push([order])
      bytes = order.entry.size
    }
  }
  return batches
}

const filesUnder = (folder: Directory): File[] =>
  folder.list().flatMap((each) => (each instanceof Directory ? filesUnder(each) : [each]))

/** Looked for by its last name, because the two systems spell a Windows path's folders apart. */
function extracted(folder: Directory, { path }: ZipEntry) {
  const lastName = (whole: string) => whole.split(/[\\/]|%5C/i).pop()
  const file = filesUnder(folder).find(({ uri }) => lastName(uri) === lastName(path))
  if (!file) throw new Error('an entry could not be extracted')
  return file
}

export async function openZip(source: SourceFile, watcher: Watcher): Promise<OpenZip> {
  const home = scratchFolder()
  let { uri } = source.lend()

  async function extract<Result>(paths: string[], read: (folder: Directory) => Promise<Result>) {
    const folder = new Directory(home, 'entries')
    try {
      await stoppable(watcher.signal, () => unzip(plainPath(uri), plainPath(folder.uri), paths))
      return await read(folder)
    } finally {
      remove(folder)
    }
  }

  async function unpack(orders: readonly Unpacking[], { onBytes }: Watcher) {
    let done = 0
    for (const batch of inBatches(orders)) {
      const paths = batch.map(({ entry }) => entry.path)
      await extract(paths, async (folder) => {
        for (const { entry, storeAs, check } of batch) {
          const file = extracted(folder, entry)
          check({ size: file.size, hash: await sourceAt(file.uri, file).hash() })
          if (storeAs !== null) await file.move(new File(storedUri(storeAs)))
          onBytes((done += entry.size))
        }
      })
    }
  }

  const text = (entry: ZipEntry) =>
    extract([entry.path], (folder) => {
      const file = extracted(folder, entry)
      if (file.size !== entry.size) throw new Error('an entry is not the size that it claims')
      return file.text()
    })

  try {
    // The library opens only paths, and Android hands over a document.
    if (!uri.startsWith('file:')) {
      requireRoom(source.size)
      const copy = new File(home, 'archive.zip')
      await growing(copy, watcher, () => new File(uri).copy(copy))
      uri = copy.uri
    }
    const listed = await listContents(plainPath(uri))
    const entries = listed.map(({ path, size, isEncrypted }) => ({
      path,
      size,
      encrypted: isEncrypted,
    }))
    return { entries, text, unpack, close: () => void remove(home) }
  } catch (error) {
    remove(home)
    throw error
  }
}
