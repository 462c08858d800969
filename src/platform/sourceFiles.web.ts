// Reading, hashing and storing files in the browser. Copies run in workers, off the main thread.
import { Asset } from 'expo-asset'
import { audioDirectory, storedFile } from './audioFolder.web'
import { bytesOf } from './blobBytes.web'
import type { CopyOrder, CopyReport } from './copyWorker.web'
import type { SourceFile } from './fileTypes'

const IDLE_WORKER_LIFE_MS = 10_000

const idleWorkers: Worker[] = []
let retirement: ReturnType<typeof setTimeout> | undefined

function rest(worker: Worker) {
  idleWorkers.push(worker)
  clearTimeout(retirement)
  retirement = setTimeout(
    () => idleWorkers.splice(0).forEach((idle) => idle.terminate()),
    IDLE_WORKER_LIFE_MS,
  )
}

function inWorker(order: CopyOrder, onBytes?: (done: number) => void, signal?: AbortSignal) {
  const worker = idleWorkers.pop() ?? new Worker(new URL('./copyWorker', window.location.href))
  const stop = () => worker.postMessage('stop')
  signal?.addEventListener('abort', stop)
  return new Promise<string>((resolve, reject) => {
    worker.onerror = () => reject(new Error('Part of the app did not load. Reload the page.'))
    worker.onmessage = ({ data }: MessageEvent<CopyReport>) => {
      if ('done' in data) return onBytes?.(data.done)
      rest(worker)
      if ('hash' in data) resolve(data.hash)
      else reject(new Error(data.failure))
    }
    worker.postMessage(order)
  }).finally(() => signal?.removeEventListener('abort', stop))
}

export const sourceOf = (file: File, folder: string | null = null): SourceFile => ({
  name: file.name,
  folder,
  temporary: false,
  ...bytesOf(file),
  hash: () => inWorker({ file }),
  storeAs: (name, onBytes, signal) => inWorker({ file, name }, onBytes, signal),
  lend() {
    const uri = URL.createObjectURL(file)
    return { uri, release: () => URL.revokeObjectURL(uri) }
  },
  discard() {},
})

export const storedSource = async (name: string) => sourceOf(await storedFile(name))

export const hashStored = async (name: string) => (await storedSource(name)).hash()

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
