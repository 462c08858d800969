// Imports without the import sheet: one file for an editor or a relink, or a bundled sound.
import type { AudioFile } from '@/db/tables'
import type { SourceFile } from '@/platform/fileTypes'
import { ACCEPTED } from '@/formats/types'
import { defaultName } from '../naming'
import { releaseFiles } from '../release'
import { spaceText } from '../space'
import type { Job } from './copying'
import { examine } from './examine'
import { storeAll, type RunOptions } from './pipeline'

/** Resolves to the stored file, or rejects with a message for the user. */
export async function importOne(
  source: SourceFile,
  { replaces, ...options }: Omit<RunOptions, 'to'> & Pick<Job, 'replaces'> = {},
): Promise<AudioFile> {
  const refusal = (reason: string) => new Error(`“${source.name}” was not added. ${reason}`)
  const { candidates, refused } = await examine([source])
  const choice = { name: defaultName(source.name) }
  const jobs = candidates.map((candidate) => ({ ...candidate, choice, replaces }))
  const [outcome] = jobs.length > 0 ? await storeAll(jobs, options) : []
  if (!outcome) throw refusal(refused[0]?.reason ?? `It is not audio. Use ${ACCEPTED}.`)
  if ('file' in outcome) {
    if (!options.signal?.aborted) return outcome.file
    // A copy can finish after it was called off, and then nobody is waiting for it.
    await releaseFiles([outcome.file.id])
  }
  if (outcome.kind === 'refused') throw refusal(outcome.reason)
  throw refusal(outcome.kind === 'noSpace' ? spaceText(source.size) : 'It was cancelled.')
}
