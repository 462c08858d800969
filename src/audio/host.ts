// Timers and clean-up that run on the audio clock, since a locked phone stops JavaScript's own.
import { createLevel } from './level'
import type { AudioPlatform, Host } from './platform'
import type { Seconds } from './types'

interface Timer {
  time: Seconds
  wake(): void
}

/** One silent source at a time is the alarm: it ends when the earliest timer is due. */
function createTimers(platform: AudioPlatform, drain: AudioNode): Host['wakeAt'] {
  const { context } = platform
  const silence = context.createBuffer(1, 128, context.sampleRate)
  const timers = new Set<Timer>()
  let alarm: { source: AudioBufferSourceNode; time: Seconds } | null = null

  function ringBy(time: Seconds) {
    if (alarm && alarm.time <= time) return
    alarm = { source: alarm?.source ?? startSilence(), time }
    alarm.source.stop(Math.max(time, context.currentTime))
  }

  function startSilence() {
    const source = context.createBufferSource()
    source.buffer = silence
    source.loop = true
    source.connect(drain)
    platform.onEnded(source, () => {
      platform.onEnded(source, null)
      source.disconnect()
      ring()
    })
    source.start()
    return source
  }

  function ring() {
    const now = Math.max(context.currentTime, alarm?.time ?? 0)
    const inOrder = () => [...timers].sort((a, b) => a.time - b.time)
    try {
      for (const timer of inOrder()) if (timer.time <= now && timers.delete(timer)) timer.wake()
    } finally {
      alarm = null
      const [next] = inOrder()
      if (next) ringBy(next.time)
    }
  }

  return (time, wake) => {
    const timer = { time, wake }
    timers.add(timer)
    ringBy(time)
    return () => void timers.delete(timer)
  }
}

export function createHost(platform: AudioPlatform): Host {
  const { context } = platform
  const drain = platform.createGain(0)
  drain.connect(context.destination)
  const wakeAt = createTimers(platform, drain)

  return {
    context,
    drain,
    wakeAt,
    gain: (value) => createLevel(platform, value),
    discard(source) {
      // The phone frees a source only after rendering its end, so it ends where nobody hears.
      source.disconnect()
      source.connect(drain)
      source.stop()
      wakeAt(context.currentTime + LONGEST_NOTICE + 0.1, () => source.disconnect())
    },
  }
}

/** No buffer source on the phone is started further ahead than this. */
export const LONGEST_NOTICE: Seconds = 1
