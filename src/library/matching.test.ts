import { audioFileRow } from '@test/rows'
import { matchMissing } from './matching'
import { pathOf } from './naming'

const lost = (sourceFolder, sourceName) => audioFileRow({ sourceFolder, sourceName, missing: true })
const offered = (folder, name, twin) => ({ source: { folder, name }, twin })

function matches(missing, candidates) {
  const found = matchMissing(missing, candidates)
  return missing.map((file) => (found.has(file) ? pathOf(found.get(file).source) : null))
}

test('content wins over a name', () => {
  const rain = lost(null, 'rain.wav')
  const candidates = [offered('a', 'rain.wav'), offered('a', 'renamed.wav', rain)]
  expect(matches([rain], candidates)).toEqual(['a/renamed.wav'])
})

test('a name matches in another case or format, and folders tell namesakes apart', () => {
  const missing = [lost('Old/forest', 'ambience.ogg'), lost('Old/cave', 'ambience.ogg')]
  const candidates = [offered('New/cave', 'Ambience.mp3'), offered('New/forest', 'Ambience.mp3')]
  expect(matches(missing, candidates)).toEqual(['New/forest/Ambience.mp3', 'New/cave/Ambience.mp3'])
})

test('a doubt relinks nothing', () => {
  const [forest, cave] = [lost('forest', 'wind.ogg'), lost('cave', 'wind.ogg')]
  expect(matches([forest], [offered('a', 'wind.ogg'), offered('b', 'wind.ogg')])).toEqual([null])
  expect(matches([forest, cave], [offered('a', 'wind.ogg')])).toEqual([null, null])
  expect(matches([forest], [offered('cave', 'wind.ogg', audioFileRow())])).toEqual([null])
})
