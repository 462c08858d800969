// The sounds that the contract carries. files/make.sh encodes them.
import { RATE } from '../sound/make'

export const CHORD_SECONDS = 7

/** It repeats only once a second, so a sample out of place shows. */
export const chordAt = (seconds) =>
  0.25 * (Math.sin(2 * Math.PI * 441 * seconds) + Math.sin(2 * Math.PI * 310 * seconds))

export const chord = (seconds) =>
  Float32Array.from({ length: seconds * RATE }, (_, index) => chordAt(index / RATE))

const facts = (codec, sampleRate = RATE) => ({ codec, sampleRate, durationMs: 7000 })

/** `padded` files do not say where their sound ends, so they cannot loop without a gap. */
export const CHORDS = {
  'chord.mp3': facts('mp3'),
  'chord-48k.mp3': facts('mp3', 48000),
  'chord.m4a': facts('aac'),
  'chord-fragments.m4a': facts('aac'),
  'chord.ogg': facts('vorbis'),
  'chord-opus.ogg': facts('opus', 48000),
  'chord.flac': facts('flac'),
  'chord-adpcm.wav': { ...facts('adpcm', 22050), padded: true },
}
