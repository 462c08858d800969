// What only real sockets can do to the phone's server: bad bytes, floods and lost listeners.
import { once } from 'node:events'
import { connect } from 'node:net'
import { lanDouble } from '@test/native/lan'
import { knock, startHost, until } from '@test/remote'
import fc from 'fast-check'
import { AppState, Platform } from 'react-native'
import { dialSocket } from './socketLink'
import { createSocketServer } from './socketServer'

const HANDSHAKE =
  'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1\r\nHost: table\r\nUpgrade: websocket\r\n' +
  'Connection: Upgrade\r\nSec-WebSocket-Version: 13\r\nSec-WebSocket-Key: c291bmRib2FyZCB0ZXN0cw==\r\n\r\n'

/** A client's frame, with a mask of zeros. */
function frame(content, opcode = 1) {
  const body = Buffer.from(content)
  const length =
    body.length < 126 ? [128 + body.length] : [254, body.length >> 8, body.length & 255]
  return Buffer.concat([Buffer.from([128 + opcode, ...length, 0, 0, 0, 0]), body])
}
const event = (t, values) => frame(`421${JSON.stringify([t, { v: 1, t, ...values }])}`)

let host, friend
const target = () => ({ address: lanDouble.loopback, port: host.view.port })

/** A raw connection that has come as far as `step`. */
async function rawSocket(step) {
  const socket = connect(host.view.port, lanDouble.loopback).setNoDelay()
  socket.heard = ''
  socket.on('data', (bytes) => (socket.heard += bytes)).on('error', () => {})
  const say = async (bytes, answer) => {
    socket.write(bytes)
    while (!socket.heard.includes(answer)) await once(socket, 'data')
  }
  await once(socket, 'connect')
  if (step === 'tcp') return socket
  await say(HANDSHAKE, 'pingInterval')
  if (step === 'websocket') return socket
  await say(frame('40'), '40{')
  if (step === 'paired') await say(event('join', { code: host.view.pairCode }), '"state"')
  return socket
}

beforeEach(async () => {
  AppState.addEventListener.mockClear()
  host = await startHost(createSocketServer())
  friend = await knock(dialSocket, target())
  await friend.ask('join', { code: host.view.pairCode })
})
afterEach(async () => {
  const answer = friend.closed ?? (await friend.ask('alive'))
  await host.stop()
  expect(answer).toHaveProperty('rev')
})

test('no bytes from a stranger change anything or reveal the board', async () => {
  const packet = fc
    .tuple(
      fc.constantFrom('', '1', '2', '3', '40', '41', '42', '421', '43', '44', '451-', '42/x,'),
      fc.oneof(
        fc.string(),
        fc.json(),
        fc
          .tuple(fc.constantFrom('play', 'stop', 'sync', 'error', 'disconnect', 7), fc.jsonValue())
          .map(JSON.stringify),
      ),
    )
    .map((parts) => frame(parts.join('')))
  const damaged = fc
    .tuple(fc.nat(HANDSHAKE.length), fc.nat(20), fc.string())
    .map(([at, cut, text]) => HANDSHAKE.slice(0, at) + text + HANDSHAKE.slice(at + cut))
  const anyFrame = fc.tuple(fc.uint8Array(), fc.nat(15)).map((parts) => frame(...parts))
  const input = fc.array(fc.oneof(packet, packet, anyFrame, damaged, fc.uint8Array()), {
    minLength: 1,
    maxLength: 5,
  })
  const step = fc.constantFrom('tcp', 'websocket', 'unpaired', 'unpaired')

  await fc.assert(
    fc.asyncProperty(step, input, async (from, pieces) => {
      const socket = await rawSocket(from)
      const closed = new Promise((done) => socket.on('close', done))
      for (const piece of pieces) socket.write(piece)
      socket.end()
      await closed
      expect(socket.heard).not.toContain('Crypt')
    }),
    { seed: 8, numRuns: 300, endOnFailure: true },
  )
  expect(host.stage.applied).toEqual([])
  expect(host.view.clients).toHaveLength(1)
})

test.each([
  ['an endless header', 'tcp', `GET / HTTP/1.1\r\nX: ${'a'.repeat(20_000)}`],
  ['a request for a file', 'tcp', 'GET /socket.io/socket.io.js HTTP/1.1\r\nHost: table\r\n\r\n'],
  ['two sockets on one connection', 'websocket', Buffer.concat([frame('40'), frame('40')])],
  ['an oversized message', 'paired', event('play', { playerId: 'rain', pad: 'a'.repeat(5000) })],
  ['a binary message', 'paired', frame('42["stop",{"v":1}]', 2)],
  ['a flood of pings', 'paired', Buffer.concat(Array(5000).fill(frame('', 9)))],
  ['a flood of messages', 'paired', Buffer.concat(Array(5000).fill(event('sync')))],
])('%s ends that connection alone', async (_, step, bytes) => {
  const socket = await rawSocket(step)
  socket.write(bytes)
  await until(() => socket.closed)
  expect(host.stage.applied).toEqual([])
})

test('a client that stops reading is dropped', async () => {
  const socket = (await rawSocket('paired')).pause()
  const player = { id: 'p', name: 'n'.repeat(1000), state: 'stopped', volume: 1 }
  for (let round = 0; round < 100 && host.view.clients.length > 1; round++) {
    host.stage.edit({ name: `Round ${round}`, players: Array(500).fill(player) })
    await friend.ask('alive')
  }
  expect(host.view.clients).toHaveLength(1)
  socket.destroy()
})

test('after a spell in the background it still listens, on the same port', async () => {
  const [before] = lanDouble.servers.values()
  const suspends = Platform.OS === 'ios'
  if (suspends) before.close()
  for (const [, listener] of [...AppState.addEventListener.mock.calls]) {
    listener('background')
    listener('active')
  }
  await until(() => [...lanDouble.servers.values()].some((server) => server.listening))
  expect([...lanDouble.servers.values()].includes(before)).toBe(!suspends)
  const late = await knock(dialSocket, { address: lanDouble.loopback, port: 47800 })
  expect(await late.ask('join', { code: host.view.pairCode })).toMatchObject({ ok: true })
  expect(lanDouble.services.size).toBe(1)
})
