// When the game master was last at the table, to tell a forgotten session from a long one.
import { HOUR_MS, MINUTE_MS } from './times'

/** Finding End Session takes touches too, so a lull is remembered for this long after it. */
const WAY_TO_END_MS = 10 * MINUTE_MS

let touchedAt = 0
let lull = { from: 0, until: 0 }

export const lastTouch = () => touchedAt

/** The game was going on at `at`, so no lull before it matters. */
export function watchTouchesFrom(at: number) {
  touchedAt = at
  lull = { from: 0, until: 0 }
}

/** The user touched the screen, pressed a key or used a remote. */
export function noteTouch() {
  const now = Date.now()
  if (now - touchedAt >= HOUR_MS) lull = { from: touchedAt, until: now }
  touchedAt = Math.max(touchedAt, now)
}

/** The last touch before an hour or more without one, if play has not gone on since. */
export function forgottenSince(): number | null {
  noteTouch()
  return Date.now() - lull.until < WAY_TO_END_MS ? lull.from : null
}
