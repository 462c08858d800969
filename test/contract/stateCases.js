// What every engine reports, the fake player included.
import { clipOf, near, play, same, steady } from './checks'

export const STATE_CASES = {
  async 'a sound starts, then finishes'(rig) {
    const voice = play(rig, await clipOf(rig, steady(1)))
    same('before play has returned', voice.events, [])
    await rig.render(0.8)
    same('while it plays', voice.events, ['start'])
    near('position', voice.positionMs(), 800, 80)
    await rig.render(0.4)
    same('after its end', voice.events, ['start', 'finished'])
  },

  async 'a sound that is stopped while it opens never starts'(rig) {
    const voice = play(rig, await clipOf(rig, steady(1)))
    voice.stop(500)
    await rig.render(0.2)
    same('events', voice.events, ['stopped'])
  },

  async 'a shorter stop takes over, and a longer one is ignored'(rig) {
    const voice = play(rig, await clipOf(rig, steady(1)), { loop: true })
    await rig.render(0.2)
    for (const fadeMs of [5000, 400, 5000]) voice.stop(fadeMs)
    await rig.render(0.3)
    same('during the fade', voice.events, ['start'])
    await rig.render(0.2)
    same('after it', voice.events, ['start', 'stopped'])
    same('revived too late', voice.revive(100), false)
  },

  async 'a revived loop plays on, and ends with its pass when it stops looping'(rig) {
    const voice = play(rig, await clipOf(rig, steady(1)), { loop: true })
    await rig.render(0.2)
    voice.stop(400)
    await rig.render(0.2)
    same('revived', voice.revive(100), true)
    await rig.render(2.3)
    near('position', voice.positionMs(), 700, 110)
    voice.setLoop(false)
    await rig.render(0.1)
    same('before the end of the pass', voice.events, ['start'])
    await rig.render(0.4)
    same('after it', voice.events, ['start', 'finished'])
  },

  async 'a missing file and a broken one end with their reasons'(rig) {
    const broken = await clipOf(rig, new Uint8Array(5000).fill(7), { durationMs: 1000 })
    const missing = { ...broken, id: 'gone', localUri: 'gone.wav' }
    rig.willFail?.(broken.id, 'unplayable')
    rig.willFail?.(missing.id, 'missing')
    const voices = [play(rig, broken), play(rig, missing)]
    await rig.render(0.2)
    same(
      'events',
      voices.map(({ events }) => events),
      [['unplayable'], ['missing']],
    )
  },

  async 'a follower starts at most half the shorter sound early'(rig) {
    const [long, short] = [await clipOf(rig, steady(3)), await clipOf(rig, steady(1))]
    const first = play(rig, long)
    const second = play(rig, short, { after: { voice: first, overlapMs: 10_000 } })
    await rig.render(2.35)
    same('before the overlap', second.events, [])
    await rig.render(0.35)
    same('during it', [first.events, second.events], [['start'], ['start']])
    await rig.render(0.5)
    same('after it', [first.events, second.events], [['start', 'finished'], ['start']])
  },

  async 'a follower goes when the sound before it is stopped'(rig) {
    const clip = await clipOf(rig, steady(3))
    const first = play(rig, clip)
    const second = play(rig, clip, { after: { voice: first, overlapMs: 0 } })
    await rig.render(0.2)
    first.stop(0)
    await rig.render(0.2)
    same('events', [first.events, second.events], [['start', 'stopped'], ['stopped']])
  },

  async 'timers fire in order on the audio clock, unless cancelled'(rig) {
    const woken = []
    const wake = (ms) => rig.engine.wakeAfter(ms, () => woken.push(ms))
    const [, cancel] = [900, 100, 300, 200, 0].map(wake)
    cancel()
    await rig.render(0.5)
    same('after half a second', woken, [0, 200, 300])
    await rig.render(0.5)
    same('after a second', woken, [0, 200, 300, 900])
  },

  async 'a pause holds voices and timers, and a stop ends a voice with no fade'(rig) {
    const clip = await clipOf(rig, steady(1))
    const [held, cut] = [play(rig, clip), play(rig, clip)]
    await rig.render(0.3)
    rig.engine.wakeAfter(100, () => held.events.push('woken'))
    await Promise.all([rig.engine.pause(), rig.render(0)])
    const position = held.positionMs()
    cut.stop(500)
    await rig.render(2)
    same('paused', [held.positionMs(), held.events], [position, ['start']])
    same('the cut voice', cut.events, ['start', 'stopped'])
    await Promise.all([rig.engine.resume(), rig.render(0)])
    await rig.render(0.9)
    same('resumed', held.events, ['start', 'woken', 'finished'])
  },
}
