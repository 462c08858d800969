jest.mock('react-native-audio-api', () => ({ ...require('./decoder') }))
