import { knock, startHost } from '@test/remote'
import { createMemoryNetwork } from '@test/standins/memoryServer'
import { createClient } from './client'

const TARGET = { address: '10.0.0.1', port: 47800 }
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms)

let network, server, host, client, view

async function join(code = host.view.pairCode) {
  client.join(TARGET, code, 'Tablet')
  await pass()
}

beforeEach(async () => {
  jest.useFakeTimers()
  network = createMemoryNetwork()
  server = network.createServer()
  host = await startHost(server)
  client = createClient(network.dial, (next) => (view = next))
})
afterEach(() => jest.useRealTimers())

test('tries again on the same connection after a wrong code', async () => {
  await join(host.wrongCode())
  expect(view).toMatchObject({ phase: 'idle', setback: { reason: 'wrong-code', triesLeft: 2 } })
  await join()
  expect(view).toEqual({ phase: 'joined', board: host.stage.board, setback: null })
  expect(network.dials).toBe(1)
})

test('says so when nothing answers', async () => {
  await host.stop()
  await join()
  expect(view).toMatchObject({ phase: 'idle', setback: { reason: 'unreachable' } })
})

test('once dropped, retries every 2 s for 30 s and then gives up', async () => {
  await join()
  network.isUp = false
  network.cut()
  for (let retries = 0; retries < 15; retries++) {
    await pass(1999)
    expect([view.phase, network.dials - 1]).toEqual(['reconnecting', retries])
    await pass(1)
  }
  expect(view).toEqual({ phase: 'idle', board: null, setback: { reason: 'lost' } })
  expect(jest.getTimerCount()).toBe(0)
})

test('comes back without the code, catches up, and replays no taps', async () => {
  await join()
  network.cut()
  await pass()
  client.send({ t: 'play', playerId: 'door' })
  host.renewCode()
  host.stage.edit({ name: 'Renamed' })
  await pass(60_000)
  expect(view).toMatchObject({ phase: 'joined', board: { name: 'Renamed' } })
  expect([host.stage.applied, network.dials]).toEqual([[], 2])
})

test('notices a host that has gone quiet', async () => {
  await join()
  network.isUp = false
  await pass(10_000)
  expect(view.phase).toBe('reconnecting')
})

test('returns to Join at once when the host stops, or has started afresh', async () => {
  await join()
  network.cut()
  await host.stop()
  host = await startHost(network.createServer())
  await pass(2000)
  expect(view).toMatchObject({ phase: 'idle', setback: { reason: 'expired' } })
  await join()
  await host.stop()
  await pass()
  expect(view).toMatchObject({ phase: 'idle', setback: { reason: 'closed' } })
})

test('asks for the full state when its rev is stale', async () => {
  await join()
  jest.spyOn(server, 'broadcast').mockImplementationOnce(() => {})
  host.stage.edit({ name: 'Missed' })
  await pass(1000)
  expect(view.board.name).not.toBe('Missed')
  await pass(1000)
  expect(view.board.name).toBe('Missed')
})

test('leaves a host whose state is not valid', async () => {
  await join()
  host.stage.edit({ types: [{ name: 'SFX', color: 'url(x)' }] })
  await pass(200)
  expect(view).toMatchObject({ phase: 'idle', board: null, setback: { reason: 'invalid' } })
})

test('merges a slider’s moves and shows them at once, but keeps their place in line', async () => {
  await join()
  for (let value = 0; value <= 40; value++) client.send({ t: 'volume', playerId: 'rain', value })
  expect(view.board.players[0].volume).toBe(40)
  client.send({ t: 'play', playerId: 'rain' })
  await pass()
  expect(host.stage.applied.map(({ t, value }) => value ?? t)).toEqual([0, 40, 'play'])
})

test('the host’s state stands when it ignores a move', async () => {
  await join()
  host.stage.apply = () => {}
  client.send({ t: 'volume', playerId: 'rain', value: 5 })
  await pass(200)
  expect(view.board.players[0].volume).toBe(80)
})

test('an address waits longer after each third wrong code', async () => {
  for (const waitMs of [5000, 10_000, 20_000]) {
    for (let tries = 0; tries < 3; tries++) await join(host.wrongCode())
    await join()
    expect(view.setback).toEqual({ ok: false, reason: 'wait', waitMs })
    await pass(waitMs)
  }
  await join()
  expect(view.phase).toBe('joined')
})

test('twenty wrong codes lock pairing until the host makes a new one', async () => {
  for (let tries = 0; tries < 20; tries++) {
    expect(host.view.locked).toBe(false)
    network.clientAddress = `10.0.1.${tries}`
    await (await knock(network.dial, TARGET)).ask('join', { code: host.wrongCode() })
  }
  await join()
  expect([view.setback.reason, host.view.locked]).toEqual(['locked', true])
  host.renewCode()
  await join()
  expect([view.phase, host.view.locked]).toEqual(['joined', false])
})
