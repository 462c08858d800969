// The two functions of Node's `crypto` that the server's packages call. See metro.config.js.
import { Buffer } from 'buffer'
import { getRandomValues } from 'expo-crypto'

export { default as createHash } from 'sha.js'

export function randomBytes(count: number, done?: (error: null, bytes: Buffer) => void) {
  const bytes = Buffer.from(getRandomValues(new Uint8Array(count)))
  done?.(null, bytes)
  return bytes
}
