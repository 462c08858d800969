// What every real engine sounds like.
import { noise, RATE, tone } from '../sound/make'
import {
  audiblePart,
  biggestStep,
  decibels,
  longestGapMs,
  peak,
  rms,
  toneLevel,
} from '../sound/measure'
import { atMost, carried, clipOf, hearFromStart, near, part, play, same, steady } from './checks'
import { chord, CHORD_SECONDS, chordAt, CHORDS } from './files'

/** A ramp of 8 ms from half scale moves by 0.0014 a sample. */
const SMOOTH = 0.003

const valueAt = (samples, seconds) => samples[Math.round(seconds * RATE)]

/** The RMS difference from the chord, in the worst 20 ms. One sample out of place gives 0.014. */
function worstError(samples) {
  const errors = samples.map((value, index) => value - chordAt(index / RATE))
  const windows = Array.from({ length: Math.floor((samples.length / RATE) * 50) }, (_, index) =>
    rms(part(errors, index / 50, (index + 1) / 50)),
  )
  return Math.max(...windows)
}

const formatCases = Object.entries(CHORDS).map(([name, { padded, ...facts }]) => [
  `${name} ${padded ? 'plays through' : 'loops and hands over'} with every sample in place`,
  async (rig) => {
    const clip = await carried(rig, name, facts)
    const voice = play(rig, clip, { loop: !padded })
    const heard = await hearFromStart(rig, voice, CHORD_SECONDS + (padded ? -0.1 : 1))
    atMost('error', worstError(heard), 0.06)
    atMost('gap in ms', longestGapMs(heard, 0.02), 2)
    if (padded) return
    voice.setLoop(false)
    play(rig, clip, { after: { voice, overlapMs: 0 } })
    const join = await rig.render(CHORD_SECONDS)
    atMost('error at the handover', worstError(Float32Array.from([...heard, ...join])), 0.06)
    same('the first voice', voice.events, ['start', 'finished'])
  },
])

