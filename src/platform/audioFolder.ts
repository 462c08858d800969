// The app's own copies of the user's audio, each named `<id>.<true extension>`.
import { mkdir, readdir } from '@dr.pogodin/react-native-fs'
import { Directory, File, Paths } from 'expo-file-system'

// Looked up on every use and never stored, because iOS moves the app's container on update.
export const audioDirectory = () => new Directory(Paths.document, 'audio')

export const storedUri = (name: string) => new File(audioDirectory(), name).uri

/** A `file://` address as the plain path that native libraries other than Expo's take. */
export const plainPath = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''))

/** Makes the folder, out of iCloud's reach. Call it before writing there. */
export const prepareAudioFolder = () =>
  mkdir(plainPath(audioDirectory().uri), { NSURLIsExcludedFromBackupKey: true })

export async function listStored(): Promise<string[]> {
  const directory = audioDirectory()
  // Expo's own listing would block JS.
  return directory.exists ? readdir(plainPath(directory.uri)) : []
}

/** A file that has gone already is no failure. */
export async function removeStored(name: string): Promise<void> {
  const file = new File(audioDirectory(), name)
  if (file.exists) file.delete()
}

export const freeBytes = async (): Promise<number> => Paths.availableDiskSpace
