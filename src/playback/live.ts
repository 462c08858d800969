// What is sounding now. Held in memory only: after a relaunch everything is stopped.
import { create } from 'zustand'
import { createSignal } from '@/lib/signal'

export type PlayState = 'stopped' | 'playing' | 'paused'

export interface LiveTile {
  phase: 'loading' | 'playing' | 'fading'
  /** Rises with every start, so a higher one is younger. */
  serial: number
}

export interface LivePlaylist {
  playlistId: string
  trackId: string
  state: 'playing' | 'paused'
}

export interface Live {
  tiles: ReadonlyMap<string, LiveTile>
  /** The one playlist that plays, or was last paused. */
  playlist: LivePlaylist | null
  /** Everything is paused, by a call, a lost speaker or the lock screen. */
  held: boolean
  /** The board that is open, or was last. */
  boardId: string | null
}

export const useLive = create<Live>(() => ({
  tiles: new Map(),
  playlist: null,
  held: false,
  boardId: null,
}))

/** A tile that is fading out counts as stopped: its next tap plays it. */
export function tileState({ tiles, held }: Live, playerId: string): PlayState {
  const phase = tiles.get(playerId)?.phase
  if (!phase || phase === 'fading') return 'stopped'
  return held ? 'paused' : 'playing'
}

export const isSounding = ({ tiles, playlist }: Live) =>
  tiles.size > 0 || playlist?.state === 'playing'

/** A start that counts as a play. */
export interface Play {
  playerId: string | null
  playlistTrackId: string | null
  /** The tile's id, or for a track its file's: one file in two playlists is one sound. */
  soundId: string
  soundName: string
  typeName: string
  typeColor: string
}

export const playStarted = createSignal<Play>()

/** Stop all was pressed, for what sounds outside the mix. */
export const allStopped = createSignal()

/** Something the user should be told about playback, in words. */
export const playRefused = createSignal<string>()
