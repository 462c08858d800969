// TODO(EFFECTS)
/** Runs once, after the catalog has opened. */
export function startEffects() {}
