// One contract, kept by the in-memory server and by the phone's on real sockets.
import { lanDouble } from '@test/native/lan'
import { knock, startHost, until } from '@test/remote'
import { createMemoryNetwork } from '@test/standins/memoryServer'
import { dialSocket } from '../wire/socketLink'
import { createSocketServer } from '../wire/socketServer'

describe.each([
  ['in memory', createMemoryNetwork],
  ['on sockets', () => ({ createServer: createSocketServer, dial: dialSocket })],
])('a host %s', (_, createNetwork) => {
  let network, host, others
  const connect = () => knock(network.dial, { address: lanDouble.loopback, port: host.view.port })
  async function join(deviceName = 'Tablet') {
    const guest = await connect()
    guest.reply = await guest.ask('join', { code: host.view.pairCode, deviceName })
    await until(() => guest.states.length > 0 || guest.closed)
    return guest
  }

  beforeEach(async () => {
    network = createNetwork()
    host = await startHost(network.createServer())
    others = []
  })
  afterEach(() => Promise.all([host, ...others].map((each) => each.stop())))

  test('takes the next free port, and says when all ten are busy', async () => {
    while (others.length < 9) others.push(await startHost(network.createServer()))
    expect([host, ...others].map(({ view }) => view.port - 47800)).toEqual([...Array(10).keys()])
    await expect(startHost(network.createServer())).rejects.toMatchObject({ trouble: 'busy' })
  })

  test('sends the board after the right code, and lists the client until it leaves', async () => {
    const guest = await join('  Sam’s\ntablet ')
    expect(host.view.pairCode).toMatch(/^\d{4}$/)
    expect(guest.states).toEqual([{ v: 1, t: 'state', rev: 1, board: host.stage.board }])
    expect(host.view.clients).toMatchObject([{ deviceName: 'Sam’s tablet' }])
    guest.link.close()
    await until(() => host.view.clients.length === 0)
  })

  test('applies commands in arrival order, and tells every client with a rising rev', async () => {
    const [first, second] = [await join(), await join()]
    const values = Array.from({ length: 50 }, (_, index) => index)
    for (const value of values) first.send('volume', { playerId: 'rain', value })
    await until(() => second.states.at(-1).board.players[0].volume === 49)
    expect(host.stage.applied.map(({ value }) => value)).toEqual(values)
    expect(second.states.map(({ rev }) => rev)).toEqual(second.states.map((_, index) => index + 1))
    expect(await first.ask('alive')).toEqual({ rev: second.states.at(-1).rev })
  })

  test('answers sync with the full state', async () => {
    const guest = await join()
    guest.send('sync')
    await until(() => guest.states.length === 2)
    expect(guest.states[1]).toEqual(guest.states[0])
  })

  test('refuses three wrong codes, closes, and makes that address wait', async () => {
    const guest = await connect()
    for (const triesLeft of [2, 1, 0]) {
      expect(guest.closed).toBeNull()
      const reply = await guest.ask('join', { code: host.wrongCode() })
      expect(reply).toEqual({ ok: false, reason: 'wrong-code', triesLeft })
    }
    await until(() => guest.closed)
    expect(guest.states).toEqual([])
    expect((await join()).reply).toMatchObject({ ok: false, reason: 'wait' })
  })

  test('tells a ninth client that it is full, but lets a dropped one back in', async () => {
    const guests = []
    while (guests.length < 9) guests.push(await join())
    expect(guests[8]).toMatchObject({ reply: { ok: false, reason: 'full' }, states: [] })
    const back = await connect()
    expect(await back.ask('join', { token: guests[0].reply.token })).toMatchObject({ ok: true })
    await until(() => guests[0].closed)
    expect(host.view.clients).toHaveLength(8)
  })

  test.each(['play', 'stop', 'sync', 'alive'])('gives an unpaired %s nothing', async (t) => {
    const [stranger, paired] = [await connect(), await join()]
    host.stage.edit({ name: 'Secret' })
    await until(() => paired.states.length === 2)
    stranger.send(t, { playerId: 'rain' })
    await until(() => stranger.closed)
    expect([stranger.states, host.stage.applied]).toEqual([[], []])
  })

  test.each([
    ['volume', { playerId: 'rain', value: 101 }],
    ['volume', { playerId: 'rain', value: '50' }],
    ['play', { v: 2, playerId: 'rain' }],
    ['play', {}],
    ['reorder', { playerId: 'rain', position: -1 }],
    ['playlist', { action: 'delete' }],
    ['error', {}],
  ])('closes only the connection that sends %s %j', async (t, values) => {
    const [faulty, sound] = [await join(), await join()]
    faulty.send(t, values)
    faulty.send('play', { playerId: 'door' })
    await until(() => faulty.closed)
    expect(await sound.ask('alive')).toEqual({ rev: 1 })
    expect(host.stage.applied).toEqual([])
  })

  test('closes its clients and its port when it stops', async () => {
    const guest = await join()
    await host.stop()
    await until(() => guest.closed)
    expect(guest.closed).toEqual({ byHost: true })
    expect((await connect()).closed).toEqual({ byHost: false })
  })
})
