// What the cases share. They run inside the page too, so they throw instead of using `expect`.
import { RATE, wav } from '../sound/make'

function check(holds, what, actual, wanted) {
  if (!holds) throw new Error(`${what}: ${JSON.stringify(actual)}, wanted ${wanted}`)
}

export const near = (what, actual, wanted, margin) =>
  check(Math.abs(actual - wanted) <= margin, what, actual, `${wanted} ± ${margin}`)

export const atMost = (what, actual, most) => check(actual <= most, what, actual, `at most ${most}`)

export const same = (what, actual, wanted) =>
  check(JSON.stringify(actual) === JSON.stringify(wanted), what, actual, JSON.stringify(wanted))

export const part = (samples, from, to = Infinity) =>
  samples.subarray(Math.round(from * RATE), Math.round(to * RATE))

export const steady = (seconds, value = 0.5) => new Float32Array(seconds * RATE).fill(value)

let made = 0

/** Stores a file and returns its clip. `content` is mono samples, or bytes that `facts` describe. */
export async function clipOf(rig, content, { extension = 'wav', ...facts } = {}) {
  const sampled = content instanceof Float32Array
  const bytes = sampled ? wav(content) : content
  const id = `clip ${++made}`
  const clip = {
    id,
    localUri: `${id}.${extension}`,
    codec: 'pcm',
    sampleRate: RATE,
    channels: 1,
    durationMs: Math.round((content.length / RATE) * 1000),
    sizeBytes: bytes.length,
    ...facts,
  }
  await rig.store(clip.localUri, bytes)
  return clip
}

export const carried = async (rig, name, facts) =>
  clipOf(rig, await rig.carried(name), { ...facts, extension: name.split('.').pop() })

/** A voice, with what it has reported so far in `events`. */
export function play(rig, clip, request = {}) {
  const events = []
  const voice = rig.engine.play({
    clip,
    gain: 1,
    loop: false,
    bus: 'bus',
    onStart: () => events.push('start'),
    onEnd: (reason) => events.push(reason),
    ...request,
  })
  return Object.assign(voice, { events })
}

/** The next `seconds` of output, from the moment at which `voice`, just played, began. */
export async function hearFromStart(rig, voice, seconds) {
  const opening = await rig.render(0.25)
  const heard = Math.round((voice.positionMs() / 1000) * RATE)
  return Float32Array.from([
    ...opening.subarray(opening.length - heard),
    ...(await rig.render(seconds - heard / RATE)),
  ])
}
