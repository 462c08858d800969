import { expect } from '@playwright/test'
import { EFFECT_PRESETS } from '../../src/effects/presets'
import { CHANGE_CASES } from '../rooms/changeCases'
import { phoneDevice, ROOM_RIG } from '../rooms/phoneDevice'
import { SOUND_CASES } from '../rooms/soundCases'
import { testOnPhone } from './test'

const test = testOnPhone(ROOM_RIG)

for (const [name, { judge }] of Object.entries({ ...CHANGE_CASES, ...SOUND_CASES })) {
  test(`rooms: ${name}`, async ({ phone }) => {
    judge(expect, await phone.app.runCase(name, phoneDevice(phone)))
  })
}

test('rooms: the convolvers of rooms that were left are freed', async ({ phone }) => {
  const rig = phone.app.createRig(phoneDevice(phone))
  await rig.hold('rain')
  async function visit(presets) {
    for (const { id } of presets) {
      rig.effects.setRoom('rain', await rig.room(id, 35))
      await rig.render(0.05)
    }
    await rig.render(1.5)
    return phone.census()
  }
  const inOneRoom = await visit(EFFECT_PRESETS.slice(0, 2))
  expect(await visit(EFFECT_PRESETS)).toEqual(inOneRoom)
})
