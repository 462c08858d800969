import { createShelf } from './shelf'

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
function setUp({ copiesBuffers = false } = {}) {
  const platform = {
    copiesBuffers,
    decode: jest.fn(async () => ({ length: 44100, sampleRate: 44100 })),
    openStream: jest.fn(async () => ({ seconds: 1 })),
  }
  const limits = { oneShotMs: 1000, loopMs: 2000, waitMs: 1000, bytes: 3 * SECOND }
  const shelf = createShelf(platform, { context: { sampleRate: 44100 } }, limits)
  async function preload(...ids) {
    for (const id of ids) {
      shelf.preload(clip(id), false)
      await settle()
    }
  }
  const isReady = (id) => !('then' in shelf.open(clip(id), 0))
  return { platform, shelf, preload, isReady }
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
  shelf.preload(clip('long', 2), false)
  await shelf.open(clip('long', 2), 0)
  expect(platform.decode).not.toHaveBeenCalled()
  shelf.preload(clip('long', 2), true)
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
