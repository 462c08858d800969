// TODO(LIBRARY)
/** Runs once, after the catalog has opened. */
export function startLibrary() {}
