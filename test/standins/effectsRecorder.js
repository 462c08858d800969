// The spec's recording EffectsEngine: it stores the preset, the mix and the crossfade of each change.
import { ROOM_CROSSFADE_MS } from '../../src/audio/types'

export function createEffectsRecorder(nowMs) {
  const recorder = {
    /** Every change, as `{ bus, effectId, mix, crossfadeMs, atMs }`. No room is null at mix 0. */
    changes: [],
    /** The fade of each `cutTails`. */
    cuts: [],
    /** The ids of the rooms that were asked for. */
    prepared: new Set(),
    /** The ids of rooms that fail to load. */
    broken: new Set(),

    async prepare({ effectId }) {
      if (recorder.broken.has(effectId)) throw new Error(`${effectId} cannot be decoded`)
      recorder.prepared.add(effectId)
    },
    setRoom(bus, room) {
      const { effectId = null, mix = 0 } = room ?? {}
      if (recorder.broken.has(effectId)) return
      if (room) recorder.prepared.add(effectId)
      recorder.changes.push({ bus, effectId, mix, crossfadeMs: ROOM_CROSSFADE_MS, atMs: nowMs() })
    },
    cutTails: (fadeMs) => void recorder.cuts.push(fadeMs),

    /** The room that a bus was last put in, as `{ effectId, mix }`, or null. */
    roomOf(bus) {
      const { effectId, mix } = recorder.changes.findLast((change) => change.bus === bus) ?? {}
      return effectId ? { effectId, mix } : null
    },
  }
  return recorder
}
