#!/usr/bin/env node
// Serves the browser build on this computer alone, opens it, and relays for its Remote.
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { fileURLToPath } from 'node:url'
import open from 'open'
import sirv from 'sirv'
import { isIPv4 } from '@/platform/hostRecord'
import { isLoopback, ownAddresses } from './discovery'
import { attachRelay } from './relay'

const DEFAULT_PORT = 8347

function fail(message: string): never {
  console.error(message)
  process.exit(1)
}

const port = Number(process.env.PORT || DEFAULT_PORT)
if (!Number.isInteger(port) || port < 0 || port > 65535) {
  fail(`PORT must be a number from 0 to 65535, not "${process.env.PORT}".`)
}

const only = process.env.REMOTE_ADDRESS || undefined
if (only && !(isIPv4(only) && (isLoopback(only) || ownAddresses().includes(only)))) {
  fail(`REMOTE_ADDRESS must be one of this computer's IPv4 addresses, not "${only}".`)
}

const server = createServer(
  sirv(fileURLToPath(new URL('web', import.meta.url)), {
    single: true,
    etag: true,
    setHeaders(response, path) {
      const hashed = path.startsWith('/_expo/') || path.startsWith('/assets/')
      response.setHeader('Cache-Control', hashed ? 'max-age=31536000, immutable' : 'no-cache')
      response.setHeader('Content-Security-Policy', "frame-ancestors 'none'")
    },
  }),
)

attachRelay(server, only)

server.on('error', (error: NodeJS.ErrnoException) =>
  fail(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. If Tabletop Soundboard is running already, open ` +
          `http://localhost:${port}. Otherwise close the program that holds the port: the ` +
          'browser keeps your boards under this address, so another port would start empty.'
      : `Could not listen on port ${port}: ${error.message}`,
  ),
)

server.listen(port, '127.0.0.1', () => {
  const url = `http://localhost:${(server.address() as AddressInfo).port}`
  console.log(`Tabletop Soundboard is at ${url}`)
  if (process.env.BROWSER !== 'none') void open(url)
})
