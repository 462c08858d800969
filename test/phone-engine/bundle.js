// Bundles app code as a phone would load it: phone twins, and the audio library's own sources.
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { build } from 'esbuild'

export const ROOT = join(__dirname, '../..')

/** The native modules that the bundle asks its host for. */
const NATIVE = ['react-native', 'react-native-worklets', 'expo-*', '@dr.pogodin/react-native-fs']

/** Edits sources on their way into the bundle. An edit that finds nothing to change is an error. */
const mutating = (mutations) => ({
  name: 'mutate',
  setup({ onLoad, onEnd }) {
    const unused = new Set(mutations)
    onLoad({ filter: /\.ts$/ }, ({ path }) => {
      const source = readFileSync(path, 'utf8')
      let contents = source
      for (const mutation of mutations.filter(({ file }) => join(ROOT, file) === path)) {
        const before = contents
        contents = contents.replaceAll(mutation.from, mutation.to)
        if (contents !== before) unused.delete(mutation)
      }
      return contents === source ? undefined : { contents, loader: 'ts' }
    })
    onEnd(() => ({
      errors: [...unused].map(({ file, from }) => ({ text: `${file} no longer has: ${from}` })),
    }))
  },
})

/** Metro gives an asset a number that leads to a file. Here it is the file's address. */
const bundledSounds = {
  name: 'bundled sounds',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.wav$/ }, ({ path }) => ({
      contents: pathToFileURL(path).href,
      loader: 'text',
    })),
}

export async function bundleForPhone(entry, mutations) {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    bundle: true,
    write: false,
    format: 'cjs',
    platform: 'neutral',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    resolveExtensions: ['.native.ts', '.native.tsx', '.ts', '.tsx', '.js', '.json'],
    supported: { 'dynamic-import': false },
    external: NATIVE,
    loader: { '.png': 'empty' },
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    tsconfigRaw: {
      compilerOptions: {
        paths: { '@/*': ['./src/*'], '@test/*': ['./test/*'], '@assets/*': ['./assets/*'] },
      },
    },
    logLevel: 'silent',
    plugins: [mutating(mutations), bundledSounds],
  })
  return outputFiles[0].text
}
