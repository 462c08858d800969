import { AppState, Platform } from 'react-native'
import { createWorld, openWorld } from '@test/catalog'
import { system } from '@test/native/system'
import { tone } from '@test/sound/make'
import { fakeEngine as engine } from '@test/standins/fakeEngine'
import { useLive } from './live'
import { send } from './send'
import { holdSystemSession, LINGER_MS, startSystemSession } from './systemSession'
import { setHeld } from './voices'

const isAndroid = Platform.OS === 'android'
const SPEAKER = { id: '40', name: 'Boom', category: 'Bluetooth A2DP' }
const world = createWorld()
const board = world.board()
const minute = (name, hz) => world.file(name, tone(hz, 0.01), { durationMs: 60_000 })
const rain = world.player(board, minute('Rain', 200), { loop: true })
const door = world.player(board, minute('Door', 300))
const tavern = world.playlist(board, 'Tavern', [minute('Jig', 400), minute('Reel', 500)])

async function pass(ms = 0) {
  await engine.advance(ms)
  for (let turn = 0; turn < 200; turn++) await Promise.resolve()
}
const after =
  (act) =>
  (...args) =>
    pass(act(...args) && 0)
const tap = after(({ id }) => send({ t: 'play', playerId: id }))
const startTavern = after(() => send({ t: 'playlist', action: 'play', playlistId: tavern.id }))
const press = after((button) => system.emit(`playbackNotification${button}`))
const callBegins = after(() => system.emit('interruption', { type: 'began', shouldResume: false }))
const callEnds = after((shouldResume) =>
  system.emit('interruption', { type: 'ended', shouldResume }),
)
const appGoes = after((state) => {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state)
})
const isHeld = () => useLive.getState().held

async function speakerDrops() {
  system.outputs = system.outputs.filter((output) => output !== SPEAKER)
  if (!isAndroid) system.emit('routeChange', { reason: 'OldDeviceUnavailable' })
  await pass(1000)
}

beforeAll(async () => {
  await openWorld(world)
  // As on a locked Android phone, no timer fires from here on.
  jest.useFakeTimers()
  useLive.setState({ boardId: board.id })
  startSystemSession()
})

afterEach(async () => {
  await appGoes('active')
  send({ t: 'stop' })
  await pass(LINGER_MS * 2)
  expect(system).toMatchObject({ card: null, overlappingCalls: 0, observing: !isAndroid })
  expect(engine.paused).toBe(false)
})

test('a sound brings up the lock screen card, which outstays it a little', async () => {
  expect(system.card).toBeNull()
  await tap(rain)
  await tap(door)
  expect(system.card).toEqual({ title: 'Door', artist: '1 more sound', state: 'playing', speed: 1 })
  expect([...system.controls].sort()).toEqual(['pause', 'play', 'stop'])
  expect(system.observing).toBe(true)
  await press('Stop')
  await pass(LINGER_MS / 2)
  expect(engine.sounding()).toEqual([])
  expect(system.card).toMatchObject({ title: 'Crypt Campaign', state: 'paused' })
})

test('the lock screen pauses and resumes everything', async () => {
  await tap(rain)
  await startTavern()
  await appGoes('background')
  await press('Pause')
  expect([isHeld(), engine.paused, system.card.state]).toEqual([true, true, 'paused'])
  await press('Play')
  expect([isHeld(), engine.paused, system.card.state]).toEqual([false, false, 'playing'])
  expect(engine.sounding()).toHaveLength(2)
})

test('it names the track, skips, and resumes a playlist paused long ago', async () => {
  await startTavern()
  await appGoes('background')
  const first = system.card.title
  expect(system.card.artist).toBe('Tavern')
  expect([...system.controls]).toEqual(expect.arrayContaining(['nextTrack', 'previousTrack']))
  await press('NextTrack')
  expect([first, system.card.title].sort()).toEqual(['Jig', 'Reel'])
  await press('PreviousTrack')
  await press('Pause')
  await pass(LINGER_MS)
  expect(engine.paused).toBe(true)
  expect(system.card).toMatchObject({ title: first, state: 'paused' })
  await press('Play')
  expect([engine.paused, engine.sounding().length]).toEqual([false, 1])
})

test('the card of a paused playlist can be swiped away', async () => {
  await startTavern()
  await press('Pause')
  await pass(LINGER_MS)
  await press('Dismissed')
  expect(system.card).toBeNull()
})

test('a playlist goes on for four hours with the screen locked', async () => {
  await startTavern()
  await appGoes('background')
  const before = engine.played.length
  for (let minutes = 0; minutes < 240; minutes++) await pass(60_000)
  expect(engine.played.length - before).toBeGreaterThanOrEqual(240)
  expect([engine.paused, system.card.state]).toEqual([false, 'playing'])
})

describe('a call', () => {
  test('pauses everything, which comes back where the system allows', async () => {
    await tap(rain)
    await callBegins()
    expect([isHeld(), engine.paused]).toEqual([true, true])
    await callEnds(true)
    expect([isHeld(), engine.paused]).toEqual([false, false])
  })

  test('otherwise leaves it to Resume', async () => {
    await tap(rain)
    await callBegins()
    await callEnds(false)
    expect([isHeld(), engine.paused]).toEqual([true, true])
  })

  test('does not undo a pause that the user asked for', async () => {
    await tap(rain)
    await press('Pause')
    await callBegins()
    await callEnds(true)
    expect(isHeld()).toBe(true)
  })

  test('in silence asks for no Resume, and the next tap sounds even if it never ends', async () => {
    await callBegins()
    expect(isHeld()).toBe(false)
    await tap(rain)
    expect(engine.paused).toBe(false)
  })

  test('that refuses a Resume keeps the hold until it ends', async () => {
    await tap(rain)
    await callBegins()
    const refusing = jest.spyOn(engine, 'resume')
    refusing.mockResolvedValueOnce().mockRejectedValueOnce(new Error('Failed to resume'))
    setHeld(false)
    await pass()
    expect(isHeld()).toBe(true)
    refusing.mockRestore()
    await callEnds(true)
    expect([isHeld(), engine.paused]).toEqual([false, false])
  })
})

test('losing the speaker pauses, and finding one does not', async () => {
  await tap(rain)
  system.outputs = [...system.outputs, SPEAKER]
  system.emit('routeChange', { reason: 'NewDeviceAvailable' })
  await pass(1000)
  expect(isHeld()).toBe(false)
  await speakerDrops()
  expect(isHeld()).toBe(true)
})

test('a silent app in the background stops its engine, unless it records or serves', async () => {
  const [endRecording, endServing] = [holdSystemSession('recording'), holdSystemSession('serving')]
  await appGoes('background')
  await pass(LINGER_MS * 2)
  expect(system.card.artist).toBe('Recording a session · Hosting remote control')
  expect(system.observing).toBe(!isAndroid)
  endRecording()
  endRecording()
  await pass(LINGER_MS * 2)
  expect([engine.paused, system.card.artist]).toEqual([false, 'Hosting remote control'])
  endServing()
  await pass(LINGER_MS)
  expect([engine.paused, system.card]).toEqual([true, null])
})
