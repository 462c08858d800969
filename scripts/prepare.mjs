// Runs after every install: applies our patches to libraries and turns on the git hook.
import { existsSync } from 'node:fs'
import { join, relative } from 'node:path'
import { ROOT, run } from './run.mjs'

run('npx patch-package --error-on-fail')
if (existsSync(join(ROOT, '.git'))) run('git config core.hooksPath .githooks')

// Installed from a git URL, npm calls this from elsewhere and packs the clone with no `prepack`.
if (relative(ROOT, process.env.INIT_CWD ?? ROOT).startsWith('..')) run('node scripts/build.mjs')
