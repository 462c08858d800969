/** An event that lower layers raise without knowing who listens. */
export function createSignal<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>()
  return {
    emit: (payload: Payload) => listeners.forEach((listener) => listener(payload)),
    /** Returns a function that stops listening. */
    listen(listener: (payload: Payload) => void): () => void {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
