// A browser with a profile on disk, which a test can kill outright and start again.
import { once } from 'node:events'
import { createServer } from 'node:http'
import { chromium } from '@playwright/test'
import { findChromium } from '../../scripts/find-chromium'

export async function startBrowser(profile, baseURL) {
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: findChromium(),
    viewport: { width: 1180, height: 1000 },
    baseURL,
  })
  const session = await context.browser().newBrowserCDPSession()
  const { processInfo } = await session.send('SystemInfo.getProcessInfo')
  const { id } = processInfo.find(({ type }) => type === 'browser')
  let closed = false
  const closing = once(context, 'close').then(() => (closed = true))
  return {
    page: context.pages()[0],
    processGroup: id,
    /** Playwright makes the browser a group leader, so this ends its storage process too. */
    kill: () => (closed || process.kill(-id, 'SIGKILL'), closing),
  }
}

/** Runs in a worker: hangs on a request just before its `nth` write to a database file. */
function hangAtWrite({ nth, url }) {
  const { prototype } = self.FileSystemSyncAccessHandle
  const { write } = prototype
  prototype.write = function (...args) {
    const magic = new Uint8Array(6)
    this.read(magic, { at: 4096 })
    if (String.fromCharCode(...magic) === 'SQLite' && --nth === 0) {
      const request = new XMLHttpRequest()
      request.open('GET', url, false)
      request.send()
    }
    return write.apply(this, args)
  }
}

/** `reached` resolves once SQLite is frozen with a commit half written. */
export async function freezeMidCommit(page, nth) {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const url = `http://localhost:${server.address().port}/`
  const worker = page.workers().find((each) => each.url().includes('/worker-'))
  await worker.evaluate(hangAtWrite, { nth, url })
  return { reached: once(server, 'request'), close: () => server.close().closeAllConnections() }
}
