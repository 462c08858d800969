// What patches/react-native-audio-api mends, shown on the library by itself.
import { readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { expect } from '@playwright/test'
import { RATE, tone, wav } from '../sound/make'
import { decibels, peak, rms, toneLevel } from '../sound/measure'
import { testOnPhone } from './test'

const test = testOnPhone('test/phone-engine/bare.js')
const carried = (name) => readFileSync(join(__dirname, 'files', name))

const WAYS = {
  async decoded(phone, path) {
    const [buffer] = await Promise.all([phone.app.decode(path), phone.settle()])
    return buffer.getChannelData(0)
  },
  async streamed(phone, path) {
    phone.app.stream(path)
    return (await phone.render(0.5)).left
  },
}

/** From 0.1 s to 0.4 s: a whole number of cycles of any tone at a multiple of 10 Hz. */
const middle = (samples) => samples.slice(0.1 * RATE, 0.4 * RATE)

/** Everything but the sine at `hz`, against that sine. */
function residueDb(samples, hz) {
  const wave = (shape) => samples.map((_, i) => shape((2 * Math.PI * hz * i) / RATE))
  const rest = [wave(Math.sin), wave(Math.cos)].reduce((left, part) => {
    const weight = (2 * left.reduce((sum, value, i) => sum + value * part[i], 0)) / left.length
    return left.map((value, i) => value - weight * part[i])
  }, samples)
  return decibels(rms(rest) / rms(samples))
}

for (const [way, listen] of Object.entries(WAYS)) {
  for (const [rate, hz] of [
    [48000, 1000],
    [48000, 10000],
    [48000, 18000],
    [96000, 10000],
    [22050, 8000],
  ]) {
    test(`${hz} Hz in a ${rate} Hz file is ${way} cleanly`, async ({ phone }) => {
      const path = phone.store('tone.wav', wav(tone(hz, 0.5, 0.5, rate), rate))
      const heard = middle(await listen(phone, path))
      expect(toneLevel(heard, hz)).toBeCloseTo(0.5, 2)
      expect(residueDb(heard, hz)).toBeLessThan(-80)
    })
  }

  test(`what 44.1 kHz cannot hold is filtered out when ${way}`, async ({ phone }) => {
    const path = phone.store('tone.wav', wav(tone(23000, 0.5, 0.5, 48000), 48000))
    expect(decibels(peak(middle(await listen(phone, path))) / 0.5)).toBeLessThan(-60)
  })

  test(`a 48 kHz m4a is ${way} cleanly`, async ({ phone }) => {
    const heard = await listen(phone, phone.store('tone.m4a', carried('10k-at-48k.m4a')))
    expect(residueDb(middle(heard), 10000)).toBeLessThan(-60)
  })

  // Opus has noise of its own, so this looks only where the resampler's image would fall.
  test(`Opus is ${way} with no image`, async ({ phone }) => {
    const heard = middle(await listen(phone, phone.store('tone.ogg', carried('10k-at-48k.ogg'))))
    expect(decibels(toneLevel(heard, 6100) / toneLevel(heard, 10000))).toBeLessThan(-60)
  })
}

test('resampling keeps the length and the timing to the sample', async ({ phone }) => {
  const click = new Float32Array(48000).with(24000, 0.9)
  const heard = await WAYS.decoded(phone, phone.store('click.wav', wav(click, 48000)))
  expect(heard.length).toBe(RATE)
  expect(heard.indexOf(peak(heard))).toBe(RATE / 2)
})

test('a resampled stream seeks to the sample', async ({ phone }) => {
  const click = new Float32Array(96000).with(72000, 0.9)
  phone.app.stream(phone.store('click.wav', wav(click, 48000)), 1)
  const { left } = await phone.render(1)
  expect(left.indexOf(peak(left))).toBe(RATE / 2)
})

test('a resampled m4a keeps its last samples', async ({ phone }) => {
  const heard = await WAYS.decoded(phone, phone.store('tone.m4a', carried('10k-at-48k.m4a')))
  expect(heard.length).toBe(RATE / 2)
})

for (const [name, seconds] of [
  ['../../contract/files/chord.m4a', 0.1],
  ['../../contract/files/chord.m4a', 3.5],
  ['../../sound/kinds/no-length.flac', 0.25],
]) {
  test(`${basename(name)} seeks to the sample at ${seconds} s`, async ({ phone }) => {
    const path = phone.store(basename(name), carried(name))
    const whole = await WAYS.decoded(phone, path)
    const source = phone.app.stream(path, seconds)
    await phone.render(0.05)
    const from = Math.round(source.currentTime * RATE)
    const { left } = await phone.render(0.05)
    expect(from).toBeGreaterThan(seconds * RATE)
    expect(rms(left.map((value, index) => value - whole[from + index]))).toBeLessThan(0.005)
  })
}

for (const name of ['click.mp3', '../../contract/files/chord.mp3']) {
  test(`a closing tag costs ${basename(name)} none of its sound`, async ({ phone }) => {
    const tagged = Buffer.concat([carried(name), Buffer.from('TAG'.padEnd(128))])
    const plain = await WAYS.decoded(phone, phone.store('plain.mp3', carried(name)))
    expect((await WAYS.decoded(phone, phone.store('tagged.mp3', tagged))).length).toBe(plain.length)
  })
}

for (const extension of ['mp3', 'm4a', 'wav', 'ogg', 'flac']) {
  test(`text named .${extension} is refused, and the process lives`, async ({ phone }) => {
    const path = phone.store(`notes.${extension}`, 'Not a sound. '.repeat(500))
    await expect(WAYS.decoded(phone, path)).rejects.toThrow(/Failed to open/)
    expect(peak(await WAYS.streamed(phone, path))).toBe(0)
  })
}
