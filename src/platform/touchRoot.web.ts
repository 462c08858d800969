// Gestures need no root in the browser, so their libraries stay out of launch.
import { Gesture } from 'react-native-gesture-handler'
import { makeMutable } from 'react-native-reanimated'

export { View as TouchRoot } from 'react-native'

const STEP_MS = 100

/** A library starts when it is first used, which would otherwise hold up the first grid. */
export function prepareGestures() {
  setTimeout(() => makeMutable(0), STEP_MS)
  setTimeout(() => Gesture.Pan(), 2 * STEP_MS)
}
