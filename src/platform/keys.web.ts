import { stepThroughGroup } from './focus.web'
import type { KeyHandler } from './keys'

type KeyEvent = Pick<KeyboardEvent, 'key' | 'altKey' | 'ctrlKey' | 'metaKey' | 'preventDefault'>

function offer(event: KeyEvent, handler: KeyHandler) {
  if (event.ctrlKey || event.metaKey) return
  if (handler(event.key, { alt: event.altKey })) event.preventDefault()
}

const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 }

export const keyProps = (handler: KeyHandler): object => ({
  onKeyDown: (event: KeyEvent & { target: Element }) =>
    offer(event, (key, held) => {
      const step = held.alt ? undefined : ARROWS[key]
      return handler(key, held) || (!!step && stepThroughGroup(event.target, step))
    }),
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
