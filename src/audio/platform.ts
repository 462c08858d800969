// What differs between the phone and the browser, and what the parts of the graph share.
import { within } from '@/lib/numbers'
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
  /** Whether a stream that is open but not playing keeps a thread awake. */
  idleStreamsCost: boolean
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

/** A file that was relinked keeps its id. */
export const isSameAudio = (a: Clip, b: Clip) =>
  a.localUri === b.localUri && a.sizeBytes === b.sizeBytes

/** Between two samples a source would interpolate, which dulls it. */
export const onFrame = ({ sampleRate }: BaseAudioContext, time: Seconds): Seconds =>
  Math.round(time * sampleRate) / sampleRate

/** Where in a clip a voice begins that is asked to begin at `offsetMs`. */
export const offsetIn = (context: BaseAudioContext, { durationMs }: Clip, offsetMs = 0) =>
  onFrame(context, within(offsetMs, 0, Math.max(0, durationMs - 1)) / 1000)

export class MissingFile extends Error {}

/** Most music has this rate, and so skips the resampler. */
export const SAMPLE_RATE = 44100
