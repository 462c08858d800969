// Reading, hashing and storing files on a phone.
import { hash } from '@dr.pogodin/react-native-fs'
import { Asset } from 'expo-asset'
import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { pace } from '@/lib/pace'
import { audioDirectory, listStored, plainPath, storedUri } from './audioFolder'
import { bytesAt } from './fileBytes'
import type { SourceFile } from './fileTypes'

const PROGRESS_EVERY_MS = 200

const scratchDirectory = () => new Directory(Paths.cache, 'incoming')

/** A new place for a file on its way in. */
export function scratchFile(): File {
  scratchDirectory().create({ idempotent: true })
  return new File(scratchDirectory(), randomUUID())
}

/** Deletes what a killed import left on its way in. */
export function clearScratch() {
  if (scratchDirectory().exists) scratchDirectory().delete()
}

const hashAt = (uri: string) => hash(plainPath(uri), 'sha256')

/** Resolves to the address of a copy, or leaves none. */
async function scratchCopyOf(uri: string) {
  const copy = scratchFile()
  try {
    await new File(uri).copy(copy)
    return copy.uri
  } catch (error) {
    if (copy.exists) copy.delete()
    throw error
  }
}

/** The native hash opens only paths, so a document of Android's is copied to one first. */
async function hashDocument(uri: string) {
  const copy = await scratchCopyOf(uri)
  return hashAt(copy).finally(() => new File(copy).delete())
}

/** Android's collector can close a document in mid-read, so a first failure means little. */
function readTwice(uri: string, position: number, length: number) {
  const attempt = async () => bytesAt(uri).read(position, length)
  return attempt().catch(attempt)
}

type Details = Pick<SourceFile, 'name'> & Partial<Pick<SourceFile, 'folder' | 'temporary'>>

// Each use makes its own `File`, because moving one changes what it points at.
export function sourceAt(address: string, details: Details): SourceFile {
  const { name, folder = null, temporary = false } = details
  let uri = address
  const isDocument = () => !uri.startsWith('file:')

  const source: SourceFile = {
    name,
    folder,
    temporary,
    size: new File(uri).size,
    async read(position, length) {
      await pace()
      try {
        return await readTwice(uri, position, length)
      } catch (error) {
        if (!isDocument()) throw error
        // A cloud provider may hand over a pipe, which can be copied but not read out of order.
        uri = await scratchCopyOf(uri)
        source.temporary = true
        return readTwice(uri, position, length)
      }
    },
    hash: () => (isDocument() ? hashDocument(uri) : hashAt(uri)),
    async storeAs(storedName, { onBytes }) {
      // The native copy reports nothing and cannot be stopped, so watch the file grow.
      const target = new File(audioDirectory(), storedName)
      const watch = setInterval(() => onBytes(target.exists ? target.size : 0), PROGRESS_EVERY_MS)
      try {
        await (source.temporary ? new File(uri).move(target) : new File(uri).copy(target))
      } finally {
        clearInterval(watch)
      }
      return hashAt(storedUri(storedName))
    },
    lend: () => ({ uri, release() {} }),
    discard() {
      if (source.temporary && new File(uri).exists) new File(uri).delete()
    },
  }
  return source
}

export async function storedSource(name: string): Promise<SourceFile> {
  if (!new File(storedUri(name)).exists) throw new Error('The stored file is missing.')
  return sourceAt(storedUri(name), { name })
}

/** What is in the audio folder. A phone lists it off the JS thread, however many it holds. */
export const storedNames = (_expected: number) => listStored()

export async function bundledSource(module: number, name: string): Promise<SourceFile> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync()
  return sourceAt(localUri ?? uri, { name })
}

export const renameStored = (from: string, to: string) =>
  new File(storedUri(from)).move(new File(storedUri(to)), { overwrite: true })
