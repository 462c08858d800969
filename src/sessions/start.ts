// TODO(SESSIONS)
/** Runs once, after the catalog has opened. */
export function startSessions() {}
