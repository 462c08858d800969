// A cue is one track's voice, from its opening to the end of its fade, and the gain it plays at.
import type { HeardLevel, Voice, VoiceEnd, VoiceRequest } from '@/audio/types'
import { adjust, readRows } from '@/db/catalog'
import { preferencesOf, tracksOf } from '@/db/select'
import type { AudioFile, Catalog, Playlist } from '@/db/tables'
import { mixedGain } from '@/playback/levels'
import { startVoice } from '@/playback/voices'
import type { Bookmark } from './bookmarks'
import {
  cautiousGainDb,
  commonTargetDb,
  evenGainDb,
  fromDecibels,
  levelOf,
  levelFromHearing,
} from './loudness'

export interface Cue {
  /** As it was when the voice was last told of it. */
  playlist: Playlist
  /** Where it starts. */
  from: Bookmark
  file: AudioFile
  voice: Voice
  gain: number
  begun: boolean
  /** The level of what has played, for a file that had none. */
  heard: HeardLevel | null
}

type Source = Pick<Cue, 'playlist' | 'from' | 'file' | 'heard'>

export interface CueEvents {
  began(cue: Cue): void
  ended(cue: Cue, reason: VoiceEnd): void
}

/** Slow enough that a gain which follows the measuring is not heard to move. */
const MEASURING_GLIDE_MS = 1000

const open = new Set<Cue>()

function evenDb(catalog: Catalog, { playlist, file, heard }: Source): number {
  if (!preferencesOf(catalog).evenLoudness) return 0
  const targetDb = commonTargetDb(
    tracksOf(catalog, playlist.id).flatMap(({ audioFileId }) => {
      const other = catalog.audioFiles.get(audioFileId)
      return (other && levelOf(other)) ?? []
    }),
  )
  const level =
    levelOf(catalog.audioFiles.get(file.id) ?? file) ?? levelFromHearing(heard, file.durationMs)
  return level ? evenGainDb(level, targetDb) : cautiousGainDb(heard, targetDb)
}

function gainFor(catalog: Catalog, source: Source): number {
  const trimDb = catalog.tracks.get(source.from.place.track.id)?.trimDb ?? 0
  return mixedGain(catalog, source.playlist) * fromDecibels(evenDb(catalog, source) + trimDb)
}

function retune(catalog: Catalog, cue: Cue, glideMs?: number) {
  // A removed track fades out at the gain it had.
  if (!catalog.tracks.has(cue.from.place.track.id)) return
  const gain = gainFor(catalog, cue)
  if (gain !== cue.gain) cue.voice.setGain(gain, glideMs)
  cue.gain = gain
}

/** Stores what a first play found out, unless the file was measured or replaced meanwhile. */
function keepLevel({ file, heard }: Cue) {
  const stored = readRows().audioFiles.get(file.id)
  const level = levelFromHearing(heard, file.durationMs)
  if (level && stored?.hash === file.hash && !levelOf(stored)) adjust('audioFiles', file.id, level)
}

export function openCue(
  start: Omit<Source, 'heard'>,
  entry: Pick<VoiceRequest, 'fadeInMs' | 'after'>,
  events: CueEvents,
): Cue {
  const source = { ...start, heard: null }
  const gain = gainFor(readRows(), source)
  const onLevel = (heard: HeardLevel) => {
    cue.heard = heard
    retune(readRows(), cue, MEASURING_GLIDE_MS)
  }
  const cue: Cue = {
    ...source,
    gain,
    begun: false,
    voice: startVoice(start.playlist, {
      ...entry,
      clip: start.file,
      gain,
      loop: start.playlist.repeat === 'one',
      offsetMs: start.from.atMs,
      curve: 'equalPower',
      onLevel: levelOf(start.file) ? undefined : onLevel,
      onStart() {
        cue.begun = true
        events.began(cue)
      },
      onEnd(reason) {
        open.delete(cue)
        events.ended(cue, reason)
        keepLevel(cue)
      },
    }),
  }
  open.add(cue)
  return cue
}

export function closeCue(cue: Cue, fadeMs: number) {
  cue.voice.stop(cue.begun ? fadeMs : 0, 'equalPower')
}

/** Fades out every cue but those in `spared`, and hurries any that were fading more slowly. */
export function closeCues(fadeMs: number, spared: readonly (Cue | null)[] = []) {
  for (const cue of open) if (!spared.includes(cue)) closeCue(cue, fadeMs)
}

/** Where a cue has got to. */
export const bookmarkAt = ({ from, begun, voice }: Cue): Bookmark =>
  begun ? { place: from.place, atMs: voice.positionMs(), counted: true } : from

/** Brings every cue's gain in line with `catalog`. */
export function retuneCues(catalog: Catalog, glideMs?: number) {
  for (const cue of open) {
    const playlist = catalog.playlists.get(cue.playlist.id)
    if (playlist) cue.playlist = playlist
    else closeCue(cue, 0)
    retune(catalog, cue, glideMs)
  }
}
