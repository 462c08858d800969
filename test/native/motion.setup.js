require('react-native-gesture-handler/jestSetup')

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
// expo-router's test kit swaps in a partial mock; the real library runs well under Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'))
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}))

// Reanimated's frame loop never ends. At the mock's pace it spins a core and keeps Jest alive.
require('react-native-worklets')
globalThis.requestAnimationFrame = (onFrame) =>
  setTimeout(() => onFrame(performance.now()), 16).unref()
globalThis.cancelAnimationFrame = (frame) => clearTimeout(frame)
