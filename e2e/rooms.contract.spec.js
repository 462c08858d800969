// The room cases on Chromium's audio engine. test/phone-engine runs the same ones on the phone's.
import { expect, test } from '@playwright/test'
import { build } from 'esbuild'
import { CHANGE_CASES } from '../test/rooms/changeCases'
import { SOUND_CASES } from '../test/rooms/soundCases'

/** Each file that the page asks for, by its path. */
const files = new Map()

test.beforeAll(async () => {
  const { outputFiles } = await build({
    entryPoints: { cases: 'test/rooms/browserDevice.js' },
    bundle: true,
    write: false,
    outdir: '/',
    publicPath: '/',
    loader: { '.wav': 'file' },
    resolveExtensions: ['.web.ts', '.ts', '.js', '.json'],
    alias: { 'expo-asset': './test/rooms/pageGlobals.js' },
    inject: ['./test/rooms/pageGlobals.js'],
    tsconfigRaw: {
      compilerOptions: { paths: { '@/*': ['./src/*'], '@assets/*': ['./assets/*'] } },
    },
  })
  for (const { path, contents } of outputFiles) files.set(path, Buffer.from(contents))
})

for (const [name, { judge }] of Object.entries({ ...CHANGE_CASES, ...SOUND_CASES })) {
  test(`rooms: ${name}`, async ({ context, page }) => {
    await context.route('**', (route) => {
      const body = files.get(new URL(route.request().url()).pathname)
      return route.fulfill(
        body ? { body, contentType: 'text/javascript' } : { contentType: 'text/html', body: '' },
      )
    })
    await page.goto('http://localhost/')
    await page.addScriptTag({ url: '/cases.js' })
    judge(expect, await page.evaluate((wanted) => window.runRoomCase(wanted), name))
  })
}
