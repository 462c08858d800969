// ZIP archives in the browser, whose audio passes through workers and never through the page.
import {
  BlobReader,
  configure,
  Reader,
  TextReader,
  TextWriter,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-custom.js'
import { everyFewAtOnce, pace } from '@/lib/pace'
import { storedFile } from './audioFolder.web'
import { sharesOf, type SourceFile, type Watcher } from './fileTypes'
import { copyInWorker } from './fileWorkers.web'
import type { BrowserSource } from './sourceFiles.web'
import type { HandOver, Inspected, OpenZip, Packing, Unpacking, ZipEntry } from './zipTypes'

/** zip.js copies every chunk, and larger copies pile up in memory. */
const CHUNK = 64 * 2 ** 10
const METHODS = { stored: 0, deflated: 8 }

configure({ useWebWorkers: false, chunkSize: CHUNK })

/** expo-sqlite keeps each file behind a header of this size, which begins with its path. */
const POOL_HEADER = 4096
const LINK_LIFE_MS = 60_000

async function databaseFiles(name: string): Promise<[string, Blob][]> {
  const root = await navigator.storage.getDirectory()
  const pool = await root.getDirectoryHandle('expo-sqlite', { create: true })
  const found: [string, Blob][] = []
  for await (const handle of pool.values()) {
    const file = await (handle as FileSystemFileHandle).getFile()
    if (file.size <= POOL_HEADER) continue
    const path = /^\/([\w.-]+)\0/.exec(await file.slice(0, 64).text())?.[1]
    // Copied, because the next launch may touch the file while it is still being downloaded.
    const bytes = await file.slice(POOL_HEADER).arrayBuffer()
    found.push([path ?? `${handle.name}-${name}`, new Blob([bytes])])
  }
  return found
}

/** Stands in for a file whose checksum is known, so that zip.js can count its bytes unread. */
class Blanks extends Reader<number> {
  private static readonly chunk = new Uint8Array(CHUNK)
  constructor(size: number) {
    super(size)
    this.size = size
  }
  async readUint8Array(position: number, length: number) {
    await pace()
    return Blanks.chunk.subarray(0, Math.min(length, this.size - position))
  }
}

/**
 * Collects an archive as its headers, with a reference to each stored file in place of its blanks.
 * So a backup needs no room in memory or in the quota.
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

export const AFTER_HAND_OVER = 'See your downloads.'

export const inspectStored = async (name: string, watcher: Watcher): Promise<Inspected> => ({
  name,
  ...(await copyInWorker({ file: await storedFile(name), withCrc: true }, watcher)),
})

export async function makeZip(packing: Packing, { onBytes, signal }: Watcher): Promise<HandOver> {
  const { parts, writable, expect } = collector()
  const zip = new ZipWriter(writable, { level: 0, signal })
  for (const [name, text] of Object.entries(packing.texts)) {
    await zip.add(name, new TextReader(text), { level: 6 })
  }
  for (const [name, blob] of packing.database ? await databaseFiles(packing.database) : []) {
    await zip.add(name, new BlobReader(blob))
  }
  let done = 0
  for (const { name, size, crc32 } of packing.audio) {
    expect(await storedFile(name))
    const known = { crc32, uncompressedSize: size, compressionMethod: METHODS.stored }
    const onprogress = (bytes: number) => void onBytes(done + bytes)
    await zip.add(name, new Blanks(size), { ...known, passThrough: true, onprogress })
    done += size
  }
  await zip.close()

  const archive = new Blob(parts, { type: 'application/zip' })
  return async () => {
    const href = URL.createObjectURL(archive)
    Object.assign(document.createElement('a'), { href, download: packing.fileName }).click()
    setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS)
  }
}

/** An entry's bytes as they lie in the archive. */
async function partOf(archive: Blob, entry: FileEntry) {
  const { compressionMethod: method, compressedSize, uncompressedSize } = entry
  if (!Object.values(METHODS).includes(method)) throw new Error('its compression is unusual')
  // This checks the entry's own header and notes where its bytes start, without reading them.
  await entry.getData(new WritableStream(), { checkOverlappingEntryOnly: true })
  const start = entry.localDirectory!.dataOffset
  const inflatesTo = method === METHODS.deflated ? uncompressedSize : undefined
  return { file: archive.slice(start, start + compressedSize), inflatesTo }
}

export async function openZip(source: SourceFile, _watcher: Watcher): Promise<OpenZip> {
  const { file: archive } = source as BrowserSource
  // The caller judges paths, the same way on every platform.
  const reader = new ZipReader(new BlobReader(archive), { filenameValidation: 'tolerant' })
  const originals = new Map<ZipEntry, FileEntry>()
  for (const entry of await reader.getEntries()) {
    const { filename: path, uncompressedSize: size, encrypted } = entry
    originals.set({ path, size, encrypted }, entry as FileEntry)
  }
  const original = (entry: ZipEntry) => originals.get(entry) as FileEntry

  function unpack(orders: readonly Unpacking[], watcher: Watcher) {
    const nextShare = sharesOf(watcher)
    return everyFewAtOnce(orders, 4, async ({ entry, storeAs, check }) => {
      const share = nextShare()
      const part = await partOf(archive, original(entry))
      check(await copyInWorker({ ...part, name: storeAs ?? undefined }, share))
      share.onBytes(entry.size)
    })
  }

  const text = (entry: ZipEntry) => original(entry).getData(new TextWriter())

  return { entries: [...originals.keys()], text, unpack, close() {} }
}
