// Steps for a host and its clients, over real sockets on the test server's loopback address.
import { expect } from '@playwright/test'
import { io } from 'socket.io-client'
import { button, tab, textField } from './app'
import { attachEar } from './ear'

/** What a client needs to join, from the open sheet of host details. */
export async function readHostDetails(page, { address }) {
  const read = async (pattern) => (await page.getByText(pattern).innerText()).split(' ')[1]
  return { address, port: await read(/^Port \d+$/), code: await read(/^Code \d{4}$/) }
}

/** Presses Start Server on the open board, and returns its details. */
export async function startHosting(page, server) {
  await button(page, 'Start Server').click()
  const host = await readHostDetails(page, server)
  await button(page, 'Close').click()
  return host
}

/** A second device, with storage of its own, on the Join tab. */
export async function openSecondDevice(browser, { url }) {
  const page = await browser.newPage({ baseURL: url })
  page.on('pageerror', (error) => expect.soft(error).toBeUndefined())
  await page.addInitScript(attachEar)
  await page.goto('/remote')
  await tab(page, 'Join').click()
  return page
}

export async function connectTo(page, { address, port, code }) {
  await textField(page, 'IP address').fill(` ${address}:${port} `)
  await textField(page, 'Pairing code').fill(code)
  await button(page, 'Connect').click()
}

/** Joins with socket.io-client as it comes. `socket.states` collects what the host sends. */
export async function joinFromNode({ address, port, code }) {
  const socket = io(`ws://${address}:${port}`, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  })
  socket.states = []
  socket.on('state', (state) => socket.states.push(state))
  const reply = await socket.emitWithAck('join', { v: 1, t: 'join', code, deviceName: 'Script' })
  expect(reply.ok).toBe(true)
  return socket
}
