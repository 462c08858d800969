export { GestureHandlerRootView as TouchRoot } from 'react-native-gesture-handler'

/** A phone has started the gesture and animation libraries by the first screen. */
export function prepareGestures() {}
