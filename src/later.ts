// Backup and Remote, which load on first use. They are one piece because both need zod, and the
// bundler loads at launch whatever two separate pieces share.
export { restore } from '@/backup/restoring'
export { backUp, saveRawFiles } from '@/backup/writing'
export * from '@/remote/machinery'
