import { send } from '@/playback/send'
import { act, createWorld, find, findText, openApp, press, reopenApp, screen } from '@test/app'
import { tone } from '@test/sound/make'
import { fakeEngine } from '@test/standins/fakeEngine'

const roomOf = ({ id }) => fakeEngine.effects.roomOf(id)?.effectId ?? null
const wait = (ms) => act(() => fakeEngine.advance(ms))

/** Opens a board in `boardEffectId`, with a looping tile for each of `rooms`. */
async function openBoard(boardEffectId, rooms) {
  const world = createWorld()
  const board = world.board('Tomb', { boardEffectId })
  const tiles = rooms.map((effectId, index) =>
    world.player(board, world.file(`Loop ${index}`, tone(200 + index, 0.1), { waveform: '' }), {
      loop: true,
      effectId,
    }),
  )
  await openApp(world, `/board/${board.id}`)
  return { board, tiles }
}

afterEach(async () => {
  await act(async () => send({ t: 'stop' }))
  await wait(1000)
  fakeEngine.reset()
})

test('the sheet moves the board or one player, live, and the choice is stored', async () => {
  const { board, tiles } = await openBoard(null, [null, null])
  await press('Play Loop 0')
  await press('Play Loop 1')
  await press('Effects')
  await press('Tavern', 'radio')
  expect(fakeEngine.effects.changes.at(-1)).toMatchObject({
    effectId: 'tavern',
    mix: 35,
    crossfadeMs: 200,
  })
  await press('One player', 'radio')
  await press('Only Loop 1', 'radio')
  await press('Crypt', 'radio')
  expect(tiles.map(roomOf)).toEqual(['tavern', 'crypt'])
  await press('None', 'radio')
  expect(tiles.map(roomOf)).toEqual(['tavern', 'tavern'])
  expect(fakeEngine.played).toHaveLength(2)

  await press('Close')
  screen.unmount()
  await reopenApp(`/board/${board.id}`)
  expect(await find('button', 'Effects')).toHaveTextContent(/Tavern/)
})

test('a tile that needs a fourth room takes the board’s, says so, and gets its own later', async () => {
  const { tiles } = await openBoard('crypt', ['cave', 'well', 'mine'])
  expect(fakeEngine.effects.prepared).toEqual(new Set(['crypt', 'cave', 'well', 'mine']))
  for (const { name } of tiles) await press(`Play ${name}`)
  expect(tiles.map(roomOf)).toEqual(['cave', 'well', 'crypt'])
  await findText('Only 3 rooms can sound at once. “Loop 2” plays in Crypt.')
  await press('Stop Loop 0')
  await wait(100)
  expect(tiles.map(roomOf)).toEqual([null, 'well', 'mine'])
})

test('an unknown room plays dry, and one that cannot load is named', async () => {
  fakeEngine.effects.broken.add('cave')
  const { tiles } = await openBoard('no-such-room', [null, 'cave'])
  for (const { name } of tiles) await press(`Play ${name}`)
  await findText('The Cave room could not be loaded.')
  expect(tiles.map(roomOf)).toEqual([null, null])
  expect(fakeEngine.sounding()).toHaveLength(2)
})
