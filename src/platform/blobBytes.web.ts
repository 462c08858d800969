import type { ByteSource } from './fileTypes'

export const bytesOf = (file: Blob): ByteSource => ({
  size: file.size,
  async read(position, length) {
    // Each slice is a call to another process, which a small file can do without.
    const isWhole = position === 0 && length >= file.size
    const part = isWhole ? file : file.slice(position, position + length)
    return new Uint8Array(await part.arrayBuffer())
  },
})
