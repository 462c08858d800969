// Exports the app for both phones, and reads the bundles for what Hermes lacks and for the network.
import { execFileSync } from 'node:child_process'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from '@playwright/test'
import { ON_PHONES } from '../../eslint.hermes'
import { ROOT, tool } from './expo'
import { globalsUsed } from './globals'

const OUTPUT = '.cache/phone-export'
const HERMESC = join(ROOT, 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc')
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'WebTransport']

/** React Native, Expo and what they bring along know their own engine. */
const MADE_FOR_PHONES =
  /^(@?expo|@?react|@gorhom|@shopify|@ungap|whatwg-|metro|scheduler|promise|regenerator|bundle|\0)/

/** Other packages' uses of what a phone lacks, each read and found harmless. */
const HARMLESS = {
  // Each is tested for first.
  debug: ['document', 'localStorage'],
  tslib: ['AsyncIterator', 'define'],
  'is-callable': ['document'],
  'engine.io-client': [
    'location',
    'document',
    'attachEvent',
    'addEventListener',
    'removeEventListener',
  ],
  'engine.io-parser': ['Blob', 'FileReader'],
  'socket.io-client': ['location'],
  'socket.io-parser': ['Blob', 'File'],
  // src/remote/wire/nodeGlobals.ts provides it before the server loads.
  'socket.io': ['Buffer'],
  'socket.io-adapter': ['Buffer'],
  // Only for schemas of files.
  zod: ['File'],
  // Only for blob columns and a query cache, which the app does not have.
  'drizzle-orm': ['Buffer', 'crypto'],
  // Only for streams and archives. The app gives music-metadata a tokenizer and the format.
  '@tokenizer/inflate': ['DecompressionStream'],
  'file-type': ['DecompressionStream'],
  strtok3: ['ReadableStreamDefaultReader'],
}

/** All the code that could make a request, and why it makes none to the internet. */
const MAY_CONNECT = {
  'in development builds only': ['@expo/devtools', '@expo/metro-runtime'],
  'for server routes, which the app does not have': ['expo-router'],
  'for web addresses, which it is never given': ['react-native-audio-api', 'react-native-svg'],
  'for a probe that src/platform/discovery.ts turns off': ['@react-native-community/netinfo'],
  'to the remote host that the user chose': ['engine.io-client'],
  'on behalf of the others': ['whatwg-fetch'],
}

function bundleOf(platform) {
  const folder = join(ROOT, OUTPUT, '_expo/static/js', platform)
  const name = readdirSync(folder).find((each) => each.endsWith('.js'))
  return join(folder, name)
}

test.describe.configure({ mode: 'default' })

test.beforeAll(async () => {
  test.setTimeout(900_000)
  const plain = '--no-bytecode --no-minify --source-maps'
  await tool(`expo export --platform ios --platform android ${plain} --output-dir ${OUTPUT}`)
})

for (const platform of ['ios', 'android']) {
  test(`Hermes compiles the ${platform} bundle`, () => {
    test.skip(process.arch !== 'x64', 'The compiler is published for x86 only')
    const args = ['-w', '-O0', '-emit-binary', '-out', '/dev/null', bundleOf(platform)]
    expect(execFileSync(HERMESC, args, { encoding: 'utf8' })).toBe('')
  })

  test(`the ${platform} bundle needs nothing that a phone lacks, nor the internet`, () => {
    const uses = globalsUsed(bundleOf(platform))
    const lacking = uses.filter(
      ({ owner, name }) =>
        !MADE_FOR_PHONES.test(owner) &&
        !ON_PHONES.includes(name) &&
        !NETWORK.includes(name) &&
        !name.startsWith('__') &&
        !HARMLESS[owner]?.includes(name),
    )
    expect.soft(lacking).toEqual([])

    const connecting = uses.filter(({ name }) => NETWORK.includes(name)).map(({ owner }) => owner)
    expect([...new Set(connecting)].sort()).toEqual(Object.values(MAY_CONNECT).flat().sort())
  })
}
