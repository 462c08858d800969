// The real `EffectsEngine`. Each voice splits into a dry path and a send to its room's convolver.
import { decodeBundled } from '@/platform/bundledSound'
import type { Level } from './level'
import { createChamber, CROSSFADE, type Chamber, type RoomHost } from './roomsChamber'
import { MOST_ROOMS, ROOM_CROSSFADE_MS, type EffectsEngine, type RoomChoice } from './types'

export interface Rooms extends EffectsEngine {
  /** Carries a voice to the output, through its bus's room. Call the result once it is silent. */
  attach(bus: string, voice: AudioNode): () => void
}

interface Route {
  chamber: Chamber | null
  mix: number
}

/** The way of one voice to the output. */
interface Strip extends Route {
  bus: string
  voice: AudioNode
  dry: Level
  /** A send that has faded to nothing stays until its room goes. */
  sends: Map<Chamber, Level>
}

const DRY: Route = { chamber: null, mix: 0 }

// Equal power, since a reverb is unrelated in phase to the sound that makes it.
const wetGain = (mix: number) => Math.sin((mix / 100) * (Math.PI / 2))
const dryGain = (mix: number) => wetGain(100 - mix)

function loopSilence(context: BaseAudioContext) {
  const source = context.createBufferSource()
  source.buffer = context.createBuffer(2, 1024, context.sampleRate)
  source.loop = true
  source.start()
  return source
}

export function createRooms(host: RoomHost): Rooms {
  const choices = new Map<string, RoomChoice>()
  const loads = new Map<string, Promise<void>>()
  const responses = new Map<string, AudioBuffer>()
  const strips = new Set<Strip>()
  let chambers: Chamber[] = []
  let silence: AudioNode | undefined
  let retry: (() => void) | undefined

  const being = (...states: Chamber['state'][]) =>
    chambers.filter(({ state }) => states.includes(state))
  const isHeard = (chamber: Chamber) => [...strips].some((strip) => strip.chamber === chamber)

  function chamberFor(response: AudioBuffer) {
    const found = being('asleep', 'fed', 'ringing', 'closing').find(
      (each) => each.response === response,
    )
    if (found) return found
    const built = createChamber(host, response, (silence ??= loopSilence(host.context)), settle)
    chambers.push(built)
    return built
  }

  /** Where a bus should sound, or undefined while it must wait for its room. */
  function routeOf(bus: string): Route | undefined {
    const choice = choices.get(bus)
    if (!choice) return DRY
    const response = responses.get(choice.effectId)
    if (!response) return undefined
    const chamber = chamberFor(response)
    // However fast rooms are chosen, a further convolver waits for a fading one to go.
    const fading = being('closing', 'cut').length
    const full = fading > 0 && fading + being('fed', 'ringing').length > MOST_ROOMS
    if (chamber.state === 'asleep' && full) return undefined
    chamber.feed()
    return { chamber, mix: choice.mix }
  }

  function addSend(strip: Strip, chamber: Chamber, gain: number) {
    const send = host.gain(gain)
    strip.voice.connect(send.node)
    send.node.connect(chamber.inlet)
    strip.sends.set(chamber, send)
    return send
  }

  function dropSend(strip: Strip, chamber: Chamber) {
    const send = strip.sends.get(chamber)
    if (!send) return
    strip.voice.disconnect(send.node)
    send.node.disconnect()
    strip.sends.delete(chamber)
  }

  function reroute(strip: Strip) {
    const left = strip.chamber
    // A voice that Stop all is fading must not start a new tail in a fresh room.
    const route = left?.state === 'cut' ? undefined : routeOf(strip.bus)
    if (!route || (route.chamber === left && route.mix === strip.mix)) return
    const { chamber, mix } = Object.assign(strip, route)
    strip.dry.glide(dryGain(mix), CROSSFADE)
    if (chamber) {
      const send = strip.sends.get(chamber) ?? addSend(strip, chamber, 0)
      send.glide(wetGain(mix), CROSSFADE)
    }
    if (!left || left === chamber) return
    strip.sends.get(left)?.glide(0, CROSSFADE)
    if (left.state === 'fed' && !isHeard(left)) left.fadeOut('closing', ROOM_CROSSFADE_MS)
  }

  /** Lets go of rooms that have gone, and of sleeping ones that no bus is in. */
  function sweep(wanted: AudioBuffer[]) {
    for (const chamber of being('asleep')) if (!wanted.includes(chamber.response)) chamber.remove()
    for (const chamber of being('gone')) for (const strip of strips) dropSend(strip, chamber)
    chambers = chambers.filter(({ state }) => state !== 'gone')
  }

  /** Moves the graph as near to `choices` as it can go now. Whatever frees a wait calls it again. */
  function settle() {
    // A phone's paused graph queues its changes, and hangs when that queue is full.
    if (host.context.state !== 'running') {
      retry ??= host.wakeAfter(0, () => {
        retry = undefined
        settle()
      })
      return
    }
    const wanted = [...choices.values()].flatMap(({ effectId }) => responses.get(effectId) ?? [])
    sweep(wanted)
    strips.forEach(reroute)
    // Built now, a room costs the next tap nothing.
    wanted.forEach(chamberFor)
    for (const chamber of being('ringing')) {
      if (being('fed', 'ringing').length > MOST_ROOMS) chamber.fadeOut('closing', ROOM_CROSSFADE_MS)
    }
  }

  function prepare({ effectId, impulse }: RoomChoice) {
    const load =
      loads.get(effectId) ??
      decodeBundled(host.context, impulse).then(
        (response) => {
          responses.set(effectId, response)
          settle()
        },
        (error: unknown) => {
          loads.delete(effectId)
          throw error
        },
      )
    loads.set(effectId, load)
    return load
  }

  return {
    prepare,

    setRoom(bus, room) {
      if (room) choices.set(bus, room)
      else choices.delete(bus)
      // Whoever wants to hear of a failure calls `prepare`.
      if (room) prepare(room).catch(() => {})
      settle()
    },

    cutTails(fadeMs) {
      for (const chamber of being('fed', 'ringing', 'closing', 'cut'))
        chamber.fadeOut('cut', fadeMs)
    },

    attach(bus, voice) {
      const route = routeOf(bus) ?? DRY
      const dry = host.gain(dryGain(route.mix))
      const strip: Strip = { ...route, bus, voice, dry, sends: new Map() }
      voice.connect(dry.node)
      dry.node.connect(host.output)
      if (route.chamber) addSend(strip, route.chamber, wetGain(route.mix))
      strips.add(strip)
      settle()
      return () => {
        if (!strips.delete(strip)) return
        voice.disconnect()
        for (const level of [dry, ...strip.sends.values()]) level.node.disconnect()
        if (strip.chamber?.state === 'fed' && !isHeard(strip.chamber)) strip.chamber.ringOut()
        settle()
      }
    },
  }
}
