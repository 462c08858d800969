import { copyName, foldCase, nameProblem, shortened, tidyName } from './names'
import { clockText, countText, lengthText, sizeText } from './wording'

const WIZARD = '🧙‍♂️'

test('names are trimmed and composed', () => {
  expect(tidyName('  Fore\u0302t \n noire ')).toBe('Forêt noire')
})

test('limits count characters as people see them', () => {
  expect(nameProblem(WIZARD.repeat(40), 40)).toBeNull()
  expect(nameProblem(WIZARD.repeat(41), 40)).toBe('Use 40 characters or fewer. This has 41.')
  expect(nameProblem('   ', 40)).toBe('Enter a name.')
  expect(shortened(WIZARD.repeat(3), 2)).toBe(WIZARD.repeat(2))
  expect(nameProblem(copyName('x'.repeat(60), 60), 60)).toBeNull()
})

test.each([
  ['Weather', 'weather'],
  ['ÉPÉE', 'épée'],
  ['STRASSE', 'straße'],
  ['ГРОЗА', 'гроза'],
])('%s and %s are one name', (first, second) => expect(foldCase(first)).toBe(foldCase(second)))

test('figures read as people write them', () => {
  expect([0, 59_600, 3_723_000].map(clockText)).toEqual(['0:00', '1:00', '1:02:03'])
  expect([9, 350, 2000].map(lengthText)).toEqual(['0.1 s', '0.3 s', '0:02'])
  expect([1, 1536, 500 * 2 ** 20].map(sizeText)).toEqual(['1 byte', '1.5 KB', '500 MB'])
  expect(countText(20_000, 'play')).toBe('20,000 plays')
})
