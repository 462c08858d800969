import { Tabs } from 'expo-router/js-tabs'

/** The tab bar itself is drawn by the shell, under the dock. */
export const TabScreens = () => <Tabs tabBar={() => null} screenOptions={{ headerShown: false }} />
