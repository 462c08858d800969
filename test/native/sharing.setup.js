jest.mock('expo-sharing', () => ({ ...require('./picker').shareIn }))
