import { useCatalog } from '@/db/catalog'
import { useLive } from '@/playback/live'
import { followRooms, prepareTileRooms } from './placement'

function follow() {
  followRooms()
  prepareTileRooms()
}

/** Runs once, after the catalog has opened. No room loads until a board is open. */
export function startEffects() {
  useCatalog.subscribe(({ boards, players }, before) => {
    if (boards !== before.boards || players !== before.players) follow()
  })
  useLive.subscribe(({ boardId }, before) => {
    if (boardId !== before.boardId) follow()
  })
}
