jest.mock('expo-sharing', () => ({
  ...require('./picker').shareIn,
  ...require('./outlets').shareOut,
}))
