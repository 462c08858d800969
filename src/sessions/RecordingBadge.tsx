// TODO(SESSIONS)
export function RecordingBadge() {
  return null
}
