import fc from 'fast-check'
import { shareRooms } from './sharing'

const room = (effectId) => effectId && { effectId, impulse: 0, mix: 35 }
const claim = (wanted, board, held = null) => ({
  wanted: room(wanted),
  board: room(board),
  held: room(held),
})
const share = (open, claims) => shareRooms(room(open), claims).map((got) => got?.effectId ?? null)

test('a fourth room gives way to the board’s, whose place is kept even in silence', () => {
  const claims = ['cave', 'well', 'mine', 'cave'].map((wanted) => claim(wanted, 'crypt'))
  expect(share('crypt', claims)).toEqual(['cave', 'well', 'crypt', 'cave'])
})

test('on a board with no room, the fourth plays dry', () => {
  const claims = ['cave', 'well', 'mine', 'tent'].map((wanted) => claim(wanted, null))
  expect(share(null, claims)).toEqual(['cave', 'well', 'mine', null])
})

test('a sound that asks for a new room never turns another out of its own', () => {
  const claims = [
    claim('mine', 'crypt', 'crypt'),
    claim('cave', 'crypt', 'cave'),
    claim('well', 'crypt', 'well'),
  ]
  expect(share('crypt', claims)).toEqual(['crypt', 'cave', 'well'])
})

test('a sound from another board takes the open board’s room if its own cannot sound', () => {
  const claims = [claim('cave', 'cave'), claim('well', 'well'), claim('mine', 'tent')]
  expect(share('crypt', claims)).toEqual(['cave', 'well', 'crypt'])
})

test('never more than three rooms, and none refused while there is a place', () => {
  const anyRoom = fc.constantFrom(null, 'a', 'b', 'c', 'd', 'e')
  const anyClaims = fc.array(fc.tuple(anyRoom, anyRoom, anyRoom), { maxLength: 12 })
  const holds = fc.property(anyRoom, anyClaims, (open, rows) => {
    const got = share(
      open,
      rows.map((row) => claim(...row)),
    )
    const sounding = new Set([open, ...got].filter(Boolean))
    expect(sounding.size).toBeLessThanOrEqual(3)
    rows.forEach(([wanted], index) => {
      if (sounding.size < 3 || !wanted || sounding.has(wanted)) expect(got[index]).toBe(wanted)
    })
  })
  fc.assert(holds, { seed: 7 })
})
