export type Extension = 'mp3' | 'm4a' | 'wav' | 'ogg' | 'flac'

export type Codec =
  'mp3' | 'aac' | 'alac' | 'vorbis' | 'opus' | 'flac' | 'pcm' | 'mulaw' | 'alaw' | 'adpcm'

/** The audio that a file really holds, whatever its header claims. */
export interface Stream {
  codec: Codec
  sampleRate: number
  channels: number
  seconds: number
  /**
   * A small file of its own with about `seconds` of sound, from `share` of the way through. Absent
   * where the format cannot be cut.
   */
  excerpt?: (share: number, seconds: number) => Promise<Uint8Array<ArrayBuffer>>
}

/** Why a file cannot be used, in words for the user. */
export class Refusal extends Error {}

export const ACCEPTED = 'MP3, M4A, WAV, Ogg or FLAC'

export const damaged = () => new Refusal('It is damaged or incomplete. Download or copy it again.')

export const unsupported = (what: string) =>
  new Refusal(`It is ${what}, which cannot be played here. Convert it to MP3 or FLAC.`)
