// Engine.IO 4 over a WebSocket over any byte pipe, in the shape that Socket.IO expects of
// engine.io's own sockets. That shape is not public, which is why socket.io's version is pinned.
import { Buffer } from 'buffer'
import { EventEmitter } from 'events'
import { randomUUID } from 'expo-crypto'
import { server as webSocketServer } from 'websocket-driver'
import { createAllowance } from '@/lib/allowance'
import type { Pipe, PipeEvents } from '@/platform/lanTypes'

const PACKET = { open: '0', ping: '2', pong: '3', message: '4' }
const PING_EVERY_MS = 5000
/** Counted, not timed, so that a host whose timers were paused drops nobody when they resume. */
const MOST_UNANSWERED_PINGS = 3
const LARGEST_MESSAGE_BYTES = 4096
const LARGEST_HANDSHAKE_BYTES = 8192
/** The driver takes a large read of small messages for one oversized message. */
const READ_BYTES = 1024
const INCOMING_FRAMES = { burst: 200, perSecond: 60 }
const BAD_REQUEST = 'HTTP/1.1 400 Bad Request\r\nContent-Length: 0\r\n\r\n'

// A broadcast hands every connection the same text, and encoding it is the costly step.
let lastSent = { text: '', bytes: Buffer.alloc(0) }
function encoded(text: string) {
  if (text !== lastSent.text) {
    lastSent = { text, bytes: Buffer.from(new TextEncoder().encode(text).buffer) }
  }
  return lastSent.bytes
}

function asksForEngine(url: string) {
  const [path, query = ''] = url.split('?')
  const asked = query.split('&')
  return path === '/socket.io/' && asked.includes('EIO=4') && asked.includes('transport=websocket')
}

/** Emits `open`, then `data` for each message, and `close`. */
export class EngineConnection extends EventEmitter implements PipeEvents {
  readonly id = randomUUID()
  readonly protocol = 4
  readonly transport = { writable: true }
  readonly request = { headers: {}, url: '/socket.io/', connection: {} }
  readonly remoteAddress: string
  readyState: 'opening' | 'open' | 'closed' = 'opening'

  private readonly webSocket = webSocketServer({ maxLength: LARGEST_MESSAGE_BYTES })
  private readonly spendFrame = createAllowance(INCOMING_FRAMES)
  private readonly heartbeat = setInterval(() => this.beat(), PING_EVERY_MS)
  private handshakeBytes = 0
  private unansweredPings = 0

  constructor(private readonly pipe: Pipe) {
    super()
    this.remoteAddress = pipe.address
    const { webSocket } = this
    const countFrame = () => this.spendFrame() || this.close()
    webSocket.io.on('data', (bytes) => pipe.write(bytes))
    webSocket.on('connect', () => this.answerHandshake())
    webSocket.on('open', () => this.open())
    webSocket.on('message', ({ data }) => countFrame() && this.receive(data))
    webSocket.on('ping', countFrame)
    webSocket.on('pong', countFrame)
    webSocket.on('close', () => this.close())
  }

  data(bytes: Uint8Array) {
    try {
      for (let at = 0; at < bytes.length && this.readyState !== 'closed'; at += READ_BYTES) {
        const piece = Buffer.from(bytes.subarray(at, at + READ_BYTES))
        if (this.readyState === 'opening') this.handshakeBytes += piece.length
        if (this.handshakeBytes > LARGEST_HANDSHAKE_BYTES) this.close()
        else this.webSocket.parse(piece)
      }
    } catch {
      this.close()
    }
  }

  closed() {
    this.close()
  }

  write(message: string) {
    this.send(PACKET.message + message)
  }

  ping() {
    this.send(PACKET.ping)
  }

  close() {
    if (this.readyState === 'closed') return
    this.readyState = 'closed'
    clearInterval(this.heartbeat)
    this.webSocket.close()
    this.pipe.close()
    this.emit('close', 'transport close')
  }

  private send(packet: string) {
    if (this.readyState === 'open') this.webSocket.frame(encoded(packet), 'text')
  }

  private answerHandshake() {
    const wanted = asksForEngine(this.webSocket.url)
    if (!wanted) this.pipe.write(Buffer.from(BAD_REQUEST))
    if (!wanted || !this.webSocket.start()) this.close()
  }

  private open() {
    if (this.readyState !== 'opening') return
    this.readyState = 'open'
    const terms = {
      sid: this.id,
      upgrades: [],
      pingInterval: PING_EVERY_MS,
      pingTimeout: PING_EVERY_MS * MOST_UNANSWERED_PINGS,
      maxPayload: LARGEST_MESSAGE_BYTES,
    }
    this.send(PACKET.open + JSON.stringify(terms))
    this.emit('open')
  }

  private receive(packet: unknown) {
    this.unansweredPings = 0
    if (packet === PACKET.pong) return
    if (typeof packet !== 'string' || !packet.startsWith(PACKET.message)) this.close()
    else this.emit('data', packet.slice(1))
  }

  private beat() {
    if (this.readyState === 'open' && this.unansweredPings++ < MOST_UNANSWERED_PINGS) this.ping()
    else this.close()
  }
}
