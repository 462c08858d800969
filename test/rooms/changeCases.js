// What any EffectsEngine must do with a change of room, the recording stand-in included.
// A rig gives `effects`, `room(id, mix)`, `render(seconds)`, `hold(bus)`, which starts a steady
// sound, and `dryShare()`, which says how much of that sound is now heard dry.

/** The dry share at each of `times`, in seconds from now. */
async function sharesAt(rig, times) {
  const shares = []
  for (const [index, time] of times.entries()) {
    await rig.render(time - (times[index - 1] ?? 0))
    shares.push(rig.dryShare())
  }
  return shares
}

const near = (expect, shares, wanted) =>
  expect(shares).toEqual(wanted.map((share) => expect.closeTo(share, 1)))

export const CHANGE_CASES = {
  'a room comes and goes over 200 ms': {
    async run(rig) {
      await rig.hold('rain')
      rig.effects.setRoom('rain', await rig.room('tavern', 100))
      const entering = await sharesAt(rig, [0.05, 0.1, 0.2, 0.5])
      rig.effects.setRoom('rain', null)
      return [...entering, ...(await sharesAt(rig, [0.1, 0.2]))]
    },
    judge: (expect, shares) => near(expect, shares, [0.75, 0.5, 0, 0, 0.5, 1]),
  },

  'the mix glides, at equal power': {
    async run(rig) {
      rig.effects.setRoom('rain', await rig.room('tavern', 0))
      await rig.hold('rain')
      const before = rig.dryShare()
      rig.effects.setRoom('rain', await rig.room('tavern', 50))
      return [before, ...(await sharesAt(rig, [0.1, 0.3]))]
    },
    judge: (expect, shares) => near(expect, shares, [1, 0.85, 0.71]),
  },

  'the room of one bus leaves another dry': {
    async run(rig) {
      await rig.hold('rain')
      rig.effects.setRoom('door', await rig.room('tavern', 100))
      return sharesAt(rig, [0.3])
    },
    judge: (expect, shares) => near(expect, shares, [1]),
  },
}
