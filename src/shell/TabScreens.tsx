import { Tabs } from 'expo-router/js-tabs'
import { afterLaunch } from './afterLaunch'

// The navigator's own background is light, and would flash while the data opens.
const OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: 'transparent' } }

/** The tab bar itself is drawn by the shell, under the dock. */
export const TabScreens = () => (
  <Tabs screenLayout={afterLaunch} tabBar={() => null} screenOptions={OPTIONS} />
)
