// The spec's fake player: a SoundEngine that makes no sound, on a clock that tests advance.
// It stands in for '@/audio/engine' in every Jest test, and passes the real graph's state cases.
import { createEffectsRecorder } from './effectsRecorder'

const SHORTEST_FADE_MS = 5

export function createFakeEngine() {
  let nowMs = 0
  let timers = []

  /** Returns its cancel. */
  function at(dueMs, run) {
    const timer = { dueMs, run }
    timers.push(timer)
    return () => void (timers = timers.filter((other) => other !== timer))
  }

  function play(request) {
    const { clip, after } = request
    let origin = 0
    let cancelEnd = () => {}
    let cancelStart = () => {}
    let stopsAt = Infinity
    let isOpen = false

    const elapsedMs = () =>
      voice.loop ? (nowMs - origin) % clip.durationMs : Math.min(nowMs - origin, clip.durationMs)
    const isSounding = () => voice.state === 'playing' || voice.state === 'fading'

    function end(reason) {
      if (voice.state === 'ended') return
      cancelStart()
      cancelEnd()
      voice.state = 'ended'
      voice.reason = reason
      engine.voices = engine.voices.filter((other) => other !== voice)
      void Promise.resolve().then(() => request.onEnd?.(reason))
      planFollowers()
    }

    function planEnd() {
      cancelEnd()
      voice.endsAt = voice.loop ? Infinity : origin + clip.durationMs
      const reason = voice.state === 'fading' ? 'stopped' : 'finished'
      cancelEnd = at(Math.min(voice.endsAt, stopsAt), () => end(reason))
      planFollowers()
    }

    function planFollowers() {
      for (const other of engine.voices) if (other.request.after?.voice === voice) other.planStart()
    }

    function start() {
      origin = nowMs - (request.offsetMs ?? 0)
      voice.state = 'playing'
      planEnd()
      request.onStart?.()
    }

    const voice = {
      request,
      /** 'waiting', 'playing', 'fading' or 'ended'. */
      state: 'waiting',
      gain: request.gain,
      loop: request.loop,
      endsAt: Infinity,
      planStart() {
        if (!isOpen || voice.state !== 'waiting') return
        cancelStart()
        const first = after?.voice
        if (first?.reason === 'stopped') return end('stopped')
        if (!first || first.reason) return start()
        if (first.state === 'fading') return
        const shorterMs = Math.min(clip.durationMs, first.request.clip.durationMs)
        const dueMs = first.endsAt - Math.min(after.overlapMs, shorterMs / 2)
        if (dueMs <= nowMs) start()
        else cancelStart = at(dueMs, start)
      },
      setGain: (gain) => void (voice.gain = gain),
      setLoop(loop) {
        if (isSounding()) origin = nowMs - elapsedMs()
        voice.loop = loop
        if (isSounding()) planEnd()
      },
      stop(fadeMs) {
        if (!isSounding()) return end('stopped')
        stopsAt = Math.min(stopsAt, nowMs + Math.max(fadeMs, SHORTEST_FADE_MS))
        voice.state = 'fading'
        voice.stopFadeMs = fadeMs
        if (engine.paused) end('stopped')
        else planEnd()
      },
      revive() {
        if (voice.state !== 'fading') return voice.state === 'playing'
        stopsAt = Infinity
        voice.state = 'playing'
        planEnd()
        return true
      },
      positionMs: () => (isSounding() ? elapsedMs() : (request.offsetMs ?? 0)),
    }

    engine.voices = [...engine.voices, voice]
    engine.played.push(voice)
    void Promise.resolve().then(() => {
      const failure = engine.failures.get(clip.id)
      if (failure) return end(failure)
      isOpen = true
      voice.planStart()
    })
    return voice
  }

  const settle = async () => {
    for (let turn = 0; turn < 10; turn++) await Promise.resolve()
  }

  const engine = {
    now: () => nowMs / 1000,
    preload: (clip) => void engine.preloaded.add(clip.id),
    forget: (clipId) => void engine.preloaded.delete(clipId),
    play,
    setMasterGain: (gain) => void (engine.masterGain = gain),
    wakeAfter: (ms, wake) => at(nowMs + ms, wake),
    pause: async () => void (engine.paused = true),
    resume: async () => void (engine.paused = false),

    /** Moves the clock on, unless paused, and reports all that falls due. 0 lets voices open. */
    async advance(ms = 0) {
      const untilMs = nowMs + ms
      await settle()
      while (!engine.paused) {
        const [next] = timers.sort((a, b) => a.dueMs - b.dueMs)
        if (!next || next.dueMs > untilMs) return void (nowMs = untilMs)
        timers = timers.slice(1)
        nowMs = Math.max(nowMs, next.dueMs)
        next.run()
        await settle()
      }
    },
    /** The voices that can be heard, those fading out included. */
    sounding: () => engine.voices.filter(({ state }) => state !== 'waiting'),
    reset() {
      timers = []
      Object.assign(engine, {
        effects: createEffectsRecorder(() => nowMs),
        /** Those that have not ended. */
        voices: [],
        /** Every voice ever asked for. */
        played: [],
        /** Clip id to 'missing' or 'unplayable'. */
        failures: new Map(),
        preloaded: new Set(),
        masterGain: 1,
        paused: false,
      })
    },
  }
  engine.reset()
  return engine
}

export const fakeEngine = createFakeEngine()
export const soundEngine = () => fakeEngine
