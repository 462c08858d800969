import { createWorld, openWorld } from '@test/catalog'
import { tone } from '@test/sound/make'
import { fakeEngine } from '@test/standins/fakeEngine'
import { adjust, readRows, save } from '@/db/catalog'
import { drop } from '@/db/changes'
import { useLive } from '@/playback/live'
import { send } from '@/playback/send'
import { startPlayback } from '@/playback/start'
import { isOnStage, mixNow } from './mix'
import { recallScene, SCENE_FADE_MS } from './recall'

const heard = () =>
  fakeEngine
    .sounding()
    .map(({ request }) => request.clip.displayName)
    .sort()

test('a scene brings back its loops, levels, playlist and room, and shared loops run on', async () => {
  const world = createWorld()
  const board = world.board('Crypt', { boardEffectId: 'tavern' })
  const file = (name, hz) => world.file(name, tone(hz, 0.01), { durationMs: 600_000 })
  const [rain, fire, wind] = ['Rain', 'Fire', 'Wind'].map((name, index) =>
    world.player(board, file(name, 300 + index), { loop: true }),
  )
  const thunder = world.player(board, file('Thunder', 100))
  const tavern = world.playlist(board, 'Tavern', [file('Lute', 200)])
  const combat = world.playlist(board, 'Combat', [file('Drums', 250)])
  await openWorld(world)
  startPlayback()

  for (const { id } of [rain, fire, thunder]) send({ t: 'play', playerId: id })
  send({ t: 'playlist', action: 'play', playlistId: tavern.id })
  await fakeEngine.advance(10)
  const inn = {
    boardId: board.id,
    mix: mixNow(readRows(), useLive.getState(), readRows().boards.get(board.id)),
  }
  const onStage = () => isOnStage(readRows(), useLive.getState(), inn)
  const [rainVoice] = fakeEngine.voices
  expect(inn.mix.loops.map(({ playerId }) => playerId)).toEqual([rain.id, fire.id])

  send({ t: 'stop', playerId: fire.id })
  send({ t: 'play', playerId: wind.id })
  send({ t: 'volume', playerId: rain.id, value: 10 })
  send({ t: 'playlist', action: 'play', playlistId: combat.id })
  adjust('boards', board.id, { boardEffectId: null })
  await fakeEngine.advance(5000)
  expect(onStage()).toBe(false)

  recallScene(inn)
  await fakeEngine.advance(SCENE_FADE_MS / 2)
  expect(heard()).toEqual(['Drums', 'Fire', 'Lute', 'Rain', 'Thunder', 'Wind'])
  await fakeEngine.advance(SCENE_FADE_MS)
  expect(heard()).toEqual(['Fire', 'Lute', 'Rain', 'Thunder'])
  expect([rainVoice.state, rainVoice.gain]).toEqual(['playing', expect.closeTo(0.64)])
  expect(readRows().boards.get(board.id).boardEffectId).toBe('tavern')
  expect(onStage()).toBe(true)

  await save([drop('players', fire.id), drop('playlists', tavern.id)])
  send({ t: 'playlist', action: 'play', playlistId: combat.id })
  await fakeEngine.advance(10)
  recallScene(inn)
  await fakeEngine.advance(2 * SCENE_FADE_MS)
  expect(heard()).toEqual(['Rain', 'Thunder'])
})
