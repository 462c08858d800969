// The two ends of a connection, as the host's and the client's logic see them.
import type { ClientMessage, StateMessage } from './protocol'

/** A client's connection, on the host. */
export interface Peer {
  address: string
  /** Tells the client that the host is still there. */
  ping(): void
  /** Whatever was sent before still arrives. */
  close(): void
}

export interface PeerEvents {
  /** Nothing here has been checked. `reply` is given if the client waits for one. */
  message(event: unknown, payload: unknown, reply?: (answer: object) => void): void
  closed(): void
}

export interface ServerEvents {
  connected(peer: Peer): PeerEvents
  /** The system took the listener away, and it is back on this port. */
  moved(port: number): void
  /** The system took the listener away, and it could not be had again. */
  failed(error: unknown): void
}

export interface SessionServer {
  /** Listens on the first free port of the range, and resolves to it. */
  start(events: ServerEvents): Promise<number>
  broadcast(peers: readonly Peer[], message: StateMessage): void
  /** Closes every connection and frees the port. */
  stop(): Promise<void>
}

export interface Target {
  address: string
  port: number
}

/** The connection to a host, on a client. */
export interface Link {
  send(message: ClientMessage, reply?: (answer: unknown) => void): void
  /** No event follows this. */
  close(): void
}

interface LinkEvents {
  opened(): void
  state(payload: unknown): void
  /** Also when it never opened. `byHost` means on purpose, so that trying again is no use. */
  closed(byHost: boolean): void
}

export type Dial = (target: Target, events: LinkEvents) => Link
