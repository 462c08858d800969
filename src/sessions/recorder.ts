// Stores each play of the session that is being recorded, and that the app is still alive.
import { randomUUID } from 'expo-crypto'
import { soundEngine } from '@/audio/engine'
import { readRows, save } from '@/db/catalog'
import { patch, put, statement } from '@/db/changes'
import { ROWS_A_STATEMENT } from '@/db/persist'
import { playEvents } from '@/db/schema/sessions'
import type { GameSession } from '@/db/tables'
import { inChunks } from '@/lib/lists'
import { playStarted, type Play } from '@/playback/live'
import { holdSystemSession } from '@/playback/systemSession'
import { gatherPlays } from './plays'
import { recapsOf, recordingOf } from './select'
import type { SessionDetails } from './systems'
import { lastTouch, notePlay, watchTouchesFrom } from './touch'

export const HEARTBEAT_MS = 30_000

/** Never before what is already stored, so a clock set back loses no play and no time. */
export const sessionNow = ({ lastAliveAt }: GameSession) => Math.max(Date.now(), lastAliveAt)

/** Plays that are not on disk yet. A failed write leaves them here for the next. */
let unstored: (Play & { sessionId: string; at: number })[] = []
let storing = Promise.resolve(true)

async function storeNow() {
  let taken = 0
  const stored = await save((catalog) => {
    const session = recordingOf(catalog)
    taken = unstored.length
    if (!session) return []
    const events = unstored
      .filter(({ sessionId }) => sessionId === session.id)
      .map((play, index) => ({ ...play, id: randomUUID(), sequence: session.playCount + index }))
    return [
      ...inChunks(events, ROWS_A_STATEMENT).map((rows) =>
        statement((orm) => orm.insert(playEvents).values(rows)),
      ),
      patch('sessions', session.id, {
        playCount: session.playCount + events.length,
        lastAliveAt: Math.max(sessionNow(session), events.at(-1)?.at ?? 0),
        lastTouchAt: lastTouch(),
      }),
    ]
  })
  if (stored) unstored = unstored.slice(taken)
  return stored
}

/** Resolves to whether every play so far is on disk. A burst of plays becomes one write. */
export const storePlays = () => (storing = storing.then(() => !unstored.length || storeNow()))
const storeHeartbeat = () => void (storing = storing.then(storeNow))

function recordPlay(play: Play) {
  const session = recordingOf(readRows())
  if (!session) return
  unstored.push({ ...play, sessionId: session.id, at: sessionNow(session) })
  notePlay(play.playerId ? 'tile' : 'track')
  void storePlays()
}

/** A phone stops ordinary timers when locked, and the audio clock stops during a call. */
function beatOnBothClocks(beat: () => void) {
  let cancel = () => {}
  const wait = () => {
    const timer = setTimeout(wake, HEARTBEAT_MS)
    const cancelWake = soundEngine().wakeAfter(HEARTBEAT_MS, wake)
    cancel = () => {
      clearTimeout(timer)
      cancelWake()
    }
  }
  const wake = () => {
    cancel()
    beat()
    wait()
  }
  wait()
  return () => cancel()
}

let stops: (() => void)[] = []

export function stopRecording() {
  for (const stop of stops) stop()
  stops = []
}

export function resumeRecording(session: GameSession) {
  stopRecording()
  watchTouchesFrom(session.lastTouchAt ?? session.lastAliveAt)
  stops = [
    playStarted.listen(recordPlay),
    beatOnBothClocks(() => {
      storeHeartbeat()
      gatherPlays(session.id)
    }),
    holdSystemSession('recording'),
  ]
}

/** Resolves to whether a session is now being recorded. There is never a second one. */
export async function beginSession(boardId: string, details: SessionDetails) {
  const now = new Date()
  const startedAt = now.getTime()
  const session: GameSession = {
    ...details,
    id: randomUUID(),
    boardId,
    startedAt,
    utcOffsetMinutes: -now.getTimezoneOffset(),
    endedAt: null,
    lastAliveAt: startedAt,
    lastTouchAt: startedAt,
    state: 'recording',
    playCount: 0,
    finish: (recapsOf(readRows(), boardId)[0] ?? recapsOf(readRows())[0])?.finish ?? 'dark',
    cardNames: null,
  }
  const stored = await save((catalog) => (recordingOf(catalog) ? [] : [put('sessions', [session])]))
  if (readRows().sessions.has(session.id)) resumeRecording(session)
  return stored
}
