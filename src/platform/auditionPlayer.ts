// An expo-audio player that leaves the live mix alone.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { Platform } from 'react-native'

const BEYOND_THE_SYSTEM = Platform.select({
  ios: ['vorbis', 'opus', 'adpcm'],
  default: ['adpcm', 'alac'],
})

export const systemPlays = (codec: string) => !BEYOND_THE_SYSTEM.includes(codec)

export async function openAuditionPlayer(uri: string) {
  // On Android it would take audio focus from the graph. On iOS the mode is the graph's to set.
  if (Platform.OS === 'android') await setAudioModeAsync({ interruptionMode: 'mixWithOthers' })
  // Otherwise a pause would deactivate the iOS audio session that the graph shares.
  return createAudioPlayer({ uri }, { keepAudioSessionActive: true, updateInterval: 100 })
}
