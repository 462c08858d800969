// TODO(BACKUP)
export function exportBoard(_boardId: string) {}
