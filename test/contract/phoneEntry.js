// What the contract loads into the phone's engine.
import { createEngine } from '@/audio/graph'
import { openAudioPlatform } from '@/platform/audioPlatform'

export const openEngine = (limits) => createEngine(openAudioPlatform(), limits)
