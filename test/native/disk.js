// A phone's storage on a real temporary folder, under expo-file-system's own JS.
const { createHash } = require('node:crypto')
const fs = require('node:fs')
const { tmpdir } = require('node:os')
const { basename, dirname, join } = require('node:path')
const { fileURLToPath, pathToFileURL } = require('node:url')

const DOCUMENTS = 'content://com.android.externalstorage.documents/tree/primary%3A/document/'

const root = join(tmpdir(), `soundboard-phone-${process.pid}`)

/** What tests can reach. */
const disk = {
  /** Starts again with empty storage. */
  reset() {
    fs.rmSync(root, { recursive: true, force: true })
    Object.assign(disk, {
      container: join(root, 'first container'),
      /** The user's own files, outside the app. */
      outside: join(root, 'outside'),
      /** Bytes that the app's container can hold. */
      capacity: 2 ** 34,
      /** What the system says is free, where that is not the truth. */
      claimedFree: undefined,
      /** Awaited when half of a file has been copied or it is about to be moved. */
      midCopy: async () => {},
      copies: 0,
      /** Android's documents are pipes, as a cloud provider's can be. */
      piped: false,
      pickedFolder: null,
      keptFromCloud: new Set(),
    })
    for (const folder of [disk.path('Documents'), disk.path('Caches'), disk.outside]) {
      fs.mkdirSync(folder, { recursive: true })
    }
  },
  path: (...names) => join(disk.container, ...names),
  /** Writes a file and its folders, and returns its path. */
  write(path, bytes) {
    fs.mkdirSync(dirname(path), { recursive: true })
    fs.writeFileSync(path, bytes)
    return path
  },
  /** The files under a folder of the container. */
  list: (folder) => (fs.existsSync(disk.path(folder)) ? filesUnder(disk.path(folder)) : []),
  /** As iOS does on an update. */
  moveContainer() {
    const moved = join(root, 'second container')
    fs.renameSync(disk.container, moved)
    disk.container = moved
  },
  fileUri: (path) => pathToFileURL(path).href,
  /** As Android's document provider addresses a file outside the app. */
  documentUri: (path) =>
    DOCUMENTS + encodeURIComponent(`primary:${path.slice(disk.outside.length + 1)}`),
  pathOf: (uri) =>
    uri.startsWith(DOCUMENTS)
      ? join(disk.outside, decodeURIComponent(uri.slice(DOCUMENTS.length)).replace('primary:', ''))
      : fileURLToPath(uri),
}

const filesUnder = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .map((name) => join(folder, name))
    .filter((path) => fs.statSync(path).isFile())
    .sort()

const free = () =>
  disk.list('').reduce((left, path) => left - fs.statSync(path).size, disk.capacity)

class Entry {
  constructor(uri) {
    this.uri = uri
  }
  get path() {
    return disk.pathOf(this.uri)
  }
  get exists() {
    return fs.existsSync(this.path)
  }
  validatePath() {}
  delete() {
    fs.rmSync(this.path, { recursive: true })
  }
  placeIn(target, { overwrite } = {}) {
    const path = target instanceof NativeFile ? target.path : join(target.path, basename(this.path))
    if (!overwrite && fs.existsSync(path)) throw new Error('Destination already exists')
    return path
  }
  moveSync(target, options) {
    const path = this.placeIn(target, options)
    fs.renameSync(this.path, path)
    this.uri = disk.fileUri(path)
  }
  async move(target, options) {
    await disk.midCopy(this.path)
    this.moveSync(target, options)
  }
}

class NativeFile extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0
  }
  create({ intermediates, overwrite } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true })
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' })
  }
  write(content, { encoding, append } = {}) {
    fs.writeFileSync(this.path, content, { encoding, flag: append ? 'a' : 'w' })
  }
  bytesSync = () => new Uint8Array(fs.readFileSync(this.path))
  bytes = async () => this.bytesSync()
  textSync = () => fs.readFileSync(this.path, 'utf8')
  text = async () => this.textSync()
  base64 = async () => fs.readFileSync(this.path, 'base64')
  /** Like the system's, it leaves a partial file behind when it fails. */
  async copy(target, options) {
    const path = this.placeIn(target, options)
    const bytes = fs.readFileSync(this.path)
    const append = (part) => {
      const room = Math.max(0, free())
      fs.appendFileSync(path, part.subarray(0, room))
      if (part.length > room) throw new Error('write failed: ENOSPC (No space left on device)')
    }
    disk.copies++
    fs.writeFileSync(path, '')
    append(bytes.subarray(0, bytes.length / 2))
    await disk.midCopy(this.path)
    append(bytes.subarray(bytes.length / 2))
  }
  open(mode = 'rw') {
    if (disk.piped && this.uri.startsWith(DOCUMENTS)) throw new Error('Illegal seek')
    const descriptor = fs.openSync(this.path, { r: 'r', wa: 'a', wt: 'w' }[mode] ?? 'r+')
    return {
      offset: 0,
      size: this.size,
      readBytes(length) {
        const bytes = new Uint8Array(length)
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset)
        this.offset += count
        return bytes.slice(0, count)
      },
      writeBytes(bytes) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset)
      },
      close: () => fs.closeSync(descriptor),
    }
  }
}

class NativeDirectory extends Entry {
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('Destination already exists')
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates })
  }
  listAsRecords() {
    const address = this.uri.startsWith(DOCUMENTS) ? disk.documentUri : disk.fileUri
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: address(join(this.path, entry.name)) + (entry.isDirectory() ? '/' : ''),
    }))
  }
}

const expoModule = {
  FileSystemFile: NativeFile,
  FileSystemDirectory: NativeDirectory,
  FileSystemDownloadTask: class {},
  FileSystemUploadTask: class {},
  get documentDirectory() {
    return `${disk.fileUri(disk.path('Documents'))}/`
  },
  get cacheDirectory() {
    return `${disk.fileUri(disk.path('Caches'))}/`
  },
  get availableDiskSpace() {
    return disk.claimedFree ?? free()
  },
  async pickDirectoryAsync() {
    if (!disk.pickedFolder) throw new Error('The file picker was cancelled by the user')
    return { uri: disk.pickedFolder }
  },
}

/** @dr.pogodin/react-native-fs, which takes plain paths and does not decode them. */
const reactNativeFs = {
  async mkdir(path, options) {
    fs.mkdirSync(path, { recursive: true })
    if (options?.NSURLIsExcludedFromBackupKey) disk.keptFromCloud.add(path)
  },
  readdir: async (path) => fs.readdirSync(path),
  hash: async (path, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
}

disk.reset()

module.exports = { disk, expoModule, reactNativeFs }
