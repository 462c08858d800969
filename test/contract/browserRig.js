// The contract's rig inside a page: the real graph on an offline context, cranked by hand.
import { createEngine } from '@/audio/graph'
import { SHELF_LIMITS } from '@/audio/shelf'
import { audioDirectory } from '@/platform/audioFolder.web'
import { browserPlatform } from '@/platform/audioPlatform.web'
import { RATE } from '../sound/make'
import { rms } from '../sound/measure'
import { CASES, MODES } from './cases'
import { clipOf, play } from './checks'

const STEP_FRAMES = 1024
const LONGEST_CASE_SECONDS = 30

let underWay = 0
for (const [kind, method] of [
  [Blob, 'arrayBuffer'],
  [BaseAudioContext, 'decodeAudioData'],
  [StorageManager, 'getDirectory'],
  [FileSystemDirectoryHandle, 'getDirectoryHandle'],
  [FileSystemDirectoryHandle, 'getFileHandle'],
  [FileSystemFileHandle, 'getFile'],
]) {
  const original = kind.prototype[method]
  kind.prototype[method] = function (...args) {
    underWay++
    return original.apply(this, args).finally(() => underWay--)
  }
}

/** Lets every read and decode come to its end. */
async function settle() {
  do await scheduler.postTask(() => {})
  while (underWay > 0)
}

const connected = new Set()
const { connect, disconnect } = AudioNode.prototype
Object.assign(AudioNode.prototype, {
  connect(...args) {
    connected.add(this)
    return connect.apply(this, args)
  },
  disconnect(...args) {
    if (args.length === 0) connected.delete(this)
    return disconnect.apply(this, args)
  },
})

window.setTimeout = window.setInterval = window.requestAnimationFrame = () => 0

function openRig(limits) {
  const context = new OfflineAudioContext(2, LONGEST_CASE_SECONDS * RATE, RATE)
  const speaker = new ChannelSplitterNode(context, { numberOfOutputs: 2 })
  const ear = new AnalyserNode(context, { fftSize: STEP_FRAMES })
  speaker.connect(ear).connect(context.destination)
  Object.defineProperty(context, 'destination', { value: speaker })
  let frame = 0
  let paused = false
  const platform = {
    ...browserPlatform(context),
    suspend: async () => void (paused = true),
    resume: async () => void (paused = false),
  }

  return {
    engine: createEngine(platform, limits),
    async store(name, bytes) {
      const handle = await (await audioDirectory()).getFileHandle(name, { create: true })
      await new Blob([bytes]).stream().pipeTo(await handle.createWritable())
    },
    carried: async (name) => (await fetch(`/files/${encodeURIComponent(name)}`)).bytes(),
    async render(seconds) {
      const samples = new Float32Array(Math.ceil((seconds * RATE) / STEP_FRAMES) * STEP_FRAMES)
      await settle()
      for (let at = 0; at < samples.length && !paused; at += STEP_FRAMES) {
        const reached = context.suspend((frame + STEP_FRAMES - 0.5) / RATE)
        void (frame === 0 ? context.startRendering() : context.resume())
        await reached
        frame += STEP_FRAMES
        ear.getFloatTimeDomainData(samples.subarray(at, at + STEP_FRAMES))
        await settle()
      }
      return samples
    },
    census: async () => connected.size,
  }
}

export const runCase = (name, mode) => CASES[name](openRig(MODES[mode]))

/** Plays the end of a sample file decoded whole and streamed, and says how the two differ. */
export async function compareEnding(name, facts) {
  const heard = []
  for (const limits of [{ ...SHELF_LIMITS, waitMs: Infinity }, MODES.streamed]) {
    const rig = openRig(limits)
    const clip = await clipOf(rig, await rig.carried(name), facts)
    const voice = play(rig, clip, { offsetMs: Math.max(0, clip.durationMs - 2500), gain: 0.5 })
    const samples = await rig.render(Math.min(2.5, clip.durationMs / 1000) + 0.3)
    heard.push({ level: rms(samples), events: voice.events })
  }
  const [whole, streamed] = heard
  return {
    events: [whole.events, streamed.events],
    levelRatio: (streamed.level + 1e-5) / (whole.level + 1e-5),
  }
}
