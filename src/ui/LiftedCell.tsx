// The copy of a cell that follows the finger, and scrolls the grid when it nears an edge.
import { useState, type ReactNode } from 'react'
import { StyleSheet, type ScrollView } from 'react-native'
import Animated, {
  scrollTo,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { within } from '@/lib/numbers'
import { gridHeight, slotAt, slotOrigin, type GridShape } from './gridSlots'
import { PACE } from './motion'
import { corner } from './tokens'
import type { Drag } from './useGridDrag'

/** Points a millisecond, for each point that the cell hangs over an edge. */
const SCROLL_RATE = 0.02

interface Props {
  drag: Drag
  shape: GridShape
  travel: SharedValue<{ x: number; y: number }>
  list: AnimatedRef<ScrollView>
  readView: () => { top: number; height: number }
  onHover: (index: number) => void
  children: ReactNode
}

export function LiftedCell({ drag, shape, travel, list, readView, onHover, children }: Props) {
  const [view] = useState(readView)
  const { from, to, released } = drag
  const top = useSharedValue(view.top)
  const over = useSharedValue(from)
  const start = slotOrigin(shape, from)

  useFrameCallback(({ timeSincePreviousFrame }) => {
    if (released) return
    const { x, y } = travel.get()
    const onScreen = start.y - view.top + y
    // Only the way it was pulled: a cell that is lifted half out of view stays put.
    const overhang =
      y < 0 ? Math.min(0, onScreen) : Math.max(0, onScreen + shape.cellHeight - view.height)
    const pull = within(overhang, -Math.abs(y), Math.abs(y))
    if (pull !== 0) {
      const step = within(pull, -120, 120) * SCROLL_RATE * Math.min(50, timeSincePreviousFrame ?? 0)
      top.set(within(top.get() + step, 0, Math.max(0, gridHeight(shape) - view.height)))
      scrollTo(list, 0, top.get(), false)
    }
    const centreX = start.x + x + shape.cellWidth / 2
    const index = slotAt(shape, centreX, onScreen + top.get() + shape.cellHeight / 2)
    if (index === over.get()) return
    over.set(index)
    scheduleOnRN(onHover, index)
  })

  const place = useAnimatedStyle(() => {
    const end = slotOrigin(shape, to)
    const landing = { duration: PACE.steady }
    const { x, y } = travel.get()
    return {
      transform: [
        { translateX: released ? withTiming(end.x, landing) : start.x + x },
        { translateY: released ? withTiming(end.y - top.get(), landing) : start.y - view.top + y },
        { scale: withTiming(released ? 1 : 1.04, landing) },
      ],
    }
  })

  return (
    <Animated.View
      aria-hidden
      style={[styles.lifted, { width: shape.cellWidth, height: shape.cellHeight }, place]}
    >
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  lifted: {
    position: 'absolute',
    borderRadius: corner.card,
    boxShadow: '0 12px 28px #00000080',
    pointerEvents: 'none',
  },
})
