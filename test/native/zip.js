// react-native-zip-archive on fflate, a ZIP implementation that the browser's code does not share.
const fs = require('node:fs')
const { basename, join, resolve, sep } = require('node:path')
const { Platform } = require('react-native')
const { unzipSync, zipSync } = require('fflate')
const { disk } = require('./disk')

let cancelled = false

const failure = (code, message) => Object.assign(new Error(message), { code })

/** Like the native worker, it looks for a cancel between entries. */
async function betweenEntries(path) {
  await disk.midCopy(path)
  if (cancelled) throw failure('ERR_CANCELLED', 'Operation cancelled')
}

module.exports = {
  NO_COMPRESSION: 0,
  cancel: async () => void (cancelled = true),
  /** Files keep only their base names. Android deflates whatever the level. */
  async zip(paths, target, level) {
    cancelled = false
    const entries = {}
    fs.writeFileSync(target, 'PK')
    for (const path of paths) {
      await betweenEntries(path)
      entries[basename(path)] = new Uint8Array(fs.readFileSync(path))
    }
    fs.writeFileSync(target, zipSync(entries, { level: Platform.OS === 'ios' ? level : 1 }))
    return target
  },
  async listContents(source) {
    const entries = []
    const filter = ({ name: path, originalSize: size, size: compressedSize }) =>
      void entries.push({
        path,
        size,
        compressedSize,
        isDirectory: /[\\/]$/.test(path),
        isEncrypted: false,
      })
    unzipSync(fs.readFileSync(source), { filter })
    return entries
  },
  async unzip(source, target, wanted) {
    cancelled = false
    const entries = unzipSync(fs.readFileSync(source), {
      filter: ({ name }) => wanted.includes(name),
    })
    for (const [name, bytes] of Object.entries(entries)) {
      await betweenEntries(name)
      const path = resolve(join(target, Platform.OS === 'ios' ? name : name.replaceAll('\\', '/')))
      if (!path.startsWith(resolve(target) + sep)) throw failure('ERR_UNSAFE_PATH', name)
      disk.write(path, bytes)
    }
    return target
  },
}
