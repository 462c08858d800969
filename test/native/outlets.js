// Where a picture can go on a phone, and the view-shot that takes it.
const { readFileSync } = require('node:fs')
const { fileURLToPath } = require('node:url')

const outlets = {
  reset: () =>
    Object.assign(outlets, {
      /** The user's answer to the Photos permission, and the arguments of each request. */
      photosAllowed: true,
      photoRequests: [],
      photos: [],
      clipboard: null,
      shared: [],
      captureFailure: null,
    }),
}
outlets.reset()

/** The "picture" is JSON of the view's words and of the size of each image in it. */
const viewShot = {
  async captureRef(view, { format, result }) {
    if (outlets.captureFailure) throw new Error(outlets.captureFailure)
    if (!view || format !== 'png' || result !== 'base64') throw new Error('Bad capture options')
    const { screen } = require('@testing-library/react-native')
    const stage = screen.UNSAFE_root.find((node) => node.instance === view)
    const hosts = (type) => stage.findAll((node) => node.type === type).map(({ props }) => props)
    const picture = {
      words: hosts('Text').map(({ children }) => children),
      images: hosts('Image').map(({ source, style }) => ({ uri: source.testUri, ...style })),
    }
    return Buffer.from(JSON.stringify(picture)).toString('base64')
  },
}

/** Like the libraries, takes only a file:// address. */
const pictureAt = (uri) => {
  const path = fileURLToPath(uri)
  return { name: path.split('/').pop(), ...JSON.parse(readFileSync(path, 'utf8')) }
}

const mediaLibrary = {
  async requestPermissionsAsync(...request) {
    outlets.photoRequests.push(request)
    return { granted: outlets.photosAllowed, status: outlets.photosAllowed ? 'granted' : 'denied' }
  },
  async saveToLibraryAsync(uri) {
    if (!outlets.photosAllowed || outlets.photoRequests.length === 0) {
      throw new Error('Missing MEDIA_LIBRARY write permission.')
    }
    outlets.photos.push(pictureAt(uri))
  },
}

const clipboard = {
  async setImageAsync(base64) {
    outlets.clipboard = JSON.parse(Buffer.from(base64, 'base64').toString())
  },
  async setStringAsync(text) {
    outlets.clipboard = text
    return true
  },
}

const shareOut = {
  isAvailableAsync: async () => true,
  shareAsync: async (uri, options) => void outlets.shared.push({ uri, ...options }),
}

module.exports = { outlets, viewShot, mediaLibrary, clipboard, shareOut, pictureAt }
