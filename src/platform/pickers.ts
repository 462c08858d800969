// The system's file and folder pickers. Each resolves to null when the user backs out.
import { getDocumentAsync } from 'expo-document-picker'
import { Directory } from 'expo-file-system'
import { Platform } from 'react-native'
import { pace } from '@/lib/pace'
import { isSystemFolder, type SourceFile } from './fileTypes'
import { sourceAt } from './sourceFiles'

export async function pickFiles(multiple: boolean): Promise<SourceFile[] | null> {
  // No filter by type, which can hide Ogg and FLAC; content is checked afterwards.
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: false })
  if (!assets) return null
  const sources = []
  for (const { uri, name } of assets) {
    await pace()
    sources.push(sourceAt(uri, { name, temporary: Platform.OS === 'ios' }))
  }
  return sources
}

/** Android's addresses end in a document id, which at the top of a volume is `primary:Music`. */
const nameOf = ({ name, uri }: { name: string; uri: string }) =>
  uri.startsWith('content:') ? name.replace(/^(primary|home|[\dA-F]{4}-[\dA-F]{4}):/, '') : name

async function filesUnder(directory: Directory, folder: string, found: SourceFile[]) {
  for (const entry of directory.list()) {
    await pace()
    const name = nameOf(entry)
    if (!(entry instanceof Directory)) found.push(sourceAt(entry.uri, { name, folder }))
    else if (!isSystemFolder(name)) await filesUnder(entry, `${folder}/${name}`, found)
  }
  return found
}

export async function pickFolder(): Promise<SourceFile[] | null> {
  const directory = await Directory.pickDirectoryAsync().catch((error: Error) => {
    if (/cancelled/i.test(error.message)) return null
    throw error
  })
  return directory && filesUnder(directory, nameOf(directory), [])
}
