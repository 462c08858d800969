// The phone's side of the audio graph, on react-native-audio-api.
import { File } from 'expo-file-system'
import { AudioContext, GainNode as PhoneGain } from 'react-native-audio-api'
import type { AudioScheduledSourceNode as PhoneSource } from 'react-native-audio-api'
import { MissingFile, SAMPLE_RATE, type AudioPlatform } from '@/audio/platform'
import { bufferReel } from '@/audio/reels'
import { storedUri } from './audioFolder'

export function openAudioPlatform(): AudioPlatform {
  const phone = new AudioContext({ sampleRate: SAMPLE_RATE })
  const context = phone as unknown as BaseAudioContext
  const platform: AudioPlatform = {
    context,
    copiesBuffers: true,
    suspend: () => phone.suspend(),
    resume: () => phone.resume(),
    // In any other mode a gain works in its input's buffer, and corrupts a signal that is split.
    createGain: (gain) =>
      new PhoneGain(phone, {
        gain,
        channelCount: 2,
        channelCountMode: 'explicit',
      }) as unknown as GainNode,
    onEnded: (source, listener) => void ((source as unknown as PhoneSource).onEnded = listener),
    async decode(clip) {
      const uri = storedUri(clip.localUri)
      if (!new File(uri).exists) throw new MissingFile()
      return (await phone.decodeAudioData(uri)) as unknown as AudioBuffer
    },
    openStream: async (host, clip, offset) =>
      bufferReel(host, await platform.decode(clip), offset, () => {}),
  }
  return platform
}
