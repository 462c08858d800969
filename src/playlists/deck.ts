// What the rest of the app asks of playlists. One plays at a time; the others wait at a bookmark.
import { soundEngine } from '@/audio/engine'
import { readRows } from '@/db/catalog'
import { tracksOf } from '@/db/select'
import type { Catalog, Playlist } from '@/db/tables'
import { within } from '@/lib/numbers'
import type { PlaylistAction } from '@/playback/commands'
import { playRefused, useLive, type Live, type PlayState } from '@/playback/live'
import { setHeld } from '@/playback/voices'
import {
  bookmarkOf,
  failedFiles,
  fileOfTrack,
  keepBookmark,
  lineupOf,
  topOf,
  type Bookmark,
} from './bookmarks'
import { bookmarkAt, retuneCues } from './cues'
import { RESTART_AFTER_MS, stepBack, stepOn, stepTo } from './order'
import { advance, currentCue, followRun, halt, playFrom, refuseToPlay, SPLICE_MS } from './run'

const PAUSE_FADE_MS = 200
/** A seek to the very end leaves this much to play. */
const LAST_MOMENT_MS = 250

/** A hold shows as a pause, which Play lifts. */
export function playlistState(
  { playlist, held }: Pick<Live, 'playlist' | 'held'>,
  playlistId: string,
): PlayState {
  if (playlist?.playlistId !== playlistId) return 'stopped'
  return held ? 'paused' : playlist.state
}

/** Without an id: the one that plays, or was last paused. */
const playlistFor = (playlistId = useLive.getState().playlist?.playlistId) =>
  playlistId === undefined ? undefined : readRows().playlists.get(playlistId)

function cueOf({ id }: Playlist) {
  const cue = currentCue()
  return cue?.playlist.id === id ? cue : null
}

function whereIs(playlist: Playlist): Bookmark | null {
  const cue = cueOf(playlist)
  return cue ? bookmarkAt(cue) : bookmarkOf(readRows(), playlist)
}

/** Gets ready the place that Play would start from. `touched`: a finger is on that button. */
export function preloadPlaylist(playlistId: string, touched = false) {
  const playlist = playlistFor(playlistId)
  const from = playlist && !cueOf(playlist) && whereIs(playlist)
  const file = from && fileOfTrack(readRows(), from.place.track.id)
  if (file) soundEngine().preload(file, { loop: false, offsetMs: from.atMs, touched })
}

/** A playlist that is not playing only moves its bookmark, so a track can be cued in silence. */
function moveTo(playlist: Playlist, to: Bookmark | null, crossfadeMs: number) {
  if (to && cueOf(playlist)) playFrom(playlist, to, crossfadeMs)
  else keepBookmark(playlist.id, to)
}

function play(playlist: Playlist, fadeMs?: number) {
  if (cueOf(playlist)) return setHeld(false)
  const from = whereIs(playlist)
  if (from) {
    setHeld(false)
    playFrom(playlist, from, fadeMs ?? playlist.crossfadeMs, fadeMs)
  } else if (tracksOf(readRows(), playlist.id).length > 0) refuseToPlay(playlist)
  else playRefused.emit(`“${playlist.name}” has no tracks yet.`)
}

function skip(playlist: Playlist, action: 'next' | 'previous', crossfadeMs: number) {
  if (cueOf(playlist)) setHeld(false)
  if (cueOf(playlist) && action === 'next') return advance(crossfadeMs)
  const from = whereIs(playlist)
  if (!from) return
  const lineup = lineupOf(readRows(), playlist)
  if (action === 'next') moveTo(playlist, topOf(stepOn(lineup, from.place)), crossfadeMs)
  // A track that overlapped itself would sound like an echo.
  else if (from.atMs > RESTART_AFTER_MS) moveTo(playlist, topOf(from.place), SPLICE_MS)
  else {
    const place = stepBack(lineup, from.place)
    const same = place.track.id === from.place.track.id
    moveTo(playlist, topOf(place), same ? SPLICE_MS : crossfadeMs)
  }
}

/** `crossfadeMs` overrides the playlist's own, for a scene. */
export function commandPlaylist(action: PlaylistAction, playlistId?: string, crossfadeMs?: number) {
  const playlist = playlistFor(playlistId)
  if (!playlist) return
  if (action === 'play') {
    if (!cueOf(playlist)) failedFiles.clear()
    play(playlist, crossfadeMs)
  } else if (action !== 'pause') skip(playlist, action, crossfadeMs ?? playlist.crossfadeMs)
  else if (cueOf(playlist)) halt('paused', crossfadeMs ?? PAUSE_FADE_MS)
}

/** Plays a track from its start. The track that a playlist is on just carries on. */
export function jumpToTrack(trackId: string) {
  const catalog = readRows()
  const track = catalog.tracks.get(trackId)
  const playlist = track && playlistFor(track.playlistId)
  if (!playlist || fileOfTrack(catalog, trackId)?.missing !== false) return
  failedFiles.clear()
  const from = whereIs(playlist)
  if (!from) return
  const isOnIt = from.place.track.id === trackId
  if (isOnIt && playlist.currentTrackId === trackId) return play(playlist)

  const stepped = stepTo(lineupOf(catalog, playlist), from.place, track)
  // The opener of a playlist that never started has not had its turn.
  const place =
    playlist.currentTrackId === null ? { ...stepped, cycle: [trackId], past: [] } : stepped
  setHeld(false)
  playFrom(playlist, { place, atMs: 0, counted: false }, playlist.crossfadeMs)
}

/** Keeps its place. Called again with a shorter fade, it hurries whatever is still fading. */
export const stopPlaylist = (fadeMs: number) => halt('stopped', fadeMs)

export function seekPlaylist(positionMs: number, playlistId?: string) {
  const playlist = playlistFor(playlistId)
  const from = playlist && whereIs(playlist)
  const file = from && fileOfTrack(readRows(), from.place.track.id)
  if (!file) return
  const atMs = within(positionMs, 0, Math.max(0, file.durationMs - LAST_MOMENT_MS))
  moveTo(playlist, { ...from, atMs }, SPLICE_MS)
}

export function playlistPositionMs(playlistId?: string): number {
  const playlist = playlistFor(playlistId)
  if (!playlist) return 0
  const cue = cueOf(playlist)
  if (cue) return bookmarkAt(cue).atMs
  return fileOfTrack(readRows(), playlist.currentTrackId) ? playlist.resumeAtMs : 0
}

/** A paused playlist shows the track that Play would start, and leaves the dock if it has none. */
function followPaused(catalog: Catalog) {
  const live = useLive.getState().playlist
  if (live?.state !== 'paused') return
  const playlist = catalog.playlists.get(live.playlistId)
  const from = playlist && playlist.currentTrackId !== null && bookmarkOf(catalog, playlist)
  if (!from) return useLive.setState({ playlist: null })
  const trackId = from.place.track.id
  if (trackId !== live.trackId) useLive.setState({ playlist: { ...live, trackId } })
  if (trackId !== playlist.currentTrackId) keepBookmark(playlist.id, from)
}

const FOLLOWED = ['playlists', 'tracks', 'audioFiles', 'soundTypes', 'settings'] as const
let followed: Catalog | undefined

/** Called after every change of the catalog. */
export function followPlaylistEdits(catalog: Catalog, glideMs?: number) {
  if (FOLLOWED.every((table) => catalog[table] === followed?.[table])) return
  followed = catalog
  retuneCues(catalog, glideMs)
  followRun(catalog)
  followPaused(readRows())
}
