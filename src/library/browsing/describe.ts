// A stored file, in words.
import type { AudioFile } from '@/db/tables'
import { sizeText } from '@/lib/wording'
import type { Codec } from '@/formats/types'

const CODEC_NAMES: Record<Codec, string> = {
  mp3: 'MP3',
  aac: 'AAC',
  alac: 'Apple Lossless',
  vorbis: 'Ogg Vorbis',
  opus: 'Opus',
  flac: 'FLAC',
  pcm: 'WAV',
  mulaw: 'WAV (μ-law)',
  alaw: 'WAV (A-law)',
  adpcm: 'WAV (ADPCM)',
}

export const formatText = ({ codec, sampleRate, channels, sizeBytes }: AudioFile) =>
  [
    CODEC_NAMES[codec as Codec] ?? codec,
    `${sampleRate / 1000} kHz`,
    ['mono', 'stereo'][channels - 1] ?? `${channels} channels`,
    sizeText(sizeBytes),
  ]
    // So that a line breaks only between facts.
    .map((fact) => fact.replace(/ /g, '\u00a0'))
    .join(' · ')
