import { fireEvent, waitFor } from '@testing-library/react-native'
import { PixelRatio } from 'react-native'
import { act, createWorld, find, findText, openApp, press, screen, type } from '@test/app'
import { openWorld } from '@test/catalog'
import { outlets, pictureAt } from '@test/native/outlets'
import { addNight, HOUR, MINUTE } from '@test/nights'
import { tone } from '@test/sound/make'
import { fakeEngine } from '@test/standins/fakeEngine'
import { readRows, save } from '@/db/catalog'
import { drop, patch } from '@/db/changes'
import { inTurn } from '@/db/connection'
import { playEvents } from '@/db/schema/sessions'
import { removeSession, setEnd } from './edits'
import { gatherPlays } from './plays'
import { HEARTBEAT_MS, stopRecording } from './recorder'
import { readCampaignSounds, readFigures } from './tallies'

const PATIENCE = { timeout: 45_000 }
const eventually = (check) => waitFor(check, PATIENCE)
const onlySession = () => [...readRows().sessions.values()][0]

beforeEach(() => void outlets.reset())
afterEach(() => {
  stopRecording()
  jest.restoreAllMocks()
})

function passTime(ms) {
  const later = Date.now() + ms
  jest.spyOn(Date, 'now').mockImplementation(() => later)
}

async function record() {
  const world = createWorld()
  const board = world.board()
  const tiles = Object.entries({ Door: 'SFX', Bell: 'SFX', Lute: 'Music' }).map(
    ([name, kind], at) =>
      world.player(board, world.file(name, tone(300 + at, 0.1), { waveform: 'z' }), { type: kind }),
  )
  await openApp(world, `/board/${board.id}`)
  await press('Start Session')
  await press('Pathfinder', 'radio')
  await press('Start')
  await find('button', 'End Session')
  return { board, tiles }
}

async function play(...names) {
  for (const name of names) {
    await press(`Play ${name}`)
    await act(() => fakeEngine.advance(200))
  }
}

/** Presses an export button, and tells the card off screen that its ground has loaded. */
async function exportBy(label) {
  await press(label)
  const stage = await eventually(() => {
    const grounds = screen.UNSAFE_root.findAll((node) => node.type === 'Image')
    return grounds.find(({ props }) => props.style.width * PixelRatio.get() === 1080).props
  })
  await act(async () => stage.onLoad())
}

test('acceptance checks 6, 7 and 8: a session is recorded, summed up, saved and copied', async () => {
  const { board, tiles } = await record()
  await play('Bell', 'Door', 'Lute')
  await find('timer', /^Recording, 00:\d\d:\d\d, 3 plays$/)
  await play('Door', 'Bell', 'Lute')
  await find('timer', /6 plays$/)
  passTime(2 * HOUR + onlySession().startedAt - Date.now())
  await press('End Session')
  const confirm = await screen.findByLabelText('End', {}, PATIENCE)
  await act(async () => fireEvent.press(confirm))
  await find(
    'img',
    /Pathfinder.* 2 hours, 6 plays\. 1\. Bell, 2 plays\. 2\. Door.* SFX 67% \/ Music 33%$/,
  )

  await press('Parchment', 'radio')
  await exportBy('Save PNG')
  await findText('Saved to Photos.')
  expect(outlets.photoRequests).toEqual([[true, []]])
  const [{ name, ...saved }] = outlets.photos
  expect(name).toMatch(/^Crypt Campaign \d+ \w+ \d+\.png$/)
  expect(saved.words).toEqual(expect.arrayContaining(['Bell', '×2', 'SFX 67%', 'Music 33%']))
  expect(saved.images).toMatchObject([
    { uri: expect.stringContaining('folded'), height: 1350 / PixelRatio.get() },
  ])
  await exportBy('Copy')
  await findText(/^Card copied/)
  expect(outlets.clipboard).toEqual(saved)
  await exportBy('Share')
  await eventually(() => expect(outlets.shared).toMatchObject([{ mimeType: 'image/png' }]))
  expect(pictureAt(outlets.shared[0].uri)).toMatchObject(saved)

  // Later edits never change it, even when it is added up afresh.
  const before = await readFigures(onlySession())
  await act(() =>
    save([
      drop('players', tiles[0].id),
      patch('players', tiles[1].id, { name: 'Gong' }),
      patch('soundTypes', board.types.SFX.id, { name: 'Bangs' }),
    ]),
  )
  const after = await readFigures({ ...onlySession(), playCount: -1 })
  expect(after).toEqual(before)
})

