// Takes connections from the local network through the local process.
import { LanError, type ListenEvents, type Listener, type PipeEvents } from './lanTypes'
import { packFrame, RELAY_PATHS, unpackFrame, type RelayNews } from './relayFrames'

export function listenOn(port: number, events: ListenEvents): Promise<Listener> {
  const relay = new WebSocket(`ws://${location.host}${RELAY_PATHS.listen}?port=${port}`)
  relay.binaryType = 'arraybuffer'
  const pipes = new Map<number, PipeEvents>()
  let listening = false

  const pass = (id: number, bytes?: Uint8Array) => {
    if (relay.readyState === WebSocket.OPEN) relay.send(packFrame(id, bytes))
  }
  const accept = (id: number, address: string) =>
    pipes.set(id, events.accept({ address, write: (b) => pass(id, b), close: () => pass(id) }))

  function deliver(data: ArrayBuffer) {
    const frame = unpackFrame(data)
    if (!frame) return
    if (frame.bytes.length > 0) return pipes.get(frame.id)?.data(frame.bytes)
    pipes.get(frame.id)?.closed()
    pipes.delete(frame.id)
  }

  const closed = new Promise((resolve) => relay.addEventListener('close', resolve))
  async function close() {
    listening = false
    relay.close()
    await closed
  }

  return new Promise((resolve, reject) => {
    relay.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
      if (typeof data !== 'string') return deliver(data)
      const news = JSON.parse(data) as RelayNews
      if (news.t === 'accepted') accept(news.id, news.address)
      else if (news.t === 'refused') reject(new LanError(news.trouble))
      else {
        listening = true
        resolve({ close })
      }
    }
    relay.onclose = () => {
      for (const pipe of pipes.values()) pipe.closed()
      if (listening) events.lost()
      else reject(new LanError('no-relay'))
    }
  })
}
