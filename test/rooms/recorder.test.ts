import { createEffectsRecorder } from '../standins/effectsRecorder'
import { CHANGE_CASES } from './changeCases'

test.each(Object.entries(CHANGE_CASES))('the recorder: %s', async (_, { run, judge }) => {
  let nowMs = 0
  let held
  const effects = createEffectsRecorder(() => nowMs)
  const rig = {
    effects,
    room: async (effectId, mix) => ({ effectId, mix, impulse: 0 }),
    render: async (seconds) => void (nowMs += seconds * 1000),
    hold: async (bus) => void (held = bus),
    dryShare: () =>
      effects.changes
        .filter(({ bus }) => bus === held)
        .reduce((share, { mix, crossfadeMs, atMs }) => {
          const done = Math.min(1, (nowMs - atMs) / crossfadeMs)
          return share + (Math.cos((mix * Math.PI) / 200) - share) * done
        }, 1),
  }
  judge(expect, await run(rig))
})
