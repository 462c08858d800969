// When the game master was last at the table, to tell a forgotten session from a long one.
import { HOUR_MS, MINUTE_MS } from './times'

/** After a lull, it takes this much playing to show that the game itself went on. */
const GAME_GOES_ON = { plays: 3, overMs: 10 * MINUTE_MS }
/** A track that starts this soon after a touch did not follow on by itself. */
const BY_HAND_MS = 5000

let touchedAt = 0
/** An hour or more with no touch that may have been the game's end, and the plays by hand since. */
let lull: { from: number; lengthMs: number; plays: number[] } | null = null

/** The last touch of the game. Those that follow a lull, the next morning perhaps, are not of it. */
export const lastTouch = () => lull?.from ?? touchedAt

export function watchTouchesFrom(at: number) {
  touchedAt = at
  lull = null
}

/** The user touched the screen, pressed a key or used a remote. */
export function noteTouch() {
  const lengthMs = Date.now() - touchedAt
  // A longer lull is the likelier end, but only if something was played between the two.
  const isLikelier = !lull || (lull.plays.length > 0 && lengthMs > lull.lengthMs)
  if (lengthMs >= HOUR_MS && isLikelier) lull = { from: touchedAt, lengthMs, plays: [] }
  touchedAt = Math.max(touchedAt, Date.now())
}

export function notePlay(kind: 'tile' | 'track') {
  const now = Date.now()
  if (kind === 'tile') noteTouch()
  if (!lull || now - touchedAt > BY_HAND_MS) return
  const { plays } = lull
  const [first = now] = plays
  if (plays.push(now) >= GAME_GOES_ON.plays && now - first >= GAME_GOES_ON.overMs) lull = null
}

/** The last touch before an hour or more without one, unless the game has gone on since. */
export function forgottenSince(): number | null {
  noteTouch()
  return lull?.from ?? null
}
