import { Tabs } from 'expo-router/js-tabs'
import { afterLaunch } from './afterLaunch'

/** The tab bar itself is drawn by the shell, under the dock. */
export const TabScreens = () => (
  <Tabs screenLayout={afterLaunch} tabBar={() => null} screenOptions={{ headerShown: false }} />
)
