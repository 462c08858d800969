import { readRows, useCatalog } from '@/db/catalog'
import { lastUsedBoard } from '@/db/select'
import { useLive } from '@/playback/live'
import { send } from '@/playback/send'
import { noteTouch } from '@/sessions/touch'
import type { Stage } from './host'
import { isWithinReach, mirrorOf } from './mirror'

/** After a launch no board has been open yet, so the one last used stands in. */
function recallLastBoard() {
  if (useLive.getState().boardId !== null) return
  const last = lastUsedBoard(readRows())
  if (last) useLive.setState({ boardId: last.id })
}

/** The board that this device has open, or last had open. */
export const ownStage: Stage = {
  read: () => mirrorOf(readRows(), useLive.getState()),
  watch(changed) {
    recallLastBoard()
    const subscriptions = [useCatalog.subscribe(changed), useLive.subscribe(changed)]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  },
  apply(command) {
    noteTouch()
    if (isWithinReach(command, readRows(), useLive.getState())) send(command)
  },
}
