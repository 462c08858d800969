// One sound, from the opening of its file to the freeing of its nodes: reel → fade → volume → room.
import { fadePoints, fadeValue, fitFades, type Fade } from './fades'
import { LONGEST_NOTICE } from './host'
import { SHORTEST_RAMP, type Level } from './level'
import { startMeter } from './meter'
import { MissingFile, offsetIn, onFrame, type Host, type Reel } from './platform'
import type { Shelf } from './shelf'
import type { FadeCurve, Seconds, Voice, VoiceEnd, VoiceRequest } from './types'

export interface Stage {
  host: Host
  shelf: Shelf
  /** Carries a voice to the output. Returns a function that takes it off. */
  attach(bus: string, voice: AudioNode): () => void
  isPaused(): boolean
  /** How long a fade-out that is asked to take `wantedMs` takes. */
  fadeOutFor(wantedMs: number): number
}

const GLIDE_MS = 30
/** Lets the last samples out before their nodes go, even if the start came a block late. */
const END_MARGIN: Seconds = 0.025
const nothing = () => {}

export class GraphVoice implements Voice {
  private reel?: Reel
  private levels?: { fade: Level; volume: Level }
  private gain: number
  private loop: boolean
  private readonly offset: Seconds
  private startsAt = Infinity
  /** When the start of the file was heard, or would have been. */
  private origin = 0
  /** The fade in, the stop or the revival, whichever came last. */
  private move: Fade = { at: 0, over: 0, from: 1, to: 1, curve: 'linear' }
  private fadeOut: Seconds = 0
  /** The voice that is to follow this one, and by how much they overlap once that is settled. */
  private follower?: GraphVoice
  private overlap: Seconds = 0
  private heard = false
  private outcome?: VoiceEnd
  private cancelStart = nothing
  private cancelEnd = nothing
  private readonly cleanUps: (() => void)[] = []

  constructor(
    private readonly stage: Stage,
    private request: VoiceRequest,
  ) {
    const { clip, offsetMs } = request
    this.gain = request.gain
    this.loop = request.loop
    this.offset = offsetIn(stage.host.context, clip, offsetMs)
    if (this.leader) this.leader.follower = this
    const opened = stage.shelf.open(clip, this.offset)
    if ('then' in opened) opened.then((reel) => this.take(reel)).catch(this.fail)
    else this.take(opened)
  }

  private get now() {
    return this.stage.host.context.currentTime
  }

  private get leader() {
    return this.request.after?.voice as GraphVoice | undefined
  }

  private get endsAt() {
    return this.reel && this.levels && !this.loop ? this.origin + this.reel.seconds : Infinity
  }

  private get stopsAt() {
    return this.move.to === 0 ? this.move.at + this.move.over : Infinity
  }

  private readonly fail = (error: unknown) =>
    this.end(error instanceof MissingFile ? 'missing' : 'unplayable')

  private take(reel: Reel) {
    if (this.outcome) return reel.close()
    this.reel = reel
    reel.setLoop(this.loop)
    this.planStart()
  }

  private planStart() {
    const { reel, leader, request } = this
    if (this.outcome || this.levels) return
    this.cancelStart()
    if (leader?.outcome === 'stopped') return this.end('stopped')
    if (!reel) return
    const soonest = this.now + reel.notice
    if (!leader || leader.outcome) {
      return this.start(reel, soonest, (request.fadeInMs ?? 0) / 1000, request.curve ?? 'linear')
    }
    if (!leader.reel || leader.endsAt === Infinity || leader.stopsAt < Infinity) return
    const longest = Math.min(reel.seconds, leader.reel.seconds) / 2
    const due = leader.endsAt - Math.min(longest, (request.after?.overlapMs ?? 0) / 1000)
    if (due - this.now > LONGEST_NOTICE) {
      this.cancelStart = this.stage.host.wakeAt(due - LONGEST_NOTICE / 2, () => this.planStart())
      return
    }
    const when = Math.max(due, soonest)
    leader.overlap = Math.max(0, leader.endsAt - when)
    this.start(reel, when, leader.overlap, 'equalPower')
    if (leader.overlap > 0) leader.planEnd()
  }

