// The playlist that is playing: its track, the one waiting behind it, and the handovers.
// Storing or publishing calls `followRun` again, so each function does those last.
import { soundEngine } from '@/audio/engine'
import type { VoiceEnd } from '@/audio/types'
import { readRows } from '@/db/catalog'
import type { Catalog, Playlist } from '@/db/tables'
import { playRefused, useLive } from '@/playback/live'
import { countPlay } from '@/playback/voices'
import { failedFiles, fileOfTrack, keepBookmark, lineupOf, topOf, type Bookmark } from './bookmarks'
import { bookmarkAt, closeCue, closeCues, openCue, type Cue, type CueEvents } from './cues'
import { overlapOf, stepOn } from './order'

/** Entering in the middle of a track at full level would click. */
export const SPLICE_MS = 40
/** How fast earlier fades get out of the way, so that quick skips do not pile up. */
const HURRY_MS = 250
/** At most this much is played again after the app is killed. */
const BOOKMARK_EVERY_MS = 5000

interface Run {
  current: Cue
  /** Plays on until `current` has loaded, so that their fades line up. */
  outgoing: Cue | null
  fadeMs: number
  next: { cue: Cue; overlapMs: number } | null
  loops: boolean
}

let run: Run | null = null
let cancelTick = () => {}

export const currentCue = (): Cue | null => run?.current ?? null

export const refuseToPlay = ({ name }: Playlist) =>
  playRefused.emit(`None of the tracks in “${name}” can be played.`)

/** Stores the place, and goes on doing so on the audio clock. */
function tick() {
  cancelTick()
  if (!run) return
  cancelTick = soundEngine().wakeAfter(BOOKMARK_EVERY_MS, tick)
  keepBookmark(run.current.playlist.id, bookmarkAt(run.current))
}

function announce({ playlist, from }: Cue) {
  const trackId = from.place.track.id
  useLive.setState({ playlist: { playlistId: playlist.id, trackId, state: 'playing' } })
  tick()
}

function dropNext(active: Run) {
  if (active.next) closeCue(active.next.cue, 0)
  active.next = null
}

/** Makes sure that the right track is open and waiting, or none. */
function lineUp(catalog: Catalog, active: Run) {
  const { current, next } = active
  const { playlist } = current
  const loops = playlist.repeat === 'one'
  const wanted = current.begun && !loops
  const from = wanted ? topOf(stepOn(lineupOf(catalog, playlist), current.from.place)) : null
  const file = from && fileOfTrack(catalog, from.place.track.id)
  const overlapMs = overlapOf(playlist.crossfadeMs, current.file.durationMs, file?.durationMs ?? 0)

  const sameTrack = next?.cue.from.place.track.id === from?.place.track.id
  if (from && sameTrack && next?.overlapMs === overlapMs && next.cue.file.hash === file?.hash) {
    next.cue.from = from
    return
  }
  dropNext(active)
  if (loops !== active.loops) current.voice.setLoop(loops)
  active.loops = loops
  if (!from || !file) return
  const after = { voice: current.voice, overlapMs }
  active.next = { cue: openCue({ playlist, from, file }, { after }, EVENTS), overlapMs }
}

function began(cue: Cue) {
  const active = run
  if (active && cue === active.next?.cue) Object.assign(active, { current: cue, next: null })
  else if (active && cue === active.current) {
    closeCues(HURRY_MS, [cue, active.outgoing])
    if (active.outgoing) closeCue(active.outgoing, active.fadeMs)
    active.outgoing = null
  } else return

  lineUp(readRows(), active)
  announce(cue)
  if (cue.from.counted) return
  countPlay(cue.playlist, {
    playerId: null,
    playlistTrackId: cue.from.place.track.id,
    soundId: cue.file.id,
    soundName: cue.file.displayName,
  })
}

function ended(cue: Cue, reason: VoiceEnd) {
  if (reason === 'unplayable' || reason === 'missing') failedFiles.add(cue.file.id)
  if (!run) return
  if (cue === run.outgoing) run.outgoing = null
  else if (cue === run.next?.cue) {
    run.next = null
    lineUp(readRows(), run)
  } else if (cue === run.current && run.next && reason === 'finished') {
    Object.assign(run, { current: run.next.cue, next: null })
    announce(run.current)
  } else if (cue === run.current) {
    // A cue that has ended is nothing to crossfade from.
    cue.begun = false
    advance(run.outgoing ? run.fadeMs : 0)
  }
}

const EVENTS: CueEvents = { began, ended }

/** Plays from a bookmark, crossfading from whichever playlist sounds, or else fading in. */
export function playFrom(playlist: Playlist, from: Bookmark, crossfadeMs: number, fadeInMs = 0) {
  const file = fileOfTrack(readRows(), from.place.track.id)
  if (!file) return
  const left = run && { playlistId: run.current.playlist.id, at: bookmarkAt(run.current) }
  const outgoing = run?.current.begun ? run.current : (run?.outgoing ?? null)
  if (run) dropNext(run)
  if (run && run.current !== outgoing) closeCue(run.current, 0)

  const fitted = outgoing
    ? overlapOf(crossfadeMs, outgoing.file.durationMs, file.durationMs)
    : overlapOf(fadeInMs, file.durationMs)
  const fadeMs = Math.max(fitted, from.atMs > 0 ? SPLICE_MS : 0)
  const current = openCue({ playlist, from, file }, { fadeInMs: fadeMs }, EVENTS)
  run = { current, outgoing, fadeMs, next: null, loops: playlist.repeat === 'one' }
  announce(current)
  if (left && left.playlistId !== playlist.id) keepBookmark(left.playlistId, left.at)
}

/** Fades out whatever sounds and keeps the place. A paused playlist stays in the dock. */
export function halt(state: 'paused' | 'stopped', fadeMs: number) {
  const cue = currentCue()
  const at = cue && bookmarkAt(cue)
  if (run) dropNext(run)
  run = null
  cancelTick()
  closeCues(fadeMs)
  const live = useLive.getState().playlist
  if (live) useLive.setState({ playlist: state === 'paused' ? { ...live, state } : null })
  if (cue) keepBookmark(cue.playlist.id, at)
}

/** Goes to the following track. Past the last one, it stops and rewinds. */
export function advance(crossfadeMs: number) {
  const cue = currentCue()
  if (!cue) return
  const { playlist, from } = cue
  const catalog = readRows()
  const lineup = lineupOf(catalog, playlist)
  const following = topOf(stepOn(lineup, from.place))
  if (following) return playFrom(playlist, following, crossfadeMs)
  halt('stopped', overlapOf(crossfadeMs, cue.file.durationMs))
  keepBookmark(playlist.id, null)
  if (lineup.tracks.length === 0 && catalog.tracks.has(from.place.track.id)) refuseToPlay(playlist)
}

/** Follows the playing track by id through an edit. Removing it advances. */
export function followRun(catalog: Catalog) {
  if (!run) return
  const { current } = run
  const playlist = catalog.playlists.get(current.playlist.id)
  if (!playlist) return halt('stopped', 0)
  current.playlist = playlist
  const track = catalog.tracks.get(current.from.place.track.id)
  if (!track) return advance(playlist.crossfadeMs)
  current.from = { ...current.from, place: { ...current.from.place, track } }
  lineUp(catalog, run)
}
