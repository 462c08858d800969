import type { SoundEngine } from './types'

const nothing = () => {}

// TODO(AUDIO): the real graph.
const engine: SoundEngine = {
  effects: { setRoom: nothing, cutTails: nothing },
  now: () => 0,
  preload: nothing,
  forget: nothing,
  play: () => ({
    setGain: nothing,
    setLoop: nothing,
    stop: nothing,
    revive: () => false,
    positionMs: () => 0,
  }),
  setMasterGain: nothing,
  wakeAfter: () => nothing,
  pause: async () => {},
  resume: async () => {},
}

/** The app's one engine. */
export const soundEngine = (): SoundEngine => engine
