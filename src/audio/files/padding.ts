// MP3 and AAC encoders pad the sound at both ends. Left in, the padding is a gap in every loop.
import { BLOCK, skipTags, tagAt, viewOf } from '@/formats/bytes'
import { boxes, readIndex } from '@/formats/m4a'
import { declared, findFrame } from '@/formats/mp3'
import type { ByteSource } from '@/platform/fileTypes'
import type { Clip, Seconds } from '../types'

/** Where the sound lies among all that a file's frames decode to. */
export interface Extent {
  lead: Seconds
  seconds: Seconds
}

/** Every MP3 decoder is late by this many samples, on top of the encoder's own delay. */
const MP3_DECODER_DELAY = 529
/** The delay of LAME and most other encoders, and the least that they add after the sound. */
const MP3_USUAL_DELAY = 576
/** A shorter sound would miss the few ms that a guess at its padding can take from its end. */
const SHORTEST_GUESSED: Seconds = 0.5
/** A header that is further than this from the measured length describes some other file. */
const TOLERANCE: Seconds = 0.25

const trusted = (stated: Seconds, { durationMs }: Clip) =>
  Math.abs(stated - durationMs / 1000) < TOLERANCE ? stated : durationMs / 1000

/** `lead` includes the frame that holds the counts, whose length is `skipped`. */
export async function mp3Extent(file: ByteSource, clip: Clip) {
  const afterTags = await skipTags(file)
  const head = await file.read(afterTags, BLOCK)
  const first = findFrame(head)
  if (!first) throw new Error('No MP3 frames.')
  const { samples, sampleRate } = first
  const counts = declared(head, first)
  const stated = counts ? (counts.frames * samples - counts.padding) / sampleRate : Infinity
  let seconds = trusted(stated, clip)
  let delay = counts?.padding ? counts.delay + MP3_DECODER_DELAY : 0
  // With no tag to say where the sound ends, the whole last frame goes: it may be all padding.
  if (!counts?.padding && seconds > SHORTEST_GUESSED) {
    delay = MP3_USUAL_DELAY + MP3_DECODER_DELAY
    seconds -= (2 * MP3_USUAL_DELAY + samples) / sampleRate
  }
  return {
    lead: ((counts ? samples : 0) + delay) / sampleRate,
    seconds,
    skipped: counts ? samples / sampleRate : 0,
    soundStart: afterTags + first.at + (counts ? first.length : 0),
  }
}

export function soundTrackOf(index: Uint8Array) {
  const isSound = (track: Uint8Array) =>
    boxes(track, 'mdia', 'hdlr').some((handler) => tagAt(handler, 8) === 'soun')
  const track = boxes(index, 'trak').find(isSound)
  const table = track && boxes(track, 'mdia', 'minf', 'stbl')[0]
  if (!table) throw new Error('No sound track.')
  return { track, table }
}

const timescaleOf = (header?: Uint8Array) =>
  header ? viewOf(header).getUint32(header[0] === 1 ? 20 : 12) : NaN

/** The length of all frames, in the track's own ticks. */
function ticksIn(table: Uint8Array) {
  const [runs] = boxes(table, 'stts').map(viewOf)
  let ticks = 0
  for (let run = 0; runs && run < runs.getUint32(4); run++) {
    ticks += runs.getUint32(8 + 8 * run) * runs.getUint32(12 + 8 * run)
  }
  return ticks
}

/** The lead and length, in samples, from the tag that Apple's encoders write. */
function appleCounts(index: Uint8Array) {
  const tags = boxes(index, 'udta', 'meta').flatMap((meta) =>
    boxes(meta.subarray(4), 'ilst', '----'),
  )
  const text = tags.map((tag) => tagAt(tag, 0, 256)).find((tag) => tag.includes('iTunSMPB'))
  const match = text?.match(/ [\da-f]{8} ([\da-f]{8}) [\da-f]{8} ([\da-f]{16})/i)
  return match && { lead: parseInt(match[1]!, 16), length: parseInt(match[2]!, 16) }
}

/** The first edit that plays something: its start in ticks, and its length in the movie's. */
function firstEdit(track: Uint8Array) {
  const [list] = boxes(track, 'edts', 'elst')
  if (!list) return
  const view = viewOf(list)
  const width = list[0] === 1 ? 8 : 4
  for (let at = 4 + width; at + width + 4 <= list.length; at += 2 * width + 4) {
    const lead = view.getInt32(at + width)
    if (lead >= 0) return { lead, length: view.getUint32(at) }
  }
}

export function m4aExtent(index: Uint8Array, clip: Clip): Extent {
  const { track, table } = soundTrackOf(index)
  const rate = timescaleOf(boxes(track, 'mdia', 'mdhd')[0])
  const apple = appleCounts(index)
  if (apple?.length) return { lead: apple.lead / rate, seconds: trusted(apple.length / rate, clip) }

  const edit = firstEdit(track)
  const lead = (edit?.lead ?? 0) / rate
  const rest = ticksIn(table) / rate - lead
  const movieRate = timescaleOf(boxes(index, 'mvhd')[0])
  // The edit's length is often rounded to a millisecond, so the frames are believed where they agree.
  const edited = edit?.length ? edit.length / movieRate : rest
  return { lead, seconds: trusted(rest - edited > 1 / movieRate ? edited : rest, clip) }
}

/** Where the sound lies in a decoded M4A file. Decoders skip the lead, unless it is fragmented. */
export async function decodedM4aExtent(file: ByteSource, clip: Clip): Promise<Extent> {
  const index = await readIndex(file)
  const extent = m4aExtent(index, clip)
  return ticksIn(soundTrackOf(index).table) > 0 ? { ...extent, lead: 0 } : extent
}

export function trimmed(context: BaseAudioContext, buffer: AudioBuffer, { lead, seconds }: Extent) {
  const { sampleRate, numberOfChannels } = buffer
  const from = Math.round(lead * sampleRate)
  const length = Math.min(buffer.length - from, Math.round(seconds * sampleRate))
  if (length === buffer.length || length <= 0) return buffer
  const sound = context.createBuffer(numberOfChannels, length, sampleRate)
  for (let channel = 0; channel < numberOfChannels; channel++) {
    sound.getChannelData(channel).set(buffer.getChannelData(channel).subarray(from, from + length))
  }
  return sound
}
