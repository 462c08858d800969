// TODO(REMOTE)
/** Runs once, after the catalog has opened. */
export function startRemote() {}
