// Reading, hashing and storing files in the browser. Copies run in workers, off the main thread.
import { Asset } from 'expo-asset'
import { audioDirectory, listStored, storedFile } from './audioFolder.web'
import { bytesOf } from './blobBytes.web'
import type { SourceFile } from './fileTypes'
import { copyInWorker, listInWorker } from './fileWorkers.web'

/** Each name costs the page about 40 µs, so beyond this a worker is the cheaper. */
const MOST_LISTED_ON_PAGE = 500

export type BrowserSource = SourceFile & { file: File }

export const sourceOf = (file: File, folder: string | null = null): BrowserSource => ({
  file,
  name: file.name,
  folder,
  temporary: false,
  ...bytesOf(file),
  hash: async () => (await copyInWorker({ file })).hash,
  storeAs: async (name, watcher) => (await copyInWorker({ file, name }, watcher)).hash,
  lend() {
    const uri = URL.createObjectURL(file)
    return { uri, release: () => URL.revokeObjectURL(uri) }
  },
  discard() {},
})

export const storedSource = async (name: string) => sourceOf(await storedFile(name))

/** What is in the audio folder, which is thought to hold about `expected` files. */
export const storedNames = (expected: number) =>
  expected > MOST_LISTED_ON_PAGE ? listInWorker() : listStored()

export async function bundledSource(module: number, name: string): Promise<SourceFile> {
  const response = await fetch(Asset.fromModule(module).uri)
  return sourceOf(new File([await response.blob()], name))
}

type Movable = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>
}

export async function renameStored(from: string, to: string): Promise<void> {
  const directory = await audioDirectory()
  await ((await directory.getFileHandle(from)) as Movable).move(directory, to)
}

/** The browser makes no copies on the way in. */
export function clearScratch() {}
