import { File, FileMode } from 'expo-file-system'
import type { ByteSource } from './fileTypes'

/** Each read blocks JavaScript while it lasts. `File.slice` would load the whole file. */
export const bytesAt = (uri: string): ByteSource => ({
  size: new File(uri).size,
  async read(position, length) {
    const handle = new File(uri).open(FileMode.ReadOnly)
    try {
      handle.offset = position
      return handle.readBytes(length)
    } finally {
      handle.close()
    }
  },
})
