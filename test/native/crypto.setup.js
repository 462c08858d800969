jest.mock('expo-crypto', () => {
  const { webcrypto } = require('node:crypto')
  return {
    randomUUID: () => webcrypto.randomUUID(),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
    getRandomBytes: (count) => webcrypto.getRandomValues(new Uint8Array(count)),
  }
})
