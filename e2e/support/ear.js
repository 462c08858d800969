// Records what a page sends to its speakers, without the app knowing.

/** Runs in the page before the app: whatever reaches a live destination also feeds a recorder. */
export function attachEar() {
  const RECORDER = `registerProcessor('ear', class extends AudioWorkletProcessor {
    chunk = new Float32Array(1024)
    filled = 0
    process([[left]]) {
      if (left) this.chunk.set(left, this.filled)
      this.filled += 128
      if (this.filled === this.chunk.length) {
        this.port.postMessage(this.chunk)
        this.chunk.fill(0)
        this.filled = 0
      }
      return true
    }
  })`
  const ear = (window.ear = { chunks: null, rate: 44100, ready: false })
  const { connect } = AudioNode.prototype
  const inlets = new WeakMap()

  async function startRecorder(context, inlet) {
    const url = URL.createObjectURL(new Blob([RECORDER], { type: 'text/javascript' }))
    await context.audioWorklet.addModule(url)
    const recorder = new AudioWorkletNode(context, 'ear')
    recorder.port.onmessage = ({ data }) => ear.chunks?.push(data)
    connect.call(inlet, recorder)
    connect.call(recorder, context.destination)
    Object.assign(ear, { context, rate: context.sampleRate, ready: true })
  }

  AudioNode.prototype.connect = function (target, ...rest) {
    const { context } = this
    if (target === context.destination && context instanceof AudioContext) {
      if (!inlets.has(context)) {
        inlets.set(context, new GainNode(context))
        startRecorder(context, inlets.get(context))
      }
      connect.call(this, inlets.get(context))
    }
    return connect.call(this, target, ...rest)
  }
}

/**
 * The left channel from just before `during` runs until `seconds` after it has, counted on the
 * audio clock so that a busy machine changes nothing.
 */
export async function listen(page, seconds, during) {
  await page.waitForFunction(() => window.ear.ready)
  await page.evaluate(() => void (window.ear.chunks = []))
  await during?.()
  const encoded = await page.evaluate(async (wanted) => {
    const { ear } = window
    const enough = ear.chunks.length + (wanted * ear.rate) / 1024
    while (ear.chunks.length < enough) await new Promise((next) => setTimeout(next, 20))
    const reader = new FileReader()
    reader.readAsDataURL(new Blob(ear.chunks))
    ear.chunks = null
    await new Promise((done) => (reader.onload = done))
    return reader.result.split(',')[1]
  }, seconds)
  return new Float32Array(Uint8Array.from(Buffer.from(encoded, 'base64')).buffer)
}
