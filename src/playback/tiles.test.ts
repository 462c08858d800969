import { createWorld, openWorld } from '@test/catalog'
import { tone } from '@test/sound/make'
import { fakeEngine } from '@test/standins/fakeEngine'
import { adjust, readRows, save } from '@/db/catalog'
import { drop, patch } from '@/db/changes'
import { playRefused, playStarted, tileState, useLive } from './live'
import { send } from './send'
import { startPlayback } from './start'
import { setHeld } from './voices'

let plays
let refusals
playStarted.listen(({ soundName }) => plays.push(soundName))
playRefused.listen((message) => refusals.push(message))
beforeAll(startPlayback)

/** Opens a board with a ten-second tile for each set of values, and returns their ids. */
async function tiles(...values) {
  const world = createWorld()
  const board = world.board()
  const file = world.file('Sound', tone(440, 0.01), { durationMs: 10_000 })
  const ids = values.map(
    (each, index) => world.player(board, file, { name: `${index}`, ...each }).id,
  )
  await openWorld(world)
  await fakeEngine.advance(1000)
  fakeEngine.reset()
  plays = []
  refusals = []
  return ids
}

const order =
  (t) =>
  async (playerId, thenMs = 0) => {
    send({ t, playerId })
    await fakeEngine.advance(thenMs)
  }
const [play, stop] = [order('play'), order('stop')]
const stateOf = (id) => tileState(useLive.getState(), id)
const many = (count, values) => Array.from({ length: count }, () => values)

test('a one-shot plays once, counts once and ends by itself', async () => {
  const [id] = await tiles({})
  await play(id, 1000)
  await play(id, 8999)
  expect(stateOf(id)).toBe('playing')
  await fakeEngine.advance(1)
  expect([stateOf(id), plays, fakeEngine.played.length]).toEqual(['stopped', ['0'], 1])
})

test('a tile set to restart on tap starts again, and that counts', async () => {
  const [id] = await tiles({ restartOnTap: true })
  await play(id, 9000)
  await play(id, 9000)
  expect([stateOf(id), plays, fakeEngine.sounding().length]).toEqual(['playing', ['0', '0'], 1])
})

test('during a fade-out a loop comes back uncounted, and a one-shot restarts', async () => {
  const ids = await tiles({ loop: true, fadeOutMs: 2000 }, { fadeOutMs: 2000 })
  for (const id of ids) await play(id)
  for (const id of ids) await stop(id, 500)
  expect(ids.map(stateOf)).toEqual(['stopped', 'stopped'])
  for (const id of ids) await play(id)
  await fakeEngine.advance(5000)
  expect(ids.map(stateOf)).toEqual(['playing', 'playing'])
  expect(plays).toEqual(['0', '1', '1'])
})

test('a tile stopped while it loads makes no sound and counts no play', async () => {
  const [id] = await tiles({ fadeOutMs: 2000 })
  send({ t: 'play', playerId: id })
  await stop(id, 100)
  expect([fakeEngine.voices, plays, useLive.getState().tiles.size]).toEqual([[], [], 0])
})

test('the 33rd sound takes a fading voice first, then the oldest that does not loop', async () => {
  const ids = await tiles({ loop: true }, {}, {}, { loop: true, fadeOutMs: 5000 }, ...many(30, {}))
  for (const id of ids.slice(0, 32)) await play(id)
  await stop(ids[3])
  await play(ids[32], 10)
  expect(ids.filter((id) => !useLive.getState().tiles.has(id))).toEqual([ids[3], ids[33]])
  await play(ids[33], 10)
  expect(ids.filter((id) => stateOf(id) === 'stopped')).toEqual([ids[1], ids[3]])
  expect(fakeEngine.sounding()).toHaveLength(32)
})

test('with 32 loops playing, a 33rd sound is refused with a message', async () => {
  const ids = await tiles(...many(32, { loop: true }), {})
  for (const id of ids) await play(id)
  expect(stateOf(ids[32])).toBe('stopped')
  expect(refusals).toEqual(['32 loops are playing. Stop one to play another sound.'])
})

test('Stop all fades in half a second whatever the tiles say, and a second press cuts', async () => {
  const ids = await tiles({ loop: true, fadeOutMs: 10_000 }, {})
  for (const id of ids) await play(id)
  await stop(undefined, 499)
  expect(fakeEngine.sounding()).toHaveLength(2)
  await fakeEngine.advance(1)
  expect(fakeEngine.sounding()).toHaveLength(0)

  await play(ids[0])
  await stop(undefined, 100)
  await stop(undefined, 10)
  expect(fakeEngine.sounding()).toHaveLength(0)
})

test('a hold pauses tiles, and Stop all ends it with nothing left to resume', async () => {
  const [id] = await tiles({ loop: true, fadeOutMs: 3000 })
  await play(id)
  setHeld(true)
  expect([stateOf(id), fakeEngine.paused]).toEqual(['paused', true])
  await stop(undefined, 10)
  expect([stateOf(id), fakeEngine.paused, fakeEngine.voices]).toEqual(['stopped', false, []])
})

test('a playing voice follows its volume, its type’s and its loop, and stops when deleted', async () => {
  const [id] = await tiles({ volume: 100 })
  await play(id)
  const [voice] = fakeEngine.voices
  send({ t: 'volume', playerId: id, value: 50 })
  expect(voice.gain).toBe(0.25)
  adjust('soundTypes', readRows().players.get(id).typeId, { volume: 50 })
  adjust('settings', 'app', { masterVolume: 10 })
  expect(voice.gain).toBe(0.0625)
  expect(fakeEngine.masterGain).toBeCloseTo(0.01)

  await save([patch('players', id, { loop: true })])
  await fakeEngine.advance(60_000)
  expect(stateOf(id)).toBe('playing')
  await save([drop('players', id)])
  await fakeEngine.advance(10)
  expect(fakeEngine.voices).toEqual([])
})

test('a file found missing is marked in silence, and one that will not decode is named', async () => {
  const [id] = await tiles({})
  const { audioFileId } = readRows().players.get(id)
  fakeEngine.failures.set(audioFileId, 'unplayable')
  await play(id)
  fakeEngine.failures.set(audioFileId, 'missing')
  await play(id)
  expect(readRows().audioFiles.get(audioFileId).missing).toBe(true)
  expect([plays, refusals]).toEqual([[], ['“0” could not be played.']])
})

test('the first Stop all fades even what was already fading', async () => {
  const [id] = await tiles({ loop: true, fadeOutMs: 5000 })
  await play(id)
  await stop(id, 100)
  await stop(undefined, 400)
  expect(fakeEngine.sounding()).toHaveLength(1)
})

test('a hold ends with the last sound that it paused', async () => {
  const [id] = await tiles({ loop: true })
  await play(id)
  setHeld(true)
  await stop(id)
  expect([useLive.getState().held, fakeEngine.paused]).toEqual([false, false])
})
