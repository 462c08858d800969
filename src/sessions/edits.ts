// Changes to a session once it is over, its ending included.
import { readRows, save, saveFailed } from '@/db/catalog'
import { drop, patch, type Values } from '@/db/changes'
import type { GameSession } from '@/db/tables'
import { countPlays, readCampaignSounds, readFigures } from './tallies'

/** Adds up ahead of the screens that will ask. They report a failure if it happens again. */
function addUpAhead({ id, boardId }: GameSession) {
  const session = readRows().sessions.get(id)
  if (session) readFigures(session).catch(() => undefined)
  readCampaignSounds(boardId).catch(() => undefined)
}

/** Ends a session at `endedAt`, or moves its end there. Later plays are kept but do not count. */
export async function setEnd(session: GameSession, endedAt: number, values?: Values<'sessions'>) {
  const playCount = await countPlays(session.id, endedAt).catch(saveFailed.emit)
  if (playCount === undefined) return false
  const lastAliveAt = Math.max(session.lastAliveAt, endedAt)
  const stored = await save([
    patch('sessions', session.id, { ...values, state: 'ended', endedAt, lastAliveAt, playCount }),
  ])
  if (stored) addUpAhead(session)
  return stored
}

export async function removeSession(session: GameSession) {
  const stored = await save([drop('sessions', session.id)])
  if (stored) addUpAhead(session)
  return stored
}

/** Gives a sound another name on the card, hides it with null, or restores it with undefined. */
export const nameOnCard = (sessionId: string, soundId: string, name: string | null | undefined) =>
  save(({ sessions }) => {
    const cardNames = { ...sessions.get(sessionId)?.cardNames }
    if (name === undefined) delete cardNames[soundId]
    else cardNames[soundId] = name
    return [patch('sessions', sessionId, { cardNames })]
  })
