// The local network, watched only while a screen shows something of it.
import { create } from 'zustand'
import { watchSurroundings } from '@/platform/discovery'
import type { Surroundings } from '@/platform/lanTypes'

/** `known` is false until the first report. */
export const useSurroundings = create<Surroundings & { known: boolean }>(() => ({
  known: false,
  deviceName: '',
  address: null,
  denied: false,
  hosts: [],
}))

let watchers = 0
let stopWatching: (() => void) | undefined

/** An effect: it returns the function that ends it. */
export function keepSurroundingsFresh(): () => void {
  if (watchers++ === 0) {
    stopWatching = watchSurroundings((seen) => useSurroundings.setState({ ...seen, known: true }))
  }
  return () => {
    if (--watchers === 0) stopWatching?.()
  }
}