test('a forgotten session beats on the audio clock, and ends at the last touch', async () => {
  await record()
  passTime(20 * MINUTE)
  await play('Door')
  const touchedAt = Date.now()
  passTime(9 * HOUR)
  await act(() => fakeEngine.advance(HEARTBEAT_MS))
  await eventually(() => expect(onlySession().lastAliveAt).toBe(Date.now()))
  await play('Bell')
  await eventually(() => expect(onlySession().playCount).toBe(2))
  expect(onlySession().lastTouchAt).toBe(touchedAt)
  passTime(20 * MINUTE)
  await press('End Session')
  await press('End at last touch')
  await find('img', /20 minutes.*1 play\./)
  expect(onlySession().endedAt).toBe(touchedAt)
})

test('a refusal or a failure is told, and a row can be renamed on the card', async () => {
  const world = createWorld()
  await openApp(world, `/recap/${addNight(world, world.board()).id}`)
  outlets.photosAllowed = false
  await exportBy('Save PNG')
  await find('button', 'Open Settings')
  expect(outlets.photos).toEqual([])
  outlets.captureFailure = 'Failed to capture view snapshot'
  await exportBy('Copy')
  await findText('The card was not copied: Failed to capture view snapshot')

  await press('Sword clash, 31 plays')
  await press('Rename on card')
  await type('Name', 'A secret')
  await act(async () => fireEvent(screen.getByLabelText('Name'), 'submitEditing'))
  await find('img', /1\. A secret, 31 plays/)
  await press('Copy as text')
  await eventually(() => expect(outlets.clipboard).toContain('1. A secret, 31 plays\n2. Tavern'))
})

test('moving the end leaves later plays out of every figure, and back in', async () => {
  const world = createWorld()
  const { startedAt, endedAt } = addNight(world, world.board())
  const early = world.database
    .prepare('SELECT count(*) FROM play_events WHERE at <= ?')
    .pluck()
    .get(startedAt + HOUR)
  await openApp(world)
  for (const [end, plays] of [
    [startedAt + HOUR, early],
    [endedAt, 102],
  ]) {
    await act(() => setEnd(onlySession(), end))
    const campaign = (await readCampaignSounds()).reduce((all, { count }) => all + count, 0)
    const figures = await readFigures(onlySession())
    expect([onlySession().playCount, figures.plays, campaign]).toEqual([plays, plays, plays])
  }
  expect(early).toBeLessThan(102)
})

test('plays gathered ahead of the end are counted once, with those that follow', async () => {
  const world = createWorld()
  const { id, lastAliveAt } = addNight(world, world.board(), { state: 'recording' })
  await openWorld(world)
  gatherPlays(id)
  gatherPlays(id)
  const play = {
    soundId: 'id of Wolves',
    soundName: 'Wolves',
    typeName: 'SFX',
    typeColor: '#f2a03d',
  }
  const row = { ...play, id: 'last', sessionId: id, sequence: 102, at: lastAliveAt }
  await inTurn((orm) => orm.insert(playEvents).values(row))
  const gathered = await readFigures({ ...onlySession(), playCount: 103 })
  expect(gathered.plays).toBe(103)
  expect(await readFigures({ ...onlySession(), playCount: -1 })).toEqual(gathered)
})

test('a campaign’s sounds follow sessions that are added and deleted', async () => {
  const world = createWorld()
  const board = world.board()
  const first = addNight(world, board)
  const second = addNight(world, board, {
    seed: 2,
    state: 'recording',
    sounds: [['Thunder', 'SFX', 40]],
  })
  await openWorld(world)
  const leaders = async () =>
    (await readCampaignSounds()).slice(0, 2).map(({ name, count }) => `${name} ${count}`)
  expect(await leaders()).toEqual(['Sword clash 31', 'Tavern crowd 18'])
  await setEnd(second, second.lastAliveAt)
  expect(await leaders()).toEqual(['Thunder 52', 'Sword clash 31'])
  await removeSession(first)
  expect(await leaders()).toEqual(['Thunder 40'])
})
