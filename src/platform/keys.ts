// Hardware keys. Phones leave them to the system's own focus and screen-reader handling.

/** Returns true for a key it used. */
export type KeyHandler = (key: string, held: { alt: boolean }) => boolean

/** Props that give a focused view its keys. */
export const keyProps = (_handler: KeyHandler): object => ({})

/** Hears keys pressed outside any text field or sheet. Returns a function that stops. */
export const listenForKeys = (_handler: KeyHandler) => () => {}
