import { STATE_CASES } from '../contract/stateCases'
import { createFakeEngine } from './fakeEngine'

test.each(Object.entries(STATE_CASES))('the fake player: %s', (_name, run) => {
  const engine = createFakeEngine()
  return run({
    engine,
    store() {},
    willFail: (clipId, reason) => engine.failures.set(clipId, reason),
    render: (seconds) => engine.advance(seconds * 1000),
  })
})
