import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'

export const ROOT = join(__dirname, '../..')

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' }

/** Runs one of the project's own tools, and returns what it printed. */
export async function tool(command, cwd = ROOT) {
  const [name, ...args] = command.split(' ')
  const options = { cwd, env: { ...process.env, ...OFFLINE }, maxBuffer: 2 ** 26 }
  return (await promisify(execFile)(join(ROOT, 'node_modules/.bin', name), args, options)).stdout
}
