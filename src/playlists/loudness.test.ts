import fc from 'fast-check'
import { cautiousGainDb, commonTargetDb, evenGainDb } from './loudness'

const between = (min, max) => fc.double({ min, max, noNaN: true })
const level = (levelDb, crestDb) => ({ levelDb, peakDb: Math.min(0, levelDb + crestDb) })

function evened(levels) {
  const target = commonTargetDb(levels)
  return levels.map((each) => {
    const gain = evenGainDb(each, target)
    return { levelDb: each.levelDb + gain, peakDb: each.peakDb + gain }
  })
}

test('two tracks 15 dB apart end within 3 dB, however spiky, and neither clips', () =>
  fc.assert(
    fc.property(between(-35, -5), between(3, 30), between(3, 30), (loudDb, crest, otherCrest) => {
      const [loud, quiet] = evened([level(loudDb, crest), level(loudDb - 15, otherCrest)])
      expect(Math.abs(loud.levelDb - quiet.levelDb)).toBeLessThan(3)
      expect(Math.max(loud.peakDb, quiet.peakDb)).toBeLessThan(-3)
    }),
    { seed: 2, numRuns: 500 },
  ))

test('a silent file is left alone and does not pull the others down', () => {
  const silent = { levelDb: -100, peakDb: -100 }
  const [music, silence] = evened([level(-12, 12), silent])
  expect(music.levelDb).toBe(-18)
  expect(silence).toEqual(silent)
})

test('a track that is still being measured is turned down but never up', () => {
  expect(cautiousGainDb(level(-8, 8), -18)).toBe(-10)
  expect(cautiousGainDb(level(-50, 8), -18)).toBe(0)
})
