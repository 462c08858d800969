// react-native-audio-api's native module for the audio session and the lock screen, as its Swift
// and Kotlin behave. The library's own JavaScript runs on top.
const { Platform } = require('react-native')

const ON_BY_DEFAULT = {
  ios: ['play', 'pause', 'nextTrack', 'previousTrack', 'skipForward', 'skipBackward', 'seekTo'],
  android: [],
}
const listeners = []
let isCallUnderWay = false

const system = {
  /** What the lock screen shows. On Android the foreground service runs while there is one. */
  card: null,
  controls: new Set(ON_BY_DEFAULT[Platform.OS]),
  /** On Android this is the audio focus. */
  observing: false,
  outputs: [{ id: '2', name: 'Phone', category: 'Built-in Speaker' }],
  /** On iOS two notification calls at once corrupt the library's state. */
  overlappingCalls: 0,
  emit(name, payload = {}) {
    if (name === 'interruption' && !system.observing) return
    for (const listener of listeners) if (listener.name === name) listener.call(payload)
  },
}

const notificationCall =
  (work) =>
  async (...args) => {
    if (isCallUnderWay) system.overlappingCalls++
    isCallUnderWay = true
    await Promise.resolve()
    work(...args)
    isCallUnderWay = false
    return { success: true }
  }

const NativeAudioAPIModule = {
  setAudioSessionOptions() {},
  observeAudioInterruptions: (_focus, enabled) => void (system.observing = enabled),
  getDevicesInfo: async () => ({ availableOutputs: system.outputs, currentOutputs: [] }),
  showNotification: notificationCall((_type, _key, { control, enabled, ...info }) => {
    system.card = { ...system.card, ...info }
    if (control) system.controls[enabled ? 'add' : 'delete'](control)
  }),
  hideNotification: notificationCall(() => {
    system.card = null
    if (Platform.OS === 'android') system.controls.clear()
  }),
}

globalThis.AudioEventEmitter = {
  addAudioEventListener: (name, call) => String(listeners.push({ name, call })),
}

module.exports = { system, NativeAudioAPIModule }
