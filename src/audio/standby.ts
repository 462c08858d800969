// Streams that are open ahead of their tap, so that a long file starts as promptly as a short one.
import { isSameAudio, type AudioPlatform, type Host, type Pass } from './platform'
import type { Clip, Seconds } from './types'

/** In a browser each holds about 1 MB. */
export const MOST_ON_STANDBY = 32
/** Where an idle stream costs power, it outlasts a press and no more. */
const COSTLY_LIFE: Seconds = 2

interface Waiting {
  clip: Clip
  offset: Seconds
  pass: Pass | Promise<Pass>
}

export function createStandby(platform: AudioPlatform, host: Host) {
  /** One for each file, least recently wanted first. */
  const streams = new Map<string, Waiting>()

  function forget(clipId: string) {
    Promise.resolve(streams.get(clipId)?.pass).then(
      (pass) => pass?.close(),
      () => {},
    )
    streams.delete(clipId)
  }

  /** The stream that waits at this very place, or else a new one. */
  function take(clip: Clip, offset: Seconds): Pass | Promise<Pass> {
    const found = streams.get(clip.id)
    if (found?.offset === offset && isSameAudio(found.clip, clip)) {
      streams.delete(clip.id)
      return found.pass
    }
    return platform.openStream(host, clip, offset)
  }

  function keep(waiting: Waiting) {
    const { id } = waiting.clip
    const drop = () => streams.get(id) === waiting && forget(id)
    forget(id)
    streams.set(id, waiting)
    if (streams.size > MOST_ON_STANDBY) forget(streams.keys().next().value!)
    if (platform.idleStreamsCost) host.wakeAt(host.context.currentTime + COSTLY_LIFE, drop)
    // A failure is reported by the voice that meets it.
    return Promise.resolve(waiting.pass).then((pass) => (waiting.pass = pass), drop)
  }

  const open = (clip: Clip, offset: Seconds) => keep({ clip, offset, pass: take(clip, offset) })

  return { open, take, keep, forget }
}
