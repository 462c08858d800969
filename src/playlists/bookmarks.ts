// Where each playlist stands. The track and time are stored; the shuffle history lasts until quit.
import { jot } from '@/db/catalog'
import { tracksOf } from '@/db/select'
import type { AudioFile, Catalog, Playlist, PlaylistTrack } from '@/db/tables'
import { opening, placeAt, stepOn, type Lineup, type Place } from './order'

export interface Bookmark {
  place: Place
  atMs: number
  /** This play of the track has been counted, so going on from here is not another. */
  counted: boolean
}

const kept = new Map<string, Bookmark>()

/** Files that failed to play. They are passed over until the user next asks for something. */
export const failedFiles = new Set<string>()

/** Each lasts until its playlist moves, so that a shuffle's opener can be got ready. */
const seeds = new Map<string, number>()

function seedOf(playlistId: string) {
  const seed = seeds.get(playlistId) ?? Math.floor(Math.random() * 2 ** 32)
  seeds.set(playlistId, seed)
  return seed
}

export const topOf = (place: Place | null): Bookmark | null =>
  place && { place, atMs: 0, counted: false }

export function fileOfTrack(catalog: Catalog, trackId: string | null): AudioFile | undefined {
  const track = trackId === null ? undefined : catalog.tracks.get(trackId)
  return track && catalog.audioFiles.get(track.audioFileId)
}

const canPlay = (catalog: Catalog, { audioFileId }: PlaylistTrack) =>
  catalog.audioFiles.get(audioFileId)?.missing === false && !failedFiles.has(audioFileId)

export const lineupOf = (catalog: Catalog, { id, shuffle, repeat }: Playlist): Lineup => ({
  shuffle,
  repeat,
  tracks: tracksOf(catalog, id).filter((track) => canPlay(catalog, track)),
})

/** Where a playlist that is not playing would start, or null if nothing in it can play. */
export function bookmarkOf(catalog: Catalog, playlist: Playlist): Bookmark | null {
  const { id, currentTrackId, resumeAtMs } = playlist
  const latest = kept.get(id)
  const known = latest?.place.track.id === currentTrackId ? latest : undefined
  const track = currentTrackId === null ? undefined : catalog.tracks.get(currentTrackId)
  const stored = track?.playlistId === id ? placeAt(track, seedOf(id)) : undefined
  const place = stored ? { ...(known?.place ?? stored), track: stored.track } : known?.place

  if (track && place && canPlay(catalog, track)) {
    return { place, atMs: resumeAtMs, counted: known?.counted ?? resumeAtMs > 0 }
  }
  const lineup = lineupOf(catalog, playlist)
  return topOf((place && stepOn(lineup, place)) ?? opening(lineup, seedOf(id)))
}

/** Null sends the playlist back to its beginning. */
export function keepBookmark(playlistId: string, bookmark: Bookmark | null) {
  seeds.delete(playlistId)
  if (bookmark) kept.set(playlistId, bookmark)
  else kept.delete(playlistId)
  jot('playlists', playlistId, {
    currentTrackId: bookmark?.place.track.id ?? null,
    resumeAtMs: Math.round(bookmark?.atMs ?? 0),
  })
}
