// One room in the graph: a convolver that every voice in the room shares, and its life.
import type { Level } from './level'
import { ROOM_CROSSFADE_MS, type Seconds } from './types'

export interface RoomHost {
  context: BaseAudioContext
  output: AudioNode
  gain(value: number): Level
  wakeAfter(ms: number, wake: () => void): () => void
}

/**
 * - `asleep`: built and empty, but out of the graph, where it costs nothing.
 * - `fed`: voices sound in it.
 * - `ringing`: they have ended, and their tail has not.
 * - `closing`: fading out, unless a voice comes back.
 * - `cut`: fading out for good.
 * - `gone`: out of the graph with sound left in it, so never used again.
 */
export type ChamberState = 'asleep' | 'fed' | 'ringing' | 'closing' | 'cut' | 'gone'

export const CROSSFADE: Seconds = ROOM_CROSSFADE_MS / 1000

/** Lets a fade reach zero before its nodes leave the graph. */
const MARGIN_MS = 20

export type Chamber = ReturnType<typeof createChamber>

/** `onRest` is called when it has fallen asleep or gone by itself. */
export function createChamber(
  host: RoomHost,
  response: AudioBuffer,
  silence: AudioNode,
  onRest: () => void,
) {
  const inlet = host.gain(1).node
  const outlet = host.gain(1)
  const convolver = host.context.createConvolver()
  convolver.normalize = false
  convolver.buffer = response
  // The phone's convolver goes mute if a sound arrives during its tail, unless it is always fed.
  silence.connect(inlet)
  inlet.connect(convolver)
  convolver.connect(outlet.node)

  let cancelRest = () => {}

  function restAfter(ms: number, rest: () => void) {
    cancelRest()
    cancelRest = host.wakeAfter(ms + MARGIN_MS, () => {
      rest()
      onRest()
    })
  }

  const chamber = {
    response,
    inlet,
    state: 'asleep' as ChamberState,

    feed() {
      cancelRest()
      if (chamber.state === 'asleep') outlet.node.connect(host.output)
      if (chamber.state === 'closing') outlet.glide(1, CROSSFADE)
      chamber.state = 'fed'
    },

    ringOut() {
      chamber.state = 'ringing'
      restAfter(response.duration * 1000, () => {
        outlet.node.disconnect()
        chamber.state = 'asleep'
      })
    },

    fadeOut(state: 'closing' | 'cut', fadeMs: number) {
      chamber.state = state
      outlet.glide(0, fadeMs / 1000)
      restAfter(fadeMs, chamber.remove)
    },

    remove() {
      chamber.state = 'gone'
      outlet.node.disconnect()
      convolver.disconnect()
      inlet.disconnect()
      silence.disconnect(inlet)
    },
  }
  return chamber
}
