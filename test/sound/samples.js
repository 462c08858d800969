// Folders of sample files, each with a manifest that says what importing them must give.
import { readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'

export const KINDS = resolve('test/sound/kinds')

/** The project's own, and the further folder that AUDIO_SAMPLES names. */
export const SAMPLE_FOLDERS = [KINDS, process.env.AUDIO_SAMPLES].filter(Boolean)

export const kindOf = (name) => readFileSync(join(KINDS, name))

/** A manifest names codecs as FFmpeg does. */
const CODECS = /^[^_]*/

export function readManifest(folder) {
  const [, ...lines] = readFileSync(join(folder, 'manifest.tsv'), 'utf8').trim().split('\n')
  return lines.map((line) => {
    const [path, result, ms, codec = '', rate, channels, title] = line.split('\t')
    const facts = {
      codec: codec.replace(/^he_|^pcm_(?=.*law)/, '').match(CODECS)?.[0],
      sampleRate: Number(rate),
      channels: Number(channels),
      titleTag: title || null,
    }
    return { path, file: join(folder, path), result, durationMs: Number(ms), facts }
  })
}

export const isNearLength = (ms, wanted) => Math.abs(ms - wanted) <= Math.max(100, wanted / 50)
