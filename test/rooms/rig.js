// The real engine as the room cases see it. This is bundled for Chromium and for the phone's engine.
import { createEngine } from '@/audio/graph'
import { IMPULSES } from '@/effects/impulses'
import { openAudioPlatform } from '@/platform/audioPlatform'
import { decodeBundled } from '@/platform/bundledSound'
import { RATE, wav } from '../sound/make'
import { CHANGE_CASES } from './changeCases'
import { SOUND_CASES } from './soundCases'

/** No room passes a constant, so whatever is heard of one is the dry path. */
const CONSTANT = 0.25
const BLOCK_SECONDS = 128 / RATE

/** `device` stores a file, and renders the next seconds of output. */
export function createRig(device) {
  const platform = openAudioPlatform()
  const engine = createEngine(platform)
  let clips = 0
  let latest = new Float32Array(0)

  async function render(seconds) {
    const heard = await device.render(seconds)
    latest = heard.left
    return heard
  }

  /** Resolves once the voice has begun. */
  async function play(bus, samples, request) {
    const id = `clip-${clips++}`
    const bytes = wav(samples)
    await device.store(`${id}.wav`, bytes)
    const durationMs = Math.round((samples.length / RATE) * 1000)
    const facts = { codec: 'pcm', sampleRate: RATE, channels: 1, sizeBytes: bytes.length }
    const clip = { id, localUri: `${id}.wav`, durationMs, ...facts }
    let started = false
    const onStart = () => (started = true)
    const voice = engine.play({ clip, bus, gain: 1, loop: false, onStart, ...request })
    while (!started) await render(BLOCK_SECONDS)
    return voice
  }

  return {
    effects: engine.effects,
    render,
    play,
    decode: (asset) => device.wait(decodeBundled(platform.context, asset)),
    async room(effectId, mix) {
      const room = { effectId, mix, impulse: IMPULSES[effectId] }
      await device.wait(engine.effects.prepare(room))
      return room
    },
    async hold(bus, request) {
      const steady = new Float32Array(RATE).fill(CONSTANT)
      const voice = await play(bus, steady, { loop: true, fadeInMs: 100, ...request })
      await render(0.3)
      return voice
    },
    dryShare: () => latest.at(-1) / CONSTANT,
  }
}

export const runCase = (name, device) =>
  ({ ...CHANGE_CASES, ...SOUND_CASES })[name].run(createRig(device))
