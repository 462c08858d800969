// A cue is one track's voice, from its opening to the end of its fade, and the gain it plays at.
import type { Voice, VoiceEnd, VoiceRequest } from '@/audio/types'
import { readRows } from '@/db/catalog'
import { preferencesOf, tracksOf } from '@/db/select'
import type { AudioFile, Catalog, Playlist } from '@/db/tables'
import { mixedGain } from '@/playback/levels'
import { useLive } from '@/playback/live'
import { startVoice } from '@/playback/voices'
import type { Bookmark } from './bookmarks'
import {
  cautiousGainDb,
  commonTargetDb,
  evenGainDb,
  fromDecibels,
  levelOf,
  type Level,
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
  heard: Level | null
}

type Source = Pick<Cue, 'playlist' | 'from' | 'file' | 'heard'>

export interface CueEvents {
  began(cue: Cue): void
  ended(cue: Cue, reason: VoiceEnd): void
}

const open = new Set<Cue>()

function evenDb(catalog: Catalog, { playlist, file, heard }: Source): number {
  if (!preferencesOf(catalog).evenLoudness) return 0
  const targetDb = commonTargetDb(
    tracksOf(catalog, playlist.id).flatMap(({ audioFileId }) => {
      const other = catalog.audioFiles.get(audioFileId)
      return (other && levelOf(other)) ?? []
    }),
  )
  const level = levelOf(catalog.audioFiles.get(file.id) ?? file)
  return level ? evenGainDb(level, targetDb) : cautiousGainDb(heard, targetDb)
}

function gainFor(catalog: Catalog, source: Source): number {
  const trimDb = catalog.tracks.get(source.from.place.track.id)?.trimDb ?? 0
  return mixedGain(catalog, source.playlist) * fromDecibels(evenDb(catalog, source) + trimDb)
}

function retune(catalog: Catalog, cue: Cue, glideMs?: number) {
  const gain = gainFor(catalog, cue)
  if (gain !== cue.gain) cue.voice.setGain(gain, glideMs)
  cue.gain = gain
}

export function openCue(
  start: Omit<Source, 'heard'>,
  entry: Pick<VoiceRequest, 'fadeInMs' | 'after'>,
  events: CueEvents,
): Cue {
  const source = { ...start, heard: null }
  const gain = gainFor(readRows(), source)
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
      onStart() {
        cue.begun = true
        events.began(cue)
      },
      onEnd(reason) {
        open.delete(cue)
        events.ended(cue, reason)
      },
    }),
  }
  open.add(cue)
  return cue
}

export function closeCue(cue: Cue, fadeMs: number) {
  // While held the clock stands still, so a fade would be heard after the resume.
  cue.voice.stop(cue.begun && !useLive.getState().held ? fadeMs : 0, 'equalPower')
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
    if (!playlist) closeCue(cue, 0)
    // A removed track fades out at the gain it had.
    if (!playlist || !catalog.tracks.has(cue.from.place.track.id)) continue
    cue.playlist = playlist
    retune(catalog, cue, glideMs)
  }
}
