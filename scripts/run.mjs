// What the setup scripts share. They may run before any package is installed.
import { execSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

/** Runs a command at the project's root, and exits with its status if it fails. */
export function run(command, env = {}) {
  try {
    execSync(command, { cwd: ROOT, stdio: 'inherit', env: { ...process.env, ...env } })
  } catch (error) {
    process.exit(error.status ?? 1)
  }
}

function filesAt(path) {
  const full = join(ROOT, path)
  if (!existsSync(full) || path.includes('.test.')) return []
  if (statSync(full).isFile()) return [path]
  return readdirSync(full)
    .sort()
    .flatMap((name) => filesAt(join(path, name)))
}

/** Does `work` unless the file `stamp` shows that it was done for these very `inputs`. */
export async function whenChanged(stamp, inputs, work) {
  const hash = createHash('sha1')
  for (const path of inputs.flatMap(filesAt))
    hash.update(path).update(readFileSync(join(ROOT, path)))
  const digest = hash.digest('hex')
  const file = join(ROOT, stamp)
  if (existsSync(file) && readFileSync(file, 'utf8') === digest) return
  await work()
  writeFileSync(file, digest)
}
