// The part of this untyped package that the engine uses.
declare module 'websocket-driver' {
  interface Driver {
    url: string
    headers: Record<string, string>
    io: { on(event: 'data', listener: (bytes: Uint8Array) => void): void }
    on(event: 'connect' | 'open' | 'close' | 'ping' | 'pong', listener: () => void): void
    on(event: 'message', listener: (message: { data: unknown }) => void): void
    parse(bytes: Buffer): void
    start(): boolean
    frame(bytes: Buffer, kind: 'text'): void
    close(): void
  }
  export function server(options: { maxLength: number }): Driver
}
