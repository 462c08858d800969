import fc from 'fast-check'
import { opening, overlapOf, placeAt, stepBack, stepOn, stepTo } from './order'

const slots = (count) => Array.from({ length: count }, (_, n) => ({ id: `t${n}`, position: n }))
const lineup = (count, rules = {}) => ({
  tracks: slots(count),
  shuffle: false,
  repeat: 'all',
  ...rules,
})

/** Up to `count` places from the opening on. */
function walk(list, count, seed = 1) {
  const places = []
  for (let at = opening(list, seed); at && places.length < count; at = stepOn(list, at)) {
    places.push(at)
  }
  return places
}
const ids = (places) => places.map(({ track }) => track.id)
const SEEDED = { seed: 5, numRuns: 200 }

test.each([
  ['off', 't0 t1 t2'],
  ['all', 't0 t1 t2 t0 t1'],
  ['one', 't0 t1 t2 t0 t1'],
])('in order with repeat %s, Next gives %s', (repeat, order) => {
  expect(ids(walk(lineup(3, { repeat }), 5)).join(' ')).toBe(order)
})

test('Previous wraps only when the playlist repeats', () => {
  const first = opening(lineup(3), 1)
  expect(stepBack(lineup(3), first).track.id).toBe('t2')
  expect(stepBack(lineup(3, { repeat: 'off' }), first).track.id).toBe('t0')
})

test('a track that was removed is followed by the one after it', () => {
  const [first, removed, ...rest] = slots(4)
  const list = lineup(0, { tracks: [first, ...rest] })
  expect(stepOn(list, placeAt(removed, 1)).track.id).toBe('t2')
})

test.each([false, true])('nothing follows in an empty lineup (shuffle %s)', (shuffle) => {
  expect(opening(lineup(0, { shuffle }), 1)).toBeNull()
  expect(stepOn(lineup(0, { shuffle }), placeAt(slots(1)[0], 1))).toBeNull()
})

describe('shuffle', () => {
  const sizes = fc.integer({ min: 2, max: 12 })

  test('plays each track once a cycle, and none twice in a row across the boundary', () =>
    fc.assert(
      fc.property(sizes, fc.nat(), (size, seed) => {
        const order = ids(walk(lineup(size, { shuffle: true }), size * 4, seed))
        for (let start = 0; start < size * 4; start += size) {
          expect(new Set(order.slice(start, start + size)).size).toBe(size)
        }
        expect(order.filter((id, index) => id === order[index - 1])).toEqual([])
      }),
      SEEDED,
    ))

  test('ends after one cycle with repeat off, and repeats a lone track with repeat all', () => {
    expect(walk(lineup(6, { shuffle: true, repeat: 'off' }), 20)).toHaveLength(6)
    expect(ids(walk(lineup(1, { shuffle: true }), 3))).toEqual(['t0', 't0', 't0'])
  })

  test('opens with each track about equally often, and orders each cycle anew', () => {
    const list = lineup(5, { shuffle: true })
    const openers = Array.from({ length: 2000 }, (_, seed) => opening(list, seed).track.id)
    for (const { id } of list.tracks) {
      expect(Math.abs(openers.filter((opener) => opener === id).length - 400)).toBeLessThan(70)
    }
    const order = ids(walk(lineup(10, { shuffle: true }), 20))
    expect(order.slice(10)).not.toEqual(order.slice(0, 10))
  })

  test('Previous walks back through what played, and Next retraces it', () =>
    fc.assert(
      fc.property(sizes, fc.nat(), fc.integer({ min: 2, max: 20 }), (size, seed, length) => {
        const list = lineup(size, { shuffle: true })
        const played = walk(list, length, seed)
        let at = played.at(-1)
        for (const earlier of played.slice(0, -1).reverse()) {
          at = stepBack(list, at)
          expect(at.track).toEqual(earlier.track)
        }
        expect(stepBack(list, at)).toBe(at)
        for (const later of played.slice(1)) {
          at = stepOn(list, at)
          expect(at.track).toEqual(later.track)
        }
      }),
      SEEDED,
    ))

  test('a track that was jumped to has had its turn, and an added one gets its own', () => {
    const list = lineup(5, { shuffle: true, repeat: 'off' })
    const first = opening(list, 3)
    const chosen = list.tracks.find(({ id }) => id !== first.track.id)
    const longer = { ...list, tracks: slots(6) }
    const order = [first]
    for (let at = stepTo(list, first, chosen); at; at = stepOn(longer, at)) order.push(at)
    expect(ids(order).sort()).toEqual(['t0', 't1', 't2', 't3', 't4', 't5'])
  })
})

test('a crossfade is capped at half the shorter track', () => {
  expect(overlapOf(3000, 60_000, 90_000)).toBe(3000)
  expect(overlapOf(10_000, 60_000, 4000)).toBe(2000)
})
