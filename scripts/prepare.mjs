// Runs after every install: applies our patches to libraries and turns on the git hook.
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT, run } from './run.mjs'

run('npx patch-package --error-on-fail')
if (existsSync(join(ROOT, '.git'))) run('git config core.hooksPath .githooks')
