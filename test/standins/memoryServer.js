// The in-memory `SessionServer`. Messages cross as JSON, later and in order, as on a socket.
import { HOST_PORTS, LanError } from '@/platform/lanTypes'

const copy = (value) => JSON.parse(JSON.stringify(value))
const later = (run) => void Promise.resolve().then(run)

/** A network of its own, with `createServer` for hosts and `dial` for clients. */
export function createMemoryNetwork() {
  const listeners = new Map()
  const connections = new Set()
  const network = { createServer, dial, cut, isUp: true, dials: 0, clientAddress: '10.0.0.2' }

  function createServer() {
    let port
    return {
      async start(events) {
        port = HOST_PORTS.find((each) => !listeners.has(each))
        if (!port) throw new LanError('busy')
        listeners.set(port, events)
        return port
      },
      broadcast: (peers, message) => peers.forEach((peer) => peer.deliver(message)),
      async stop() {
        listeners.delete(port)
        for (const connection of connections) if (connection.port === port) connection.end(true)
      },
    }
  }

  function dial({ port }, client) {
    network.dials++
    let hungUp = false
    let host
    const toClient = (run) => later(() => hungUp || run())
    const overTheAir = (run) => connections.has(connection) && network.isUp && toClient(run)
    const connection = {
      port,
      end(byHost) {
        if (!connections.delete(connection)) return
        host.closed()
        toClient(() => client.closed(byHost))
      },
    }

    later(() => {
      const listener = network.isUp && !hungUp && listeners.get(port)
      if (!listener) return toClient(() => client.closed(false))
      connections.add(connection)
      host = listener.connected({
        address: network.clientAddress,
        ping() {},
        close: () => connection.end(true),
        deliver: (message) => overTheAir(() => client.state(copy(message))),
      })
      toClient(client.opened)
    })

    return {
      send(message, reply) {
        const answer = reply && ((value) => overTheAir(() => reply(copy(value))))
        if (!network.isUp) return
        later(() => connections.has(connection) && host.message(message.t, copy(message), answer))
      },
      close() {
        hungUp = true
        later(() => connection.end(false))
      },
    }
  }

  /** Breaks every connection. Setting `isUp` to false alone loses messages in silence. */
  function cut() {
    for (const connection of connections) connection.end(false)
  }

  return network
}
