import { useEffect, useState } from 'react'

/** What `read` returns, read again every `ms` while `running`. For clocks on screen only. */
export function useTick<Value>(read: () => Value, ms: number, running = true): Value {
  const [, setTicks] = useState(0)
  useEffect(() => {
    if (!running) return
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), ms)
    return () => clearInterval(timer)
  }, [ms, running])
  return read()
}
