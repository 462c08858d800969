// TODO(REMOTE)
export function ServerControl() {
  return null
}
