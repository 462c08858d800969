const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// expo-sqlite's browser build loads SQLite as WebAssembly; the sample sounds are Ogg.
config.resolver.assetExts.push('wasm', 'ogg')

// A module runs when first used, so launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

// Metro's machine-wide cache would mix up two checkouts of this project.
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: path.join(__dirname, '.cache/metro') }),
]

module.exports = config
