// Reading a file's structure without holding the file.
import type { ByteSource } from '@/platform/fileTypes'

export const BLOCK = 64 * 1024

/** Keeps the start of the file and the latest block, since parsers make many tiny reads. */
export function buffered(source: ByteSource): ByteSource {
  const { size } = source
  const blocks: { start: number; bytes: Uint8Array }[] = []
  return {
    size,
    async read(position, length) {
      const end = Math.min(size, position + length)
      if (end <= position) return new Uint8Array(0)
      let block = blocks.find(
        ({ start, bytes }) => start <= position && end <= start + bytes.length,
      )
      if (!block) {
        const wanted = size <= 4 * BLOCK ? size : Math.max(BLOCK, end - position)
        const start = Math.min(position, size - wanted)
        block = { start, bytes: await source.read(start, wanted) }
        blocks[start === 0 ? 0 : Math.min(1, blocks.length)] = block
      }
      return block.bytes.subarray(position - block.start, end - block.start)
    },
  }
}

export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)

/** A signature or a chunk's name, one character a byte. */
export const tagAt = (bytes: Uint8Array, at: number, length = 4) =>
  String.fromCharCode(...bytes.subarray(at, at + length))

export const tagBytes = (tag: string) => Uint8Array.from(tag, (letter) => letter.charCodeAt(0))

export function joined(parts: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0))
  parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0)
  return whole
}

/** Skips ID3v2 tags, which some programs stack or put before FLAC. */
export async function skipTags(file: ByteSource) {
  for (let at = 0; ;) {
    const head = await file.read(at, 10)
    if (head.length < 10 || tagAt(head, 0, 3) !== 'ID3') return at
    const footer = (head[5] ?? 0) & 0x10 ? 10 : 0
    at += 10 + footer + head.subarray(6).reduce((size, byte) => size * 128 + (byte & 0x7f), 0)
  }
}
