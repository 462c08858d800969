import type { ScrollView } from 'react-native'

/**
 * Keeps a held drag from scrolling the list or pressing what it is let go over. Returns a function
 * that stops. On a phone, an active gesture does both by itself.
 */
export const guardDrag = (_list: ScrollView, _isDragging: () => boolean) => () => {}
