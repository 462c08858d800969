// Listens on the local network for the page, which holds all of the host's logic.
import type { IncomingMessage, Server } from 'node:http'
import { createServer } from 'node:net'
import { WebSocketServer, type WebSocket } from 'ws'
import { HOST_PORTS, type Pipe } from '@/platform/lanTypes'
import { packFrame, RELAY_PATHS, unpackFrame, type RelayNews } from '@/platform/relayFrames'
import { listenTcp } from '@/platform/tcpListener'
import { createDiscovery } from './discovery'

const LARGEST_FRAME_BYTES = 8 * 1024 * 1024

/** Refuses other sites, which may reach loopback directly or through a name that they control. */
function isOwnPage({ headers: { host, origin }, socket }: IncomingMessage) {
  const names = ['localhost', '127.0.0.1'].map(
    (name) => new URL(`http://${name}:${socket.localPort}`),
  )
  return names.some((own) => own.host === host && own.origin === origin)
}

const tell = (page: WebSocket, news: RelayNews) => page.send(JSON.stringify(news))

/** `only` keeps hosting and discovery to the interface with that address. */
export function attachRelay(web: Server, only: string | undefined) {
  const discovery = createDiscovery(only)
  let owner: { page: WebSocket; release(): void } | undefined

  async function listenFor(page: WebSocket, port: number) {
    const pipes = new Map<number, Pipe>()
    const undo: (() => void)[] = [() => pipes.forEach((pipe) => pipe.close())]
    const release = () => undo.splice(0).forEach((step) => step())
    owner?.release()
    owner = { page, release }
    let lastId = 0

    function accept(pipe: Pipe) {
      const id = ++lastId
      pipes.set(id, pipe)
      tell(page, { t: 'accepted', id, address: pipe.address })
      return {
        data(bytes: Uint8Array) {
          if (page.bufferedAmount > LARGEST_FRAME_BYTES) pipe.close()
          else page.send(packFrame(id, bytes))
        },
        closed() {
          pipes.delete(id)
          page.send(packFrame(id))
        },
      }
    }

    page.binaryType = 'arraybuffer'
    page.on('close', release).on('message', (data) => {
      const frame = data instanceof ArrayBuffer && unpackFrame(data)
      if (!frame) page.close()
      else if (frame.bytes.length > 0) pipes.get(frame.id)?.write(frame.bytes)
      else pipes.get(frame.id)?.close()
    })

    try {
      const where = { port, host: only ?? '0.0.0.0' }
      undo.push(await listenTcp(createServer, where, { accept, lost: () => page.close() }))
    } catch {
      tell(page, { t: 'refused', trouble: 'busy' })
      return page.close()
    }
    if (page.readyState !== page.OPEN) return release()
    undo.push(discovery.announce(port))
    tell(page, { t: 'listening' })
  }

  function welcome(page: WebSocket, { url = '' }: IncomingMessage) {
    page.on('error', () => page.terminate())
    const port = HOST_PORTS.find((each) => url === `${RELAY_PATHS.listen}?port=${each}`)
    if (url === RELAY_PATHS.surroundings) {
      page.on(
        'close',
        discovery.watch((seen) => page.send(JSON.stringify(seen))),
      )
    } else if (!port) page.close()
    else if (owner?.page.readyState === page.OPEN) {
      tell(page, { t: 'refused', trouble: 'other-tab' })
      page.close()
    } else void listenFor(page, port)
  }

  const pages = new WebSocketServer({
    noServer: true,
    maxPayload: LARGEST_FRAME_BYTES,
    verifyClient: ({ req }: { req: IncomingMessage }) => isOwnPage(req),
  })
  web.on('upgrade', (request, socket, head) => pages.handleUpgrade(request, socket, head, welcome))
}
