// The contract has teeth: with any one workaround edited out of the bundle, the named case fails.
import { expect, test } from '@playwright/test'
import { CASES } from '../contract/cases'
import { runOnPhone } from '../contract/phoneRig'
import { phoneDevice, ROOM_RIG } from '../rooms/phoneDevice'
import { noise } from '../sound/make'
import { rms } from '../sound/measure'
import { openPhone } from './phone'

const PLATFORM = 'src/platform/audioPlatform.ts'
const STREAM = 'src/platform/audioStream.ts'
const FREED = 'every node is freed, however a voice ends'
const MP3_LOOP = 'chord.mp3 loops and hands over with every sample in place'

const WORKAROUNDS = {
  'stereo gains': {
    edit: [PLATFORM, "channelCountMode: 'explicit'", "channelCountMode: 'max'"],
    caught: ['decoded', 'a level is measured before gain and fades'],
  },
  'trimming decoded padding': {
    edit: [PLATFORM, /extent \? trimmed\(.*\) : buffer/g, 'buffer'],
    caught: ['decoded', MP3_LOOP],
  },
  'skipping streamed padding': {
    edit: [STREAM, 'extent?.lead ?? 0', '0'],
    caught: ['streamed', MP3_LOOP],
  },
  'starting a stream between blocks': {
    edit: [STREAM, /delay\.delayTime\.value = .*/g, ''],
    caught: ['streamed', 'a lossless loop is exact across its seams'],
  },
  'pausing a stream to free it': {
    edit: [STREAM, 'source.pause()', ''],
    caught: ['streamed', FREED],
  },
  'ending a source where it is rendered': {
    edit: ['src/audio/host.ts', /(source\.disconnect\(\)\s+)source\.connect\(drain\)/g, '$1'],
    caught: ['decoded', FREED],
  },
  'anchoring a ramp': {
    edit: ['src/audio/level.ts', /gain\.setValueAtTime\(.*\)/g, ''],
    caught: ['decoded', 'voice and master gains multiply, and glide'],
  },
  'timers on the audio clock': {
    edit: ['src/audio/host.ts', /source\.start\(\)/g, 'setTimeout(() => source.start())'],
    caught: ['decoded', 'a sound starts, then finishes'],
  },
}

for (const [name, { edit, caught }] of Object.entries(WORKAROUNDS)) {
  const [file, from, to] = edit
  const [mode, caseName] = caught
  test(`without ${name}, “${caseName}” fails`, async () => {
    const run = runOnPhone(CASES[caseName], mode, { mutate: [{ file, from, to }] })
    // Only a check's own message counts, so an edit that no longer applies is no pass.
    await expect(run).rejects.toThrow(/, wanted /)
  })
}

/** The level of a fully wet loop, long after it began in the tail of another sound. */
async function levelAfterTail(mutate) {
  const phone = await openPhone(ROOM_RIG, { mutate })
  const rig = phone.app.createRig(phoneDevice(phone))
  rig.effects.setRoom('door', await rig.room('tavern', 100))
  await rig.play('door', noise(1, 0.05))
  await rig.render(0.3)
  await rig.play('door', noise(2, 1), { loop: true })
  await rig.render(2)
  const { left } = await rig.render(0.3)
  await phone.close()
  return rms(left)
}

test('without silence to keep it fed, a room mutes a sound that starts in its tail', async () => {
  const edit = { file: 'src/audio/roomsChamber.ts', from: 'silence.connect(inlet)', to: '' }
  expect(await levelAfterTail([])).toBeGreaterThan(0.02)
  expect(await levelAfterTail([edit])).toBeLessThan(0.001)
})
