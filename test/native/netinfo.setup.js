jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    let subscribed = true
    queueMicrotask(() => subscribed && listener(require('./lan').lanDouble.connection))
    return () => (subscribed = false)
  },
}))
