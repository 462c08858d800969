// Builds the browser app into dist/web, and the local server that serves it into dist/desktop.mjs.
import { join } from 'node:path'
import { build } from 'esbuild'
import { arrangePage } from './page.mjs'
import { ROOT, run, whenChanged } from './run.mjs'

const CONFIG = [
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'scripts/build.mjs',
  'scripts/page.mjs',
]
const SOURCE = ['index.ts', 'app', 'src', 'assets', 'public', 'patches', 'package-lock.json']

await build({
  absWorkingDir: ROOT,
  entryPoints: ['desktop/main.ts'],
  outfile: 'dist/desktop.mjs',
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
})

await whenChanged('dist/.built', [...CONFIG, ...SOURCE], () => {
  run('expo export --platform web --output-dir dist/web', {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  })
  arrangePage(join(ROOT, 'dist/web'))
})
