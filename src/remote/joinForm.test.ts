import { readJoinFields } from './joinForm'

const read = (address, port = '47800', code = '0412') => readJoinFields({ address, port, code })

test.each([
  [' 192.168. 1.20 ', 47800],
  ['192,168,001,020', 47800],
  ['192.168.1.20:47803', 47803],
  ['192.168.1.20 : 47803\n', 47803],
  ['ws://192.168.1.20:47803/', 47803],
])('reads the address %j', (typed, port) => {
  expect(read(typed).target).toEqual({ address: '192.168.1.20', port })
})

test('keeps an address’s own zeros, and a code’s', () => {
  expect(read('10.0.100.7', '47800', '04 12').fields).toMatchObject({
    address: '10.0.100.7',
    code: '0412',
  })
})

test.each([
  ['address', ['']],
  ['address', ['192.168.1']],
  ['address', ['192.168.1.256']],
  ['address', ['192.168.1.2.']],
  ['address', ['example.com']],
  ['port', ['192.168.1.20:70000']],
  ['port', ['192.168.1.20', '1e3']],
  ['code', ['192.168.1.20', '47800', '123']],
])('names the %s as the problem in %j', (field, typed) => {
  const { problems, target } = read(...typed)
  expect([Object.keys(problems), target]).toEqual([[field], null])
})
