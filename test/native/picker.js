// The system's pickers and share sheet, handing over files as each platform does.
const { randomUUID } = require('node:crypto')
const { copyFileSync, mkdirSync, rmSync, statSync } = require('node:fs')
const { basename, join } = require('node:path')
const { Platform } = require('react-native')
const { disk } = require('./disk')

let picked = null
let shared = []

function copyInto(folder, path) {
  const place = disk.path(folder, randomUUID())
  mkdirSync(place, { recursive: true })
  copyFileSync(path, join(place, basename(path)))
  return disk.fileUri(join(place, basename(path)))
}

/** What tests can reach. Paths lie under `disk.outside`. */
const user = {
  willPick: (paths) => void (picked = paths),
  willPickFolder(path) {
    disk.pickedFolder = Platform.OS === 'ios' ? `${disk.fileUri(path)}/` : disk.documentUri(path)
  },
  shares: (paths) => void (shared = paths.map((value) => ({ value, shareType: 'audio' }))),
  sharesLink: (value) => void (shared = [{ value, shareType: 'url' }]),
}

const documentPicker = {
  async getDocumentAsync({ multiple, copyToCacheDirectory = true } = {}) {
    const paths = picked?.slice(0, multiple ? undefined : 1)
    picked = null
    if (!paths) return { canceled: true, assets: null }
    const address = (path) => {
      if (copyToCacheDirectory) return copyInto('Caches/DocumentPicker', path)
      return Platform.OS === 'ios' ? copyInto('tmp/Inbox', path) : disk.documentUri(path)
    }
    const assets = paths.map((path) => ({
      uri: address(path),
      name: basename(path),
      size: statSync(path).size,
    }))
    return { canceled: false, assets }
  },
}

/** The receiving half of expo-sharing. */
const shareIn = {
  getSharedPayloads: () => shared,
  getResolvedSharedPayloadsAsync: async () =>
    shared.map((payload) => {
      if (payload.shareType === 'url') throw new Error('This would have fetched the link.')
      const contentUri = copyInto('Caches/expo-sharing', payload.value)
      return { ...payload, contentUri, originalName: basename(payload.value) }
    }),
  clearSharedPayloads() {
    shared = []
    rmSync(disk.path('Caches/expo-sharing'), { recursive: true, force: true })
  },
}

module.exports = { user, documentPicker, shareIn }