  private start(reel: Reel, at: Seconds, wantedFadeIn: Seconds, curve: FadeCurve) {
    const { host, attach } = this.stage
    const { bus, fadeOutMs = 0, onLevel } = this.request
    const when = onFrame(host.context, at)
    const left = Math.max(0, reel.seconds - this.offset)
    const entry = Math.max(wantedFadeIn, this.offset > 0 ? SHORTEST_RAMP : 0)
    const [fadeIn, fadeOut] = fitFades(entry, fadeOutMs / 1000, left)
    const over = this.loop ? entry : fadeIn
    this.fadeOut = fadeOut
    this.startsAt = when
    this.origin = when - this.offset
    this.move = { at: when, over, from: over > 0 ? 0 : 1, to: 1, curve }

    const [fade, volume] = [host.gain(this.move.from), host.gain(this.gain)]
    this.levels = { fade, volume }
    fade.node.connect(volume.node)
    const meter = onLevel && startMeter(host, fade.node, when, onLevel)
    this.cleanUps.push(attach(bus, volume.node), () => fade.node.disconnect())
    if (meter) this.cleanUps.push(meter.close)
    reel.start(when, meter?.input ?? fade.node, this.fail)

    const announce = () => {
      if (this.outcome || this.heard) return
      this.heard = true
      this.request.onStart?.()
    }
    if (this.leader && when > this.now) this.cancelStart = host.wakeAt(when, announce)
    else void Promise.resolve().then(announce)
    this.planEnd(over > 0 || fadeOut > 0)
  }

  /** Lays out the fades and the end from now on, after anything that changes them. */
  private planEnd(reshape = true) {
    const { endsAt, stopsAt, overlap } = this
    const over = overlap || this.fadeOut
    const curve = overlap > 0 ? 'equalPower' : (this.request.curve ?? 'linear')
    const tail: Fade = { at: endsAt - over, over, from: 1, to: 0, curve }
    const fades = over > 0 && endsAt < Infinity ? [this.move, tail] : [this.move]
    if (reshape) this.levels?.fade.follow(fadePoints(fades, this.now))

    this.cancelEnd()
    const last = Math.min(endsAt, stopsAt)
    if (last === Infinity) return
    this.cancelEnd = this.stage.host.wakeAt(last + END_MARGIN, () =>
      this.end(stopsAt < Infinity ? 'stopped' : 'finished'),
    )
    this.follower?.planStart()
  }

  private moveTo(to: number, overMs: number, curve: FadeCurve) {
    const { now } = this
    const over = Math.max(overMs / 1000, SHORTEST_RAMP)
    this.move = { at: now, over, from: fadeValue(this.move, now), to, curve }
    this.planEnd()
  }

  private end(reason: VoiceEnd) {
    if (this.outcome) return
    this.outcome = reason
    this.cancelStart()
    this.cancelEnd()
    this.reel?.close()
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp()

    const { leader, follower, request } = this
    if (leader?.follower === this) {
      leader.follower = undefined
      if (!leader.outcome && leader.overlap > 0 && !this.heard) {
        leader.overlap = 0
        leader.planEnd()
      }
    }
    this.follower = undefined
    void Promise.resolve().then(() => request.onEnd?.(reason))
    follower?.planStart()
    // Otherwise each track of a night would hold on to all those before it.
    this.reel = undefined
    this.request = { ...request, after: undefined }
  }

  setGain(gain: number, overMs = GLIDE_MS) {
    this.gain = gain
    if (!this.outcome) this.levels?.volume.glide(gain, overMs / 1000)
  }

  setLoop(loop: boolean) {
    if (this.outcome || loop === this.loop) return
    if (this.now > this.startsAt) this.origin = this.now - this.positionMs() / 1000
    this.loop = loop
    this.reel?.setLoop(loop)
    if (this.levels) this.planEnd()
    this.follower?.planStart()
  }

  stop(wantedMs: number, curve: FadeCurve = this.request.curve ?? 'linear') {
    if (this.outcome) return
    const fadeMs = this.stage.fadeOutFor(wantedMs)
    // A paused clock would hold even the shortest ramp over until the resume.
    const isSilent = this.now <= this.startsAt || this.stage.isPaused()
    if (isSilent && (!this.heard || fadeMs === 0)) this.end('stopped')
    else if (this.now + fadeMs / 1000 < this.stopsAt) this.moveTo(0, fadeMs, curve)
  }

  revive(fadeMs: number) {
    if (this.outcome || this.now >= Math.min(this.stopsAt, this.endsAt)) return false
    if (this.stopsAt < Infinity) this.moveTo(1, fadeMs, this.request.curve ?? 'linear')
    return true
  }

  positionMs() {
    if (this.now <= this.startsAt) return this.offset * 1000
    const length = this.reel?.seconds ?? this.request.clip.durationMs / 1000
    const elapsed = this.now - this.origin
    return (this.loop ? elapsed % length : Math.min(elapsed, length)) * 1000
  }
}
