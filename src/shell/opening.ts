// Opens the user's data and the fonts. Launch waits for them, so they begin before any screen loads.
import { create } from 'zustand'
import { openCatalog } from '@/db/catalog'
import { claimData } from '@/platform/singleTab'
import { loadTypefaces } from '@/ui/typefaces'

/** `waiting`: another tab has the data, and this one takes over when that closes. */
export type Launch = { step: 'opening' | 'waiting' | 'ready' } | { step: 'failed'; error: unknown }

export const useLaunch = create<Launch>(() => ({ step: 'opening' }))

const claim = claimData(() => useLaunch.setState({ step: 'waiting' }, true))
let early: Promise<unknown> | undefined

/** Takes over the early attempt, or makes a new one. */
export function openData(): Promise<unknown> {
  const attempt = early ?? Promise.all([claim.then(openCatalog), loadTypefaces()])
  early = undefined
  return attempt
}

export function openEarly() {
  early = openData()
  // Whoever takes it over reports a failure.
  early.catch(() => undefined)
}
