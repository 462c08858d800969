// Which tile makes way when all the voices are taken.
import type { LiveTile } from './live'

export const MOST_VOICES = 32

export interface Candidate extends LiveTile {
  playerId: string
  loop: boolean
}

/** One that is fading out, else the oldest that does not loop, else none. */
export function voiceToSteal(candidates: readonly Candidate[]): Candidate | undefined {
  const byAge = [...candidates].sort((a, b) => a.serial - b.serial)
  return byAge.find(({ phase }) => phase === 'fading') ?? byAge.find(({ loop }) => !loop)
}
