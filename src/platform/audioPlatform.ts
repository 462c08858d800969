// The phone's side of the audio graph, on react-native-audio-api.
import { File } from 'expo-file-system'
import { AudioContext, GainNode as PhoneGain } from 'react-native-audio-api'
import type { AudioScheduledSourceNode as PhoneSource } from 'react-native-audio-api'
import { decodedM4aExtent, mp3Extent, trimmed, type Extent } from '@/audio/files/padding'
import { MissingFile, SAMPLE_RATE, type AudioPlatform } from '@/audio/platform'
import type { Clip } from '@/audio/types'
import { storedUri } from './audioFolder'
import { openFileStream } from './audioStream'
import { bytesAt } from './fileBytes'

function uriOf({ localUri }: Clip) {
  const uri = storedUri(localUri)
  if (!new File(uri).exists) throw new MissingFile()
  return uri
}

/** The phone's decoders leave in all of an MP3's padding, and what follows the sound in an M4A. */
async function extentOf(uri: string, clip: Clip): Promise<Extent | undefined> {
  if (clip.codec === 'mp3') return mp3Extent(bytesAt(uri), clip)
  if (clip.codec === 'aac') return decodedM4aExtent(bytesAt(uri), clip)
}

export function openAudioPlatform(): AudioPlatform {
  const phone = new AudioContext({ sampleRate: SAMPLE_RATE })
  // The library follows the Web Audio API under types of its own.
  const context = phone as unknown as BaseAudioContext
  let lastSwitch = Promise.resolve()
  // The library suspends and resumes on a pool of threads, where a later call could finish first.
  const inTurn = (change: () => Promise<void>) => (lastSwitch = lastSwitch.then(change, change))
  return {
    context,
    copiesBuffers: true,
    idleStreamsCost: true,
    suspend: () => inTurn(() => phone.suspend()),
    resume: () => inTurn(() => phone.resume()),
    createGain(gain) {
      // In any other mode a gain works in its input's buffer, and corrupts a signal that is split.
      const node = new PhoneGain(phone, { gain, channelCount: 2, channelCountMode: 'explicit' })
      return node as unknown as GainNode
    },
    onEnded: (source, listener) => void ((source as unknown as PhoneSource).onEnded = listener),
    async decode(clip) {
      const uri = uriOf(clip)
      const [decoded, extent] = await Promise.all([phone.decodeAudioData(uri), extentOf(uri, clip)])
      const buffer = decoded as unknown as AudioBuffer
      return extent ? trimmed(context, buffer, extent) : buffer
    },
    async openStream(host, clip, offset) {
      const uri = uriOf(clip)
      return openFileStream(host, { uri, clip, extent: await extentOf(uri, clip) }, offset)
    },
  }
}
