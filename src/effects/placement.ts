import type { Playlist, SoundPlayer } from '@/db/tables'

// TODO(EFFECTS)
/** Puts the bus of a tile or playlist in its room, just before it sounds. */
export function placeInRoom(_owner: SoundPlayer | Playlist) {}
