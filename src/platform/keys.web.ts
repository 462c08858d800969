import type { KeyHandler } from './keys'

type KeyEvent = Pick<KeyboardEvent, 'key' | 'altKey' | 'ctrlKey' | 'metaKey' | 'preventDefault'>

function offer(event: KeyEvent, handler: KeyHandler) {
  if (event.ctrlKey || event.metaKey) return
  if (handler(event.key, { alt: event.altKey })) event.preventDefault()
}

export const keyProps = (handler: KeyHandler): object => ({
  onKeyDown: (event: KeyEvent) => offer(event, handler),
})

export function listenForKeys(handler: KeyHandler) {
  const onKeyDown = (event: KeyboardEvent) => {
    const busy = event.target instanceof Element && event.target.closest('input, [aria-modal]')
    if (!busy && !event.repeat) offer(event, handler)
  }
  // Capturing, because pressables and text fields stop the keys they hear.
  document.addEventListener('keydown', onKeyDown, true)
  return () => document.removeEventListener('keydown', onKeyDown, true)
}
