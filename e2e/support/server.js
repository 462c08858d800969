import { spawn } from 'node:child_process'
import { once } from 'node:events'

/** Starts the built local server on a free port. */
export async function startServer() {
  const child = spawn(process.execPath, ['dist/desktop.mjs'], {
    env: { ...process.env, PORT: '0', BROWSER: 'none' },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const [line] = await once(child.stdout, 'data')
  return { url: String(line).match(/http:\S+/)[0], stop: () => child.kill() }
}
