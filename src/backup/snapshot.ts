// The rows that go into a backup of everything, or of one board.
import { eq, inArray } from 'drizzle-orm'
import { readRows } from '@/db/catalog'
import { inTurn } from '@/db/connection'
import { playEvents, sessions } from '@/db/schema/sessions'
import { playersOf, playlistsOf, scenesOf, tracksOf, typesOf } from '@/db/select'
import { TABLE_NAMES, type Catalog } from '@/db/tables'
import { filesWithIds } from '@/library/usage'
import type { Rows } from './manifest'

type Mirrored = Omit<Rows, 'playEvents'>

const everythingIn = (catalog: Catalog) =>
  Object.fromEntries(TABLE_NAMES.map((name) => [name, [...catalog[name].values()]])) as Mirrored

function oneBoardIn(catalog: Catalog, id: string): Mirrored {
  const players = [...playersOf(catalog, id)]
  const playlists = [...playlistsOf(catalog, id)]
  const tracks = playlists.flatMap((playlist) => tracksOf(catalog, playlist.id))
  const fileIds = new Set([...players, ...tracks].map(({ audioFileId }) => audioFileId))
  return {
    settings: [],
    audioFiles: filesWithIds(catalog, fileIds),
    boards: [...catalog.boards.values()].filter((board) => board.id === id),
    soundTypes: [...typesOf(catalog, id)],
    players,
    playlists,
    tracks,
    scenes: [...scenesOf(catalog, id)],
    sessions: [...catalog.sessions.values()].filter(({ boardId }) => boardId === id),
  }
}

/** In one turn, so that a session being recorded agrees with its plays. */
export const snapshot = (boardId?: string) =>
  inTurn(async (orm): Promise<Rows> => {
    const plays = orm.select().from(playEvents)
    if (!boardId) return { ...everythingIn(readRows()), playEvents: await plays }
    const own = orm.select({ id: sessions.id }).from(sessions).where(eq(sessions.boardId, boardId))
    const rows = oneBoardIn(readRows(), boardId)
    return { ...rows, playEvents: await plays.where(inArray(playEvents.sessionId, own)) }
  })
