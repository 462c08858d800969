// Turns a small file in memory into samples, to check it and to measure it.
import { decodeAudioData } from 'react-native-audio-api'

export async function decodeBytes(
  bytes: Uint8Array<ArrayBuffer>,
  _codec: string,
): Promise<Float32Array[]> {
  const sound = await decodeAudioData(bytes.buffer)
  return Array.from({ length: sound.numberOfChannels }, (_, index) => sound.getChannelData(index))
}

/** The codecs that are accepted on other platforms but not here, each with its name. */
export const UNPLAYABLE: Record<string, string> = {}

/**
 * The codecs whose first moments are decoded before a file is accepted. AAC is not among them,
 * because its excerpts are raw AAC, which is no proof of how the phone reads an M4A file.
 */
export const TRIED_FIRST = ['mp3', 'vorbis', 'opus', 'flac']
