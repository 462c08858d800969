// A world with something on every screen, and the way to each.
import { addNight } from '../../test/nights'
import { noise } from '../../test/sound/make'
import { createWorld } from './seed'

export function campaign(preferences) {
  const world = createWorld(preferences)
  const board = world.board()
  const file = (name, index) => world.file(name, noise(index, 1), { waveform: '4kzwqmhd9642' })
  const [rain, door, lute, lost] = ['Rain', 'Door creak', 'Lute song', 'Wolf howl'].map(file)
  const player = world.player(board, rain, { type: 'Ambient', loop: true })
  world.player(board, door, { effectId: 'crypt' })
  world.player(board, lost, { type: null })
  world.audio.delete(lost.localUri)
  const playlist = world.playlist(board, 'Tavern', [lute, rain, lost])
  const night = addNight(world, board, { title: 'The Sunken Crypt' })

  const screens = [
    { path: '/', sheets: ['New soundboard'] },
    { path: `/board/${board.id}`, sheets: ['Board menu', 'Mixer', 'Effects', 'Start Session'] },
    { path: `/board/${board.id}/player/${player.id}`, sheets: ['From Library'] },
    { path: `/board/${board.id}/types`, sheets: ['Add type'] },
    { path: `/playlist/${playlist.id}` },
    { path: '/library' },
    { path: '/recaps' },
    { path: `/board/${board.id}/sessions` },
    { path: `/recap/${night.id}` },
    { path: '/remote' },
    { path: '/settings' },
  ]
  return { world, board, screens }
}
