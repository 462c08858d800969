import { crc32 } from 'node:zlib'
import { Reader, TextWriter, ZipReader } from '@zip.js/zip.js'
import { layOutZip } from './zipLayout'

/** Reads a layout as one file. An entry without bytes is all zeros. */
function readerOf(parts) {
  const sizeOf = (part) => part.size ?? part.length
  const reader = new Reader(parts)
  reader.size = parts.reduce((sum, part) => sum + sizeOf(part), 0)
  reader.readUint8Array = async (position, length) => {
    const piece = new Uint8Array(Math.min(length, reader.size - position))
    let at = -position
    for (const part of parts) {
      const bytes = 'name' in part ? (part.bytes ?? []) : part
      for (const [index, byte] of bytes.entries()) piece[at + index] = byte
      at += sizeOf(part)
    }
    return piece
  }
  return reader
}

test.each([
  ['a small archive', 0],
  ['one past 4 GB', 9],
])('%s gives back its last file', async (_, fillers) => {
  const bytes = new TextEncoder().encode('The end')
  const entries = [
    ...Array.from({ length: fillers }, (_, at) => ({
      name: `${at}.wav`,
      size: 500 * 2 ** 20,
      crc32: 0,
    })),
    { name: 'Forêt.txt', size: bytes.length, crc32: crc32(bytes), bytes },
  ]
  const madeAt = new Date(2026, 11, 31, 23, 59, 58)
  const zip = new ZipReader(readerOf(layOutZip(entries, madeAt)), { useWebWorkers: false })
  const found = await zip.getEntries()
  expect(found.map(({ filename }) => filename)).toEqual(entries.map(({ name }) => name))
  expect(found.at(-1).lastModDate.getTime()).toBe(madeAt.getTime())
  expect(await found.at(-1).getData(new TextWriter(), { checkCrc32: true })).toBe('The end')
})
