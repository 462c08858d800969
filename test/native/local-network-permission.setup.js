jest.mock('@generac/react-native-local-network-permission', () => ({
  checkLocalNetworkAccess: async () => require('./lan').lanDouble.permitted,
}))
