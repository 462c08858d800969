// Keeps the user's audio on the phone, and the app out of the user's other files.
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')
const { mkdirSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')

const RULES = 'no_cloud_backup'
const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE'

// From Android 12 these rules decide. They leave a cable or Wi-Fi move to a new phone alone.
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n')}
  </cloud-backup>
</data-extraction-rules>
`

const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml')
      mkdirSync(folder, { recursive: true })
      writeFileSync(join(folder, `${RULES}.xml`), RULES_XML)
      return mod
    },
  ])

module.exports = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const { manifest } = mod.modResults
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`

    // Saving a card to Photos needs this up to Android 12. One library asks for it with no limit.
    manifest['uses-permission'] = manifest['uses-permission']
      .filter(({ $ }) => $['android:name'] !== WRITE_STORAGE)
      .concat({
        $: {
          'android:name': WRITE_STORAGE,
          'android:maxSdkVersion': '32',
          'tools:node': 'replace',
        },
      })
    return mod
  })
