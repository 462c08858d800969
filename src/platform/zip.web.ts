// ZIP archives in the browser, streamed a piece at a time.
import {
  BlobReader,
  configure,
  Reader,
  TextReader,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-custom.js'
import { createSHA256 } from 'hash-wasm'
import { everyFewAtOnce } from '@/lib/pace'
import { audioDirectory, storedFile } from './audioFolder.web'
import { bytesOf } from './blobBytes.web'
import type { ByteSource, SourceFile } from './fileTypes'
import { wrongSize } from './zipTypes'
import type { OpenZip, Packing, Unpacking, Watcher, ZipEntry } from './zipTypes'

configure({ useWebWorkers: false, chunkSize: 2 ** 20 })

/** expo-sqlite keeps each file behind a header of this size, which begins with its path. */
const POOL_HEADER = 4096
const LINK_LIFE_MS = 60_000

async function databaseFiles(name: string): Promise<[string, Blob][]> {
  const root = await navigator.storage.getDirectory()
  const found: [string, Blob][] = []
  for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
    const file = await (handle as FileSystemFileHandle).getFile()
    if (file.size <= POOL_HEADER) continue
    const path = /^\/([\w.-]+)\0/.exec(await file.slice(0, 64).text())?.[1]
    // Copied, because the next launch may touch the file while it is still being downloaded.
    const bytes = await file.slice(POOL_HEADER).arrayBuffer()
    found.push([path ?? `${handle.name}-${name}`, new Blob([bytes])])
  }
  return found
}

/**
 * Collects an archive as its headers and references to the stored files. The bytes of a file pass
 * through for their checksum and are dropped, so a backup needs no room in memory or in the quota.
 */
function collector() {
  const parts: BlobPart[] = []
  let coming: Blob | undefined
  let toDrop = 0
  const writable = new WritableStream<Uint8Array<ArrayBuffer>>({
    write(chunk) {
      const dropped = Math.min(toDrop, chunk.length)
      toDrop -= dropped
      if (dropped < chunk.length) parts.push(chunk.slice(dropped))
      if (!coming) return
      // That was the entry's header, which zip.js writes in one piece.
      parts.push(coming)
      toDrop = coming.size
      coming = undefined
    },
  })
  return { parts, writable, expect: (file: Blob) => (coming = file) }
}

export async function saveZip(packing: Packing, { onBytes, signal }: Watcher): Promise<void> {
  const { parts, writable, expect } = collector()
  const zip = new ZipWriter(writable, { level: 0, signal })
  for (const [name, text] of Object.entries(packing.texts)) {
    await zip.add(name, new TextReader(text), { level: 6 })
  }
  for (const [name, blob] of packing.database ? await databaseFiles(packing.database) : []) {
    await zip.add(name, new BlobReader(blob))
  }
  let done = 0
  for (const name of packing.audio) {
    const file = await storedFile(name)
    expect(file)
    // In slices: a blob's own stream reads ahead of the checksum without limit.
    await zip.add(name, new SourceReader(bytesOf(file)), {
      onprogress: (bytes) => void onBytes(done + bytes),
    })
    done += file.size
  }
  await zip.close()
  signal.throwIfAborted()

  const href = URL.createObjectURL(new Blob(parts, { type: 'application/zip' }))
  Object.assign(document.createElement('a'), { href, download: packing.fileName }).click()
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS)
}

class SourceReader extends Reader<ByteSource> {
  constructor(private readonly source: ByteSource) {
    super(source)
    this.size = source.size
  }
  readUint8Array(position: number, length: number) {
    return this.source.read(position, length)
  }
}

/** Hands over an entry's bytes, and never more of them than it claims to have. */
async function readEntry(
  entry: FileEntry,
  take: (chunk: Uint8Array<ArrayBuffer>) => unknown,
  signal?: AbortSignal,
) {
  let size = 0
  const sink = new WritableStream<Uint8Array<ArrayBuffer>>({
    async write(chunk) {
      if ((size += chunk.length) > entry.uncompressedSize) throw wrongSize()
      await take(chunk)
    },
  })
  await entry.getData(sink, { signal })
  return size
}

async function openWriter(name: string) {
  return (await (await audioDirectory()).getFileHandle(name, { create: true })).createWritable()
}

export async function openZip(source: SourceFile, _watcher: Watcher): Promise<OpenZip> {
  // The caller judges paths, the same way on every platform.
  const reader = new ZipReader(new SourceReader(source), { filenameValidation: 'tolerant' })
  const originals = new Map<ZipEntry, FileEntry>()
  for (const entry of await reader.getEntries()) {
    const { filename: path, uncompressedSize: size, encrypted } = entry
    originals.set({ path, size, encrypted }, entry as FileEntry)
  }
  const original = (entry: ZipEntry) => originals.get(entry) as FileEntry

  async function unpack(orders: readonly Unpacking[], { onBytes, signal }: Watcher) {
    let done = 0
    await everyFewAtOnce(orders, 4, async ({ entry, storeAs, check }) => {
      const hasher = await createSHA256()
      const writer = storeAs === null ? undefined : await openWriter(storeAs)
      const take = (chunk: Uint8Array<ArrayBuffer>) => {
        hasher.update(chunk)
        onBytes((done += chunk.length))
        return writer?.write(chunk)
      }
      try {
        const size = await readEntry(original(entry), take, signal)
        check({ size, hash: hasher.digest() })
        await writer?.close()
      } catch (error) {
        await writer?.abort()
        throw error
      }
    })
  }

  async function text(entry: ZipEntry) {
    const chunks: BlobPart[] = []
    await readEntry(original(entry), (chunk) => chunks.push(chunk))
    return new Blob(chunks).text()
  }

  return { entries: [...originals.keys()], text, unpack, close() {} }
}
