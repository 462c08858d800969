import { createWorld, openWorld } from '@test/catalog'
import { tone } from '@test/sound/make'
import { readRows, save } from '@/db/catalog'
import { boardsOf, playersOf, playlistsOf, scenesOf, tracksOf, typeOf, typesOf } from '@/db/select'
import { copiesOfTiles, copyOfBoard } from './copies'

async function campaign() {
  const world = createWorld()
  const board = world.board('Crypt')
  const other = world.board('Sea')
  world.type(board, 'Weather', '#2ec4b6')
  const file = world.file('Rain', tone(440, 0.01))
  const rain = world.player(board, file, { type: 'Weather', loop: true, volume: 31 })
  world.player(board, file, { name: 'Hail', type: 'Weather' })
  world.player(board, file, { name: 'Door', type: 'SFX' })
  const tavern = world.playlist(board, 'Tavern', [file, file])
  const mix = {
    loops: [{ playerId: rain.id, volume: 50 }],
    playlist: { playlistId: tavern.id, volume: 60 },
    typeVolumes: [{ typeId: rain.typeId, volume: 70 }],
    effectId: null,
    effectMix: 35,
  }
  world.insert('scenes', { boardId: board.id, name: 'Inn', position: 0, mix })
  await openWorld(world)
  return { board, other }
}

test('a duplicated board refers only to its own rows, and shares the audio', async () => {
  const { board } = await campaign()
  await save((catalog) => copyOfBoard(catalog, board.id))

  const rows = readRows()
  const copy = boardsOf(rows).at(-1)
  const [rain] = playersOf(rows, copy.id)
  const [tavern] = playlistsOf(rows, copy.id)
  expect(copy.name).toBe('Crypt copy')
  expect(rain).toMatchObject({ name: 'Rain', loop: true, volume: 31 })
  expect(typeOf(rows, rain)).toMatchObject({ name: 'Weather', boardId: copy.id })
  expect(typeOf(rows, tavern)).toMatchObject({ name: 'Music', boardId: copy.id })
  expect(tracksOf(rows, tavern.id)).toHaveLength(2)
  expect(scenesOf(rows, copy.id)[0].mix).toMatchObject({
    loops: [{ playerId: rain.id, volume: 50 }],
    playlist: { playlistId: tavern.id, volume: 60 },
    typeVolumes: [{ typeId: rain.typeId, volume: 70 }],
  })
  expect(rows.audioFiles.size).toBe(1)
  expect(playersOf(rows, board.id)).toHaveLength(3)
})

test('tiles copied to another board take its types, and bring those it lacks once', async () => {
  const { board, other } = await campaign()
  await save((catalog) => copiesOfTiles(catalog, playersOf(catalog, board.id), other.id))

  const rows = readRows()
  const [, sfx, , weather, ...rest] = typesOf(rows, other.id)
  expect(rest).toEqual([])
  expect(weather).toMatchObject({ name: 'Weather', color: '#2ec4b6' })
  expect(playersOf(rows, other.id).map(({ typeId }) => typeId)).toEqual([
    weather.id,
    weather.id,
    sfx.id,
  ])
})
