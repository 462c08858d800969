// Which of the offered files stands in for each missing one.
import type { AudioFile } from '@/db/tables'
import { foldCase } from '@/lib/names'
import type { Candidate } from './importing/examine'
import { withoutExtension } from './naming'

/** The names of a file and its folders, from the file outward. */
const trailOf = (name: string, folder: string | null) =>
  [withoutExtension(name), ...(folder?.split('/').reverse() ?? [])].map(foldCase)

/** How alike two files of one name are: by the folders they share, then by extension. */
function likeness(file: AudioFile, { source }: Candidate) {
  const theirs = trailOf(source.name, source.folder)
  const ours = trailOf(file.sourceName, file.sourceFolder)
  const differs = ours.findIndex((name, depth) => name !== theirs[depth])
  const sameExtension = foldCase(file.sourceName) === foldCase(source.name)
  return 2 * (differs < 0 ? ours.length : differs) + (sameExtension ? 1 : 0)
}

/** The one that scores highest, unless another scores the same. */
function clearBest<Item>(items: readonly Item[], score: (item: Item) => number) {
  const [best, next] = [...items].sort((a, b) => score(b) - score(a))
  return best && next && score(best) === score(next) ? undefined : best
}

function byStem<Item>(items: readonly Item[], nameOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>()
  for (const item of items) {
    const stem = foldCase(withoutExtension(nameOf(item)))
    groups.set(stem, [...(groups.get(stem) ?? []), item])
  }
  return groups
}

/** By content first, then by name. Where names leave a doubt, the file stays missing. */
export function matchMissing(missing: readonly AudioFile[], candidates: readonly Candidate[]) {
  const matches = new Map<AudioFile, Candidate>()
  const byContent = new Map(candidates.map((candidate) => [candidate.twin?.id, candidate]))
  for (const file of missing) {
    const candidate = byContent.get(file.id)
    if (candidate) matches.set(file, candidate)
  }

  // A file that the Library knows by its content is some other sound, whatever it is called.
  const strangers = byStem(
    candidates.filter(({ twin }) => !twin),
    ({ source }) => source.name,
  )
  const unmatched = missing.filter((file) => !matches.has(file))
  for (const [stem, files] of byStem(unmatched, (file) => file.sourceName)) {
    for (const file of files) {
      const best = clearBest(strangers.get(stem) ?? [], (each) => likeness(file, each))
      if (best && clearBest(files, (each) => likeness(each, best)) === file) matches.set(file, best)
    }
  }
  return matches
}
