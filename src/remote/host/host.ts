// The host's side of the protocol, over any `SessionServer`.
import { randomUUID } from 'expo-crypto'
import { shortened, tidyName } from '@/lib/names'
import type { Command } from '@/playback/commands'
import { DEVICE_NAME_LIMIT, MOST_CLIENTS } from '../rules'
import {
  readClientMessage,
  type JoinMessage,
  type JoinReply,
  type MirroredBoard,
} from '../wire/protocol'
import type { Peer, PeerEvents, SessionServer } from '../wire/types'
import { createPairing } from './pairing'
import { createPublisher } from './publisher'

/** The board that clients see and control. */
export interface Stage {
  read(): MirroredBoard | null
  /** Returns a function that stops watching. */
  watch(changed: () => void): () => void
  apply(command: Command): void
}

interface JoinedClient {
  id: string
  deviceName: string
  address: string
  connectedAt: number
}

export interface HostView {
  port: number
  pairCode: string
  /** After too many wrong codes, until a new one is made. */
  locked: boolean
  clients: JoinedClient[]
}

export interface HostEvents {
  changed(view: HostView): void
  failed(error: unknown): void
}

export type Host = Awaited<ReturnType<typeof openHost>>

/** Time to type a code three times. */
const UNPAIRED_MS = 120_000

export async function openHost(server: SessionServer, stage: Stage, events: HostEvents) {
  const seats = new Map<Peer, { token: string; client: JoinedClient }>()
  const pairing = createPairing()
  const publisher = createPublisher(stage.read, (state) =>
    server.broadcast([...seats.keys()], state),
  )
  let port = 0
  let stopped = false

  function report() {
    const clients = [...seats.values()].map(({ client }) => client)
    if (stopped) return
    events.changed({ port, pairCode: pairing.code(), locked: pairing.isLocked(), clients })
  }

  function decide(peer: Peer, { code, token }: JoinMessage, tried: number): JoinReply {
    if (token === undefined) {
      const refusal = pairing.refuse(code, peer.address, tried)
      if (refusal) return refusal
    } else if (!pairing.knows(token)) return { ok: false, reason: 'expired' }
    // The host may not have noticed yet that this client's last connection is dead.
    for (const [other, seat] of seats) if (seat.token === token) other.close()
    if (seats.size >= MOST_CLIENTS) return { ok: false, reason: 'full' }
    return { ok: true, token: token ?? pairing.issueToken() }
  }

  function seat(peer: Peer, token: string, typedName = '') {
    const state = publisher.refresh()
    const deviceName = shortened(tidyName(typedName), DEVICE_NAME_LIMIT) || 'Unnamed device'
    const client = { id: randomUUID(), deviceName, address: peer.address, connectedAt: Date.now() }
    seats.set(peer, { token, client })
    server.broadcast([peer], state)
  }

  function connected(peer: Peer): PeerEvents {
    const deadline = setTimeout(peer.close, UNPAIRED_MS)
    let tried = 0

    function join(message: JoinMessage, reply?: (answer: JoinReply) => void) {
      const answer = decide(peer, message, tried++)
      reply?.(answer)
      if (answer.ok) {
        clearTimeout(deadline)
        seat(peer, answer.token, message.deviceName)
      } else if (answer.reason !== 'wrong-code' || answer.triesLeft === 0) peer.close()
      report()
    }

    return {
      message(event, payload, reply) {
        const message = readClientMessage(event, payload)
        if (!message && event === 'join') reply?.({ ok: false, reason: 'invalid' })
        if (!message) return peer.close()
        if (message.t === 'join') return seats.has(peer) ? peer.close() : join(message, reply)
        if (!seats.has(peer)) return peer.close()

        if (message.t === 'sync') server.broadcast([peer], publisher.flush())
        else if (message.t !== 'alive') stage.apply(message)
        else {
          // A locked phone and a hidden tab run no timers, so this does their work.
          const { rev } = publisher.flush()
          peer.ping()
          reply?.({ rev })
        }
      },
      closed() {
        clearTimeout(deadline)
        if (seats.delete(peer)) report()
      },
    }
  }

  const moved = (to: number) => {
    port = to
    report()
  }
  moved(await server.start({ connected, moved, failed: events.failed }))
  const unwatch = stage.watch(() => seats.size > 0 && publisher.changed())

  return {
    renewCode() {
      pairing.renew()
      report()
    },
    async stop() {
      stopped = true
      unwatch()
      publisher.cancel()
      await server.stop()
    },
  }
}
