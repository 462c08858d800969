// What Remote needs from the local network, on a phone and through the local process alike.

export const HOST_PORTS = Array.from({ length: 10 }, (_, index) => 47800 + index)

/** One accepted TCP connection. */
export interface Pipe {
  address: string
  write(bytes: Uint8Array): void
  /** Sends what was written first. */
  close(): void
}

export interface PipeEvents {
  data(bytes: Uint8Array): void
  closed(): void
}

export interface ListenEvents {
  /** Must not close the pipe before it returns. */
  accept(pipe: Pipe): PipeEvents
  /** The listener has gone, though nobody closed it. */
  lost(): void
}

export interface Listener {
  close(): Promise<void>
}

export interface NearbyHost {
  name: string
  address: string
  port: number
}

export interface Surroundings {
  deviceName: string
  /** This device's IPv4 address on the local network, where one is known. */
  address: string | null
  /** The user has refused the app access to the local network. */
  denied: boolean
  hosts: NearbyHost[]
}

export type LanTrouble = 'busy' | 'other-tab' | 'no-relay'

export class LanError extends Error {
  constructor(readonly trouble: LanTrouble) {
    super(`Cannot listen: ${trouble}`)
  }
}
