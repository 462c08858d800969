jest.unmock('expo-file-system')
jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () => ({
  __esModule: true,
  default: require('./disk').expoModule,
}))
jest.mock('@dr.pogodin/react-native-fs', () => require('./disk').reactNativeFs)
