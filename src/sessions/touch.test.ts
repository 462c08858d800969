import { forgottenSince, lastTouch, notePlay, noteTouch, watchTouchesFrom } from './touch'

const STEPS = { touch: noteTouch, tile: () => notePlay('tile'), track: () => notePlay('track') }

/** Plays out steps such as "tile 30", at minutes into a session, and returns the offered end. */
function offeredEnd(steps) {
  watchTouchesFrom(0)
  for (const step of steps.split(', ')) {
    const [what, minutes] = step.split(' ')
    jest.spyOn(Date, 'now').mockReturnValue(minutes * 60_000)
    STEPS[what]()
  }
  const since = forgottenSince()
  expect(lastTouch()).toBe(since ?? Date.now())
  return since && since / 60_000
}

afterEach(() => jest.restoreAllMocks())

test.each([
  ['an unbroken game', 'tile 30, touch 80, tile 130, touch 180', null],
  ['the next morning', 'tile 30, touch 700', 30],
  ['a look around first', 'tile 30, touch 700, touch 715, touch 750', 30],
  ['a touch in the morning, and the end that night', 'tile 30, touch 700, touch 1500', 30],
  ['a few tiles tried in the morning', 'tile 30, tile 700, tile 701, tile 702, touch 720', 30],
  ['a playlist that ran all night', 'tile 30, track 80, track 130, track 180, touch 700', 30],
  ['a game that went on after dinner', 'tile 30, tile 100, tile 105, tile 111, touch 140', null],
  ['the same by playlist', 'touch 100, track 100, touch 105, track 105, tile 111', null],
  ['dinner, one more sound, and the night', 'tile 30, tile 100, touch 700', 100],
])('the end offered after %s', (_, steps, end) => expect(offeredEnd(steps)).toBe(end))
