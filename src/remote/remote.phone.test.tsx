// Remote's screens on a phone, with the other device played over real sockets.
import { createWorld, findText, openApp, press, screen, type, act } from '@test/app'
import { lanDouble } from '@test/native/lan'
import { knock, startHost, until } from '@test/remote'
import { tone } from '@test/sound/make'
import { fakeEngine } from '@test/standins/fakeEngine'
import { Linking } from 'react-native'
import { hostRecord } from '@/platform/hostRecord'
import { playStarted } from '@/playback/live'
import { stopServer, useHosting } from './hosting'
import { dialSocket } from './wire/socketLink'
import { createSocketServer } from './wire/socketServer'

const AT_FIRST = { ...lanDouble }
afterEach(async () => {
  await act(() => stopServer())
  Object.assign(lanDouble, AT_FIRST).services.clear()
})

test('a phone that is the hotspot hosts its last board, and a remote play counts', async () => {
  lanDouble.connection = { type: 'cellular', details: {} }
  lanDouble.ownAddresses = ['127.0.0.1', '172.20.10.1']
  const world = createWorld()
  world.board('Older', { lastUsedAt: 1 })
  const rain = world.player(
    world.board('Newer', { lastUsedAt: 2 }),
    world.file('Rain', tone(440, 1)),
  )
  await openApp(world, '/remote')
  await findText('No local network found')
  await press('Start Server')
  await findText('IP 172.20.10.1')
  await findText('Port 47800')
  expect(screen.queryByText('No local network found')).toBeNull()

  const counted = jest.fn()
  playStarted.listen(counted)
  await act(async () => {
    const guest = await knock(dialSocket, { address: lanDouble.loopback, port: 47800 })
    await guest.ask('join', { code: useHosting.getState().pairCode, deviceName: 'Tablet' })
    guest.send('effect', { effectId: 'no-such-room', mix: 10 })
    guest.send('play', { playerId: rain.id })
    await guest.ask('alive')
    await fakeEngine.advance(10)
    expect(guest.states.at(-1).board).toMatchObject({
      name: 'Newer',
      effectId: null,
      players: [{ state: 'playing' }],
    })
  })
  expect(counted.mock.calls).toMatchObject([[{ playerId: rain.id }]])
  await findText('Tablet')

  await press('Stop Server')
  await until(() => lanDouble.servers.size === 0 && lanDouble.services.size === 0)
})

test('says when every port is busy', async () => {
  const others = []
  while (others.length < 10) others.push(await startHost(createSocketServer()))
  await openApp(createWorld(), '/remote')
  await press('Start Server')
  await findText(/Ports 47800 to 47809 are all in use/)
  await act(() => Promise.all(others.map((other) => other.stop())))
})

test('explains a denied permission, with a link to Settings', async () => {
  lanDouble.permitted = false
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  await openApp(createWorld(), '/remote')
  await findText('Local network access is off')
  await press('Open Settings')
  expect(openSettings).toHaveBeenCalled()
})

test('joins a host found on the network, and plays there and not here', async () => {
  const host = await startHost(createSocketServer())
  const record = hostRecord('Sam’s phone', lanDouble.loopback)
  lanDouble.services.clear()
  lanDouble.services.set(record.name, { ...record, port: host.view.port })
  fakeEngine.reset()
  await openApp(createWorld(), '/remote')
  await press('Join', 'tab')
  await press('Choose Sam’s phone')
  await type('Pairing code', host.view.pairCode)
  await press('Connect')
  await press('Play door')
  await until(() => host.stage.applied.length > 0)
  expect(host.stage.applied).toMatchObject([{ t: 'play', playerId: 'door' }])
  expect(fakeEngine.played).toEqual([])

  await press('Back')
  await until(() => host.view.clients.length === 0)
  await act(() => host.stop())
})
