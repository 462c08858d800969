import type { StyleProp, ViewStyle } from 'react-native'

/** A view that slides out by its own width, at an even pace. Only `style` and `paused` may change. */
export interface SlideProps {
  style: StyleProp<ViewStyle>
  durationMs: number
  /** How much of the slide has gone by when it mounts. */
  startMs: number
  loop: boolean
  paused: boolean
}
