// A small board for a newcomer who has no audio to hand. `npm run samples` makes its sounds.
import bell from '@assets/samples/bell.ogg'
import campfire from '@assets/samples/campfire.ogg'
import door from '@assets/samples/door.ogg'
import drums from '@assets/samples/drums.ogg'
import hearthside from '@assets/samples/hearthside.ogg'
import rain from '@assets/samples/rain.ogg'
import reel from '@assets/samples/reel.ogg'
import spell from '@assets/samples/spell.ogg'
import swords from '@assets/samples/swords.ogg'
import thunder from '@assets/samples/thunder.ogg'
import wind from '@assets/samples/wind.ogg'
import { readRows, saveOrThrow } from '@/db/catalog'
import { put } from '@/db/changes'
import { LOOP_DEFAULTS } from '@/db/defaults'
import { importBundled } from '@/library/adding'
import { appendTracks, newPlaylist } from '@/playlists/rows'
import { appendPlayers, builtInTypes, newBoard } from './rows'

interface Sample {
  asset: number
  name: string
  /** A looping tile, a one-shot tile, or the name of its playlist. */
  use: 'loop' | 'effect' | 'Tavern' | 'Combat'
}

const SAMPLES: Sample[] = [
  { asset: rain, name: 'Rain', use: 'loop' },
  { asset: thunder, name: 'Thunder', use: 'effect' },
  { asset: campfire, name: 'Campfire', use: 'loop' },
  { asset: swords, name: 'Sword clash', use: 'effect' },
  { asset: wind, name: 'Cold wind', use: 'loop' },
  { asset: door, name: 'Door creak', use: 'effect' },
  { asset: spell, name: 'Spell', use: 'effect' },
  { asset: bell, name: 'Temple bell', use: 'effect' },
  { asset: hearthside, name: 'Hearthside Air', use: 'Tavern' },
  { asset: reel, name: 'Innkeeper’s Jig', use: 'Tavern' },
  { asset: drums, name: 'War Drums', use: 'Combat' },
]

/** Resolves to the new board's id. */
export async function addSampleBoard(): Promise<string> {
  const files = await importBundled(SAMPLES)
  const sounds = SAMPLES.flatMap((sample, index) => {
    const file = files[index]
    return file ? [{ ...sample, audioFileId: file.id }] : []
  })
  const board = newBoard(readRows(), 'Sample board')
  await saveOrThrow((catalog) => {
    const types = builtInTypes(board.id)
    const [ambient, sfx, music] = types.map(({ id }) => id)
    const tiles = sounds.flatMap(({ name, audioFileId, use }) => {
      if (use === 'loop') return [{ name, audioFileId, typeId: ambient, ...LOOP_DEFAULTS }]
      return use === 'effect' ? [{ name, audioFileId, typeId: sfx }] : []
    })
    const playlists = ['Tavern', 'Combat'].flatMap((name, position) => {
      const playlist = { ...newPlaylist(catalog, board.id, name), position, typeId: music ?? null }
      const fileIds = sounds.filter(({ use }) => use === name).map((sound) => sound.audioFileId)
      return [put('playlists', [playlist]), appendTracks(catalog, playlist.id, fileIds)]
    })
    return [
      put('boards', [board]),
      put('soundTypes', types),
      appendPlayers(catalog, board.id, tiles),
      ...playlists,
    ]
  })
  return board.id
}
