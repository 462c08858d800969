// Streams a file on the phone. The library offers this only through a mounted <Audio>, so this
// file, and no other, uses the call beneath it. Check it whenever the pinned version changes.
import type { AudioContext, AudioTagHandle } from 'react-native-audio-api'
import type { Extent } from '@/audio/files/padding'
import type { Host, Pass } from '@/audio/platform'
import type { Clip, Seconds } from '@/audio/types'
import { plainPath } from './audioFolder'

type FileSource = NonNullable<ReturnType<AudioContext['context']['createFileSource']>>

/** The engine renders this many frames at a time, and starts a stream only between two blocks. */
const BLOCK_FRAMES = 128
/** Time for the decoder's thread to start and fill its queue. */
const SPIN_UP: Seconds = 0.025
const NEVER: Seconds = 1e7
const POLL: Seconds = 0.02
const LONGEST_SEEK: Seconds = 30

/**
 * A seek in an MP3 decodes all that comes before, and nothing says when it is done. So the stream
 * plays unheard until it moves, and is then held. Resolves to where it stands.
 */
async function seek(host: Host, source: FileSource, to: Seconds): Promise<Seconds> {
  const { context } = host
  const pause = () => new Promise<void>((wake) => host.wakeAt(context.currentTime + POLL, wake))
  const deadline = context.currentTime + LONGEST_SEEK
  source.seekToTime(to)
  source.start(0)
  while (source.currentTime < to) {
    if (context.currentTime > deadline) throw new Error('The stream never started.')
    await pause()
  }
  source.start(NEVER)
  await pause()
  return source.currentTime
}

export async function openFileStream(
  host: Host,
  { uri, clip, extent }: { uri: string; clip: Clip; extent?: Extent },
  offset: Seconds,
): Promise<Pass> {
  const phone = host.context as unknown as AudioContext
  const rate = phone.sampleRate
  const source = phone.context.createFileSource({ source: plainPath(uri), preservesPitch: true })
  if (!source) throw new Error('This build cannot read the file.')
  const handle = { getFileSourceNode: () => source } as unknown as AudioTagHandle
  const media = phone.createMediaElementSource(handle) as unknown as AudioNode
  // Makes up the part of a block by which the stream has to start early.
  const delay = host.context.createDelay((4 * BLOCK_FRAMES) / rate)
  // Shuts out the encoder's padding.
  const gate = host.gain(0).node
  media.connect(delay).connect(gate).connect(host.drain)

  const close = () => {
    // A stream that is disconnected while it plays goes straight to the speaker, and one that has
    // ended is freed only once it is paused.
    source.volume = 0
    source.pause()
    for (const node of [media, delay, gate]) node.disconnect()
  }

  let lead = extent?.lead ?? 0
  let seconds = extent?.seconds ?? (source.duration || clip.durationMs / 1000)
  try {
    // A file that cannot be read has no duration. Nor has good Vorbis, or FLAC that states none.
    if (source.duration === 0 && !['vorbis', 'flac'].includes(clip.codec))
      throw new Error('Unreadable.')
    if (offset > 0) {
      // An M4A is sought by its timestamps, which leave the lead out.
      const place = clip.codec === 'mp3' ? lead + offset : offset
      seconds -= (await seek(host, source, place)) - place
      lead = 0
    }
  } catch (error) {
    close()
    throw error
  }

  return {
    seconds,
    notice: lead + SPIN_UP,
    start(when, output) {
      const frame = Math.round((when - lead) * rate)
      const early = frame % BLOCK_FRAMES
      // Half a frame keeps each of these clear of the engine's rounding.
      delay.delayTime.value = (early + 0.5) / rate
      gate.gain.setValueAtTime(1, when - 0.5 / rate)
      gate.gain.setValueAtTime(0, Math.max(when, when + seconds - offset - 0.5 / rate))
      gate.disconnect()
      gate.connect(output)
      source.start((frame - early + 0.5) / rate)
    },
    close,
  }
}
