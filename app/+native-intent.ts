/** A share from another app opens an address that is no screen; the app stays where it is. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!/^[^/]*\/\/expo-sharing\b/.test(path)) return path
  return initial ? '/' : null
}
