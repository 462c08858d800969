// The real `SessionServer`: Socket.IO itself, fed by whatever can listen on this platform.
import './nodeGlobals'
import { EventEmitter } from 'events'
import { Server, type Socket } from 'socket.io'
import { HOST_PORTS, LanError, type Listener, type Pipe } from '@/platform/lanTypes'
import { listenOn } from '@/platform/listening'
import { EngineConnection } from './EngineConnection'
import type { Peer, ServerEvents, SessionServer } from './types'

const HANDSHAKE_MS = 10_000

export function createSocketServer(): SessionServer {
  const engine = new EventEmitter()
  const io = new Server({ serveClient: false, connectTimeout: HANDSHAKE_MS }).bind(engine as never)
  const connections = new Set<EngineConnection>()
  const socketIds = new WeakMap<Peer, string>()
  const greeted = new WeakSet<EngineConnection>()
  let listener: Promise<Listener & { port: number }> | undefined

  function accept(pipe: Pipe) {
    const connection = new EngineConnection(pipe)
    connections.add(connection)
    connection.once('open', () => engine.emit('connection', connection))
    connection.once('close', () => connections.delete(connection))
    return connection
  }

  function greet(socket: Socket, events: ServerEvents) {
    const connection = socket.conn as unknown as EngineConnection
    socket.on('error', () => connection.close())
    // Socket.IO would let one connection open many sockets, each with three tries at the code.
    if (greeted.has(connection)) return connection.close()
    greeted.add(connection)

    const peer: Peer = {
      address: connection.remoteAddress,
      ping: () => connection.ping(),
      close: () => void socket.disconnect(true),
    }
    socketIds.set(peer, socket.id)
    const peerEvents = events.connected(peer)
    socket.onAny((event: unknown, payload: unknown, reply: unknown) => {
      if (!socket.connected) return
      const answer = typeof reply === 'function' ? (reply as (answer: object) => void) : undefined
      peerEvents.message(event, payload, answer)
    })
    socket.on('disconnect', () => {
      connection.close()
      peerEvents.closed()
    })
  }

  async function listen(ports: readonly number[], events: ServerEvents) {
    for (const port of ports) {
      // The port that clients know comes first, so that they find their way back.
      const lost = () => {
        if (!listener) return
        listener = listen([...new Set([port, ...HOST_PORTS])], events)
        listener.then((again) => events.moved(again.port), events.failed)
      }
      try {
        return { ...(await listenOn(port, { accept, lost })), port }
      } catch (error) {
        if (!(error instanceof LanError && error.trouble === 'busy')) throw error
      }
    }
    throw new LanError('busy')
  }

  return {
    async start(events) {
      io.on('connection', (socket) => greet(socket, events))
      listener = listen(HOST_PORTS, events)
      return (await listener).port
    },
    broadcast(peers, message) {
      const ids = peers.flatMap((peer) => socketIds.get(peer) ?? [])
      // To Socket.IO, an empty list means everyone.
      if (ids.length > 0) io.to(ids).emit(message.t, message)
    },
    async stop() {
      const last = listener
      listener = undefined
      io.disconnectSockets(true)
      for (const connection of connections) connection.close()
      await (await last?.catch(() => undefined))?.close()
    },
  }
}
