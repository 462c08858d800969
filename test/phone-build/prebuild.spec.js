// What `expo prebuild` makes of app.config.ts and plugins/, in a scratch copy of the project.
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import plist from '@expo/plist'
import { expect, test } from '@playwright/test'
import { AndroidConfig } from 'expo/config-plugins'
import { dependencies } from '../../package.json'
import { ROOT, tool } from './expo'

const { readAndroidManifestAsync } = AndroidConfig.Manifest
const MANIFEST = 'src/main/AndroidManifest.xml'

let project, manifest, application, info
const read = (path) => readFileSync(join(project, path), 'utf8')
const nameOf = ({ $ }) => $['android:name']

/** The names of the packages that a build for `platform` links. */
async function linked(platform) {
  const ask = async (question) =>
    JSON.parse(await tool(`expo-modules-autolinking ${question} --platform ${platform} --json`))
  const names = [
    ...Object.keys((await ask('react-native-config')).dependencies),
    ...(await ask('resolve')).modules.map(({ packageName }) => packageName),
  ]
  return [...new Set(names)]
}

test.describe.configure({ mode: 'default' })

test.beforeAll(async () => {
  project = mkdtempSync(join(tmpdir(), 'prebuild-'))
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'assets/brand'])
    cpSync(join(ROOT, path), join(project, path), { recursive: true })
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'))
  await tool('expo prebuild --no-install', project)
  manifest = (await readAndroidManifestAsync(join(project, 'android/app', MANIFEST))).manifest
  application = manifest.application[0]
  info = plist.parse(read('ios/TabletopSoundboard/Info.plist'))
})

test.afterAll(() => rmSync(project, { recursive: true }))

test('audio goes on in the background', () => {
  expect(info.UIBackgroundModes).toEqual(['audio'])
  expect(application.service.map(({ $ }) => $)).toMatchObject([
    {
      'android:name': 'com.swmansion.audioapi.system.CentralizedForegroundService',
      'android:foregroundServiceType': 'mediaPlayback',
    },
  ])
})

test('iOS asks only for the local network and to add to Photos', () => {
  expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ])
})

test('Android asks for no microphone and reads no media, libraries included', async () => {
  const paths = (await linked('android'))
    .map((name) => join(ROOT, 'node_modules', name, 'android', MANIFEST))
    .filter(existsSync)
  const libraries = await Promise.all(paths.map(readAndroidManifestAsync))
  const own = manifest['uses-permission']
  const removed = own.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf)
  const asked = [...own, ...libraries.flatMap((each) => each.manifest['uses-permission'] ?? [])]
  const merged = new Set(asked.map(nameOf).filter((name) => !removed.includes(name)))

  expect([...merged].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CHANGE_WIFI_MULTICAST_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ])
  expect(own.find((each) => nameOf(each).endsWith('WRITE_EXTERNAL_STORAGE')).$).toMatchObject({
    'android:maxSdkVersion': '32',
    'tools:node': 'replace',
  })
})

// On iOS the folder is marked when it is made: see src/platform/privacy.phone.test.ts.
test('nothing goes to a cloud', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/no_cloud_backup',
  })
  expect(read('android/app/src/main/res/xml/no_cloud_backup.xml')).toMatch(
    /<cloud-backup>[^]*<exclude domain="file" path="\." \/>[^]*<\/cloud-backup>/,
  )
  const entitlements = read('ios/TabletopSoundboard/TabletopSoundboard.entitlements')
  expect(Object.keys(plist.parse(entitlements))).toEqual(['com.apple.security.application-groups'])
})

test('the app does not look for updates', () => {
  expect(plist.parse(read('ios/TabletopSoundboard/Supporting/Expo.plist')).EXUpdatesEnabled).toBe(
    false,
  )
  const setting = application['meta-data'].find((each) => nameOf(each).endsWith('updates.ENABLED'))
  expect(setting.$['android:value']).toBe('false')
})

test('remote control can find and reach a host', () => {
  const source = readFileSync(join(ROOT, 'src/platform/hostRecord.ts'), 'utf8')
  const [, type] = /SERVICE_TYPE = '(\w+)'/.exec(source)
  expect(info.NSBonjourServices).toEqual(
    expect.arrayContaining([`_${type}._tcp`, '_bonjour._tcp', '_lnp._tcp']),
  )
  expect(info.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true)
  expect(application.$['android:usesCleartextTraffic']).toBe('true')
})

test('other apps can share audio in', () => {
  const { NSExtension } = plist.parse(read('ios/expo-sharing-extension/Info.plist'))
  expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
    NSExtensionActivationSupportsFileWithMaxCount: 1000,
  })
  const forAudio = application.activity[0]['intent-filter'].filter(({ data = [] }) =>
    data.some(({ $ }) => $['android:mimeType'] === 'audio/*'),
  )
  expect(forAudio.map(({ action }) => nameOf(action[0]))).toEqual([
    'android.intent.action.SEND',
    'android.intent.action.SEND_MULTIPLE',
  ])
})

for (const platform of ['ios', 'android']) {
  test(`every dependency with ${platform} code is linked`, async () => {
    const native = Object.keys(dependencies).filter((name) =>
      readdirSync(join(ROOT, 'node_modules', name)).includes(platform),
    )
    const names = await linked(platform)
    expect(native.length).toBeGreaterThan(20)
    expect(native.filter((name) => !names.includes(name))).toEqual([])
  })
}
