// Works out each new file's waveform and level, one at a time, when nothing is being stored.
import { readRows, saveOrThrow, useCatalog } from '@/db/catalog'
import { patch } from '@/db/changes'
import { playersOf } from '@/db/select'
import type { AudioFile } from '@/db/tables'
import { pace } from '@/lib/pace'
import { decodeBytes } from '@/platform/decoding'
import type { ByteSource } from '@/platform/fileTypes'
import { storedSource } from '@/platform/sourceFiles'
import { useLive } from '@/playback/live'
import { joined } from '@/formats/bytes'
import { barOf, BARS, outlineOf, type Bar, type Outline } from './outline'
import { betweenStores } from './storing'

/** Half a minute of CD-quality stereo, or 11 MB once decoded. */
const MOST_SAMPLES_WHOLE = 2_900_000
const LARGEST_READ_WHOLE = 12 * 2 ** 20
const EXCERPT_SECONDS = 0.4
/** A decoder that starts in mid-stream is silent for a moment. */
const WARM_UP_SHARE = 0.2
const SAVE_EVERY_MS = 1000

async function barsOf(file: AudioFile, source: ByteSource): Promise<Bar[]> {
  const bars = []
  const samples = (file.durationMs / 1000) * Math.max(48000, file.sampleRate) * file.channels
  const { identify } = await import('@/formats/identify')
  const { excerpt, seconds } = await identify(source)

  if (samples <= MOST_SAMPLES_WHOLE && source.size <= LARGEST_READ_WHOLE) {
    // Without its tags, which mislead the phone's decoder; an M4A file is best left as it is.
    const bytes =
      excerpt && file.codec !== 'aac'
        ? await excerpt(0, 2 * seconds)
        : joined([await source.read(0, source.size)])
    const channels = await decodeBytes(bytes, file.codec)
    for (let bar = 0; bar < BARS; bar++) {
      bars.push(barOf(channels, bar / BARS, (bar + 1) / BARS))
      await pace()
    }
  } else if (excerpt) {
    for (let bar = 0; bar < BARS; bar++) {
      const bytes = await excerpt((bar + 0.5) / BARS, EXCERPT_SECONDS)
      const channels = await decodeBytes(bytes, file.codec).catch(() => null)
      if (channels) bars.push(barOf(channels, WARM_UP_SHARE, 1))
      await pace()
    }
  }
  return bars
}

/** An empty waveform marks a file that cannot be measured, so that it is not tried again. */
export async function measure(file: AudioFile, source: ByteSource): Promise<Partial<Outline>> {
  const bars = await barsOf(file, source).catch(() => [])
  return bars.length > BARS / 2 ? outlineOf(bars) : { waveform: '' }
}

/** Tried since launch, by id and content. One that could not be opened waits for the next. */
const tried = new Set<string>()
const attempt = ({ id, hash }: AudioFile) => `${id} ${hash}`

/** The open board's files come first. */
function waitingFiles() {
  const catalog = readRows()
  const onShow = playersOf(catalog, useLive.getState().boardId ?? '').map((tile) =>
    catalog.audioFiles.get(tile.audioFileId),
  )
  return [...new Set([...onShow, ...catalog.audioFiles.values()])].filter(
    (file): file is AudioFile =>
      file?.waveform === null && !file.missing && !tried.has(attempt(file)),
  )
}

/** Measures for about a second and saves once, so that a board is not redrawn for every file. */
async function measureSome(files: readonly AudioFile[]) {
  const results: [AudioFile, Partial<Outline>][] = []
  const startedAt = Date.now()
  for (const file of files) {
    await betweenStores(async () => {})
    tried.add(attempt(file))
    const source = await storedSource(file.localUri).catch(() => null)
    if (source) results.push([file, await measure(file, source)])
    if (Date.now() - startedAt > SAVE_EVERY_MS) break
  }
  await saveOrThrow(({ audioFiles }) =>
    results
      .filter(([file]) => audioFiles.get(file.id)?.hash === file.hash)
      .map(([file, outline]) => patch('audioFiles', file.id, outline)),
  )
}

let running = false

async function measureWaiting() {
  if (running) return
  running = true
  for (let files; (files = waitingFiles()).length > 0;) {
    // Nobody asked for this save, so its failure is no news; the next launch tries again.
    await measureSome(files).catch(() => undefined)
  }
  running = false
}

export function startMeasuring() {
  useCatalog.subscribe((now, before) => {
    if (now.audioFiles !== before.audioFiles) void measureWaiting()
  })
  void measureWaiting()
}
