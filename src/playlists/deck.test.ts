// The rules of playlists, one by one, on the fake engine.
import { adjust, openCatalog, readRows, save } from '@/db/catalog'
import { drop } from '@/db/changes'
import { inTurn } from '@/db/connection'
import { playRefused, playStarted, useLive } from '@/playback/live'
import { send } from '@/playback/send'
import { startPlayback } from '@/playback/start'
import { setHeld } from '@/playback/voices'
import { createWorld, openWorld } from '@test/catalog'
import { fakeEngine as engine } from '@test/standins/fakeEngine'
import { jumpToTrack, playlistPositionMs, seekPlaylist } from './deck'
import { dropTrack, moveTrack } from './edits'

let plays, refusals, tavern, combat, files

async function open(values = {}, preferences = { evenLoudness: false }) {
  const world = createWorld(preferences)
  files = Object.fromEntries(
    ['Air', 'Jig', 'Reel', 'Drums'].map((name) => [
      name,
      world.file(name, Buffer.from(name), { durationMs: 60_000 }),
    ]),
  )
  tavern = world.playlist(world.board(), 'Tavern', [files.Air, files.Jig, files.Reel], values)
  combat = world.playlist(world.board('Other'), 'Combat', [files.Drums], { crossfadeMs: 1000 })
  await openWorld(world)
}

async function command(action, playlist = tavern, thenMs = 0) {
  send({ t: 'playlist', action, playlistId: playlist.id })
  await engine.advance(thenMs)
}
const playFor = (ms, playlist = tavern) => command('play', playlist, ms)
const heard = () => engine.sounding().map(({ request }) => request.clip.displayName)
const stored = () => inTurn(async () => {}).then(() => inTurn(async () => {}))

beforeAll(() => {
  startPlayback()
  playStarted.listen(({ soundName }) => plays.push(soundName))
  playRefused.listen((message) => refusals.push(message))
})
beforeEach(() => {
  plays = []
  refusals = []
})
afterEach(async () => {
  send({ t: 'stop' })
  await engine.advance(1000)
  await stored()
  engine.reset()
})

test('tracks overlap at their natural ends, and each start is one play', async () => {
  await open()
  await playFor(56_900)
  expect(heard()).toEqual(['Air'])
  await engine.advance(200)
  expect(heard()).toEqual(['Air', 'Jig'])
  await engine.advance(120_000)
  expect(plays).toEqual(['Air', 'Jig', 'Reel', 'Air'])
})

test('with repeat off it stops after the last track, and then starts over', async () => {
  await open({ repeat: 'off' })
  await playFor(200_000)
  expect([heard(), useLive.getState().playlist]).toEqual([[], null])
  await playFor(0)
  expect(plays).toEqual(['Air', 'Jig', 'Reel', 'Air'])
})

test('repeat one loops one voice, Next still advances, and it can be turned off midway', async () => {
  await open({ repeat: 'one' })
  await playFor(150_000)
  expect(engine.played).toHaveLength(1)
  await command('next', tavern, 70_000)
  adjust('playlists', tavern.id, { repeat: 'all' })
  await engine.advance(55_000)
  expect(plays).toEqual(['Air', 'Jig', 'Reel'])
})

test('Tavern, Combat, Tavern crossfades by the incoming time, resumes, and is no new play', async () => {
  await open()
  await playFor(12_000)
  await playFor(500, combat)
  const [air, drums] = engine.sounding()
  expect([air.stopFadeMs, drums.request.fadeInMs]).toEqual([1000, 1000])
  await engine.advance(20_000)
  await playFor(4000)
  expect([heard(), playlistPositionMs()]).toEqual([['Air'], 16_000])
  expect(plays).toEqual(['Air', 'Drums'])
})

test('the place is on disk while it plays, for a kill', async () => {
  await open()
  await playFor(57_000 + 11_000)
  await stored()
  await openCatalog()
  expect(readRows().playlists.get(tavern.id)).toMatchObject({
    currentTrackId: tavern.tracks[1].id,
    resumeAtMs: 10_000,
  })
})

