// The browser's side of the audio graph. A media element cannot start on a given sample, so long
// files are decoded in pieces.
import type { Cutter } from '@/audio/files/marks'
import { MissingFile, SAMPLE_RATE, type AudioPlatform } from '@/audio/platform'
import { bufferReel } from '@/audio/reels'
import type { Clip } from '@/audio/types'
import { cutterFor } from '@/audio/files/cutters'
import { trimmed } from '@/audio/files/padding'
import { openPieces } from '@/audio/files/piecePass'
import { storedFile } from './audioFolder.web'
import { floatWav } from '@/audio/files/floatWav'
import { bytesOf } from './blobBytes.web'

/** How many long files keep the map of their frames. */
const KEPT_CUTTERS = 16

function rethrow(error: Error): never {
  throw error.name === 'NotFoundError' ? new MissingFile() : error
}

const openFile = ({ localUri }: Clip) => storedFile(localUri).catch(rethrow)

/** Browsers do not read ADPCM. It is unpacked here, and they resample the result. */
async function decodeAdpcm(context: BaseAudioContext, bytes: Uint8Array<ArrayBuffer>) {
  const { default: decodeWav } = await import('@audio/decode-wav')
  const { channelData, sampleRate } = decodeWav(bytes)
  return context.decodeAudioData(floatWav(channelData, sampleRate).buffer)
}

/** `context` is an offline one in the contract suite. */
export function browserPlatform(
  context: BaseAudioContext,
): Omit<AudioPlatform, 'suspend' | 'resume'> {
  const cutters = new Map<string, Cutter | undefined>()

  const decodeBytes = ({ codec }: Clip, bytes: Uint8Array<ArrayBuffer>) =>
    codec === 'adpcm' ? decodeAdpcm(context, bytes) : context.decodeAudioData(bytes.buffer)

  async function decode(clip: Clip) {
    const file = await openFile(clip)
    // Browsers differ in how much of an encoder's padding they drop, but a piece says where it lies.
    const cutter = ['aac', 'mp3'].includes(clip.codec) && (await cutterFor(bytesOf(file), clip))
    if (!cutter) return decodeBytes(clip, new Uint8Array(await file.arrayBuffer()))
    const { seconds } = cutter
    const { bytes, end } = await cutter.cut(0, seconds)
    const buffer = await decodeBytes(clip, bytes)
    return trimmed(context, buffer, { lead: Math.max(0, buffer.duration - end), seconds })
  }

  async function cutterOf(clip: Clip) {
    const file = await openFile(clip)
    const key = `${file.name} ${file.lastModified}`
    const cutter = cutters.get(key) ?? (await cutterFor(bytesOf(file), clip))
    cutters.delete(key)
    cutters.set(key, cutter)
    if (cutters.size > KEPT_CUTTERS) cutters.delete(cutters.keys().next().value!)
    return cutter
  }

  return {
    context,
    copiesBuffers: false,
    idleStreamsCost: false,
    createGain: (gain) =>
      new GainNode(context, { gain, channelCount: 2, channelCountMode: 'explicit' }),
    onEnded: (source, listener) => void (source.onended = listener),
    decode,
    async openStream(host, clip, offset) {
      const cutter = await cutterOf(clip)
      if (!cutter) return bufferReel(host, await decode(clip), offset, () => {})
      // The file may go while its stream is open.
      const cut: Cutter['cut'] = (from, to) => cutter.cut(from, to).catch(rethrow)
      return openPieces(host, { ...cutter, cut }, (bytes) => decodeBytes(clip, bytes), offset)
    },
  }
}

export function openAudioPlatform(): AudioPlatform {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'interactive' })
  let wanted = true
  // A page may make sound only after it has been touched, and a remote's tap is no touch.
  for (const gesture of ['pointerdown', 'pointerup', 'keydown']) {
    const unlock = () => void (wanted && context.state !== 'running' && context.resume())
    window.addEventListener(gesture, unlock, { capture: true, passive: true })
  }
  return {
    ...browserPlatform(context),
    suspend() {
      wanted = false
      return context.suspend()
    },
    resume() {
      wanted = true
      return context.resume()
    },
  }
}
