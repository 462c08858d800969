import type { ByteSource } from './fileTypes'

export const bytesOf = (file: Blob): ByteSource => ({
  size: file.size,
  read: async (position, length) =>
    new Uint8Array(await file.slice(position, position + length).arrayBuffer()),
})
