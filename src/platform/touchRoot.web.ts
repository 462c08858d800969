// Gestures need no root in the browser, so their library stays out of launch.
export { View as TouchRoot } from 'react-native'
