import { openAudioPlatform } from '@/platform/audioPlatform'
import { createEngine } from './graph'
import type { SoundEngine } from './types'

let engine: SoundEngine | undefined

/** The app's one engine. */
export const soundEngine = (): SoundEngine => (engine ??= createEngine(openAudioPlatform()))
