import type { ExpoConfig } from 'expo/config'

const PAGE = '#1b1a18'

const config: ExpoConfig = {
  name: 'Tabletop Soundboard',
  slug: 'tabletop-soundboard',
  scheme: 'tabletop-soundboard',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE,
  icon: './assets/brand/icon.png',
  ios: { bundleIdentifier: 'app.tabletopsoundboard', supportsTablet: true },
  android: {
    package: 'app.tabletopsoundboard',
    adaptiveIcon: { foregroundImage: './assets/brand/mark.png', backgroundColor: PAGE },
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-font',
    [
      'expo-splash-screen',
      { image: './assets/brand/mark.png', imageWidth: 240, backgroundColor: PAGE },
    ],
  ],
}

export default config
