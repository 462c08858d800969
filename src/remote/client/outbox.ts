// A client's commands on their way out: a slider's are merged, and none overtakes another.
import type { Command, Send } from '@/playback/commands'

const SLIDER_GAP_MS = 50

/** Equal for two commands of which only the later matters, and null for all others. */
export const sliderKey = (command: Command) =>
  command.t === 'volume' || command.t === 'effect' ? `${command.t} ${command.playerId}` : null

export function createOutbox(transmit: Send) {
  const waiting = new Map<string, Command>()
  let gap: ReturnType<typeof setTimeout> | undefined

  function clear() {
    clearTimeout(gap)
    gap = undefined
    waiting.clear()
  }

  function flush() {
    const commands = [...waiting.values()]
    clear()
    if (commands.length > 0) gap = setTimeout(flush, SLIDER_GAP_MS)
    commands.forEach(transmit)
  }

  function add(command: Command) {
    const key = sliderKey(command)
    if (key !== null) waiting.set(key, command)
    if (key === null || gap === undefined) flush()
    if (key === null) transmit(command)
  }

  return { add, clear }
}
