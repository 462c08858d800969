import type { ExpoConfig } from 'expo/config'

const PAGE = '#1b1a18'

const AUDIO_TYPES = ['audio/*', 'application/ogg']

const android = (...names: string[]) => names.map((name) => `android.permission.${name}`)

const config: ExpoConfig = {
  name: 'Tabletop Soundboard',
  slug: 'tabletop-soundboard',
  scheme: 'tabletop-soundboard',
  version: '1.1.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE,
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: 'app.tabletopsoundboard',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Lets another phone or tablet at your table control this soundboard.',
      // The last two are how the app learns whether local network access was denied.
      NSBonjourServices: ['_ttsoundboard._tcp', '_bonjour._tcp', '_lnp._tcp'],
    },
  },
  android: {
    package: 'app.tabletopsoundboard',
    adaptiveIcon: { foregroundImage: './assets/brand/mark.png', backgroundColor: PAGE },
    allowBackup: false,
    permissions: android(
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
    ),
    // Libraries and the template ask for these. Files come only through the system's picker.
    blockedPermissions: android(
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'CHANGE_NETWORK_STATE',
      'SYSTEM_ALERT_WINDOW',
    ),
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png' },
  plugins: [
    // First, because plugins make their changes in reverse order and this one has the last word.
    './plugins/withPrivateStorage',
    'expo-router',
    'expo-sqlite',
    'expo-font',
    [
      'expo-splash-screen',
      { image: './assets/brand/mark.png', imageWidth: 240, backgroundColor: PAGE },
    ],
    ['react-native-audio-api', { iosBackgroundMode: true, androidForegroundService: true }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: 'Saves your recap cards to Photos.',
        granularPermissions: [],
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: 'group.app.tabletopsoundboard',
          activationRule: { supportsFileWithMaxCount: 1000 },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: AUDIO_TYPES,
          multipleShareMimeTypes: AUDIO_TYPES,
        },
      },
    ],
    // Remote control is a plain WebSocket, and before Android 8 a lost speaker cannot be noticed.
    ['expo-build-properties', { android: { usesCleartextTraffic: true, minSdkVersion: 26 } }],
  ],
}

export default config
