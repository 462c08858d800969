// Runs after every install: applies our patches to libraries and turns on the git hook.
import { existsSync } from 'node:fs'
import { join, relative } from 'node:path'
import { ROOT, run } from './run.mjs'

// Installed from a git URL, npm calls this from elsewhere and packs the clone with no `prepack`.
const isFromGit = relative(ROOT, process.env.INIT_CWD ?? ROOT).startsWith('..')

// For a global install it has not even fetched the clone's packages.
if (!existsSync(join(ROOT, 'node_modules'))) {
  run('node scripts/install.mjs', { npm_config_global: 'false', npm_config_location: 'project' })
}
run('patch-package --error-on-fail')
if (existsSync(join(ROOT, '.git'))) run('git config core.hooksPath .githooks')
if (isFromGit) run('node scripts/build.mjs')
