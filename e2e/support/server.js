import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { ownLoopback } from '../../test/loopback'

/** Starts the built local server on a free port, with Remote kept to a loopback address. */
export async function startServer() {
  const address = ownLoopback()
  const child = spawn(process.execPath, ['dist/desktop.mjs'], {
    env: { ...process.env, PORT: '0', BROWSER: 'none', REMOTE_ADDRESS: address },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const [line] = await once(child.stdout, 'data')
  return { url: String(line).match(/http:\S+/)[0], address, stop: () => child.kill() }
}
