// The two ways to play a file: from a decoded buffer, or as one streamed pass after another.
import type { Host, Pass, Reel } from './platform'
import type { Seconds } from './types'

export function bufferReel(
  host: Host,
  buffer: AudioBuffer,
  offset: Seconds,
  onClose: () => void,
): Reel {
  let source: AudioBufferSourceNode | undefined
  let loops = false
  return {
    seconds: buffer.length / buffer.sampleRate,
    notice: 0,
    start(when, output) {
      source = host.context.createBufferSource()
      source.buffer = buffer
      source.loop = loops
      source.connect(output)
      source.start(when, offset)
    },
    setLoop(loop) {
      loops = loop
      if (source) source.loop = loop
    },
    close() {
      if (source) host.discard(source)
      onClose()
    },
  }
}

/** A loop's next pass is opened this long before the seam. */
const OPEN_AHEAD: Seconds = 3

/** `reopen` opens the same file at its start, and `spare` takes `first` if it is never played. */
export function streamReel(
  host: Host,
  first: Pass,
  offset: Seconds,
  reopen: () => Promise<Pass>,
  spare: () => void,
): Reel {
  const { context } = host
  const { seconds, notice } = first
  let passes: { pass: Pass; from: Seconds; until: Seconds }[] = []
  let route: { output: AudioNode; onFailure: (error: unknown) => void } | undefined
  let loops = false
  let cancelNext = () => {}

  function keepOnly(wanted: (span: (typeof passes)[number]) => boolean) {
    for (const span of passes) if (!wanted(span)) span.pass.close()
    passes = passes.filter(wanted)
  }

  function planNext() {
    cancelNext()
    const seam = passes.at(-1)?.until
    if (!loops || !route || seam === undefined) return
    const { output, onFailure } = route
    let wanted = true
    const cancelWake = host.wakeAt(seam - Math.min(OPEN_AHEAD, seconds / 2), () => {
      reopen().then(
        (pass) => {
          if (!wanted) return pass.close()
          const from = Math.max(seam, context.currentTime + notice)
          pass.start(from, output, onFailure)
          passes.push({ pass, from, until: from + pass.seconds })
          keepOnly(({ until }) => until > context.currentTime)
          planNext()
        },
        (error: unknown) => wanted && onFailure(error),
      )
    })
    cancelNext = () => {
      wanted = false
      cancelWake()
    }
  }

  return {
    seconds,
    notice,
    start(when, output, onFailure) {
      route = { output, onFailure }
      first.start(when, output, onFailure)
      passes = [{ pass: first, from: when, until: when + seconds - offset }]
      planNext()
    },
    setLoop(loop) {
      loops = loop
      if (!loop) keepOnly(({ pass, from }) => pass === first || from <= context.currentTime)
      planNext()
    },
    close() {
      cancelNext()
      if (!route) spare()
      keepOnly(() => false)
    },
  }
}
