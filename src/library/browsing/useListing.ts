import { useMemo, useState } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { readRows, useCatalog } from '@/db/catalog'
import { listFiles, WHOLE_LIBRARY, type ListView } from './listing'

/** The files in view, the way to change the view, and those that are ticked. */
export function useListing() {
  const [view, setView] = useState(WHOLE_LIBRARY)
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set())
  const tables = useCatalog(
    useShallow(({ audioFiles, players, tracks }) => ({ audioFiles, players, tracks })),
  )
  const files = useMemo(() => listFiles({ ...readRows(), ...tables }, view), [tables, view])
  const allTicked = files.length > 0 && files.every(({ id }) => ticked.has(id))
  return {
    view,
    files,
    total: tables.audioFiles.size,
    change: (change: Partial<ListView>) => setView((before) => ({ ...before, ...change })),
    ticked,
    allTicked,
    toggle: (id: string) =>
      setTicked((before) => {
        const ids = new Set(before)
        return ids.delete(id) ? ids : ids.add(id)
      }),
    toggleAll: () => setTicked(new Set(allTicked ? [] : [...ticked, ...files.map(({ id }) => id)])),
    untick: () => setTicked(new Set()),
  }
}

export type Listing = ReturnType<typeof useListing>
