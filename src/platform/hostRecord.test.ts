import { hostRecord, likeliestAddress, readHost } from './hostRecord'

test('a record carries any name in ASCII, within a TXT entry’s size', () => {
  const { txt } = hostRecord('Zoë’s 🐉', '192.168.1.20')
  expect(txt.name).toMatch(/^[ -~]+$/)
  expect(readHost({ port: 47801, txt })).toEqual({
    name: 'Zoë’s 🐉',
    address: '192.168.1.20',
    port: 47801,
  })
  expect(hostRecord('👨‍👩‍👧‍👦'.repeat(40), null).txt.name.length).toBeLessThan(250)
})

test.each([{}, { port: 1, txt: { name: '%', ip: '10.0.0.1' } }, { port: 1, txt: { name: 'a' } }])(
  'the service %j is passed over',
  (service) => expect(readHost(service)).toBeNull(),
)

test('a home network’s address wins, and one that nobody can reach never does', () => {
  expect(likeliestAddress(['fe80::1', '100.64.0.3', '172.20.10.1'])).toBe('172.20.10.1')
  expect(likeliestAddress(['0.0.0.0', '127.0.0.1', '169.254.3.4'])).toBeNull()
})
