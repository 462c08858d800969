// Reads sums of play events. Each sum is kept, so that a recap or a history opens in the same time
// however many plays lie behind it.
import { and, count, eq, inArray, lte, max, min } from 'drizzle-orm'
import { readRows } from '@/db/catalog'
import { inTurn, type Orm } from '@/db/connection'
import { boardTallies, playEvents, sessions, sessionTallies } from '@/db/schema/sessions'
import type { GameSession } from '@/db/tables'
import { hashOf } from '@/lib/numbers'
import { figuresOf, ranked, sum, type Counted, type Figures } from './figures'
import { forgetPlays, readPlays } from './plays'
import { recapsOf } from './select'
import { endOf } from './times'

const { sessionId, soundId, soundName, typeColor, at } = playEvents

/** Changes whenever other plays would count. */
export const stampOf = (session: GameSession) =>
  `${session.id} ${endOf(session)} ${session.playCount}`

function remembered<Sums>(
  table: typeof sessionTallies,
  key: { id: string; stamp: string },
  addUp: (orm: Orm, stale?: { stamp: string; sums: Sums }) => Promise<Sums>,
) {
  return inTurn(async (orm) => {
    const [found] = await orm.select().from(table).where(eq(table.id, key.id))
    const kept = found && { stamp: found.stamp, sums: JSON.parse(found.sums) as Sums }
    if (kept?.stamp === key.stamp) return kept.sums
    const sums = await addUp(orm, kept)
    const row = { ...key, sums: JSON.stringify(sums) }
    // A full disk, or a session deleted meanwhile, only means adding up again next time.
    await orm
      .insert(table)
      .values(row)
      .onConflictDoUpdate({ target: table.id, set: row })
      .catch(() => undefined)
    return sums
  })
}

export const countPlays = (id: string, end: number) =>
  inTurn(async (orm) =>
    sum((await readPlays(orm, id)).map(({ times }) => times.filter((each) => each <= end).length)),
  )

export const readFigures = (session: GameSession): Promise<Figures> =>
  remembered(sessionTallies, { id: session.id, stamp: stampOf(session) }, async (orm) => {
    const plays = await readPlays(orm, session.id)
    forgetPlays(session.id)
    return figuresOf(plays, session.startedAt, endOf(session))
  })

const stampOfAll = (recaps: readonly GameSession[]) =>
  `${recaps.length} ${hashOf(recaps.map(stampOf).join())}`

function readBoardSounds(boardId: string): Promise<Counted[]> {
  const recaps = recapsOf(readRows(), boardId)
  if (recaps.length === 0) return Promise.resolve([])
  const first = min(at).mapWith(Number)
  return remembered<Counted[]>(
    boardTallies,
    { id: boardId, stamp: stampOfAll(recaps) },
    async (orm, stale) => {
      // Usually sessions have only been added since, and only their plays need reading.
      const older = stale ? recaps.slice(-parseInt(stale.stamp, 10)) : []
      const known = stale?.stamp === stampOfAll(older) ? stale.sums : null
      const unread = known ? recaps.slice(0, -older.length) : recaps
      const added = await orm
        .select({ id: soundId, name: soundName, color: typeColor, count: count(), first })
        .from(sessions)
        .innerJoin(playEvents, eq(sessionId, sessions.id))
        .where(
          and(
            inArray(
              sessions.id,
              unread.map(({ id }) => id),
            ),
            lte(at, sessions.endedAt),
          ),
        )
        .groupBy(soundId, soundName, typeColor)
        .orderBy(max(at))
      return ranked([...(known ?? []), ...added])
    },
  )
}

/** Every sound of the ended sessions of one board, or of all, the most played first. */
export async function readCampaignSounds(boardId?: string): Promise<Counted[]> {
  const boardIds = boardId ? [boardId] : [...readRows().boards.keys()]
  return ranked((await Promise.all(boardIds.map(readBoardSounds))).flat())
}
