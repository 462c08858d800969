// Names that users type. Lengths count characters as people see them.
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme'

export const tidyName = (typed: string) => typed.normalize('NFC').replace(/\s+/g, ' ').trim()

/** Equal for names that differ only in case. Going through capitals folds ß and ς too. */
export const foldCase = (name: string) => tidyName(name).toUpperCase().toLowerCase()

/** What a search compares: no case and no accents. */
export const searchKey = (text: string) =>
  foldCase(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')

/** A test of search keys for every word of `query`, in any order. */
export function searchFor(query: string): (key: string) => boolean {
  const terms = searchKey(query).split(' ')
  return (key) => terms.every((term) => key.includes(term))
}

/** The first `limit` characters, never half an emoji. */
export const shortened = (name: string, limit: number) =>
  name.length <= limit ? name : [...splitGraphemes(name)].slice(0, limit).join('').trimEnd()

/** Why a typed name cannot be used, or null if it can. */
export function nameProblem(typed: string, limit: number): string | null {
  const length = countGraphemes(tidyName(typed))
  if (length === 0) return 'Enter a name.'
  return length > limit ? `Use ${limit} characters or fewer. This has ${length}.` : null
}

export const copyName = (name: string, limit: number) => `${shortened(name, limit - 5)} copy`

/** Compares with `<` as people sort: 2 before 10, and no regard to case or accents. */
export const naturalKey = (text: string) =>
  searchKey(text).replace(/\d+/g, (digits) => digits.padStart(12, '0'))

export const compareKeys = <Key extends string | number>(a: Key, b: Key) =>
  a < b ? -1 : a > b ? 1 : 0
