// What the audio code asks of a phone besides its engine: a documents folder, here a real one.
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

const pathOf = (part) => part.path ?? (part.startsWith('file:') ? fileURLToPath(part) : part)

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map(pathOf))
    this.uri = pathToFileURL(this.path).href
  }
  get exists() {
    return existsSync(this.path)
  }
  get size() {
    return statSync(this.path).size
  }
  open() {
    const content = readFileSync(this.path)
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(content.subarray(this.offset, (this.offset += length)))
      },
      close() {},
    }
  }
  async bytes() {
    return new Uint8Array(readFileSync(this.path))
  }
}

export const nativeModules = (documents) => ({
  'react-native': {
    Platform: { OS: 'android', select: (choices) => choices.android ?? choices.default },
    StyleSheet: { create: (styles) => styles },
    TurboModuleRegistry: {
      get: () => ({ getDevicePreferredSampleRate: () => 48000, isFfmpegEnabled: () => true }),
    },
  },
  'expo-file-system': {
    FileMode: { ReadOnly: 'r' },
    File: Entry,
    Directory: Entry,
    Paths: { document: new Entry(documents) },
  },
  '@dr.pogodin/react-native-fs': { mkdir: async (path) => mkdirSync(path, { recursive: true }) },
})
