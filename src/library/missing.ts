// TODO(LIBRARY)
/** Marks the files whose stored copy has gone, and unmarks those that came back. */
export async function checkStoredFiles() {}

/** Opens the picker to replace a missing file. Call it straight from a press. */
export function relink(_fileId: string) {}
