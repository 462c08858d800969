// Loads a module of the tests, with the browser's twins, into an empty page as `window.rigged`.
import { join } from 'node:path'
import { build } from 'esbuild'

const ROOT = join(__dirname, '../..')
const bundles = new Map()

const bundle = (entry) =>
  build({
    absWorkingDir: ROOT,
    stdin: { contents: `export * from './${entry}'`, resolveDir: ROOT },
    bundle: true,
    write: false,
    globalName: 'rigged',
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    alias: { 'expo-asset': require.resolve('./asset') },
    inject: [require.resolve('./buffer')],
    tsconfigRaw: { compilerOptions: { paths: { '@/*': ['./src/*'] } } },
  })

/** `/files/<name>` is answered from `folder`. Nothing reaches the network. */
export async function openRigged(page, entry, folder = join(__dirname, 'files')) {
  if (!bundles.has(entry)) bundles.set(entry, bundle(entry))
  await page.route('**/', (route) => route.fulfill({ contentType: 'text/html', body: '' }))
  await page.route('**/files/*', (route) => {
    const name = decodeURIComponent(route.request().url().split('/').pop())
    return route.fulfill({ path: join(folder, name) })
  })
  await page.goto('http://localhost/')
  await page.addScriptTag({ content: (await bundles.get(entry)).outputFiles[0].text })
}
