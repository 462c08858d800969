// The library's own JavaScript, over a native module that keeps its services in memory.
jest.mock('react-native-zeroconf', () => {
  const { DeviceEventEmitter, NativeModules } = require('react-native')
  const { lanDouble } = require('./lan')
  const emit = (event, body) =>
    queueMicrotask(() => DeviceEventEmitter.emit(`RNZeroconf${event}`, body))
  let scanning = false

  function discover(service) {
    emit('Found', { name: service.name })
    emit('Resolved', service)
  }

  NativeModules.RNZeroconf = {
    scan() {
      scanning = true
      lanDouble.services.forEach(discover)
    },
    stop: () => (scanning = false),
    registerService(_type, _protocol, _domain, name, port, txt) {
      const service = { name, port, txt, addresses: lanDouble.ownAddresses }
      lanDouble.services.set(name, service)
      emit('ServiceRegistered', service)
      if (scanning) discover(service)
    },
    unregisterService(name) {
      if (lanDouble.services.delete(name) && scanning) emit('Remove', { name })
    },
  }
  return jest.requireActual('react-native-zeroconf')
})
