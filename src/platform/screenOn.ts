import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { AppState } from 'react-native'

/** Stops the screen from sleeping. Returns a function that lets it again. */
export function keepScreenOn(holder?: string): () => void {
  // The system may refuse, on low battery say; the screen then just sleeps as usual.
  const ask = () => activateKeepAwakeAsync(holder).catch(() => {})
  let asked = ask()
  // A browser takes the lock away whenever the tab is hidden.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') asked = ask()
  })
  return () => {
    returns.remove()
    asked.then(() => deactivateKeepAwake(holder)).catch(() => {})
  }
}
