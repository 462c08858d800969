// Random commands and edits, for tiles and playlists together, through the playback rules.
import fc from 'fast-check'
import { adjust, readRows, save } from '@/db/catalog'
import { drop } from '@/db/changes'
import { inTurn } from '@/db/connection'
import { seededRandom } from '@/lib/numbers'
import { playStarted, tileState, useLive } from '@/playback/live'
import { send } from '@/playback/send'
import { startPlayback } from '@/playback/start'
import { setHeld } from '@/playback/voices'
import { createWorld, openWorld } from '@test/catalog'
import { sqliteDouble } from '@test/native/sqlite'
import { fakeEngine as engine } from '@test/standins/fakeEngine'
import { jumpToTrack, playlistState, seekPlaylist } from './deck'
import { dropTrack, moveTrack, restoreTrack, sortTracks, TRACK_ORDERS } from './edits'
import { appendTracks } from './rows'

const LONGEST_FADE_MS = 10_000
const REPEATS = ['off', 'all', 'one']
const nth = (items, n) => items[n % items.length]

let night

async function furnish() {
  const world = createWorld()
  const files = [700, 2500, 9000, 30_000, 95_000].map((durationMs, n) =>
    world.file(`File ${n}`, Buffer.from([n]), { durationMs }),
  )
  const boards = [world.board('One'), world.board('Two')]
  const players = files.map((file, n) =>
    world.player(nth(boards, n), file, {
      loop: n % 2 === 0,
      restartOnTap: n === 3,
      fadeOutMs: n * 1000,
    }),
  )
  const playlists = [files, files.slice(1, 4), [files[2]]].map((tracks, n) =>
    world.playlist(nth(boards, n), `List ${n}`, tracks, { crossfadeMs: n * 2000 }),
  )
  await openWorld(world)
  sqliteDouble.connection.pragma('synchronous = OFF')
  const tracks = playlists.flatMap((playlist) => playlist.tracks)
  night = { files, boards, players, playlists, tracks, sought: new Set(), lastTrack: new Map() }
}

const tile = (n) => nth(night.players, n).id
const list = (n) => nth(night.playlists, n).id
const track = (n) => nth(night.tracks, n)
const fileId = (n) => nth(night.files, n).id
const playlist = (action) => (a, b) =>
  send({ t: 'playlist', action, playlistId: b % 4 ? list(a) : undefined })
const steady = (bus) =>
  engine.voices.filter((voice) => voice.request.bus === bus && voice.state !== 'fading')

/** Each is a weight, and what to do with two random numbers. */
const MOVES = {
  wait: [10, (a) => engine.advance(nth([0, 30, 400, 2600, 8000, 40_000], a))],
  playTile: [3, (a) => send({ t: 'play', playerId: tile(a) })],
  stopTile: [
    2,
    (a) => {
      send({ t: 'stop', playerId: tile(a) })
      expect(steady(tile(a))).toEqual([])
    },
  ],
  stopAll: [
    1,
    () => {
      send({ t: 'stop' })
      expect(engine.voices.filter(({ state }) => state !== 'fading')).toEqual([])
      expect(useLive.getState()).toMatchObject({ playlist: null, held: false })
    },
  ],
  hold: [1, (a) => setHeld(a % 2 === 0)],
  play: [6, playlist('play')],
  next: [3, playlist('next')],
  previous: [2, playlist('previous')],
  pause: [
    2,
    (a) => {
      send({ t: 'playlist', action: 'pause', playlistId: list(a) })
      expect(playlistState(useLive.getState(), list(a))).not.toBe('playing')
    },
  ],
  jump: [2, (a) => jumpToTrack(track(a).id)],
  seek: [
    2,
    (a, b) => {
      night.sought.add(list(a))
      seekPlaylist(b * 100, list(a))
    },
  ],
  shuffle: [1, (a, b) => adjust('playlists', list(a), { shuffle: b % 3 > 0 })],
  repeat: [2, (a, b) => adjust('playlists', list(a), { repeat: nth(REPEATS, b) })],
  crossfade: [1, (a, b) => adjust('playlists', list(a), { crossfadeMs: (b % 11) * 1000 })],
  loopTile: [1, (a, b) => adjust('players', tile(a), { loop: b % 2 === 0 })],
  move: [1, (a, b) => moveTrack(track(a).id, b % 5)],
  reverse: [1, (a) => sortTracks(list(a), TRACK_ORDERS.reverse)],
  remove: [2, (a) => dropTrack(track(a).id)],
  restore: [1, (a, b) => readRows().tracks.has(track(a).id) || restoreTrack(track(a), b % 5)],
  add: [
    1,
    (a, b) =>
      save((rows) =>
        rows.playlists.has(list(a)) ? [appendTracks(rows, list(a), [fileId(b)])] : [],
      ),
  ],
  spoil: [1, (a, b) => engine.failures.set(fileId(a), nth(['missing', 'unplayable'], b))],
  mend: [
    1,
    (a) => {
      engine.failures.delete(fileId(a))
      adjust('audioFiles', fileId(a), { missing: false })
    },
  ],
  delete: [
    1,
    (a, b) => {
      const table = nth(['players', 'players', 'playlists', 'playlists', 'boards'], b)
      return save([drop(table, nth(night[table], a).id)])
    },
  ],
}

