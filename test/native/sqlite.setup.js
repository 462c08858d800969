jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./sqlite'))
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ sendMessage() {}, addMessageListener() {} }),
}))
