// Decides whether a file is decoded or streamed, and keeps decoded ones within a memory budget.
import {
  isSameAudio,
  offsetIn,
  type AudioPlatform,
  type Host,
  type Pass,
  type Reel,
} from './platform'
import { bufferReel, streamReel } from './reels'
import { createStandby } from './standby'
import type { Clip, Forecast, Seconds } from './types'

export interface ShelfLimits {
  /** The longest files that are decoded ahead of the tap. */
  oneShotMs: number
  loopMs: number
  /** A file that is not decoded yet is waited for up to this length, and streamed beyond it. */
  waitMs: number
  bytes: number
}

export const SHELF_LIMITS: ShelfLimits = {
  oneShotMs: 20_000,
  loopMs: 60_000,
  waitMs: 8000,
  bytes: 192 * 2 ** 20,
}

/** Leaves the decoder's other threads free for a tap. */
const PRELOADS_AT_ONCE = 2

interface Entry {
  clip: Clip
  bytes: number
  loading: Promise<AudioBuffer>
  buffer?: AudioBuffer
  voices: number
}

export function createShelf(platform: AudioPlatform, host: Host, limits: ShelfLimits) {
  /** Least recently used first. */
  const entries = new Map<string, Entry>()
  const standby = createStandby(platform, host)
  const waiting = new Map<string, () => unknown>()
  let preloading = 0

  const bytesOf = ({ durationMs, channels }: Clip) =>
    (durationMs / 1000) * host.context.sampleRate * channels * 4
  const weightOf = ({ bytes, voices }: Entry) => bytes * (platform.copiesBuffers ? 1 + voices : 1)

  /** Drops idle sounds until `bytes` more fit. False if the ones that play leave no room. */
  function makeRoom(bytes: number) {
    let used = [...entries.values()].reduce((sum, entry) => sum + weightOf(entry), bytes)
    for (const [id, entry] of entries) {
      if (used <= limits.bytes) break
      if (entry.voices > 0) continue
      entries.delete(id)
      used -= entry.bytes
    }
    return used <= limits.bytes
  }

  function touch(clip: Clip) {
    const entry = entries.get(clip.id)
    entries.delete(clip.id)
    if (!entry || !isSameAudio(entry.clip, clip)) return
    entries.set(clip.id, entry)
    return entry
  }

  function load(clip: Clip) {
    const entry: Entry = { clip, bytes: bytesOf(clip), voices: 0, loading: platform.decode(clip) }
    entries.set(clip.id, entry)
    entry.loading.then(
      (buffer) => (entry.buffer = buffer),
      () => entries.get(clip.id) === entry && entries.delete(clip.id),
    )
    return entry
  }

  function preloadNext() {
    for (const [id, prepare] of waiting) {
      if (preloading >= PRELOADS_AT_ONCE) return
      waiting.delete(id)
      preloading++
      // A failure is reported by the voice that meets it.
      void Promise.allSettled([prepare()]).then(() => {
        preloading--
        preloadNext()
      })
    }
  }

  function lend(entry: Entry, buffer: AudioBuffer, offset: Seconds) {
    entry.voices++
    if (platform.copiesBuffers) makeRoom(0)
    return bufferReel(host, buffer, offset, () => entry.voices--)
  }

  function stream(clip: Clip, offset: Seconds) {
    const reopen = () => platform.openStream(host, clip, 0)
    const reelOf = (pass: Pass) =>
      streamReel(host, pass, offset, reopen, () => void standby.keep({ clip, offset, pass }))
    const opened = standby.take(clip, offset)
    return 'then' in opened ? opened.then(reelOf) : reelOf(opened)
  }

  return {
    preload(clip: Clip, { loop, offsetMs, touched }: Forecast) {
      if (touch(clip)) return
      const decode = () => touch(clip) ?? (makeRoom(bytesOf(clip)) && load(clip).loading)
      const open = () => standby.open(clip, offsetIn(host.context, clip, offsetMs))
      if (clip.durationMs <= (loop ? limits.loopMs : limits.oneShotMs)) waiting.set(clip.id, decode)
      else if (touched) void open()
      else if (!platform.idleStreamsCost) waiting.set(clip.id, open)
      preloadNext()
    },

    forget(clipId: string) {
      entries.delete(clipId)
      waiting.delete(clipId)
      standby.forget(clipId)
    },

    /** A preloaded file opens there and then, so that the tap sounds within its own event. */
    open(clip: Clip, offset: Seconds): Reel | Promise<Reel> {
      const held = touch(clip)
      if (held?.buffer) return lend(held, held.buffer, offset)
      if (clip.durationMs > limits.waitMs) return stream(clip, offset)
      if (!held) makeRoom(bytesOf(clip))
      const entry = held ?? load(clip)
      return entry.loading.then((buffer) => lend(entry, buffer, offset))
    },
  }
}

export type Shelf = ReturnType<typeof createShelf>
