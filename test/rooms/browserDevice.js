// Runs in the page. The engine gets an offline context that is moved on by hand, so that a busy
// machine changes nothing.
import { audioDirectory } from '@/platform/audioFolder.web'
import { RATE } from '../sound/make'
import { runCase } from './rig'

const BLOCK = 128
/** The page hears of audio events between two steps. */
const STEP_FRAMES = 512
const LONGEST_SECONDS = 20

const TAP = `registerProcessor('tap', class extends AudioWorkletProcessor {
  process([input]) {
    this.port.postMessage([0, 1].map((ear) => Array.from(input[ear] ?? new Float32Array(128))))
    return true
  }
})`

/** Counts the reads and decodes under way, so that no time passes while the engine waits for one. */
function watchLoading() {
  const underWay = new Set()
  const slow = [
    [BaseAudioContext.prototype, 'decodeAudioData'],
    [Blob.prototype, 'arrayBuffer'],
  ]
  for (const [owner, name] of slow) {
    const original = owner[name]
    owner[name] = function (...args) {
      const work = original.apply(this, args)
      const done = work.catch(() => {}).then(() => underWay.delete(done))
      underWay.add(done)
      return work
    }
  }
  return async () => {
    do {
      await Promise.all(underWay)
      await scheduler.postTask(() => {}, { priority: 'background' })
    } while (underWay.size > 0)
  }
}

window.runRoomCase = async (name) => {
  const context = new OfflineAudioContext(2, LONGEST_SECONDS * RATE, RATE)
  const [suspend, resume] = [context.suspend.bind(context), context.resume.bind(context)]
  await context.audioWorklet.addModule(
    URL.createObjectURL(new Blob([TAP], { type: 'text/javascript' })),
  )
  const tap = new AudioWorkletNode(context, 'tap', {
    channelCount: 2,
    channelCountMode: 'explicit',
  })
  tap.connect(context.destination)
  const blocks = []
  let onBlock = () => {}
  tap.port.onmessage = ({ data }) => onBlock(blocks.push(data))

  const stopped = suspend(0)
  void context.startRendering()
  await stopped
  Object.defineProperties(context, { state: { value: 'running' }, destination: { value: tap } })
  window.AudioContext = function () {
    return context
  }
  const loaded = watchLoading()
  let frame = 0

  async function render(seconds) {
    const count = Math.ceil((seconds * RATE) / BLOCK - 1e-6)
    for (const end = frame + count * BLOCK; frame < end;) {
      await loaded()
      frame = Math.min(end, frame + STEP_FRAMES)
      await Promise.all([suspend((frame - 0.5) / RATE), resume()])
    }
    while (blocks.length < count) await new Promise((arrived) => (onBlock = arrived))
    await loaded()
    const taken = blocks.splice(0, count)
    const [left, right] = [0, 1].map((ear) => Float32Array.from(taken.flatMap((each) => each[ear])))
    return { left, right }
  }

  async function store(fileName, bytes) {
    const handle = await (await audioDirectory()).getFileHandle(fileName, { create: true })
    await new Blob([bytes]).stream().pipeTo(await handle.createWritable())
  }

  return runCase(name, { render, store, wait: (work) => work })
}
