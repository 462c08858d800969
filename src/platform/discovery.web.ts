// This computer's place on the local network, and the hosts around it, as the local process sees.
import type { Surroundings } from './lanTypes'
import { RELAY_PATHS } from './relayFrames'

/** Returns a function that stops. */
export function watchSurroundings(report: (surroundings: Surroundings) => void): () => void {
  const relay = new WebSocket(`ws://${location.host}${RELAY_PATHS.surroundings}`)
  relay.onmessage = ({ data }: MessageEvent<string>) => report(JSON.parse(data) as Surroundings)
  return () => relay.close()
}
