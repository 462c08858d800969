// Turns changes on the host into numbered states, as few as will keep clients current.
import type { MirroredBoard, StateMessage } from '../wire/protocol'

/** The first change goes out at once. Those right behind it, such as a slider's, go together. */
const LEAST_GAP_MS = 100

export function createPublisher(
  readBoard: () => MirroredBoard | null,
  broadcast: (state: StateMessage) => void,
) {
  let state: StateMessage = { v: 1, t: 'state', rev: 0, board: null }
  let text = ''
  let lastAt = -Infinity
  let due = false
  let timer: ReturnType<typeof setTimeout> | undefined

  function cancel() {
    due = false
    clearTimeout(timer)
  }

  /** Broadcasts now if anything has changed. */
  function refresh() {
    cancel()
    const board = readBoard()
    const before = text
    text = JSON.stringify(board)
    if (text === before) return state
    lastAt = performance.now()
    state = { ...state, rev: state.rev + 1, board }
    broadcast(state)
    return state
  }

  const flush = () => (due ? refresh() : state)

  function changed() {
    const waitMs = lastAt + LEAST_GAP_MS - performance.now()
    // A microtask lets the sound start first, and runs on a locked phone, where timers do not.
    if (waitMs <= 0) void Promise.resolve().then(flush)
    else if (!due) timer = setTimeout(flush, waitMs)
    due = true
  }

  return { changed, flush, refresh, cancel }
}
