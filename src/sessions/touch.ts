// TODO(SESSIONS)
/** The user touched the screen or pressed a key. */
export function noteTouch() {}