/** What the screens say is playing is what the engine plays, and nothing else. */
function checkVoices() {
  const live = useLive.getState()
  for (const { id } of night.players) {
    expect(steady(id)).toHaveLength(tileState(live, id) === 'stopped' ? 0 : 1)
  }
  for (const { id } of night.playlists) {
    if (live.playlist?.playlistId !== id || live.playlist.state !== 'playing') {
      expect(steady(id)).toEqual([])
      continue
    }
    const { audioFileId } = readRows().tracks.get(live.playlist.trackId)
    const sounding = steady(id).filter(({ state }) => state === 'playing')
    expect(sounding.at(-1).request.clip.id).toBe(audioFileId)
    // Two only across a natural end, where the earlier one is running out.
    const [earlier, later, ...more] = sounding
    expect(more).toEqual([])
    if (later) expect(later.request.after.voice).toBe(earlier)
  }
  if (live.playlist) expect(readRows().tracks.has(live.playlist.trackId)).toBe(true)
  expect(engine.paused).toBe(live.held)
}

let counted = 0
const miscounts = []

/** How many plays the start of a voice may count as. */
function allowedCounts({ bus, clip, after, offsetMs }) {
  if (after || night.players.some(({ id }) => id === bus)) return [1]
  // Only the deck knows whether a place that was sought had sounded before.
  if (offsetMs > 0) return night.sought.has(bus) ? [0, 1] : [0]
  return night.lastTrack.get(bus) === clip.id ? [0, 1] : [1]
}

beforeAll(() => {
  startPlayback()
  let starting = false
  playStarted.listen((play) => (starting ? counted++ : miscounts.push(play)))
  const { play } = engine
  engine.play = (request) =>
    play({
      ...request,
      onStart() {
        const before = counted
        starting = true
        request.onStart()
        starting = false
        if (!allowedCounts(request).includes(counted - before)) miscounts.push(request)
        night.sought.delete(request.bus)
        night.lastTrack.set(request.bus, request.clip.id)
      },
    })
})

async function endNight() {
  send({ t: 'stop' })
  await engine.advance(501)
  const left = engine.voices
  await inTurn(async () => {}).then(() => inTurn(async () => {}))
  engine.reset()
  return left
}

const moves = fc.array(
  fc.tuple(
    fc.oneof(
      ...Object.entries(MOVES).map(([name, [weight]]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    fc.nat(999),
    fc.nat(999),
  ),
  { maxLength: 80, size: 'max' },
)

test('no stuck voice, no lost stop, one playlist at a time, and every play counted once', async () => {
  await fc.assert(
    fc.asyncProperty(moves, async (script) => {
      jest.spyOn(Math, 'random').mockImplementation(seededRandom(script.length))
      await furnish()
      let left
      try {
        for (const [name, a, b] of script) {
          await MOVES[name][1](a, b)
          // Half the moves land while the last one's sound is still loading.
          if (a % 2 === b % 2) continue
          await engine.advance()
          if (!engine.paused) checkVoices()
        }
        setHeld(false)
        await engine.advance(LONGEST_FADE_MS)
        checkVoices()
      } finally {
        left = await endNight()
      }
      expect(left).toEqual([])
      expect(useLive.getState().tiles.size).toBe(0)
      expect(miscounts.splice(0)).toEqual([])
    }),
    { seed: 5, numRuns: 120 },
  )
  expect(counted).toBeGreaterThan(400)
})
