// Gives missing files their sound back, from one file or from a folder.
import { readRows } from '@/db/catalog'
import { causeText, countText } from '@/lib/wording'
import type { SourceFile } from '@/platform/fileTypes'
import { pickFiles, pickFolder } from '@/platform/pickers'
import { notify, notifyProblem } from '@/ui/notices'
import { inSheet, readStep, reportStep, storeStep, withSources } from './importing/flow'
import { reportOf } from './importing/report'
import { importOne } from './importing/single'
import { matchMissing } from './matching'
import { missingFiles } from './usage'

async function relinkSteps(sources: readonly SourceFile[]) {
  const examined = await readStep(sources)
  if (!examined) return
  const missing = missingFiles(readRows())
  const jobs = Array.from(matchMissing(missing, examined.candidates), ([replaces, candidate]) => ({
    ...candidate,
    replaces,
    choice: { name: replaces.displayName },
  }))
  const report = reportOf(jobs, await storeStep(jobs), [])
  const left = missingFiles(readRows()).length
  const stillMissing = `${countText(left, 'file is', 'files are')} still missing. Try another folder, or relink each from its tile or the Library.`
  await reportStep({
    ...report,
    title: jobs.length > 0 ? report.title : 'Nothing there matches',
    advice: report.advice ?? (left > 0 ? stillMissing : null),
  })
}

/** Relinks every missing file that has a match in a folder. Call it straight from a press. */
export const relinkFolder = () =>
  void withSources(pickFolder(), (sources) => inSheet('Relink', () => relinkSteps(sources)))

/** Opens the picker to replace a missing file. Call it straight from a press. */
export const relink = (fileId: string) =>
  void withSources(pickFiles(false), async ([source]) => {
    const replaces = readRows().audioFiles.get(fileId)
    if (!source || !replaces) return
    notify(`Relinking “${replaces.displayName}”…`)
    try {
      await importOne(source, { replaces })
    } catch (error) {
      return notifyProblem(causeText(error))
    }
    const more = missingFiles(readRows()).length > 0
    const findRest = more ? { label: 'Find the rest', run: relinkFolder } : undefined
    notify(`Relinked “${replaces.displayName}”.`, findRest)
  })
