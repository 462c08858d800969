// Hands orders to file workers: as many as there are orders under way, and none for long when idle.
import type { Watcher } from './fileTypes'
import type { Copied, CopyOrder, WorkerReport } from './fileWorker.web'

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

async function inWorker<Result>(order: CopyOrder | 'list', watcher?: Watcher) {
  watcher?.signal.throwIfAborted()
  const worker = idleWorkers.pop() ?? new Worker(new URL('./fileWorker', window.location.href))
  const stop = () => worker.postMessage('stop')
  watcher?.signal.addEventListener('abort', stop)
  return new Promise<Result>((resolve, reject) => {
    worker.onerror = () => reject(new Error('Part of the app did not load. Reload the page.'))
    worker.onmessage = ({ data }: MessageEvent<WorkerReport<Result>>) => {
      if ('done' in data) return watcher?.onBytes(data.done)
      rest(worker)
      if ('result' in data) resolve(data.result)
      else reject(new Error(data.failure))
    }
    worker.postMessage(order)
  }).finally(() => watcher?.signal.removeEventListener('abort', stop))
}

export const copyInWorker = (order: CopyOrder, watcher?: Watcher) =>
  inWorker<Copied>(order, watcher)

export const listInWorker = () => inWorker<string[]>('list')
