// ZIP archives in the browser, whose audio passes through workers and never through the page.
import {
  BlobReader,
  configure,
  TextWriter,
  ZipReader,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-custom.js'
import { everyFewAtOnce } from '@/lib/pace'
import { layOutZip } from '@/lib/zipLayout'
import { storedFile } from './audioFolder.web'
import { sharesOf, type SourceFile, type Watcher } from './fileTypes'
import { copyInWorker } from './fileWorkers.web'
import type { BrowserSource } from './sourceFiles.web'
import type { HandOver, Inspected, OpenZip, Packing, Unpacking, ZipEntry } from './zipTypes'

const METHODS = { stored: 0, deflated: 8 }

configure({ useWebWorkers: false })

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

export const AFTER_HAND_OVER = 'See your downloads.'

export const inspectStored = async (name: string, watcher: Watcher): Promise<Inspected> => ({
  name,
  ...(await copyInWorker({ file: await storedFile(name), withCrc: true }, watcher)),
})

/** The archive only refers to the stored files, so it needs no room in memory or in the quota. */
export async function makeZip(packing: Packing, { onBytes, signal }: Watcher): Promise<HandOver> {
  const texts = Object.entries(packing.texts).map(
    ([name, text]) => [name, new Blob([text])] as const,
  )
  const entries = []
  for (const [name, file] of [
    ...texts,
    ...(packing.database ? await databaseFiles(packing.database) : []),
  ]) {
    const { size, crc32 } = await copyInWorker({ file, withCrc: true })
    entries.push({ name, size, crc32: crc32!, file })
  }
  let done = 0
  for (const { name, size, crc32 } of packing.audio) {
    signal.throwIfAborted()
    entries.push({ name, size, crc32: crc32!, file: await storedFile(name) })
    onBytes((done += size))
  }
  const parts = layOutZip(entries, new Date()).map((part) => ('file' in part ? part.file : part))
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
