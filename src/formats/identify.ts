// Says what a file is by its content; its name and MIME type count for nothing.
import { shortened, tidyName } from '@/lib/names'
import type { ByteSource } from '@/platform/fileTypes'
import { BLOCK, buffered, skipTags, tagAt } from './bytes'
import { readFlac } from './flac'
import { readM4a } from './m4a'
import { findFrame, readMp3 } from './mp3'
import { readOgg } from './ogg'
import { readTags } from './tags'
import { ACCEPTED, damaged, Refusal, unsupported, type Extension, type Stream } from './types'
import { readWav } from './wav'

const LONGEST_TITLE = 200
const SAMPLE_RATES = { least: 8000, most: 192_000 }
const MOST_CHANNELS = 8

const SIGNATURES: [RegExp, Extension][] = [
  [/^(RIFF|RF64)....WAVE/s, 'wav'],
  [/^fLaC/, 'flac'],
  [/^OggS/, 'ogg'],
  [/^....ftyp(?!hei|mif1|avif)/s, 'm4a'],
]

/** Sound and video in other formats, some of which carry MP3 frames inside. */
const OTHER_MEDIA: [RegExp, string][] = [
  [/^\x30\x26\xb2\x75/, 'Windows Media audio (WMA)'],
  [/^FORM....AIF[FC]/s, 'AIFF audio'],
  [/^caff/, 'Core Audio (CAF)'],
  [/^MThd/, 'a MIDI score'],
  [/^#!AMR/, 'AMR audio'],
  [/^(MAC |wvpk)/, 'Monkey’s Audio or WavPack'],
  [/^\xff[\xf0\xf1\xf8\xf9]/, 'raw AAC'],
  [/^\xff[\xf4\xf5\xfc\xfd]/, 'MP2 audio'],
  [/^\x1a\x45\xdf\xa3/, 'WebM or Matroska'],
  [/^(RIFF....AVI |FLV\x01|\0\0\x01\xba)/s, 'a video'],
]

const NOT_SOUND: [RegExp, string][] = [
  [/^(PK\x03\x04|Rar!|7z\xbc\xaf)/, 'It is an archive. Unpack it, then add the folder.'],
  [/^(\xef\xbb\xbf)?\s*</, 'It is a web page, not audio. Download it again.'],
]

async function trueExtension(file: ByteSource, afterTags: number): Promise<Extension> {
  const head = await file.read(afterTags, BLOCK)
  const opening = tagAt(head, 0, 64)
  const match = <Value>(table: [RegExp, Value][]) =>
    table.find(([pattern]) => pattern.test(opening))?.[1]

  const extension = match(SIGNATURES)
  if (extension) return extension
  const other = match(OTHER_MEDIA)
  if (other) throw unsupported(other)
  const reason = match(NOT_SOUND)
  if (reason) throw new Refusal(reason)
  if (findFrame(head)) return 'mp3'
  throw afterTags > 0 ? damaged() : new Refusal(`It is not audio. Use ${ACCEPTED}.`)
}

interface Identity extends Stream {
  extension: Extension
  title: string | null
}

/** Rejects with a `Refusal`, or with whatever stopped the file from being read. */
export async function identify(source: ByteSource): Promise<Identity> {
  const file = buffered(source)
  const afterTags = await skipTags(file)
  const extension = await trueExtension(file, afterTags)
  const { title = '', statedSeconds } = await readTags(file, extension)
  const stream = await {
    mp3: () => readMp3(file, afterTags),
    flac: () => readFlac(file, afterTags),
    wav: () => readWav(file),
    ogg: () => readOgg(file),
    m4a: () => readM4a(file, statedSeconds),
  }
    [extension]()
    .catch((error: unknown) => {
      // A header that points past the end of the file.
      throw (error as Error).name === 'RangeError' ? damaged() : error
    })

  const { seconds, sampleRate, channels } = stream
  if (!(seconds > 0 && seconds < Infinity && channels > 0)) throw damaged()
  if (channels > MOST_CHANNELS) throw unsupported(`${channels}-channel audio`)
  if (sampleRate < SAMPLE_RATES.least || sampleRate > SAMPLE_RATES.most) {
    throw unsupported(`${sampleRate} Hz audio`)
  }
  return { ...stream, extension, title: shortened(tidyName(title), LONGEST_TITLE) || null }
}
