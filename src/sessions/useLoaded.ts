import { useEffect, useState } from 'react'
import { useLatest } from '@/ui/useLatest'

interface Outcome<Value> {
  key?: string
  value?: Value
  error?: unknown
}

/** What `load` gives, loaded again when `key` changes. The last value stays until the next comes. */
export function useLoaded<Value>(key: string, load: () => Promise<Value>) {
  const [outcome, setOutcome] = useState<Outcome<Value>>({})
  const [tries, setTries] = useState(0)
  const latestLoad = useLatest(load)

  useEffect(() => {
    let wanted = true
    latestLoad().then(
      (value) => wanted && setOutcome({ key, value }),
      (error: unknown) => wanted && setOutcome({ error }),
    )
    return () => void (wanted = false)
  }, [key, tries, latestLoad])

  return { ...outcome, ready: outcome.key === key, retry: () => setTries(tries + 1) }
}
