// What is sounding, in words and colours, for the dock and the mixer.
import { typeOf } from '@/db/select'
import type { Catalog, Playlist, SoundPlayer } from '@/db/tables'
import { UNTYPED } from '@/lib/colors'
import type { Live } from './live'

/** The ids of the tiles that play, youngest first. Those fading out are as good as gone. */
export const playingTileIds = ({ tiles }: Live) =>
  [...tiles]
    .filter(([, { phase }]) => phase !== 'fading')
    .sort(([, a], [, b]) => b.serial - a.serial)
    .map(([id]) => id)

export const colorOf = (catalog: Catalog, sound: SoundPlayer | Playlist | undefined) =>
  ((sound && typeOf(catalog, sound)) ?? UNTYPED).color

export const trackName = ({ tracks, audioFiles }: Catalog, trackId: string) =>
  audioFiles.get(tracks.get(trackId)?.audioFileId ?? '')?.displayName
