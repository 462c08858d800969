// Views of the stored sessions, safe to call in a `useCatalog` selector.
import { grouped } from '@/db/select'
import type { Catalog, GameSession } from '@/db/tables'

const newestFirst = (session: GameSession) => -session.startedAt
const inState = grouped('sessions', ({ state }) => state, newestFirst)
const onBoard = grouped('sessions', ({ state, boardId }) => `${state} ${boardId}`, newestFirst)

/** The one session that is being recorded, if any. */
export const recordingOf = (catalog: Catalog): GameSession | undefined =>
  inState(catalog, 'recording')[0]

/** The ended sessions of one board, or of all, newest first. */
export const recapsOf = (catalog: Catalog, boardId?: string) =>
  boardId ? onBoard(catalog, `ended ${boardId}`) : inState(catalog, 'ended')
