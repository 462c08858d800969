import { once } from 'node:events'
import { connect } from 'node:net'
import { WebSocket } from 'ws'
import { tone } from '../test/sound/make'
import { peak, toneLevel } from '../test/sound/measure'
import { button, radio, slider, tab, textField } from './support/app'
import { listen } from './support/ear'
import { connectTo, joinFromNode, openSecondDevice, startHosting } from './support/remote'
import { createWorld, seed } from './support/seed'
import { expect, test } from './support/test'

async function openTable(page) {
  const world = createWorld()
  const board = world.board()
  const rain = world.player(board, world.file('secret-a', tone(440, 1)), {
    name: 'Rain',
    loop: true,
  })
  world.player(board, world.file('secret-b', tone(880, 1)), { name: 'Wind', loop: true })
  const tracks = [220, 330].map((hz) => world.file(`secret-${hz}`, tone(hz, 20)))
  world.playlist(board, 'Combat', tracks, { repeat: 'one', crossfadeMs: 0 })
  const elsewhere = world.player(world.board('Other'), world.file('Bell', tone(660, 1)), {
    loop: true,
  })
  await seed(page, world, `/board/${board.id}`)
  return { rain, elsewhere }
}

const hears = (page, hz) =>
  expect.poll(async () => toneLevel(await listen(page, 0.2), hz)).toBeGreaterThan(0.05)

test('acceptance check 9: a second device controls the host, where alone it sounds', async ({
  page,
  browser,
  server,
}) => {
  await openTable(page)
  const { code } = await startHosting(page, server)
  const remote = await openSecondDevice(browser, server)
  await remote.getByRole('button', { name: /^Choose / }).click()
  await textField(remote, 'Pairing code').fill(code)
  await button(remote, 'Connect').click()

  await button(remote, 'Play Rain').click()
  for (const device of [page, remote]) await expect(button(device, 'Stop Rain')).toBeVisible()
  await hears(page, 440)
  if (await remote.evaluate(() => window.ear.ready)) expect(peak(await listen(remote, 0.2))).toBe(0)

  await test.step('volume, order and rooms', async () => {
    await slider(remote, 'Rain volume').press('End')
    await expect(slider(page, 'Rain volume')).toHaveAttribute('aria-valuenow', '100')
    await slider(page, 'Wind volume').press('Home')
    await expect(slider(remote, 'Wind volume')).toHaveAttribute('aria-valuenow', '0')

    await button(remote, 'Play Wind').press('Alt+ArrowLeft')
    for (const device of [page, remote]) {
      await expect(device.getByRole('slider').first()).toHaveAccessibleName('Wind volume')
    }

    for (const device of [page, remote]) await button(device, 'Effects').click()
    await radio(remote, 'Tavern').click()
    await expect(radio(page, 'Tavern')).toBeChecked()
    await radio(page, 'None').click()
    await expect(radio(remote, 'None')).toBeChecked()
    for (const device of [page, remote]) await button(device, 'Close').click()
  })

  await test.step('playlists and Stop all', async () => {
    await button(remote, 'Play playlist Combat').click()
    await hears(page, 220)
    await button(remote, 'Next').click()
    await expect(remote.getByText('Track 2 of 2')).toBeVisible()
    await hears(page, 330)
    await button(remote, 'Stop all').click()
    await expect(button(remote, 'Play Rain')).toBeVisible()
    await expect.poll(async () => peak(await listen(page, 0.2))).toBeLessThan(0.001)
  })

  await button(page, 'Stop Server').click()
  await expect(remote.getByText('The host closed the connection.')).toBeVisible()
  await expect(remote.getByText('Looking for hosts.')).toBeVisible()
  await remote.close()
})

test('acceptance check 10: three wrong codes are refused, and the connection closes', async ({
  page,
  browser,
  server,
}) => {
  await openTable(page)
  const host = await startHosting(page, server)
  const remote = await openSecondDevice(browser, server)
  const sockets = []
  remote.on('websocket', (socket) => socket.url().includes('/socket.io/') && sockets.push(socket))
  const code = host.code === '0000' ? '0001' : '0000'

  for (const words of ['2 tries left', '1 try left', 'the host closed the connection']) {
    await connectTo(remote, { ...host, code })
    await expect(remote.getByRole('alert').filter({ hasText: words })).toBeVisible()
  }
  await expect.poll(() => sockets.map((socket) => socket.isClosed())).toEqual([true])
  await expect(button(remote, 'Play Rain')).toBeHidden()
  await remote.close()
})

