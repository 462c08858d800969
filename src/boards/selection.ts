// The tiles that are selected on the open board; null when tiles play as usual.
import { create } from 'zustand'

export const useSelection = create<ReadonlySet<string> | null>(() => null)

export const select = (ids: Iterable<string> | null) =>
  useSelection.setState(ids && new Set(ids), true)

export function toggleSelected(id: string) {
  const ids = new Set(useSelection.getState())
  if (!ids.delete(id)) ids.add(id)
  select(ids)
}