test('Previous restarts a track after its first 3 s, and goes back before that', async () => {
  await open()
  jumpToTrack(tavern.tracks[1].id)
  await engine.advance(3500)
  await command('previous', tavern, 2500)
  await command('previous', tavern, 4000)
  expect(plays).toEqual(['Jig', 'Jig', 'Air'])
})

test('a seek is no play, and a track cued in silence counts when it sounds', async () => {
  await open()
  await playFor(1000)
  seekPlaylist(30_000)
  await engine.advance(1000)
  expect([heard(), playlistPositionMs()]).toEqual([['Air'], 31_000])
  await command('pause', tavern, 1000)
  await command('next', tavern, 1000)
  seekPlaylist(5000)
  expect([heard(), plays]).toEqual([[], ['Air']])
  await playFor(1000)
  expect([plays, playlistPositionMs()]).toEqual([['Air', 'Jig'], 6000])
})

test('quick skips never pile voices up', async () => {
  await open({ crossfadeMs: 10_000 })
  await playFor(1000)
  for (let skip = 0; skip < 8; skip++) await command('next', tavern, 300)
  expect(heard()).toHaveLength(2)
})

test('a move keeps the playing track, a removal advances, and a deletion stops', async () => {
  await open()
  await playFor(1000)
  await moveTrack(tavern.tracks[0].id, 1)
  await engine.advance(60_000)
  expect(plays).toEqual(['Air', 'Reel'])
  await dropTrack(tavern.tracks[2].id)
  await engine.advance(4000)
  expect(heard()).toEqual(['Jig'])
  await save([drop('playlists', tavern.id)])
  await engine.advance(10)
  expect([engine.voices, useLive.getState().playlist]).toEqual([[], null])
})

test('missing and unplayable tracks are skipped in silence', async () => {
  await open()
  engine.failures.set(files.Air.id, 'missing').set(files.Reel.id, 'unplayable')
  await playFor(70_000)
  expect([plays, refusals]).toEqual([['Jig', 'Jig'], []])
  expect(readRows().audioFiles.get(files.Air.id).missing).toBe(true)
})

test('when no track plays it stops after one pass, and says so', async () => {
  await open()
  for (const { id } of Object.values(files)) engine.failures.set(id, 'unplayable')
  await playFor(1000)
  expect([engine.played.length, useLive.getState().playlist]).toEqual([3, null])
  expect(refusals).toEqual(['None of the tracks in “Tavern” can be played.'])
})

test('Play lifts a hold without starting anything anew', async () => {
  await open()
  await playFor(2000)
  setHeld(true)
  await engine.advance(9000)
  await playFor(1000)
  expect([plays, playlistPositionMs()]).toEqual([['Air'], 3000])
})

test('volume, type level and trim all reach the playing voice', async () => {
  await open({ volume: 100 })
  await playFor(0)
  adjust('playlists', tavern.id, { volume: 50 })
  adjust('soundTypes', tavern.typeId, { volume: 50 })
  adjust('tracks', tavern.tracks[0].id, { trimDb: 6 })
  expect(engine.sounding()[0].gain).toBeCloseTo(0.25 * 0.25 * 2, 2)
})

test('a level that was unknown is measured during the first play, and kept', async () => {
  await open({ volume: 100 }, {})
  await playFor(0)
  const [voice] = engine.sounding()
  const gainAfter = (heardMs) => {
    voice.request.onLevel({ levelDb: -30, peakDb: -22, heardMs })
    return 20 * Math.log10(voice.gain)
  }
  expect(gainAfter(2000)).toBeCloseTo(0)
  expect(gainAfter(60_000)).toBeCloseTo(12)
  await engine.advance(61_000)
  expect(readRows().audioFiles.get(files.Air.id)).toMatchObject({ levelDb: -30, peakDb: -22 })
})