test('acceptance check 12: the server’s icons are never the session’s', async ({ page }) => {
  await openTable(page)
  async function expectDistinct(...names) {
    for (const width of [1180, 390]) {
      await page.setViewportSize({ width, height: 844 })
      for (const name of names) {
        const [icon] = (await button(page, name).innerText()).match(/\p{Private_Use}/u)
        expect(owners.get(icon) ?? name).toBe(name)
        owners.set(icon, name)
      }
    }
  }
  const owners = new Map()
  await expectDistinct('Start Server', 'Start Session')
  await button(page, 'Start Server').click()
  await button(page, 'Close').click()
  await button(page, 'Start Session').click()
  await radio(page, 'Pathfinder').click()
  await button(page, 'Start').click()
  await expectDistinct('Stop Server', 'End Session')
})

test('a plain socket.io-client plays the mirrored board, and learns no file’s name', async ({
  page,
  server,
}) => {
  const { rain, elsewhere } = await openTable(page)
  const host = await startHosting(page, server)
  const socket = await joinFromNode(host)
  await button(page, 'Play playlist Combat').click()
  socket.emit('play', { v: 1, t: 'play', playerId: elsewhere.id })
  socket.emit('play', { v: 1, t: 'play', playerId: rain.id })
  await hears(page, 440)
  expect(toneLevel(await listen(page, 0.2), 660)).toBeLessThan(0.01)
  await expect.poll(() => socket.states.at(-1).board.players[0].state).toBe('playing')
  expect(JSON.stringify(socket.states)).not.toMatch(/secret|\.wav|Bell/)

  await button(page, 'Back').click()
  await tab(page, 'Remote').click()
  await expect(page.getByText('Script', { exact: true })).toBeVisible()
  await button(page, 'Stop Server').click()
  await expect.poll(() => socket.connected).toBe(false)
  const knock = () => {
    const probe = connect(host.port, host.address)
    return once(probe, 'connect').then(
      () => void probe.destroy(),
      (error) => error.code,
    )
  }
  await expect.poll(knock).toBe('ECONNREFUSED')
})

test('a client whose host vanishes shows “Reconnecting…”, then returns to Join', async ({
  page,
  browser,
  server,
}) => {
  await openTable(page)
  const host = await startHosting(page, server)
  const remote = await openSecondDevice(browser, server)
  await remote.clock.install()
  await connectTo(remote, host)
  await expect(button(remote, 'Play Rain')).toBeVisible()
  await page.goto('about:blank')
  await expect(remote.getByText('Reconnecting…')).toBeVisible()
  await remote.clock.fastForward(30_000)
  await expect(remote.getByText('The connection to the host was lost.')).toBeVisible()
  await remote.close()
})

test('the relay serves its own page alone, and one owner at a time', async ({ server }) => {
  const { port, origin } = new URL(server.url)
  const opened = []
  function ask(options) {
    const relay = new WebSocket(`ws://127.0.0.1:${port}/relay/listen?port=47809`, options)
    opened.push(relay)
    return once(relay, 'message').then(
      ([news]) => JSON.parse(news),
      (error) => error.message,
    )
  }
  const own = { origin, headers: { Host: `localhost:${port}` } }
  const rebound = `soundboard.test:${port}`
  expect(await ask({ ...own, origin: 'http://soundboard.test' })).toContain('401')
  expect(await ask({ origin: `http://${rebound}`, headers: { Host: rebound } })).toContain('401')
  expect(await ask({ headers: own.headers })).toContain('401')
  expect(await ask(own)).toEqual({ t: 'listening' })
  expect(await ask(own)).toEqual({ t: 'refused', trouble: 'other-tab' })
  for (const relay of opened) relay.close()
})
