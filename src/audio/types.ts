// What the rest of the app may ask of the audio graph.

/** A time on the audio clock, which stands still while the engine is paused. */
export type Seconds = number

/** What the graph needs to know of a stored file. An `AudioFile` row is one. */
export interface Clip {
  id: string
  localUri: string
  codec: string
  sampleRate: number
  channels: number
  durationMs: number
  sizeBytes: number
}

export type FadeCurve = 'linear' | 'equalPower'

export interface VoiceRequest {
  clip: Clip
  /** Linear. */
  gain: number
  loop: boolean
  /** The id of its tile or playlist. `EffectsEngine` says which room each bus is in. */
  bus: string
  offsetMs?: number
  fadeInMs?: number
  /** A fade that finishes as the file ends by itself. A loop never ends so. */
  fadeOutMs?: number
  curve?: FadeCurve
  /**
   * Opens now and waits, then starts `overlapMs` before `voice` ends by itself and crossfades with
   * it at equal power. With no overlap there is no gap. Stopping either voice calls this off.
   */
  after?: { voice: Voice; overlapMs: number }
  /** The sound has begun. Never called before `play` returns, nor for a voice stopped unheard. */
  onStart?: () => void
  /** About once a second: the level of the file's own samples, over all that has been heard. */
  onLevel?: (heard: HeardLevel) => void
  /** Called once, last of all, and never before `play` or `stop` returns. */
  onEnd?: (reason: VoiceEnd) => void
}

/** How a clip is likely to be played. */
export interface Forecast extends Pick<VoiceRequest, 'loop' | 'offsetMs'> {
  /** A finger is on its button. */
  touched?: boolean
}

export interface HeardLevel {
  /** RMS and sample peak, in dBFS. */
  levelDb: number
  peakDb: number
  heardMs: number
}

export type VoiceEnd = 'finished' | 'stopped' | 'missing' | 'unplayable'

export interface Voice {
  /** Glides to a linear gain, over a few ms by default. Fades carry on underneath. */
  setGain(gain: number, overMs?: number): void
  setLoop(loop: boolean): void
  /**
   * Fades out and ends; even 0 ramps for a few ms. A later, shorter stop takes over. While the
   * engine is paused it ends at once.
   */
  stop(fadeMs: number, curve?: FadeCurve): void
  /** Calls off a stop and fades back up from where it is. False if it is too late. */
  revive(fadeMs: number): boolean
  positionMs(): number
}

export const ROOM_CROSSFADE_MS = 200

/** How many different rooms may sound at once. One more may be fading out. */
export const MOST_ROOMS = 3

export interface RoomChoice {
  effectId: string
  /** The bundled asset that holds its impulse response. */
  impulse: number
  /** 0 is dry and 100 is wet. */
  mix: number
}

export interface EffectsEngine {
  /** Loads a room ahead of its use. Cheap to repeat; after a failure it tries again. */
  prepare(room: RoomChoice): Promise<void>
  /**
   * Moves a bus into a room, or out with null. What sounds on it crossfades, as soon as the room
   * has loaded. The tail of a voice that has ended rings on.
   */
  setRoom(bus: string, room: RoomChoice | null): void
  /** Fades what still rings in every room. */
  cutTails(fadeMs: number): void
}

export interface SoundEngine {
  readonly effects: EffectsEngine
  now(): Seconds
  /** Gets a clip ready so that `play` sounds at once. Cheap to repeat. */
  preload(clip: Clip, forecast: Forecast): void
  /** Drops whatever is held of a file that was deleted or relinked. */
  forget(clipId: string): void
  play(request: VoiceRequest): Voice
  setMasterGain(gain: number): void
  /** A timer on the audio clock, which runs with the screen locked. Returns its cancel. */
  wakeAfter(ms: number, wake: () => void): () => void
  /** Holds every voice where it is. */
  pause(): Promise<void>
  resume(): Promise<void>
}