export const SOUND_CASES = {
  ...Object.fromEntries(formatCases),

  async 'an MP3 with no tag starts on its first sample and loops without a gap'(rig) {
    const clip = await carried(rig, 'chord-untagged.mp3', { codec: 'mp3', durationMs: 7027 })
    const heard = await hearFromStart(rig, play(rig, clip, { loop: true }), CHORD_SECONDS + 1)
    atMost('error', worstError(part(heard, 0, CHORD_SECONDS - 0.03)), 0.06)
    atMost('gap in ms', longestGapMs(heard, 0.02), 2)
  },

  async 'a lossless loop is exact across its seams'(rig) {
    const voice = play(rig, await clipOf(rig, chord(2)), { loop: true })
    atMost('error', worstError(await hearFromStart(rig, voice, 7)), 0.001)
  },

  async 'a sound that was preloaded under a finger is whole, however late the tap'(rig) {
    for (const wait of [0.1, 2.5]) {
      const clip = await clipOf(rig, chord(2))
      rig.engine.preload(clip, { loop: false, touched: true })
      same('before the tap', peak(await rig.render(wait)), 0)
      atMost('error', worstError(await hearFromStart(rig, play(rig, clip), 1.9)), 0.001)
      await rig.render(0.3)
    }
  },

  async 'voice and master gains multiply, and glide'(rig) {
    const voice = play(rig, await clipOf(rig, steady(3)), { gain: 0.5 })
    near('level', (await rig.render(0.3)).at(-1), 0.25, 0.002)
    voice.setGain(1)
    rig.engine.setMasterGain(0.2)
    const change = await rig.render(0.3)
    near('changed level', change.at(-1), 0.1, 0.002)
    near('where it set off', change[0], 0.25, 0.005)
    atMost('step', biggestStep(change), SMOOTH)
  },

  async 'fades follow the audio clock'(rig) {
    const voice = play(rig, await clipOf(rig, steady(3)), { fadeInMs: 1000, fadeOutMs: 500 })
    const heard = await hearFromStart(rig, voice, 3.2)
    const wanted = { 0.25: 0.125, 0.75: 0.375, 2: 0.5, 2.75: 0.25, 3.1: 0 }
    for (const [at, level] of Object.entries(wanted))
      near(`at ${at} s`, valueAt(heard, at), level, 0.01)
    atMost('step', biggestStep(heard), SMOOTH)
  },

  async 'fades that outlast the file shrink to fit'(rig) {
    const voice = play(rig, await clipOf(rig, steady(1)), { fadeInMs: 6000, fadeOutMs: 2000 })
    const heard = await hearFromStart(rig, voice, 1.1)
    near('the crest', valueAt(heard, 0.75), 0.5, 0.01)
    atMost('step', biggestStep(heard), SMOOTH)
  },

  async 'an interrupted fade sets off from where it is'(rig) {
    const voice = play(rig, await clipOf(rig, steady(1)), { loop: true, fadeInMs: 2000 })
    const rising = await hearFromStart(rig, voice, 1)
    voice.stop(1000)
    const falling = await rig.render(0.5)
    near('half way down', falling.at(-1), 0.125, 0.01)
    voice.revive(400)
    const revived = await rig.render(1.5)
    near('revived', revived.at(-1), 0.5, 0.002)
    voice.stop(0)
    const cut = await rig.render(0.1)
    same('after a cut', peak(part(cut, 0.02)), 0)
    atMost('step', biggestStep([...rising, ...falling, ...revived, ...cut]), SMOOTH)
  },

  async 'an offset starts inside the file, without a click'(rig) {
    const samples = steady(9, 0.2).fill(0.5, 6 * RATE)
    const voice = play(rig, await clipOf(rig, samples), { offsetMs: 5000 })
    const heard = await rig.render(4.5)
    near('before the step', audiblePart(heard, 0.1).length / RATE, 4, 0.06)
    near('after it', audiblePart(heard, 0.3).length / RATE, 3, 0.005)
    atMost('step', biggestStep(part(heard, 0, 0.5)), SMOOTH)
    same('events', voice.events, ['start', 'finished'])
  },

  async 'every format starts at an offset and joins the next track'(rig) {
    for (const [name, { padded, ...facts }] of Object.entries(CHORDS)) {
      if (padded) continue
      const clip = await carried(rig, name, facts)
      const voice = play(rig, clip, { offsetMs: 6000 })
      const next = play(rig, clip, { after: { voice, overlapMs: 0 } })
      const heard = audiblePart(await rig.render(1.6), 0.1)
      near(
        `${name}: seconds heard of the first`,
        heard.length / RATE - next.positionMs() / 1000,
        1,
        0.06,
      )
      atMost(`${name}: gap in ms`, longestGapMs(heard, 0.02), 2)
      next.stop(0)
      await rig.render(0.05)
    }
  },

  async 'a crossfade between two noises holds its level'(rig) {
    const clips = [await clipOf(rig, noise(1, 4)), await clipOf(rig, noise(2, 4))]
    const voice = play(rig, clips[0])
    play(rig, clips[1], { after: { voice, overlapMs: 2000 } })
    const heard = await hearFromStart(rig, voice, 6.2)
    for (let at = 0; at < 5.9; at += 0.1) {
      near(`dB at ${at} s`, decibels(rms(part(heard, at, at + 0.1)) / rms(noise(1, 1))), 0, 0.5)
    }
    near('seconds in all', audiblePart(heard).length / RATE, 6, 0.002)
  },

  async 'calling a handover off leaves the first sound whole'(rig) {
    const clip = await clipOf(rig, steady(2))
    const voice = play(rig, clip)
    const next = play(rig, clip, { after: { voice, overlapMs: 500 } })
    await hearFromStart(rig, voice, 1.3)
    next.stop(0)
    const rest = await rig.render(1)
    near('near its end', valueAt(rest, 0.65), 0.5, 0.002)
    same('after it', peak(part(rest, 0.75)), 0)
  },

  async '32 tones are each heard'(rig) {
    const pitches = Array.from({ length: 32 }, (_, index) => 200 + 100 * index)
    for (const hz of pitches)
      play(rig, await clipOf(rig, tone(hz, 1)), { gain: 0.04, bus: `${hz}` })
    const heard = part(await rig.render(0.8), 0.3)
    for (const hz of pitches) near(`${hz} Hz`, toneLevel(heard, hz), 0.02, 0.001)
  },

  async 'an overload is rounded off below full scale'(rig) {
    play(rig, await clipOf(rig, tone(100, 1, 0.9)), { gain: 2 })
    const heard = await rig.render(0.5)
    near('peak', peak(heard), 0.97, 0.015)
  },

  async 'the centre of a 5.1 file is heard'(rig) {
    play(rig, await carried(rig, 'centre.m4a', { codec: 'aac', channels: 6, durationMs: 1000 }))
    near('level', toneLevel(part(await rig.render(0.8), 0.3), 441), 0.25 * Math.SQRT1_2, 0.02)
  },

  async 'a level is measured before gain and fades'(rig) {
    const reports = []
    const onLevel = (heard) => reports.push(heard)
    play(rig, await clipOf(rig, tone(441, 3)), { gain: 0.1, fadeInMs: 1000, onLevel })
    const heard = await rig.render(2.5)
    near('RMS in dB', reports.at(-1).levelDb, -9, 0.2)
    near('peak in dB', reports.at(-1).peakDb, -6, 0.2)
    near('heard ms', reports.at(-1).heardMs, 2230, 50)
    near('what was played', toneLevel(part(heard, 2), 441), 0.05, 0.001)
  },

  async 'every node is freed, however a voice ends'(rig) {
    const clip = await clipOf(rig, steady(1, 0.01))
    async function playEveryWay() {
      const [ends, loops, cut] = [{}, { loop: true, onLevel() {} }, { offsetMs: 100 }].map(
        (request) => play(rig, clip, request),
      )
      const waiting = play(rig, clip, { after: { voice: ends, overlapMs: 200 } })
      play(rig, clip).stop(0)
      await rig.render(0.6)
      for (const voice of [cut, waiting]) voice.stop(0)
      await rig.render(1)
      loops.stop(100)
      same('at the end', peak(part(await rig.render(1.5), 0.2)), 0)
    }
    await playEveryWay()
    const before = await rig.census()
    for (let round = 0; round < 3; round++) await playEveryWay()
    same('nodes', await rig.census(), before)
  },
}
