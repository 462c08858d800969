// What differs between the phone and the browser, and what the parts of the graph share.
import type { Level } from './level'
import type { Clip, Seconds } from './types'

/** One run through a file, from the offset it was opened at to the end. */
export interface Pass {
  /** The length of the whole file, without its encoder's padding. */
  seconds: Seconds
  /** How long before it is to be heard `start` must be called. */
  notice: Seconds
  start(when: Seconds, output: AudioNode, onFailure: (error: unknown) => void): void
  /** Silences it at once and frees its nodes. */
  close(): void
}

/** A file that is open for one voice. */
export interface Reel extends Pass {
  setLoop(loop: boolean): void
}

export interface AudioPlatform {
  context: BaseAudioContext
  /** Whether each source holds its own copy of a decoded sound. */
  copiesBuffers: boolean
  suspend(): Promise<void>
  resume(): Promise<void>
  /** A gain that always mixes to stereo. */
  createGain(value: number): GainNode
  onEnded(source: AudioScheduledSourceNode, listener: (() => void) | null): void
  decode(clip: Clip): Promise<AudioBuffer>
  openStream(host: Host, clip: Clip, offset: Seconds): Promise<Pass>
}

export interface Host {
  context: BaseAudioContext
  /** Keeps whatever is connected to it running, unheard. */
  drain: AudioNode
  gain(value: number): Level
  /** Calls back once the audio clock reaches `time`. Returns its cancel. */
  wakeAt(time: Seconds, wake: () => void): () => void
  /** Silences a buffer source that was started, and frees it. */
  discard(source: AudioBufferSourceNode): void
}

export class MissingFile extends Error {}

/** Most music has this rate, and so skips the resampler. */
export const SAMPLE_RATE = 44100
