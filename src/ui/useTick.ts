import { startTransition, useEffect, useState } from 'react'

/** What `read` returns, read again every `ms` while `running`. For clocks on screen only. */
export function useTick<Value>(read: () => Value, ms: number, running = true): Value {
  const [, setTicks] = useState(0)
  useEffect(
    () =>
      running ? onBeat(ms, () => startTransition(() => setTicks((ticks) => ticks + 1))) : undefined,
    [ms, running],
  )
  return read()
}

const beats = new Map<
  number,
  { timer: ReturnType<typeof setInterval>; listeners: Set<() => void> }
>()

/** Clocks of one period share a timer, so that 32 tiles cost one frame a second and not 32. */
function onBeat(ms: number, listener: () => void) {
  const listeners = beats.get(ms)?.listeners ?? new Set()
  if (!beats.has(ms)) {
    beats.set(ms, { listeners, timer: setInterval(() => listeners.forEach((tick) => tick()), ms) })
  }
  listeners.add(listener)
  return () => {
    listeners.delete(listener)
    if (listeners.size > 0) return
    clearInterval(beats.get(ms)?.timer)
    beats.delete(ms)
  }
}
