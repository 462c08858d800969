// The real connection to a host, over socket.io-client.
import { io } from 'socket.io-client'
import type { Dial } from './types'

export const dialSocket: Dial = ({ address, port }, events) => {
  const socket = io(`ws://${address}:${port}`, {
    transports: ['websocket'],
    forceNew: true,
    // The client retries by its own rules, on a new link that has no old taps to replay.
    reconnection: false,
  })
  socket.on('connect', events.opened)
  socket.on('state', events.state)
  socket.on('connect_error', () => events.closed(false))
  socket.on('disconnect', (reason) => events.closed(reason === 'io server disconnect'))
  return {
    send: (message, reply) => void socket.emit(message.t, message, ...(reply ? [reply] : [])),
    close: () => void socket.off().disconnect(),
  }
}
