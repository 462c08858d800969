// A worker for what would hold up the page: hashing a file while copying it to the audio folder,
// and listing that folder. It takes one order at a time.
import { createCRC32, createSHA256 } from 'hash-wasm'
import { audioDirectory, listStored } from './audioFolder.web'
import { bytesOf } from './blobBytes.web'

export interface CopyOrder {
  file: Blob
  /** Without a name to store it under, the file is only hashed. */
  name?: string
  /** The file is a deflated ZIP entry that claims this size. */
  inflatesTo?: number
  /** Also works out the checksum that a ZIP needs. */
  withCrc?: boolean
}

export interface Copied {
  hash: string
  size: number
  crc32?: number
}

export type WorkerReport<Result> = { done: number } | { result: Result } | { failure: string }

type Piece = Uint8Array<ArrayBuffer>

interface Writer {
  write(bytes: Piece): number
  close(): void
}

type Take = (bytes: Piece) => Promise<void>

type WritableHandle = FileSystemFileHandle & { createSyncAccessHandle(): Promise<Writer> }

/** The browser's own hash is several times faster, but takes a file only in one piece. */
const LARGEST_IN_ONE_PIECE = 16 * 2 ** 20
const PIECE = 2 * 2 ** 20
/** Small, because each is inflated at once and silence grows a thousandfold. */
const DEFLATED_PIECE = 128 * 2 ** 10

let directory: Promise<FileSystemDirectoryHandle> | undefined
let stopped = false

const report = (message: WorkerReport<Copied | string[]>) => postMessage(message)

async function openWriter(name: string) {
  directory ??= audioDirectory()
  const handle = await (await directory).getFileHandle(name, { create: true })
  return (handle as WritableHandle).createSyncAccessHandle()
}

/** All in one buffer, because pieces that are left to the collector pile up in memory. */
async function* piecesOf(file: Blob) {
  const reader = file.stream().getReader({ mode: 'byob' })
  try {
    for (let buffer = new ArrayBuffer(PIECE); ;) {
      const { value: bytes } = await reader.read(new Uint8Array(buffer))
      if (!bytes?.length) return
      buffer = bytes.buffer
      yield bytes
    }
  } finally {
    await reader.cancel()
  }
}

async function* inflatedPiecesOf(file: Blob, claimedSize: number) {
  let position = 0
  const deflated = new ReadableStream<BufferSource>({
    async pull(stream) {
      if (position >= file.size) return stream.close()
      stream.enqueue((await bytesOf(file).read(position, DEFLATED_PIECE)) as Piece)
      position += DEFLATED_PIECE
    },
  })
  const reader = deflated.pipeThrough(new DecompressionStream('deflate-raw')).getReader()
  for (let size = 0, bytes; size <= claimedSize && (bytes = (await reader.read()).value);) {
    size += bytes.length
    yield bytes
  }
}

/** Each of these passes every byte to `take`, and resolves to their SHA-256. */
async function inOnePiece(file: Blob, take: Take) {
  const bytes = new Uint8Array(await file.arrayBuffer())
  const [digest] = await Promise.all([crypto.subtle.digest('SHA-256', bytes), take(bytes)])
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('')
}

async function inPieces(pieces: AsyncIterable<Piece>, take: Take) {
  const hasher = await createSHA256()
  for await (const bytes of pieces) {
    if (stopped) throw new Error('The copy was stopped.')
    await take(bytes)
    hasher.update(bytes)
  }
  return hasher.digest()
}

function readThrough({ file, inflatesTo }: CopyOrder, take: Take) {
  if (inflatesTo !== undefined) return inPieces(inflatedPiecesOf(file, inflatesTo), take)
  return file.size > LARGEST_IN_ONE_PIECE ? inPieces(piecesOf(file), take) : inOnePiece(file, take)
}

async function copy(order: CopyOrder): Promise<Copied> {
  const crc = order.withCrc ? await createCRC32() : undefined
  // The copy is opened while the first bytes are read. A failure is met at the first write.
  const opening = order.name === undefined ? undefined : openWriter(order.name)
  opening?.catch(() => {})
  let size = 0
  let reported = 0
  const hash = await readThrough(order, async (bytes) => {
    const writer = await opening
    // A private window reports a full disk by the count alone.
    if (writer && writer.write(bytes) !== bytes.length) throw new Error('The disk is full.')
    crc?.update(bytes)
    size += bytes.length
    if (size - reported >= PIECE) report({ done: (reported = size) })
  }).finally(async () => (await opening)?.close())
  return { hash, size, crc32: crc && parseInt(crc.digest(), 16) }
}

addEventListener('message', ({ data }: MessageEvent<CopyOrder | 'list' | 'stop'>) => {
  stopped = data === 'stop'
  if (data === 'stop') return
  const work = data === 'list' ? listStored() : copy(data)
  work.then(
    (result) => report({ result }),
    (error: Error) => {
      directory = undefined
      report({ failure: error.name === 'QuotaExceededError' ? 'The disk is full.' : error.message })
    },
  )
})
