// expo-audio: a player that loads a moment after it is made, and remembers what it was told.
jest.mock('expo-audio', () => {
  const { existsSync } = require('node:fs')
  const { disk } = require('./disk')
  const players = []

  function createAudioPlayer({ uri }, options) {
    const listeners = new Set()
    const player = {
      uri,
      options,
      isLoaded: false,
      playing: false,
      released: false,
      currentTime: 0,
      emit: (status) => listeners.forEach((listener) => listener(status)),
      addListener(_event, listener) {
        listeners.add(listener)
        return { remove: () => listeners.delete(listener) }
      },
      play: () => void (player.playing = true),
      pause: () => void (player.playing = false),
      seekTo: async (seconds) => void (player.currentTime = seconds),
      remove() {},
      release: () => void (player.released = true),
    }
    setImmediate(() => {
      player.isLoaded = existsSync(disk.pathOf(uri))
      player.emit({ isLoaded: player.isLoaded, error: player.isLoaded ? null : 'Source error' })
    })
    players.push(player)
    return player
  }

  return { players, createAudioPlayer, setAudioModeAsync: jest.fn(async () => {}) }
})
