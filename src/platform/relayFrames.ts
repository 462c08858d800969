// What the page and the local process say to each other. A browser cannot listen, so the process
// listens for it and passes each connection's bytes over one WebSocket.
import type { LanTrouble } from './lanTypes'

export const RELAY_PATHS = { listen: '/relay/listen', surroundings: '/relay/surroundings' }

/** Text frames, from the process to the page. */
export type RelayNews =
  | { t: 'listening' }
  | { t: 'refused'; trouble: LanTrouble }
  | { t: 'accepted'; id: number; address: string }

const ID_BYTES = 4

/** Binary frames go both ways: a connection's id, then its bytes. No bytes means that it closed. */
export function packFrame(id: number, bytes: Uint8Array = new Uint8Array()) {
  const frame = new Uint8Array(ID_BYTES + bytes.length)
  new DataView(frame.buffer).setUint32(0, id)
  frame.set(bytes, ID_BYTES)
  return frame
}

export function unpackFrame(frame: ArrayBuffer) {
  if (frame.byteLength < ID_BYTES) return null
  return { id: new DataView(frame).getUint32(0), bytes: new Uint8Array(frame, ID_BYTES) }
}
