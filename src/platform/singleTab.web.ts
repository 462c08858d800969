// Only one tab can open the database. It holds a Web Lock, and the others queue for it.

const NAME = 'soundboard-data'
/** A page that comes back this soon after it gave up the lock was only reloading. */
const RELOAD_WITHIN_MS = 30_000
/** A holder that is too busy to answer is assumed to be there after this long. */
const ANSWER_WITHIN_MS = 3000

/** A tab that was waiting leaves the files alone this long, in case the holder is only reloading. */
const GRACE_MS = 2500

function wasReloadedAsHolder() {
  const leftAt = Number(sessionStorage.getItem(NAME))
  sessionStorage.removeItem(NAME)
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[]
  return navigation?.type === 'reload' && Date.now() - leftAt < RELOAD_WITHIN_MS
}

export function claimData(onTaken: () => void): Promise<void> {
  const tabs = new BroadcastChannel(NAME)
  const steal = wasReloadedAsHolder()
  let waited = false
  const wait = () => {
    waited = true
    onTaken()
  }
  const patience = steal ? undefined : setTimeout(wait, ANSWER_WITHIN_MS)
  // A held lock alone proves nothing: the page before this one may still be letting go.
  tabs.onmessage = ({ data }) => data === 'held' && wait()
  if (!steal) tabs.postMessage('asking')

  let left = false
  return new Promise((granted) => {
    const hold = () => {
      clearTimeout(patience)
      tabs.onmessage = ({ data }) => data === 'asking' && !left && tabs.postMessage('held')
      addEventListener('pagehide', () => {
        if (!left) sessionStorage.setItem(NAME, String(Date.now()))
        left = true
      })
      if (waited) setTimeout(() => left || granted(), GRACE_MS)
      else granted()
      return new Promise<never>(() => {})
    }
    // A reloaded page takes the lock back from a waiting tab, which reloads to free the files.
    navigator.locks.request(NAME, { steal }, hold).catch(() => {
      left = true
      location.reload()
    })
  })
}
