// The browser's side of the audio graph.
import { MissingFile, SAMPLE_RATE, type AudioPlatform } from '@/audio/platform'
import { bufferReel } from '@/audio/reels'
import { storedFile } from './audioFolder.web'

export function openAudioPlatform(): AudioPlatform {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'interactive' })
  const platform: AudioPlatform = {
    context,
    copiesBuffers: false,
    suspend: () => context.suspend(),
    resume: () => context.resume(),
    createGain: (gain) =>
      new GainNode(context, { gain, channelCount: 2, channelCountMode: 'explicit' }),
    onEnded: (source, listener) => void (source.onended = listener),
    async decode(clip) {
      const file = await storedFile(clip.localUri).catch(() => Promise.reject(new MissingFile()))
      return context.decodeAudioData(await file.arrayBuffer())
    },
    openStream: async (host, clip, offset) =>
      bufferReel(host, await platform.decode(clip), offset, () => {}),
  }
  return platform
}
