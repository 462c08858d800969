jest.mock('react-native-audio-api/src/specs', () => require('./system'))
jest.mock('react-native-audio-api', () => {
  require('./system')
  const { default: AudioManager, ...notifications } = require('react-native-audio-api/src/system')
  return { ...require('./decoder'), AudioManager, ...notifications }
})
