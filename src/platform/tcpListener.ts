// Listens with Node's `net` or the phone's likeness of it, and bounds what a connection can cost.
import { createAllowance } from '@/lib/allowance'
import { LanError, type ListenEvents } from './lanTypes'

interface TcpSocket {
  remoteAddress?: string
  write(bytes: Uint8Array, encoding: undefined, sent: () => void): unknown
  end(): unknown
  destroy(): unknown
  on(event: 'data', listener: (bytes: Uint8Array | string) => void): unknown
  on(event: 'error' | 'close', listener: () => void): unknown
}

interface TcpServer {
  listen(where: { port: number; host: string }, listening: () => void): unknown
  close(): unknown
  on(event: 'error', listener: () => void): unknown
}

type CreateServer = (options: { noDelay: true }, accept: (socket: TcpSocket) => void) => TcpServer

const MOST_CONNECTIONS = 64
const MOST_FROM_ONE_ADDRESS = 24
const INCOMING_BYTES = { burst: 64 * 1024, perSecond: 32 * 1024 }
/** A peer this far behind has stopped reading. */
const MOST_UNSENT_BYTES = 2 * 1024 * 1024
const CLOSING_MS = 1000

function pipeOver(socket: TcpSocket, address: string, { accept }: ListenEvents, gone: () => void) {
  const spend = createAllowance(INCOMING_BYTES)
  let phase: 'open' | 'closing' | 'closed' = 'open'
  let unsent = 0
  let closingTimer: ReturnType<typeof setTimeout> | undefined

  function destroy() {
    if (phase === 'closed') return
    phase = 'closed'
    clearTimeout(closingTimer)
    socket.destroy()
    gone()
    events.closed()
  }
  // On Android, end() drops whatever is still waiting to be sent.
  const endOnceSent = () => phase === 'closing' && unsent === 0 && socket.end()

  const events = accept({
    address,
    write(bytes) {
      if (phase !== 'open') return
      if (unsent > MOST_UNSENT_BYTES) return destroy()
      unsent += bytes.length
      socket.write(bytes, undefined, () => {
        unsent -= bytes.length
        endOnceSent()
      })
    },
    close() {
      if (phase !== 'open') return
      phase = 'closing'
      closingTimer = setTimeout(destroy, CLOSING_MS)
      endOnceSent()
    },
  })
  socket.on('data', (bytes) => {
    if (!spend(bytes.length)) destroy()
    else if (phase === 'open' && typeof bytes !== 'string') events.data(bytes)
  })
  socket.on('error', destroy)
  socket.on('close', destroy)
}

/** Resolves to a function that stops listening. Accepted connections outlive it. */
export function listenTcp(
  createServer: CreateServer,
  where: { port: number; host: string },
  events: ListenEvents,
): Promise<() => void> {
  const addresses = new Map<TcpSocket, string>()
  const server = createServer({ noDelay: true }, (socket) => {
    const address = socket.remoteAddress ?? ''
    const fromThere = [...addresses.values()].filter((other) => other === address).length
    if (addresses.size >= MOST_CONNECTIONS || fromThere >= MOST_FROM_ONE_ADDRESS) socket.destroy()
    else {
      addresses.set(socket, address)
      pipeOver(socket, address, events, () => addresses.delete(socket))
    }
  })

  return new Promise((resolve, reject) => {
    let listening = false
    const stop = () => {
      if (listening) server.close()
      listening = false
    }
    server.on('error', () => {
      // The phone's errors are plain strings, so any failure to listen counts as a busy port.
      if (!listening) return reject(new LanError('busy'))
      stop()
      events.lost()
    })
    server.listen(where, () => {
      listening = true
      resolve(stop)
    })
  })
}
