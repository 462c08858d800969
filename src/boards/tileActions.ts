// What can be done to one tile or to many.
import { readRows, save } from '@/db/catalog'
import { drop, inOrder } from '@/db/changes'
import { playersOf } from '@/db/select'
import type { SoundPlayer } from '@/db/tables'
import { countText } from '@/lib/wording'
import { filesFreedBy, freedText, releaseFiles } from '@/library/release'
import { confirmLoss } from '@/ui/ask'
import { movedAmong } from './filter'

export const moveVisibleTile = (
  boardId: string,
  visible: readonly string[],
  id: string,
  to: number,
) =>
  save((catalog) => [inOrder('players', movedAmong(playersOf(catalog, boardId), visible, id, to))])

/** Asks first. `leave` runs once the user has agreed. */
export async function deleteTiles(players: readonly SoundPlayer[], leave: () => void) {
  const playerIds = players.map(({ id }) => id)
  const files = filesFreedBy(readRows(), { playerIds })
  const what = players.length === 1 ? `“${players[0]?.name}”` : countText(players.length, 'player')
  const message = freedText(files) || 'The audio stays in your Library.'
  if (!(await confirmLoss(`Delete ${what}?`, message))) return
  leave()
  if (await save([drop('players', playerIds)])) await releaseFiles(files.map(({ id }) => id))
}
