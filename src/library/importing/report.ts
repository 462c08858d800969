// How an import ended, in words.
import { countText, numberText, sizeText } from '@/lib/wording'
import { pathOf } from '../naming'
import { spaceText } from '../space'
import type { Job } from './copying'
import type { Refused } from './examine'
import type { Outcome } from './saving'

type Kind = Outcome['kind']

export interface ReportPart {
  kind: Kind
  heading: string
  files: { path: string; note?: string }[]
}

export interface Report {
  title: string
  /** What to do about the files that are left. */
  advice: string | null
  parts: ReportPart[]
}

/** What went well comes first, to stay in view above however long a list of trouble. */
const HEADINGS: Record<Kind, string> = {
  added: 'added',
  relinked: 'relinked',
  present: 'already there',
  refused: 'refused',
  noSpace: 'did not fit',
  cancelled: 'left to import',
}

export const isTrouble = ({ kind }: { kind: Kind }) =>
  kind === 'refused' || kind === 'noSpace' || kind === 'cancelled'

const AGAIN = 'pick the same files or folder again: only what is new is added.'

const part = (kind: Kind, files: ReportPart['files']): ReportPart => ({
  kind,
  files,
  heading: `${numberText(files.length)} ${HEADINGS[kind]}`,
})

export function reportOf(
  jobs: readonly Job[],
  outcomes: readonly Outcome[],
  refused: readonly Refused[],
): Report {
  const results = [
    ...refused.map(({ source, reason }) => ({ source, kind: 'refused', reason })),
    ...jobs.map(({ source }, at) => ({ source, kind: '', reason: undefined, ...outcomes[at] })),
  ]
  const ofKind = (kind: Kind) => results.filter((result) => result.kind === kind)
  const parts = (Object.keys(HEADINGS) as Kind[]).flatMap((kind) => {
    const files = ofKind(kind).map(({ source, reason }) => ({
      path: pathOf(source),
      note: kind === 'noSpace' ? sizeText(source.size) : reason,
    }))
    return files.length > 0 ? [part(kind, files)] : []
  })

  const needed = ofKind('noSpace').reduce((sum, { source }) => sum + source.size, 0)
  if (needed > 0) {
    const advice = `${spaceText(needed)} Make room, then ${AGAIN}`
    return { title: 'Storage is full', advice, parts }
  }
  if (ofKind('cancelled').length > 0) {
    return { title: 'Import cancelled', advice: `To finish, ${AGAIN}`, parts }
  }
  const [added, relinked] = [ofKind('added').length, ofKind('relinked').length]
  if (added > 0) return { title: `Added ${countText(added, 'sound')}`, advice: null, parts }
  if (relinked > 0) return { title: `Relinked ${countText(relinked, 'file')}`, advice: null, parts }
  return { title: 'Nothing new was added', advice: null, parts }
}

export function interruptedReport(paths: readonly string[]): Report {
  const left = paths.map((path) => ({ path }))
  return {
    title: 'An import was cut short',
    advice: `Every finished file was kept. To add the rest, ${AGAIN}`,
    parts: [part('cancelled', left)],
  }
}
