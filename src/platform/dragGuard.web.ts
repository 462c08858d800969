import type { ScrollView } from 'react-native'

const STILL_PIXELS = 4
const SAME_RELEASE_MS = 50

/** Clicks as the mouse lets go. The browser's own click waits for the drag gesture's handlers. */
function clickOnRelease(element: HTMLElement, options: AddEventListenerOptions) {
  let down: PointerEvent | undefined
  let clickedAt = -Infinity
  const onRelease = ({ target, x, y, timeStamp }: PointerEvent) => {
    const isPress = down?.pointerType === 'mouse' && down.button === 0 && down.target === target
    const isStill = down && Math.hypot(x - down.x, y - down.y) < STILL_PIXELS
    down = undefined
    if (!isPress || !isStill || !(target instanceof HTMLButtonElement)) return
    target.click()
    clickedAt = timeStamp
  }
  const onClick = (event: MouseEvent) => {
    if (!event.isTrusted) return
    if (event.timeStamp - clickedAt < SAME_RELEASE_MS) event.stopPropagation()
    clickedAt = -Infinity
  }
  element.addEventListener('pointerdown', (event) => (down = event), options)
  element.addEventListener('pointerup', onRelease, options)
  element.addEventListener('click', onClick, options)
}

export function guardDrag(list: ScrollView, isDragging: () => boolean) {
  const element = list.getScrollableNode() as HTMLElement
  const guard = new AbortController()
  const options = { capture: true, passive: false, signal: guard.signal }
  for (const type of ['touchmove', 'contextmenu', 'click']) {
    element.addEventListener(
      type,
      (event) => {
        if (!isDragging()) return
        if (event.cancelable) event.preventDefault()
        event.stopPropagation()
      },
      options,
    )
  }
  clickOnRelease(element, options)
  return () => guard.abort()
}
