export const ROOM_RIG = 'test/rooms/rig.js'

/** The phone's engine as the device of a rig. */
export const phoneDevice = ({ store, render, settle }) => ({
  store,
  render,
  wait: async (work) => (await Promise.all([work, settle()]))[0],
})
