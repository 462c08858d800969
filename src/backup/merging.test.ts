import { TABLE_NAMES } from '@/db/tables'
import { merge } from './merging'

const file = (id, digit) => ({ id, localUri: `${id}.wav`, hash: digit.repeat(64), keep: true })
const tablesOf = (make) => Object.fromEntries(TABLE_NAMES.map((name) => [name, make()]))

test('audio whose ids have both been relinked since replaces neither file', () => {
  const here = [file('rain', 'b'), file('a'.repeat(32), 'c')]
  const audioFiles = new Map(here.map((each) => [each.id, each]))
  const backup = { ...tablesOf(() => []), playEvents: [], audioFiles: [file('rain', 'a')] }
  const { added } = merge({ ...tablesOf(() => new Map()), audioFiles }, backup)
  expect(added.audioFiles).toEqual([file(`${'a'.repeat(32)}-2`, 'a')])
})
