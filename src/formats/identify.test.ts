import { readFileSync } from 'node:fs'
import { basename } from 'node:path'
import fc from 'fast-check'
import { isNearLength, kindOf, KINDS, readManifest, SAMPLE_FOLDERS } from '@test/sound/samples'
import { identify } from './identify'
import { Refusal } from './types'

function sourceOf(bytes) {
  const source = {
    size: bytes.length,
    bytesRead: 0,
    async read(position, length) {
      source.bytesRead += length
      return new Uint8Array(bytes.subarray(position, position + length))
    },
  }
  return source
}

const samples = SAMPLE_FOLDERS.flatMap(readManifest)
const playing = ({ result }) => result === 'plays'

test.each(samples.filter(playing))('$path is read by its content', async (sample) => {
  const { seconds, title, ...stream } = await identify(sourceOf(readFileSync(sample.file)))
  expect({ ...stream, titleTag: title }).toMatchObject(sample.facts)
  expect(isNearLength(seconds * 1000, sample.durationMs)).toBe(true)
})

test.each(samples.filter((sample) => !playing(sample)))('$path is not audio', ({ file }) =>
  expect(identify(sourceOf(readFileSync(file)))).rejects.toBeInstanceOf(Refusal),
)

test.each([
  ['other.wma', /Windows Media/],
  ['page.mp3', /web page/],
  ['cut.m4a', /damaged or incomplete/],
])('the refusal of %s names its cause', (name, cause) =>
  expect(identify(sourceOf(kindOf(name)))).rejects.toThrow(cause),
)

test.each(['plain.flac', 'mulaw.wav'])('half of %s is half as long', async (name) => {
  const bytes = kindOf(name)
  const { seconds } = await identify(sourceOf(bytes.subarray(0, bytes.length / 2)))
  expect(Math.abs(seconds - 0.75)).toBeLessThan(0.1)
})

test('a cut ADPCM file is as long as its whole blocks', async () => {
  const { seconds } = await identify(sourceOf(kindOf('ima.wav').subarray(0, 3500)))
  expect(seconds).toBeCloseTo((3 * 2041) / 8000)
})

test('two MP3 files joined end to end are as long as both', async () => {
  const joined = Buffer.concat([kindOf('tagged.mp3'), kindOf('mp3-named.wav')])
  expect((await identify(sourceOf(joined))).seconds).toBeCloseTo(3.15, 1)
})

test('a long MP3 at a steady rate is measured from a few pieces', async () => {
  const frame = Buffer.alloc(384)
  frame.set([0xff, 0xfb, 0x94, 0xc0])
  const source = sourceOf(Buffer.alloc(frame.length * 50_000, frame))
  expect((await identify(source)).seconds).toBeCloseTo(1200)
  expect(source.bytesRead).toBeLessThan(source.size / 20)
})

test.each(['tagged.mp3', 'opus.ogg', 'plain.flac', 'ms.wav'])(
  'an excerpt of %s is a smaller file of the same kind',
  async (name) => {
    const whole = await identify(sourceOf(kindOf(name)))
    const bytes = await whole.excerpt(0.9, 0.3)
    expect(bytes.length).toBeLessThan(kindOf(name).length)
    expect((await identify(sourceOf(bytes))).codec).toBe(whole.codec)
  },
)

test('a cut or corrupted file is measured or refused, and nothing else', async () => {
  const names = readManifest(KINDS)
    .filter(playing)
    .map(({ file }) => basename(file))
  const damage = fc.array(fc.tuple(fc.nat(700), fc.nat(255)), { maxLength: 12 })
  const property = fc.asyncProperty(
    fc.constantFrom(...names),
    fc.nat(12_000),
    damage,
    async (name, length, changes) => {
      const bytes = kindOf(name).subarray(0, length)
      for (const [at, value] of changes) bytes[at] = value
      const result = await identify(sourceOf(bytes)).catch((error) => error)
      if (!(result instanceof Refusal)) expect(result.seconds ?? result).toBeGreaterThan(0)
    },
  )
  await fc.assert(property, { seed: 4, numRuns: 600 })
})
