import { createShelf } from './shelf'
import { MOST_ON_STANDBY } from './standby'

const SECOND = 44100 * 4
const clip = (id, seconds = 1) => ({
  id,
  localUri: `${id}.wav`,
  channels: 1,
  durationMs: seconds * 1000,
  sizeBytes: 1,
})
const settle = () => new Promise((done) => setImmediate(done))

/** A shelf with room for three seconds. */
function setUp({ copiesBuffers = false, idleStreamsCost = false } = {}) {
  const closed = []
  const timers = []
  const platform = {
    copiesBuffers,
    idleStreamsCost,
    decode: jest.fn(async () => ({ length: 44100, sampleRate: 44100 })),
    openStream: jest.fn(async (_, { id }) => ({ seconds: 1, close: () => closed.push(id) })),
  }
  const limits = { oneShotMs: 1000, loopMs: 2000, waitMs: 1000, bytes: 3 * SECOND }
  const host = { context: { sampleRate: 44100 }, wakeAt: (_, wake) => timers.push(wake) }
  const shelf = createShelf(platform, host, limits)
  async function preload(...ids) {
    for (const id of ids) {
      shelf.preload(clip(id), { loop: false })
      await settle()
    }
  }
  const isReady = (id) => !('then' in shelf.open(clip(id), 0))
  return { platform, shelf, preload, isReady, closed, timers }
}

test('the least recently used sound makes room', async () => {
  const { preload, isReady } = setUp()
  await preload('a', 'b', 'c', 'a', 'd')
  expect(['a', 'c', 'd', 'b'].map(isReady)).toEqual([true, true, true, false])
})

test('a sound that plays is kept, and on a phone its copy counts', async () => {
  const { shelf, preload, isReady } = setUp({ copiesBuffers: true })
  await preload('a')
  shelf.open(clip('a'), 0)
  await preload('b', 'c')
  expect(['c', 'a', 'b'].map(isReady)).toEqual([true, true, false])
})

test('a longer file is decoded ahead only as a loop, and is otherwise streamed', async () => {
  const { platform, shelf } = setUp()
  shelf.preload(clip('long', 2), { loop: false })
  await shelf.open(clip('long', 2), 0)
  expect(platform.decode).not.toHaveBeenCalled()
  shelf.preload(clip('long', 2), { loop: true })
  await settle()
  expect(shelf.open(clip('long', 2), 0)).not.toHaveProperty('then')
  expect(platform.openStream).toHaveBeenCalledTimes(1)
})

test('a forgotten or failed file is decoded again', async () => {
  const { platform, shelf, preload, isReady } = setUp()
  platform.decode.mockRejectedValueOnce(new Error('Unreadable.'))
  await preload('a', 'a')
  expect(isReady('a')).toBe(true)
  shelf.forget('a')
  expect(isReady('a')).toBe(false)
})

describe('a long file', () => {
  const song = clip('song', 180)

  test('opens within the tap from the place it was preloaded at, and from no other', async () => {
    const { platform, shelf } = setUp()
    shelf.preload(song, { loop: false, offsetMs: 30_000 })
    shelf.preload(song, { loop: false, offsetMs: 30_000, touched: true })
    await settle()
    expect(platform.openStream).toHaveBeenCalledTimes(1)
    expect(shelf.open(song, 0)).toHaveProperty('then')
    expect(shelf.open({ ...song, sizeBytes: 2 }, 30)).toHaveProperty('then')
    expect(shelf.open(song, 30)).not.toHaveProperty('then')
  })

  test('that was lined up but never played serves the next voice', async () => {
    const { platform, shelf } = setUp()
    const linedUp = await shelf.open(song, 0)
    linedUp.close()
    expect(shelf.open(song, 0)).not.toHaveProperty('then')
    expect(platform.openStream).toHaveBeenCalledTimes(1)
  })

  test('is closed when it is forgotten, or too many others wait', async () => {
    const { shelf, closed } = setUp()
    for (let n = 0; n <= MOST_ON_STANDBY; n++) shelf.preload(clip(`${n}`, 180), { loop: true })
    await settle()
    shelf.forget('7')
    await settle()
    expect(closed).toEqual(['0', '7'])
  })

  test('is opened on a phone only under a finger, and closed if no tap follows', async () => {
    const { platform, shelf, closed, timers } = setUp({ idleStreamsCost: true })
    shelf.preload(song, { loop: true })
    expect(platform.openStream).not.toHaveBeenCalled()
    shelf.preload(song, { loop: true, touched: true })
    timers.forEach((wake) => wake())
    await settle()
    expect(closed).toEqual(['song'])
  })
})
