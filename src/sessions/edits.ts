// Changes to a session once it is over, its ending included.
import { save, saveFailed } from '@/db/catalog'
import { drop, patch, type Values } from '@/db/changes'
import type { GameSession } from '@/db/tables'
import { countPlays } from './tallies'

/** Ends a session at `endedAt`, or moves its end there. Later plays are kept but do not count. */
export async function setEnd(session: GameSession, endedAt: number, values?: Values<'sessions'>) {
  const allCount = session.state === 'recording' && endedAt >= session.lastAliveAt
  const playCount = allCount
    ? session.playCount
    : await countPlays(session.id, endedAt).catch(saveFailed.emit)
  if (playCount === undefined) return false
  const lastAliveAt = Math.max(session.lastAliveAt, endedAt)
  return save([
    patch('sessions', session.id, { ...values, state: 'ended', endedAt, lastAliveAt, playCount }),
  ])
}

export const removeSession = ({ id }: GameSession) => save([drop('sessions', id)])

/** Gives a sound another name on the card, hides it with null, or restores it with undefined. */
export const nameOnCard = (sessionId: string, soundId: string, name: string | null | undefined) =>
  save(({ sessions }) => {
    const cardNames = { ...sessions.get(sessionId)?.cardNames }
    if (name === undefined) delete cardNames[soundId]
    else cardNames[soundId] = name
    return [patch('sessions', sessionId, { cardNames })]
  })
