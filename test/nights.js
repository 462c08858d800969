// Recorded sessions for a world (see world.js).
import { randomUUID } from 'node:crypto'
import { TYPE_COLORS } from '../src/lib/colors'
import { seededRandom } from '../src/lib/numbers'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
/** 19:30 on Friday 1 January 2021, in UTC. */
export const EVENING = Date.UTC(2021, 0, 1, 19, 30)

const { Green, Orange, Violet, ...FURTHER } = TYPE_COLORS
const BUILT_IN = { SFX: Orange, Ambient: Green, Music: Violet }

export const USUAL_SOUNDS = [
  ['Sword clash', 'SFX', 31],
  ['Tavern crowd', 'Ambient', 18],
  ['Thunder', 'SFX', 12],
  ['Battle drums', 'Music', 11],
  ['Door creak', 'SFX', 9],
  ['Rain on canvas', 'Ambient', 8],
  ['Lute song', 'Music', 7],
  ['Wolves', 'SFX', 6],
]

/**
 * Adds a session whose `sounds` are [name, type, plays]. The plays gather in a few bursts, as a
 * game's do, and `seed` decides where.
 */
export function addNight(world, board, options = {}) {
  const { sounds = USUAL_SOUNDS, lengthMs = 252 * MINUTE, seed = 1, ...values } = options
  const { startedAt = EVENING + seed * 7 * 24 * HOUR, state = 'ended' } = values
  const random = seededRandom(seed)
  const bursts = [0.12 + random() * 0.3, 0.55 + random() * 0.35, random()]
  const moment = () => {
    const burst = bursts[Math.floor(random() ** 1.4 * 4)]
    const share = burst === undefined ? random() : burst + (random() - random()) * 0.13
    return startedAt + Math.floor(((share + 1) % 1) * lengthMs)
  }
  const plays = sounds
    .flatMap(([name, type, count], index) => {
      const color = BUILT_IN[type] ?? Object.values(FURTHER)[(index * 2) % 9]
      return Array.from({ length: count }, () => ({ name, type, color, at: moment() }))
    })
    .sort((a, b) => a.at - b.at)

  const session = world.insert('sessions', {
    boardId: board.id,
    system: 'dnd',
    startedAt,
    utcOffsetMinutes: 0,
    endedAt: state === 'ended' ? startedAt + lengthMs : null,
    lastAliveAt: startedAt + lengthMs,
    state,
    playCount: plays.length,
    finish: 'dark',
    ...values,
  })
  const add = world.database.prepare(
    `INSERT INTO play_events (id, sessionId, sequence, soundId, soundName, typeName, typeColor, at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
  )
  world.database.transaction(() =>
    plays.forEach(({ name, type, color, at }, sequence) =>
      add.run(randomUUID(), session.id, sequence, `id of ${name}`, name, type, color, at),
    ),
  )()
  return session
}
