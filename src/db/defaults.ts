// What new rows start with.
import type { Playlist, Preferences, SoundPlayer } from './tables'

export const DEFAULT_ROOM_MIX = 35

export const DEFAULT_PREFERENCES: Preferences = {
  id: 'app',
  theme: 'dark',
  keepAwake: true,
  haptics: true,
  evenLoudness: true,
  masterVolume: 100,
}

export const PLAYER_DEFAULTS = {
  typeId: null,
  volume: 80,
  loop: false,
  restartOnTap: false,
  fadeInMs: 0,
  fadeOutMs: 0,
  effectId: null,
  effectMix: DEFAULT_ROOM_MIX,
} satisfies Partial<SoundPlayer>

/** What a tile gets when the app makes it a loop. */
export const LOOP_DEFAULTS = { loop: true, fadeInMs: 2000, fadeOutMs: 2000 }

export const PLAYLIST_DEFAULTS = {
  volume: 80,
  shuffle: false,
  repeat: 'all',
  crossfadeMs: 3000,
  currentTrackId: null,
  resumeAtMs: 0,
} satisfies Partial<Playlist>

/** The `sortOrder` of each built-in sound type, which outlasts a rename. */
export const BUILT_IN_TYPES = { ambient: 0, sfx: 1, music: 2 }
export type BuiltInType = keyof typeof BUILT_IN_TYPES

/** In characters as people see them. */
export const NAME_LIMITS = { board: 60, player: 40, type: 30, playlist: 60, scene: 30 }
