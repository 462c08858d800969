import { readRows, save } from '@/db/catalog'
import { causeText } from '@/lib/wording'
import { clearScratch } from '@/platform/sourceFiles'
import { notifyProblem } from '@/ui/notices'
import { acceptArrivals } from './arriving'
import { prepareListing } from './browsing/listing'
import { inSheet, reportStep } from './importing/flow'
import { notePending, readPending } from './importing/journal'
import { interruptedReport } from './importing/report'
import { startMeasuring } from './measuring'
import { checkStoredFiles } from './missing'
import { releaseFiles, sweepFolder } from './release'

async function reportInterrupted() {
  const paths = await readPending()
  if (paths.length === 0) return
  await inSheet('Import', async () => {
    await reportStep(interruptedReport(paths))
    await save([notePending([])])
  })
}

/** Clears away whatever a kill left: rows that nothing refers to, and bytes with no row. */
async function recover() {
  await releaseFiles([...readRows().audioFiles.keys()])
  await sweepFolder()
  await checkStoredFiles()
  await prepareListing()
  startMeasuring()
}

/** Runs once, and only after the catalog has opened: without its rows every file looks stray. */
export function startLibrary() {
  clearScratch()
  Promise.all([recover(), reportInterrupted()]).catch((error: unknown) =>
    notifyProblem(`Your audio files could not be checked: ${causeText(error)}`),
  )
  acceptArrivals()
}
