// A worker that hashes one file at a time, and copies it to the audio folder in the same pass.
import { createSHA256 } from 'hash-wasm'
import { audioDirectory } from './audioFolder.web'

/** Without a name to store it under, the file is only hashed. */
export interface CopyOrder {
  file: File
  name?: string
}

export type CopyReport = { done: number } | { hash: string } | { failure: string }

interface Writer {
  write(bytes: BufferSource): number
  close(): void
}

type WritableHandle = FileSystemFileHandle & { createSyncAccessHandle(): Promise<Writer> }

/** The browser's own hash is several times faster, but takes a file only in one piece. */
const LARGEST_IN_ONE_PIECE = 16 * 2 ** 20
const REPORT_EVERY_BYTES = 2 * 2 ** 20

let directory: Promise<FileSystemDirectoryHandle> | undefined
let stopped = false

const report = (message: CopyReport) => postMessage(message)

async function openWriter(name: string) {
  const handle = await (
    await (directory ??= audioDirectory())
  ).getFileHandle(name, { create: true })
  return (handle as WritableHandle).createSyncAccessHandle()
}

function write(writer: Writer | undefined, bytes: BufferSource) {
  // A private window reports a full disk by the count alone.
  if (writer && writer.write(bytes) !== bytes.byteLength) throw new Error('The disk is full.')
}

async function inOnePiece(file: File, writer?: Writer) {
  const bytes = await file.arrayBuffer()
  write(writer, bytes)
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('')
}

async function inPieces(file: File, writer?: Writer) {
  const hasher = await createSHA256()
  // Streamed into one buffer, because pieces that are left to the collector pile up in memory.
  const reader = file.stream().getReader({ mode: 'byob' })
  let buffer = new ArrayBuffer(REPORT_EVERY_BYTES)
  for (let done = 0, reported = 0; ;) {
    const { value: bytes } = await reader.read(new Uint8Array(buffer))
    if (!bytes?.length) break
    buffer = bytes.buffer
    if (stopped) throw new Error('The copy was stopped.')
    write(writer, bytes)
    hasher.update(bytes)
    done += bytes.length
    if (done - reported >= REPORT_EVERY_BYTES) report({ done: (reported = done) })
  }
  return hasher.digest()
}

async function carryOut({ file, name }: CopyOrder) {
  const writer = name === undefined ? undefined : await openWriter(name)
  try {
    return await (file.size > LARGEST_IN_ONE_PIECE ? inPieces : inOnePiece)(file, writer)
  } finally {
    writer?.close()
  }
}

addEventListener('message', ({ data }: MessageEvent<CopyOrder | 'stop'>) => {
  stopped = data === 'stop'
  if (data === 'stop') return
  carryOut(data).then(
    (hash) => report({ hash }),
    (error: Error) => {
      directory = undefined
      report({ failure: error.name === 'QuotaExceededError' ? 'The disk is full.' : error.message })
    },
  )
})
