// Decides, before anything is copied, what becomes of each file that was offered.
import { readRows } from '@/db/catalog'
import type { AudioFile } from '@/db/tables'
import { fewAtOnce, pace } from '@/lib/pace'
import { causeText, sizeText } from '@/lib/wording'
import { decodeBytes, TRIED_FIRST, UNPLAYABLE } from '@/platform/decoding'
import type { SourceFile } from '@/platform/fileTypes'
import { damaged, Refusal, unsupported, type Extension } from '@/formats/types'
import { inNaturalOrder } from '../naming'
import { filesByHash } from '../usage'

export const LARGEST_FILE = 500 * 2 ** 20

const AT_ONCE = 8
const TRIAL_SECONDS = 0.1

const LITTER =
  /^\.|^Icon\r$|\.(jpe?g|png|gif|webp|bmp|tiff?|heic|avif|svg|ico|psd|m3u8?|pls|cue|xspf|txt|md|rtf|pdf|docx?|xlsx?|[ct]sv|nfo|log|lrc|sfv|md5|url|lnk|webloc|html?|xml|json|ini|db|asd|reapeaks|pkf?|sfk|meta|import)$|^(readme|licen[cs]e|credits)$/i

/** A file that can be stored. */
export interface Candidate {
  source: SourceFile
  extension: Extension
  facts: Pick<AudioFile, 'codec' | 'sampleRate' | 'channels' | 'durationMs' | 'titleTag'>
  /** The file in the Library with the same bytes. It may be missing. */
  twin?: AudioFile
}

export interface Refused {
  source: SourceFile
  reason: string
}

export interface Examined {
  candidates: Candidate[]
  refused: Refused[]
}

async function check(source: SourceFile): Promise<Candidate> {
  if (source.size === 0) throw new Refusal('It is empty.')
  if (source.size > LARGEST_FILE) {
    const over = sizeText(source.size - LARGEST_FILE)
    throw new Refusal(`It is too big: ${over} over the limit of ${sizeText(LARGEST_FILE)}.`)
  }
  const { identify } = await import('@/formats/identify')
  const { extension, codec, sampleRate, channels, seconds, title, excerpt } = await identify(source)
  const unplayable = UNPLAYABLE[codec]
  if (unplayable) throw unsupported(unplayable)
  if (excerpt && TRIED_FIRST.includes(codec)) {
    await decodeBytes(await excerpt(0, TRIAL_SECONDS), codec).catch(() => Promise.reject(damaged()))
  }
  const durationMs = Math.max(1, Math.round(seconds * 1000))
  return { source, extension, facts: { codec, sampleRate, channels, durationMs, titleTag: title } }
}

/** Why a file was refused, or null for artwork and litter, which are passed over quietly. */
function reasonFor({ name }: SourceFile, error: unknown) {
  if (/^\..+\.icloud$/.test(name)) return 'It is still in iCloud. Download it in Files first.'
  if (LITTER.test(name)) return null
  return error instanceof Refusal ? error.message : `It could not be read: ${causeText(error)}`
}

/** Both lists come in natural order. */
export async function examine(
  sources: readonly SourceFile[],
  onProgress?: (done: number) => void,
  signal?: AbortSignal,
): Promise<Examined> {
  const known = filesByHash(readRows())
  // Only a file of a known size can be a known file, which spares hashing the rest twice.
  const sizes = new Set(Array.from(known.values(), (file) => file.sizeBytes))
  const candidates: Candidate[] = []
  const refused: Refused[] = []
  let done = 0

  await fewAtOnce(inNaturalOrder(sources), AT_ONCE, async (source, index) => {
    if (signal?.aborted) return
    try {
      const candidate = await check(source)
      if (sizes.has(source.size)) {
        // With no room to hash a copy, it counts as new; storing finds a twin all the same.
        candidate.twin = known.get(await source.hash().catch(() => ''))
      }
      candidates[index] = candidate
    } catch (error) {
      const reason = reasonFor(source, error)
      if (reason) refused[index] = { source, reason }
    }
    onProgress?.(++done)
    await pace()
  })
  return { candidates: candidates.filter(Boolean), refused: refused.filter(Boolean) }
}

/** The further space that storing these would take. */
export const bytesNeeded = (candidates: readonly Candidate[]) =>
  candidates
    .filter(({ twin, source }) => twin?.missing !== false && !source.temporary)
    .reduce((sum, { source }) => sum + source.size, 0)
