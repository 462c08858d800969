// TODO(BACKUP)
export function BackupRows() {
  return null
}
