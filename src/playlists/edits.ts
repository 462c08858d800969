// Stored changes to playlists and their tracks. Each resolves to whether it was stored.
import { randomUUID } from 'expo-crypto'
import { save } from '@/db/catalog'
import { drop, inOrder, patch, put } from '@/db/changes'
import { NAME_LIMITS } from '@/db/defaults'
import { playlistsOf, tracksOf } from '@/db/select'
import type { AudioFile, PlaylistTrack } from '@/db/tables'
import { moved } from '@/lib/lists'
import { compareKeys, copyName, naturalKey } from '@/lib/names'

export const renamePlaylist = (playlistId: string, name: string) =>
  save([patch('playlists', playlistId, { name })])

export const movePlaylist = (playlistId: string, index: number) =>
  save((catalog) => {
    const playlist = catalog.playlists.get(playlistId)
    if (!playlist) return []
    const siblings = playlistsOf(catalog, playlist.boardId)
    return [inOrder('playlists', moved(siblings, siblings.indexOf(playlist), index))]
  })

/** The copy sits beside the original, shares its audio and starts from its beginning. */
export const copyPlaylist = (playlistId: string, copyId: string) =>
  save((catalog) => {
    const playlist = catalog.playlists.get(playlistId)
    if (!playlist) return []
    const name = copyName(playlist.name, NAME_LIMITS.playlist)
    const copy = { ...playlist, id: copyId, name, currentTrackId: null, resumeAtMs: 0 }
    const siblings = playlistsOf(catalog, playlist.boardId).flatMap((sibling) =>
      sibling === playlist ? [playlist, copy] : [sibling],
    )
    const tracks = tracksOf(catalog, playlistId).map((track) => ({
      ...track,
      id: randomUUID(),
      playlistId: copyId,
    }))
    return [put('playlists', [copy]), inOrder('playlists', siblings), put('tracks', tracks)]
  })

export const moveTrack = (trackId: string, index: number) =>
  save((catalog) => {
    const track = catalog.tracks.get(trackId)
    if (!track) return []
    const tracks = tracksOf(catalog, track.playlistId)
    return [inOrder('tracks', moved(tracks, tracks.indexOf(track), index))]
  })

export const dropTrack = (trackId: string) => save([drop('tracks', trackId)])

/** Puts a removed track back at `index`, unless its playlist or file has gone meanwhile. */
export const restoreTrack = (track: PlaylistTrack, index: number) =>
  save((catalog) => {
    const { playlistId, audioFileId } = track
    if (!catalog.playlists.has(playlistId) || !catalog.audioFiles.has(audioFileId)) return []
    const tracks = [...tracksOf(catalog, playlistId)]
    tracks.splice(index, 0, track)
    return [put('tracks', [track]), inOrder('tracks', tracks)]
  })

/** What a track is sorted by, least first. */
export type TrackOrder = (file: AudioFile, track: PlaylistTrack) => string | number

export const TRACK_ORDERS = {
  name: (file) => naturalKey(file.displayName),
  // Names lose their leading track numbers on import, so this is an album's own order.
  fileName: (file) => naturalKey(`${file.sourceFolder ?? ''}/${file.sourceName}`),
  length: (file) => file.durationMs,
  reverse: (_file, track) => -track.position,
} satisfies Record<string, TrackOrder>

/** The order that `tracks` are in now, to go back to. Tracks added since come last. */
export function orderLike(tracks: readonly PlaylistTrack[]): TrackOrder {
  const places = new Map(tracks.map(({ id }, index) => [id, index]))
  return (_file, { id }) => places.get(id) ?? tracks.length
}

export const sortTracks = (playlistId: string, order: TrackOrder) =>
  save((catalog) => {
    const sorted = tracksOf(catalog, playlistId)
      .flatMap((track) => {
        const file = catalog.audioFiles.get(track.audioFileId)
        return file ? [{ track, key: order(file, track) }] : []
      })
      .sort((a, b) => compareKeys(a.key, b.key))
      .map(({ track }) => track)
    return [inOrder('tracks', sorted)]
  })
