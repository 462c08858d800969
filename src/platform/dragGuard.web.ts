import type { ScrollView } from 'react-native'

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
  return () => guard.abort()
}
