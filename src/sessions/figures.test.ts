import fc from 'fast-check'
import { activityOf, figuresOf, sharesOf, STRETCHES, sum } from './figures'
import { dateText, durationText, momentText, stopwatchText, typedEnd } from './times'

const figuresFor = (plays) =>
  figuresOf(
    plays
      .map(([soundId, typeName, more], at) => ({
        soundId,
        soundName: soundId,
        typeName,
        typeColor: '#000000',
        times: [at % STRETCHES],
        sequences: [at],
        ...more,
      }))
      .reverse(),
    0,
    STRETCHES,
  )

const sharesFor = (counts) =>
  sharesOf(figuresFor(counts.flatMap((count, at) => Array(count).fill(['a', `T${at}`]))).types)

const anyPlays = fc.array(
  fc.tuple(fc.constantFrom(...'abcdefgh'), fc.constantFrom(...'ABCDEFGHI', 'a', 'other')),
  { minLength: 1, maxLength: 300, size: 'max' },
)
const holds = (check) => fc.assert(fc.property(anyPlays, check), { seed: 6, numRuns: 200 })

test.each([
  ['4 2', '67 33'],
  ['1 1 1', '34 33 33'],
  ['1 7', '88 12'],
  ['999 1', '100 0'],
])('plays of %s are shared as %s', (counts, percents) => {
  const shares = sharesFor(counts.split(' ').map(Number))
  expect(shares.map(({ percent }) => percent).join(' ')).toBe(percents)
})

test('past six types, the smallest are merged before rounding', () => {
  const named = (counts) => sharesFor(counts).map(({ name, percent }) => `${name} ${percent}`)
  expect(named([5, 1, 1, 1, 1, 1]).at(-1)).toBe('T5 10')
  expect(named([4, 1, 1, 1, 1, 1, 1]).slice(-2)).toEqual(['T4 10', 'Other 20'])
})

test('shares total 100, each within a point of exact, under six different names at most', () =>
  holds((plays) => {
    const shares = sharesOf(figuresFor(plays).types)
    expect(sum(shares.map(({ percent }) => percent))).toBe(100)
    expect(new Set(shares.map(({ id }) => id)).size).toBe(Math.min(6, shares.length))
    for (const { percent, count } of shares) {
      expect(Math.abs(percent - (100 * count) / plays.length)).toBeLessThan(1)
    }
  }))

test('sounds rank by plays, a tie goes to the earlier, and no play is lost', () =>
  holds((plays) => {
    const ids = plays.map(([id]) => id)
    const playsOf = (id) => ids.filter((other) => other === id).length
    // The sort is stable, and a Set keeps the order of first plays.
    const expected = [...new Set(ids)].sort((a, b) => playsOf(b) - playsOf(a))
    const figures = figuresFor(plays)
    expect(figures.sounds.map(({ id, count }) => [id, count])).toEqual(
      expected.map((id) => [id, playsOf(id)]),
    )
    expect(sum(activityOf(figures))).toBe(plays.length)
  }))

test('sounds group by id and types by name, each as it was last seen', () => {
  const { sounds, types } = figuresFor([
    ['1', 'sfx', { soundName: 'Door' }],
    ['2', 'sfx', { soundName: 'Gate' }],
    ['1', 'SFX', { soundName: 'Gate', typeColor: '#ffffff' }],
  ])
  expect(sounds.map(({ name, count }) => `${name} ${count}`)).toEqual(['Gate 2', 'Gate 1'])
  expect(types).toMatchObject([{ name: 'SFX', color: '#ffffff', count: 3 }])
})

test('times keep the zone of the table, never run backwards and may pass a day', () => {
  const at = Date.UTC(2027, 0, 7, 2, 30)
  expect(dateText({ utcOffsetMinutes: -480 }, at)).toBe('6 Jan 2027')
  expect(momentText({ utcOffsetMinutes: 330 }, at)).toBe('Thu 7 Jan, 08:00')
  expect([-5, 45_900, 3_600_000, 108_060_000].map(durationText)).toEqual([
    '0s',
    '45s',
    '1h',
    '30h 1m',
  ])
  expect(stopwatchText(108_061_000)).toBe('30:01:01')
})

test('a typed length sets the end, or says why it cannot', () => {
  const end = (hours, minutes) =>
    typedEnd({ startedAt: 0, endedAt: 125_000 }, hours, minutes, 7.2e6)
  expect(end('0', '2')).toEqual({ endedAt: 125_000 })
  expect(end('', '90')).toEqual({ endedAt: 5.4e6 })
  expect(end('1.5', '0').problem).toMatch('whole numbers')
  expect(end('0', '0').problem).toMatch('at least a minute')
  expect(end('2', '1').problem).toMatch('future')
})
