import fc from 'fast-check'
import { movedAmong, visibleTiles } from './filter'

const rows = (ids) => [...ids].map((id) => ({ id }))
const order = (list) => list.map(({ id }) => id).join('')

test('dragging tile 4 to position 1 gives 4, 1, 2, 3', () => {
  expect(order(movedAmong(rows('1234'), [...'1234'], '4', 0))).toBe('4123')
})

test('under a filter only the visible slots change', () =>
  fc.assert(
    fc.property(
      fc.subarray([...'abcdefgh'], { minLength: 1 }),
      fc.nat(),
      fc.nat(),
      (visible, a, b) => {
        const [id, to] = [visible[a % visible.length], b % visible.length]
        const after = [...order(movedAmong(rows('abcdefgh'), visible, id, to))]
        const hidden = (ids) => ids.map((each) => (visible.includes(each) ? '_' : each))
        const shown = after.filter((each) => visible.includes(each))

        expect(hidden(after)).toEqual(hidden([...'abcdefgh']))
        expect(shown[to]).toBe(id)
        expect(shown.filter((each) => each !== id)).toEqual(visible.filter((each) => each !== id))
      },
    ),
    { seed: 2 },
  ))

test('search ignores case, accents and word order, within the chosen type', () => {
  const tiles = [
    { id: 'a', name: 'Forêt enchantée', typeId: 'ambient' },
    { id: 'b', name: 'Enchanted sword', typeId: null },
  ]
  expect(order(visibleTiles(tiles, { query: 'ENCHANT foret' }))).toBe('a')
  expect(order(visibleTiles(tiles, { query: 'enchant' }))).toBe('ab')
  expect(order(visibleTiles(tiles, { query: 'enchant', typeId: null }))).toBe('b')
})
