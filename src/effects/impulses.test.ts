// Measures the bundled files themselves, with none of the code that made them.
import { readdirSync, readFileSync } from 'node:fs'
import { RATE } from '@test/sound/make'
import { decibels, peak, rms } from '@test/sound/measure'
import { EFFECT_PRESETS } from './presets'

const { abs, cos, log10, max, min, PI, sin } = Math
const HEADER_BYTES = 44

const rooms = EFFECT_PRESETS.map((preset) => {
  const bytes = readFileSync(`assets/rooms/${preset.id}.wav`)
  const samples = new Int16Array(Uint8Array.from(bytes.subarray(HEADER_BYTES)).buffer)
  const [left, right] = [0, 1].map((ear) =>
    new Float32Array(samples.length / 2).map((_, at) => samples[2 * at + ear] / 32768),
  )
  return { ...preset, bytes, left, right }
})
const room = (name) => rooms.find((each) => each.name === name)
const energy = (sound) => rms(sound) ** 2 * sound.length

/** The octave around `hz`, through two resonators. */
function octave(sound, hz) {
  const alpha = sin((2 * PI * hz) / RATE) / 2
  const turn = 2 * cos((2 * PI * hz) / RATE)
  const resonate = (input) => {
    const out = new Float64Array(input.length)
    for (let at = 2; at < input.length; at++) {
      const fed = alpha * (input[at] - input[at - 2])
      out[at] = (fed + turn * out[at - 1] - (1 - alpha) * out[at - 2]) / (1 + alpha)
    }
    return out
  }
  return resonate(resonate(sound))
}

/** Schroeder's method: the time that the remaining energy takes from -5 to -35 dB, doubled. */
function decaySeconds({ left, right }, hz) {
  const [a, b] = [octave(left, hz), octave(right, hz)]
  const total = energy(a) + energy(b)
  let remaining = total
  let between = 0
  for (let at = 0; remaining > total * 10 ** -3.5; at++) {
    if (remaining < total * 10 ** -0.5) between++
    remaining -= a[at] ** 2 + b[at] ** 2
  }
  return (2 * between) / RATE
}

const CLICK = new Float32Array(RATE / 4).fill(1, 2, 3)
const powerGain = ({ left, right }, hz) =>
  (energy(octave(left, hz)) + energy(octave(right, hz))) / 2 / energy(octave(CLICK, hz))

/** What the room does to pink noise, with ITU-R BS.1770's weight for each octave, in dB. */
const K_WEIGHTS = { 63: -2.8, 125: -0.8, 250: -0.2, 500: 0, 1000: 0.7, 2000: 3, 4000: 4, 8000: 4 }
function loudnessDb(response) {
  let wet = 0
  let dry = 0
  for (const [hz, weight] of Object.entries(K_WEIGHTS)) {
    dry += 10 ** (weight / 10)
    wet += 10 ** (weight / 10) * powerGain(response, hz)
  }
  return 10 * log10(wet / dry)
}

test('there are at least 32 rooms, the named ones first', () => {
  expect(new Set(rooms.map(({ name }) => name)).size).toBeGreaterThanOrEqual(32)
  expect(rooms.slice(0, 7).map(({ name }) => name)).toEqual([
    'Dungeon',
    'Tavern',
    'Forest',
    'Castle Hall',
    'Crypt',
    'Dragon Lair',
    'Battlefield',
  ])
})

test('the responses are all that is bundled, and weigh under 8 MB', () => {
  expect(readdirSync('assets/rooms').sort()).toEqual(rooms.map(({ id }) => `${id}.wav`).sort())
  expect(rooms.reduce((sum, { bytes }) => sum + bytes.length, 0)).toBeLessThan(8e6)
})

describe.each(rooms)('$name', (response) => {
  const { bytes, left, right, decaySec, preDelayMs } = response

  test('is true stereo at the rate of the graph, unclipped, and 3 s at most', () => {
    expect([bytes.readUInt16LE(22), bytes.readUInt32LE(24)]).toEqual([2, RATE])
    expect(rms(left.map((value, at) => value - right[at]))).toBeGreaterThan(rms(left) / 3)
    expect(max(peak(left), peak(right))).toBeLessThan(0.99)
    expect(left.length / RATE).toBeLessThanOrEqual(3)
  })

  test('waits and decays as its row says', () => {
    const firstMs = (left.findIndex((value) => value !== 0) / RATE) * 1000
    expect(abs(firstMs - preDelayMs)).toBeLessThan(1)
    const measured = (decaySeconds(response, 500) + decaySeconds(response, 1000)) / 2
    expect(measured / decaySec).toBeGreaterThan(0.9)
    expect(measured / decaySec).toBeLessThan(1.1)
  })
})

test('rooms are within 3 dB of one another, and of the dry sound', () => {
  const levels = [0, ...rooms.map(loudnessDb)]
  expect(max(...levels) - min(...levels)).toBeLessThan(3)
})

test('a forest is sparse echoes, where a hall is a wash', () => {
  const crestDb = ({ left }) => {
    const late = left.subarray(0.3 * RATE, 0.45 * RATE)
    return decibels(peak(late) / rms(late))
  }
  expect(crestDb(room('Forest'))).toBeGreaterThan(crestDb(room('Castle Hall')) + 9)
})

test('a crypt is dark and long, and its treble dies first', () => {
  const brightness = (response) => powerGain(response, 4000) / powerGain(response, 250)
  const [crypt, hall] = [room('Crypt'), room('Castle Hall')]
  const late = { left: crypt.left.subarray(RATE / 2), right: crypt.right.subarray(RATE / 2) }
  expect(brightness(crypt)).toBeLessThan(brightness(hall) / 5)
  expect(brightness(room('Ice Cavern'))).toBeGreaterThan(brightness(hall) * 2)
  expect(brightness(late)).toBeLessThan(brightness(crypt) / 4)
  expect(decaySeconds(crypt, 500)).toBeGreaterThan(3 * decaySeconds(room('Tavern'), 500))
})
