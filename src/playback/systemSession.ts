// TODO(PHONE): background audio, the lock screen, calls and lost speakers.
export function startSystemSession() {}

/** Keeps the app alive with the screen locked, even in silence. Returns a function that lets go. */
export const holdSystemSession = (_reason: 'recording' | 'serving') => () => {}
