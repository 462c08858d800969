// What the user has stored, mirrored in memory so that screens and taps never wait for SQLite.
import { create } from 'zustand'
import { createSignal } from '@/lib/signal'
import { patch, put, type Change, type Patch, type Values } from './changes'
import { atomically, connect, inTurn } from './connection'
import { DEFAULT_PREFERENCES } from './defaults'
import { withChanges } from './mirror'
import { readCatalog, writeChange } from './persist'
import { TABLE_NAMES, type Catalog, type TableName } from './tables'

/** Changes, or a function that works them out when their turn comes, from the latest rows. */
export type Plan = readonly Change[] | ((catalog: Catalog) => readonly Change[])

const NOTHING = Object.fromEntries(
  TABLE_NAMES.map((name) => [name, new Map()]),
) as unknown as Catalog

export const useCatalog = create<Catalog>(() => NOTHING)
export const readRows = (): Catalog => useCatalog.getState()
export const saveFailed = createSignal<unknown>()

let stored = NOTHING
/** Adjustments that are on screen but not yet on disk. */
const unsaved = new Map<string, Change>()

const publish = () => useCatalog.setState(withChanges(stored, [...unsaved.values()]), true)

export async function openCatalog(): Promise<void> {
  stored = await connect(readCatalog)
  publish()
  if (stored.settings.size === 0) await saveOrThrow([put('settings', [DEFAULT_PREFERENCES])])
}

/** Stores a plan in one transaction, and only then shows it. */
export function saveOrThrow(plan: Plan): Promise<void> {
  return inTurn(async (orm) => {
    const changes = typeof plan === 'function' ? plan(readRows()) : plan
    if (changes.length === 0) return
    await atomically(async () => {
      for (const change of changes) await writeChange(orm, change)
    })
    stored = withChanges(stored, changes)
    publish()
  })
}

/** `saveOrThrow`, with a failure shown to the user. Resolves to whether the plan was stored. */
export async function save(plan: Plan): Promise<boolean> {
  try {
    await saveOrThrow(plan)
    return true
  } catch (error) {
    saveFailed.emit(error)
    return false
  }
}

let flushWaiting = false
const unasked = new WeakSet<Change>()

async function flush() {
  flushWaiting = true
  let batch: [string, Change][] = []
  await saveOrThrow(() => {
    flushWaiting = false
    batch = [...unsaved]
    return batch.map(([, change]) => change)
  }).catch((error: unknown) => {
    if (batch.some(([, change]) => !unasked.has(change))) saveFailed.emit(error)
  })
  for (const [key, change] of batch) if (unsaved.get(key) === change) unsaved.delete(key)
  publish()
}

/**
 * Shows new values at once and stores them behind, for sliders and switches. A burst becomes one
 * write; if that fails, the user is told and the stored values come back.
 */
export const adjust = <T extends TableName>(table: T, id: string, values: Values<T>) =>
  adjustAll([patch(table, id, values)])

/** An adjustment that the user did not ask for, so its failure is no news to them. */
export function jot<T extends TableName>(table: T, id: string, values: Values<T>) {
  const change = patch(table, id, values)
  unasked.add(change)
  adjustAll([change])
}

/** Several adjustments that show as one. */
export function adjustAll(patches: readonly Patch[]): void {
  for (const change of patches) {
    const key = [change.table, ...change.ids, ...Object.keys(change.values)].join(' ')
    unsaved.delete(key)
    unsaved.set(key, change)
  }
  useCatalog.setState(withChanges(readRows(), patches), true)
  if (!flushWaiting) void flush()
}
