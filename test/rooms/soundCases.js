// What rooms must sound like. `run` goes where the engine is, and `judge` is given what it returns.
import { EFFECT_PRESETS } from '../../src/effects/presets'
import { noise, RATE, tone } from '../sound/make'
import { biggestStep, decibels, longestGapMs, peak, rms } from '../sound/measure'

const SILENT = 1e-5
const BURST = noise(1, 0.1, 0.4)
const part = (samples, from, to) => samples.subarray(from * RATE, to && to * RATE)

/** Plays a burst to its end, and returns the level of the next 0.3 s. */
async function tailOf(rig, bus) {
  await rig.play(bus, BURST)
  await rig.render(0.15)
  return rms((await rig.render(0.3)).left)
}

const tappingThrough = (loopSeconds) => ({
  async run(rig) {
    const rooms = await Promise.all(EFFECT_PRESETS.map(({ id }) => rig.room(id, 35)))
    const voice = await rig.play('wind', tone(220, loopSeconds, 0.1), { loop: true })
    await rig.render(0.1)
    const [startMs, heard] = [voice.positionMs(), []]
    for (const [index, room] of [...rooms, rooms[0], null, rooms[0], null].entries()) {
      rig.effects.setRoom('wind', room)
      heard.push(...(await rig.render([0.02, 0.06, 0.13][index % 3])).left)
    }
    heard.push(...(await rig.render(0.5)).left)
    const all = Float32Array.from(heard)
    return {
      // A 220 Hz tone moves by 3.1% of its peak from one sample to the next.
      step: biggestStep(all) / peak(all),
      gapMs: longestGapMs(all, 0.002),
      lostMs: (all.length / RATE) * 1000 - (voice.positionMs() - startMs),
      lastPeak: peak(all.subarray(-RATE / 5)),
    }
  },
  judge(expect, { step, gapMs, lostMs, lastPeak }) {
    expect(step).toBeLessThan(0.04)
    expect(gapMs).toBeLessThan(5)
    expect(Math.abs(lostMs)).toBeLessThan(15)
    expect(lastPeak).toBeCloseTo(0.1, 2)
  },
})

export const SOUND_CASES = {
  'a click, fully wet, comes out as the bundled response': {
    async run(rig) {
      const room = await rig.room('tavern', 100)
      rig.effects.setRoom('door', room)
      await rig.play('door', new Float32Array(RATE / 5).fill(0.5, RATE / 10, RATE / 10 + 1))
      const heard = await rig.render(1)
      const response = await rig.decode(room.impulse)
      const onset = (samples) => samples.findIndex((value) => Math.abs(value) > 0.01)
      return [heard.left, heard.right].map((samples, ear) => {
        const wanted = response.getChannelData(ear).map((value) => value / 2)
        const late = onset(samples) - onset(wanted)
        return decibels(rms(wanted.map((value, at) => value - samples[at + late])) / rms(wanted))
      })
    },
    judge: (expect, errorsDb) => expect(Math.max(...errorsDb)).toBeLessThan(-40),
  },

  'tapping through every room never clicks, gaps or restarts a decoded loop': tappingThrough(10),
  'tapping through every room never clicks, gaps or restarts a streamed loop': tappingThrough(61),

  'the old room is gone 200 ms after a change': {
    async run(rig) {
      rig.effects.setRoom('door', await rig.room('crypt', 100))
      const coffin = await rig.room('coffin', 100)
      const burstThenSilence = Float32Array.from([...BURST, ...new Float32Array(RATE)])
      await rig.play('door', burstThenSilence)
      await rig.render(0.3)
      rig.effects.setRoom('door', coffin)
      const { left } = await rig.render(0.5)
      return { during: rms(part(left, 0.05, 0.15)), after: peak(part(left, 0.21)) }
    },
    judge(expect, { during, after }) {
      expect(during).toBeGreaterThan(0.001)
      expect(after).toBeLessThan(SILENT)
    },
  },

  'a tail rings on after its sound has ended and its bus has left the room': {
    async run(rig) {
      rig.effects.setRoom('door', await rig.room('crypt', 50))
      await rig.play('door', BURST, { onEnd: () => rig.effects.setRoom('door', null) })
      const { left } = await rig.render(3)
      return { ringing: rms(part(left, 0.8, 1)), over: peak(part(left, 2.7)) }
    },
    judge(expect, { ringing, over }) {
      expect(ringing).toBeGreaterThan(0.001)
      expect(over).toBeLessThan(SILENT)
    },
  },

  'a room sounds the same during its tail and after it has slept': {
    async run(rig) {
      rig.effects.setRoom('door', await rig.room('tavern', 50))
      const levels = [await tailOf(rig, 'door'), await tailOf(rig, 'door')]
      await rig.render(1.5)
      return [...levels, await tailOf(rig, 'door')]
    },
    judge(expect, [first, ...later]) {
      expect(first).toBeGreaterThan(0.001)
      for (const level of later) expect(Math.abs(decibels(level / first))).toBeLessThan(2)
    },
  },

  'Stop all takes the tail with it, and the next sound has its room again': {
    async run(rig) {
      rig.effects.setRoom('rain', await rig.room('crypt', 50))
      const voice = await rig.play('rain', noise(2, 1), { loop: true })
      await rig.render(0.5)
      voice.stop(500)
      rig.effects.cutTails(500)
      const { left } = await rig.render(1)
      return {
        fading: rms(part(left, 0.2, 0.3)),
        after: peak(part(left, 0.52)),
        next: await tailOf(rig, 'rain'),
      }
    },
    judge(expect, { fading, after, next }) {
      expect(fading).toBeGreaterThan(0.01)
      expect(after).toBeLessThan(SILENT)
      expect(next).toBeGreaterThan(0.003)
    },
  },

  'a tap during Stop all’s fade keeps its own tail': {
    async run(rig) {
      rig.effects.setRoom('door', await rig.room('crypt', 50))
      const alone = await tailOf(rig, 'door')
      rig.effects.cutTails(100)
      return decibels((await tailOf(rig, 'door')) / alone)
    },
    judge: (expect, differenceDb) => expect(Math.abs(differenceDb)).toBeLessThan(2),
  },

  'old tails make way, so that each new sound is in its room': {
    async run(rig) {
      const ids = ['crypt', 'cave', 'temple', 'canyon', 'dungeon']
      const levels = []
      for (const id of ids) {
        rig.effects.setRoom(id, await rig.room(id, 100))
        const voice = await rig.hold(id, { onEnd: () => rig.effects.setRoom(id, null) })
        levels.push(rig.dryShare())
        voice.stop(100)
        await rig.render(0.15)
      }
      return levels
    },
    judge: (expect, dryShares) => expect(Math.max(...dryShares.map(Math.abs))).toBeLessThan(0.1),
  },
}
