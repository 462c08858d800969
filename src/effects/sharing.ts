// The three-room rule: each room costs a convolver, and a phone can run only so many.
import { MOST_ROOMS, type RoomChoice } from '@/audio/types'

type Room = RoomChoice | null

/** A tile or playlist that is sounding. */
interface Claim {
  /** Its own room, or else its board's. */
  wanted: Room
  /** Its board's room. */
  board: Room
  /** The room it is in now. */
  held: Room
}

/**
 * The room that each claim gets. The open board's always sounds; then come sounds already in the
 * room they want, then the rest, oldest first. One that would need a further room takes its board's,
 * or the open board's if its own board's is not sounding.
 */
export function shareRooms(open: Room, claims: readonly Claim[]) {
  const sounding = new Set(open ? [open.effectId] : [])
  const settled = claims.filter(({ wanted, held }) => wanted?.effectId === held?.effectId)
  for (const { wanted } of [...settled, ...claims]) {
    if (wanted && sounding.size < MOST_ROOMS) sounding.add(wanted.effectId)
  }
  const possible = (room: Room) => room === null || sounding.has(room.effectId)
  return claims.map(({ wanted, board }) =>
    possible(wanted) ? wanted : possible(board) ? board : open,
  )
}
