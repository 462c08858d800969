// The engine: voices → rooms → master volume → limiter, on whichever platform it is given.
import { createHost } from './host'
import { connectLimiter } from './limiter'
import type { AudioPlatform } from './platform'
import { createRooms } from './rooms'
import { createShelf, SHELF_LIMITS } from './shelf'
import type { SoundEngine } from './types'
import { GraphVoice, type Stage } from './voice'

const MASTER_GLIDE = 0.03

export function createEngine(platform: AudioPlatform, limits = SHELF_LIMITS): SoundEngine {
  const { context } = platform
  const host = createHost(platform)
  const shelf = createShelf(platform, host, limits)
  const master = host.gain(1)
  master.node.connect(connectLimiter(platform))
  let paused = false

  /** The sound card starts with the first need of it. If it refuses, the next need asks again. */
  function run() {
    if (!paused && context.state !== 'running') platform.resume().catch(() => {})
  }

  function wakeAfter(ms: number, wake: () => void) {
    run()
    return host.wakeAt(context.currentTime + ms / 1000, wake)
  }

  const rooms = createRooms({ context, output: master.node, gain: host.gain, wakeAfter })
  // While paused the clock stands still, so a fade would be heard after the resume.
  const fadeOutFor = (wantedMs: number) => (paused ? 0 : wantedMs)
  const stage: Stage = { host, shelf, attach: rooms.attach, isPaused: () => paused, fadeOutFor }

  return {
    effects: { ...rooms, cutTails: (fadeMs) => rooms.cutTails(fadeOutFor(fadeMs)) },
    now: () => context.currentTime,
    preload(clip, forecast) {
      run()
      shelf.preload(clip, forecast)
    },
    forget: shelf.forget,
    play(request) {
      run()
      return new GraphVoice(stage, request)
    },
    setMasterGain: (gain) => master.glide(gain, MASTER_GLIDE),
    wakeAfter,
    pause() {
      paused = true
      return platform.suspend()
    },
    resume() {
      paused = false
      return platform.resume()
    },
  }
}
