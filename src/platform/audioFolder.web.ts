// The audio folder in the browser's private file system.

export const audioDirectory = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('audio', { create: true })

/** Rejects with a NotFoundError if the file is missing. */
export const storedFile = async (name: string): Promise<File> =>
  (await (await audioDirectory()).getFileHandle(name)).getFile()

/** Asks the browser not to evict the folder when the disk runs low. */
export async function prepareAudioFolder(): Promise<void> {
  // Not awaited: Firefox asks the user, who may never answer.
  void navigator.storage.persist()
}

export const listStored = async (): Promise<string[]> =>
  Array.fromAsync((await audioDirectory()).keys())

export async function removeStored(name: string): Promise<void> {
  try {
    await (await audioDirectory()).removeEntry(name)
  } catch (error) {
    if ((error as DOMException).name !== 'NotFoundError') throw error
  }
}

export async function freeBytes(): Promise<number> {
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate()
  return Math.max(0, quota - usage)
}
