// Ogg Vorbis and Opus: pages, each stamped with the count of samples so far.
import type { ByteSource } from '@/platform/fileTypes'
import { BLOCK, joined, tagAt, viewOf } from './bytes'
import { cutAt } from './cutting'
import { damaged, unsupported, type Stream } from './types'

const PAGE_HEAD = 27
const USUAL_PAGE = 4500
const OPUS_RATE = 48000
/** No page holds this much, so a first page stamped later was cut from a longer broadcast. */
const LONGEST_PAGE_SECONDS = 30

interface Page {
  at: number
  body: number
  end: number
  serial: number
  /** Negative on a page where no packet ends. */
  samples: number
}

function pageAt(bytes: Uint8Array, at: number): Page | undefined {
  if (tagAt(bytes, at, 5) !== 'OggS\0' || at + PAGE_HEAD > bytes.length) return
  const view = viewOf(bytes)
  const body = at + PAGE_HEAD + view.getUint8(at + 26)
  return {
    at,
    body,
    end: bytes.subarray(at + PAGE_HEAD, body).reduce((sum, length) => sum + length, body),
    serial: view.getUint32(at + 14, true),
    samples: view.getInt32(at + 10, true) * 2 ** 32 + view.getUint32(at + 6, true),
  }
}

/** The whole pages in a piece of the file. */
export function pagesIn(bytes: Uint8Array): Page[] {
  const pages = []
  for (let at = bytes.indexOf(0x4f); at >= 0;) {
    const page = pageAt(bytes, at)
    if (page && page.end > bytes.length) break
    if (page) pages.push(page)
    at = bytes.indexOf(0x4f, page?.end ?? at + 1)
  }
  return pages
}

function describe(packet: Uint8Array) {
  const view = viewOf(packet)
  if (tagAt(packet, 0, 7) === '\x01vorbis') {
    const sampleRate = view.getUint32(12, true)
    return { codec: 'vorbis', sampleRate, channels: view.getUint8(11), lead: 0 } as const
  }
  if (tagAt(packet, 0, 8) === 'OpusHead') {
    const lead = view.getUint16(10, true)
    return { codec: 'opus', sampleRate: OPUS_RATE, channels: view.getUint8(9), lead } as const
  }
  throw unsupported('an Ogg file that holds neither Vorbis nor Opus')
}

/** Finds where the sound starts, after headers that may carry a large picture. */
export async function firstSoundPage(file: ByteSource) {
  let start = 0
  for (let at = 0; ;) {
    const page = pageAt(await file.read(at, PAGE_HEAD + 255), 0)
    if (!page) throw damaged()
    if (page.samples > 0) return { start, samples: page.samples, pageSize: page.end }
    at += page.end
    if (page.samples === 0) start = at
  }
}

export async function lastPage(file: ByteSource) {
  for (const tail of [BLOCK / 2, 2 * BLOCK, 32 * BLOCK]) {
    const pages = pagesIn(await file.read(Math.max(0, file.size - tail), tail))
    const last = pages.filter((page) => page.samples > 0).at(-1)
    if (last) return last
  }
  throw damaged()
}

export async function readOgg(file: ByteSource): Promise<Stream> {
  const head = await file.read(0, 512)
  const opening = pageAt(head, 0)
  if (!opening) throw damaged()
  const { lead, ...sound } = describe(head.subarray(opening.body))
  const first = await firstSoundPage(file)
  const last = await lastPage(file)
  if (last.serial !== opening.serial) throw unsupported('an Ogg file of several streams')

  const lateStart = first.samples > LONGEST_PAGE_SECONDS * sound.sampleRate
  const timeOf = (page: Page) =>
    (page.samples - (lateStart ? first.samples : lead)) / sound.sampleRate
  const seconds = timeOf(last)
  // A page holds up to about a second.
  const bytesASecond = (file.size - first.start) / seconds
  const longest = Math.min(BLOCK, Math.max(first.pageSize, 1.5 * bytesASecond, USUAL_PAGE))
  const unitsIn = (bytes: Uint8Array) =>
    pagesIn(bytes).map((page) => ({ ...page, seconds: timeOf(page) }))
  const run = { file, start: first.start, seconds, longest, unitsIn }
  return {
    ...sound,
    seconds,
    excerpt: async (share, wanted) =>
      joined([await file.read(0, first.start), await cutAt(run, share, wanted)]),
  }
}
