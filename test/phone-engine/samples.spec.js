// Every sample file goes through the phone's decoders. An abort would kill the test's process.
import { readFileSync } from 'node:fs'
import { basename } from 'node:path'
import { expect } from '@playwright/test'
import { MODES } from '../contract/cases'
import { clipOf, play } from '../contract/checks'
import { RATE } from '../sound/make'
import { audiblePart, decibels, rms } from '../sound/measure'
import { isNearLength, readManifest, SAMPLE_FOLDERS } from '../sound/samples'
import { testOnPhone } from './test'

// An import rests on a timer now and then.
const test = testOnPhone('test/phone-engine/entry.js', { locked: false })
const CODECS = { mp3: 'mp3', m4a: 'aac', wav: 'pcm', ogg: 'vorbis', flac: 'flac' }
/** Of a longer file, only this much of the end is played. */
const LONGEST_MS = 5000

/** Stores a file as an import does. */
async function importClip(phone, bytes) {
  const source = { size: bytes.length, read: async (at, size) => bytes.subarray(at, at + size) }
  const { seconds, excerpt: _, ...facts } = await phone.app.identify(source)
  return clipOf(phone, bytes, { ...facts, durationMs: Math.round(seconds * 1000) })
}

async function hear(phone, engine, clip) {
  const offsetMs = Math.max(0, clip.durationMs - LONGEST_MS)
  const voice = play({ engine }, clip, { offsetMs })
  const { left } = await phone.render((clip.durationMs - offsetMs) / 1000 + 0.6)
  return { events: voice.events, sound: audiblePart(left, 1e-4) }
}

for (const folder of SAMPLE_FOLDERS) {
  const samples = readManifest(folder)

  for (const { path, file, durationMs } of samples.filter(({ result }) => result === 'plays')) {
    test(`${basename(folder)}/${path} sounds alike decoded and streamed`, async ({ phone }) => {
      const clip = await importClip(phone, readFileSync(file))
      expect(isNearLength(clip.durationMs, durationMs)).toBe(true)
      const heard = []
      for (const limits of [{ ...MODES.streamed, waitMs: Infinity }, MODES.streamed])
        heard.push(await hear(phone, phone.app.openEngine(limits), clip))
      const [decoded, streamed] = heard

      expect([decoded.events, streamed.events]).toEqual(Array(2).fill(['start', 'finished']))
      expect(Math.abs(decoded.sound.length - streamed.sound.length) / RATE).toBeLessThan(0.1)
      // Some of the samples hold nothing but silence.
      if (decoded.sound.length === 0) return
      expect(Math.abs(decibels(rms(streamed.sound) / rms(decoded.sound)))).toBeLessThan(1)
    })
  }

  // The import keeps these out. Here they get past it, under every name that picks a decoder.
  for (const { path, file } of samples.filter(({ result }) => result !== 'plays')) {
    test(`${basename(folder)}/${path} does not abort the engine`, async ({ phone }) => {
      for (const limits of Object.values(MODES)) {
        const engine = phone.app.openEngine(limits)
        for (const [extension, codec] of Object.entries(CODECS)) {
          const facts = { extension, codec, durationMs: 200 }
          const voice = play({ engine }, await clipOf(phone, readFileSync(file), facts))
          await phone.render(0.3)
          voice.stop(0)
          await phone.render(0.1)
          expect(voice.events.at(-1)).toMatch(/unplayable|finished|stopped/)
        }
      }
    })
  }
}
