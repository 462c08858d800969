// What a tile, the dock, a remote client, a key or the lock screen can ask for.
import type { PlayState } from './live'

export type PlaylistAction = 'play' | 'pause' | 'next' | 'previous'

export type Command =
  /** On a tile that is playing this does nothing, unless it is set to restart on tap. */
  | { t: 'play'; playerId: string }
  /** Without a player: Stop all. */
  | { t: 'stop'; playerId?: string }
  | { t: 'volume'; playerId: string; value: number }
  /** Without a player: the room of the board that is open, or was last. */
  | { t: 'effect'; effectId: string | null; mix: number; playerId?: string }
  /** Without a playlist: the one that plays, or was last paused. */
  | { t: 'playlist'; action: PlaylistAction; playlistId?: string }
  /** `position` is an index into the whole board. */
  | { t: 'reorder'; playerId: string; position: number }

/** What a tap on a tile asks for. */
export const tapMeans = (state: PlayState, restartOnTap: boolean) =>
  state === 'stopped' || restartOnTap ? 'play' : 'stop'

export type Send = (command: Command) => void
