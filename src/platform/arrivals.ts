// Files shared to the app from another one.
import { File } from 'expo-file-system'
import { addEventListener } from 'expo-linking'
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing'
import { AppState } from 'react-native'
import type { Arrivals, SourceFile } from './fileTypes'
import { scratchFile, sourceAt } from './sourceFiles'

async function takeShared(): Promise<SourceFile[]> {
  try {
    // Resolving a link would fetch it, and this app goes nowhere on the internet.
    if (getSharedPayloads().some(({ shareType }) => shareType === 'url' || shareType === 'text')) {
      throw new Error('Share the audio file itself, not a link to it.')
    }
    const sources = []
    for (const { contentUri, originalName } of await getResolvedSharedPayloadsAsync()) {
      if (!contentUri) continue
      // Clearing the share deletes the system's copies, so they move out first.
      const shared = new File(contentUri)
      const name = originalName ?? shared.name
      const place = scratchFile()
      if (shared.exists) await shared.move(place)
      sources.push(sourceAt(place.uri, { name, temporary: true }))
    }
    return sources
  } finally {
    clearSharedPayloads()
  }
}

export function listenForArrivals({ onFiles }: Arrivals) {
  let taking = false
  const look = () => {
    if (taking || getSharedPayloads().length === 0) return
    taking = true
    onFiles(
      takeShared().finally(() => (taking = false)),
      null,
    )
  }
  AppState.addEventListener('change', (state) => state === 'active' && look())
  // Side by side on a tablet, the app is active already when a share opens it.
  addEventListener('url', look)
  look()
}
