// Only one tab can open the database. It holds a Web Lock, and the others queue for it.

const NAME = 'soundboard-data'
/** A page that comes back this soon after it gave up the lock was only reloading. */
const RELOAD_WITHIN_MS = 30_000
/** A holder that is too busy to answer is assumed to be there after this long. */
const ANSWER_WITHIN_MS = 3000

function wasReloadedAsHolder() {
  const leftAt = Number(sessionStorage.getItem(NAME))
  sessionStorage.removeItem(NAME)
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[]
  return navigation?.type === 'reload' && Date.now() - leftAt < RELOAD_WITHIN_MS
}

export function claimData(onTaken: () => void): Promise<void> {
  const tabs = new BroadcastChannel(NAME)
  const steal = wasReloadedAsHolder()
  const patience = steal ? undefined : setTimeout(onTaken, ANSWER_WITHIN_MS)
  // A held lock alone proves nothing: the page before this one may still be letting go.
  tabs.onmessage = ({ data }) => data === 'held' && onTaken()
  if (!steal) tabs.postMessage('asking')

  return new Promise((granted) => {
    const hold = () => {
      clearTimeout(patience)
      let left = false
      tabs.onmessage = ({ data }) => data === 'asking' && !left && tabs.postMessage('held')
      addEventListener('pagehide', () => {
        left = true
        sessionStorage.setItem(NAME, String(Date.now()))
      })
      granted()
      return new Promise<never>(() => {})
    }
    // A reloaded page takes the lock back from a waiting tab, which reloads to free the files.
    navigator.locks.request(NAME, { steal }, hold).catch(() => {
      addEventListener('pagehide', () => sessionStorage.removeItem(NAME))
      location.reload()
    })
  })
}
