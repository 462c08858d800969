const RATE = 48000

let context: OfflineAudioContext | undefined

export async function decodeBytes(
  bytes: Uint8Array<ArrayBuffer>,
  codec: string,
): Promise<Float32Array[]> {
  if (codec === 'adpcm') {
    const { default: decodeWav } = await import('@audio/decode-wav')
    return (await decodeWav(bytes)).channelData
  }
  context ??= new OfflineAudioContext(1, 1, RATE)
  const sound = await context.decodeAudioData(bytes.buffer)
  return Array.from({ length: sound.numberOfChannels }, (_, index) => sound.getChannelData(index))
}

export const UNPLAYABLE: Record<string, string> = { alac: 'Apple Lossless (ALAC)' }

export const TRIED_FIRST = ['mp3', 'vorbis', 'opus', 'flac', 'aac']
