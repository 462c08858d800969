// TODO(REMOTE)
export function RemoteEffects() {
  return null
}
