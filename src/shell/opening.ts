// Opens the user's data. It is the slowest part of launch, so it begins before any screen has loaded.
import { create } from 'zustand'
import { openCatalog } from '@/db/catalog'
import { claimData } from '@/platform/singleTab'

/** `waiting`: another tab has the data, and this one takes over when that closes. */
export type Launch = { step: 'opening' | 'waiting' | 'ready' } | { step: 'failed'; error: unknown }

export const useLaunch = create<Launch>(() => ({ step: 'opening' }))

const claim = claimData(() => useLaunch.setState({ step: 'waiting' }, true))
let early: Promise<void> | undefined

/** Takes over the early attempt, or makes a new one. */
export function openData(): Promise<void> {
  const attempt = early ?? claim.then(openCatalog)
  early = undefined
  return attempt
}

export function openEarly() {
  early = openData()
  // Whoever takes it over reports a failure.
  early.catch(() => undefined)
}
