// Streams a file by decoding a few seconds at a time and laying the pieces end to end.
import type { Host, Pass } from '../platform'
import type { Seconds } from '../types'
import type { Cutter } from './marks'

/** The first piece is short, so that the sound starts soon. */
const FIRST_PIECE: Seconds = 1.5
const PIECE: Seconds = 4
/** JavaScript may stall this long before a gap is heard. */
const DECODE_AHEAD: Seconds = 3
/** Resampled pieces can be a fraction of a sample apart, so neighbours crossfade. */
const JOIN: Seconds = 0.02
/** A resampler needs some sound beyond what is used. */
const SPARE: Seconds = 0.01
const NOTICE: Seconds = 0.012

function rampEnds(buffer: AudioBuffer, from: number, frames: number, rising: boolean) {
  for (let channel = 0; channel < buffer.numberOfChannels; channel++) {
    const samples = buffer.getChannelData(channel).subarray(Math.max(0, from), from + frames)
    samples.forEach((value, at) => (samples[at] = (value * (rising ? at : frames - at)) / frames))
  }
}

export async function openPieces(
  host: Host,
  cutter: Cutter,
  decode: (bytes: Uint8Array<ArrayBuffer>) => Promise<AudioBuffer>,
  offset: Seconds,
): Promise<Pass> {
  const { context } = host
  const rate = context.sampleRate
  const frameOf = (time: Seconds) => Math.round(time * rate)
  const [begin, total, join] = [frameOf(offset), frameOf(cutter.seconds), frameOf(JOIN)]
  const sources = new Set<AudioBufferSourceNode>()
  let cancelNext = () => {}
  let closed = false

  /** Positions are in frames of the whole file. */
  async function load(from: number, length: Seconds) {
    const wanted = from + frameOf(length)
    const next = total - wanted < rate / 2 ? total : wanted
    const to = next < total ? next + join : total
    const piece = await cutter.cut(from / rate, to / rate + SPARE)
    const buffer = await decode(piece.bytes)
    const base = frameOf(piece.end) - buffer.length
    if (from > begin) rampEnds(buffer, from - base, join, true)
    if (next < total) rampEnds(buffer, next - base, join, false)
    return { buffer, base, from, to, next }
  }

  const first = begin < total ? [await load(begin, FIRST_PIECE)] : []

  return {
    seconds: total / rate,
    notice: NOTICE,
    start(when, output, onFailure) {
      const origin = frameOf(when) - begin

      function lay({ buffer, base, from, to, next }: Awaited<ReturnType<typeof load>>) {
        if (closed) return
        // A piece that comes late loses its start, so that the end stays where it was promised.
        const entry = Math.max(from, base, frameOf(context.currentTime) - origin)
        if (entry < to) {
          const source = context.createBufferSource()
          source.buffer = buffer
          source.connect(output)
          source.onended = () => {
            source.disconnect()
            sources.delete(source)
          }
          source.start((origin + entry) / rate, (entry - base) / rate, (to - entry) / rate)
          sources.add(source)
        }
        if (next >= total) return
        cancelNext = host.wakeAt((origin + next) / rate - DECODE_AHEAD, () => {
          load(next, PIECE).then(lay).catch(onFailure)
        })
      }
      first.splice(0).forEach(lay)
    },
    close() {
      closed = true
      cancelNext()
      for (const source of sources) {
        source.stop()
        source.disconnect()
      }
      sources.clear()
    },
  }
}
