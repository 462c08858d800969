// The library's own JavaScript, over a native module made of Node's sockets on loopback.
jest.mock('react-native-tcp-socket', () => {
  const net = require('node:net')
  const { DeviceEventEmitter, NativeModules } = require('react-native')
  const { servers, loopback } = require('./lan').lanDouble
  const sockets = new Map()
  const emit = (event, body) => DeviceEventEmitter.emit(event, body)
  let lastId = 5000

  function accept(serverId, socket) {
    const id = ++lastId
    sockets.set(id, socket)
    socket.on('data', (bytes) => emit('data', { id, data: bytes.toString('base64') }))
    socket.on('error', (error) => emit('error', { id, error: error.message }))
    socket.on('close', () => sockets.delete(id) && emit('close', { id }))
    const connection = { remoteAddress: socket.remoteAddress, remotePort: socket.remotePort }
    emit('connection', { id: serverId, info: { id, connection } })
  }

  NativeModules.TcpSockets = {
    addListener() {},
    removeListeners() {},
    listen(id, { port }) {
      const server = net.createServer((socket) => accept(id, socket))
      server.on('error', (error) => emit('error', { id, error: error.message }))
      server.listen(port, loopback, () => {
        servers.set(id, server)
        emit('listening', { id, connection: { localAddress: '0.0.0.0', localPort: port } })
      })
    },
    close(id) {
      servers.get(id)?.close()
      servers.delete(id)
    },
    setNoDelay: (id, on) => sockets.get(id)?.setNoDelay(on),
    // Writes wait on a thread of their own, and as on Android, end() does not wait for them.
    write: (id, data, msgId) =>
      setImmediate(() =>
        sockets.get(id)?.write(data, 'base64', (error) => {
          emit('written', { id, msgId, err: error?.message })
        }),
      ),
    end: (id) => sockets.get(id)?.destroy(),
    destroy: (id) => sockets.get(id)?.destroy(),
  }
  return jest.requireActual('react-native-tcp-socket')
})
