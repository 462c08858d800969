// The library by itself, with none of the app's care around it.
import { AudioContext, decodeAudioData } from 'react-native-audio-api'

const context = new AudioContext({ sampleRate: 44100 })
void context.resume()

export const decode = (path) => decodeAudioData(`file://${encodeURI(path)}`, context.sampleRate)

export function stream(path, fromSeconds = 0) {
  const source = context.context.createFileSource({ source: path })
  source.seekToTime(fromSeconds)
  source.start(0)
  return source
}
