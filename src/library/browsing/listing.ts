// Sorts, filters and searches the Library. Keys and orders are kept, so a keystroke is one scan.
import { readRows } from '@/db/catalog'
import type { AudioFile, Catalog } from '@/db/tables'
import { compareKeys, naturalKey, searchFor, searchKey } from '@/lib/names'
import { pace } from '@/lib/pace'
import { folderKey } from '../naming'
import { countUses } from '../usage'

export const ORDERS = { name: 'Name', newest: 'Newest', longest: 'Longest', largest: 'Largest' }
export const FILTERS = { all: 'All', unused: 'Unused', missing: 'Missing' }

export interface ListView {
  query: string
  order: keyof typeof ORDERS
  filter: keyof typeof FILTERS
  /** With its subfolders. */
  folder: string | null
}

export const WHOLE_LIBRARY: ListView = { query: '', order: 'name', filter: 'all', folder: null }

interface Keyed {
  file: AudioFile
  search: string
  name: string
}

const keyedFiles = new WeakMap<AudioFile, Keyed>()

function keyed(file: AudioFile): Keyed {
  let entry = keyedFiles.get(file)
  if (!entry) {
    const { displayName, titleTag, sourceFolder, sourceName } = file
    const search = searchKey([displayName, titleTag, sourceFolder, sourceName].join(' '))
    keyedFiles.set(file, (entry = { file, search, name: naturalKey(displayName) }))
  }
  return entry
}

const RANKS: Record<ListView['order'], (file: AudioFile) => number> = {
  name: () => 0,
  newest: (file) => -file.addedAt,
  longest: (file) => -file.durationMs,
  largest: (file) => -file.sizeBytes,
}

const sortedTables = new WeakMap<Catalog['audioFiles'], Partial<Record<string, Keyed[]>>>()

function sorted(files: Catalog['audioFiles'], order: ListView['order']) {
  const orders = sortedTables.get(files) ?? {}
  sortedTables.set(files, orders)
  const rank = RANKS[order]
  return (orders[order] ??= Array.from(files.values(), keyed).sort(
    (a, b) => rank(a.file) - rank(b.file) || compareKeys(a.name, b.name),
  ))
}

/** Does the slow part ahead of the first visit. */
export async function prepareListing() {
  for (const file of readRows().audioFiles.values()) {
    keyed(file)
    await pace()
  }
  sorted(readRows().audioFiles, WHOLE_LIBRARY.order)
}

export function listFiles(catalog: Catalog, { query, order, filter, folder }: ListView) {
  const matches = searchFor(query)
  const listed: AudioFile[] = []
  for (const { file, search } of sorted(catalog.audioFiles, order)) {
    if (filter === 'missing' && !file.missing) continue
    if (filter === 'unused' && countUses(catalog, file.id) > 0) continue
    if (folder !== null && !`${file.sourceFolder ?? ''}/`.startsWith(`${folder}/`)) continue
    if (matches(search)) listed.push(file)
  }
  return listed
}

/** Every folder that files came from, with how many lie in it and below it. */
export function foldersOf({ audioFiles }: Catalog): { path: string; count: number }[] {
  const counts = new Map<string, number>()
  for (const { sourceFolder } of audioFiles.values()) {
    sourceFolder?.split('/').forEach((_, depth, names) => {
      const path = names.slice(0, depth + 1).join('/')
      counts.set(path, (counts.get(path) ?? 0) + 1)
    })
  }
  return Array.from(counts, ([path, count]) => ({ path, count, key: folderKey(path) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ path, count }) => ({ path, count }))
}
