// The long-press drag of a grid: one gesture for all its cells, followed on the UI thread.
import { useEffect, useMemo, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useLatest } from './useLatest'
import { feel } from './feel'
import { slotAt, slotOrigin, type GridShape } from './gridSlots'
import { PACE } from './motion'

const HOLD_MS = 300

export interface Drag {
  id: string
  /** The order when it was lifted. It is shown until the new one has been stored. */
  ids: readonly string[]
  from: number
  to: number
  released: boolean
}

interface Options {
  ids: readonly string[]
  shape: GridShape
  gripHeight: number
  onMove?: (id: string, toIndex: number) => unknown
}

export function useGridDrag({ ids, shape, gripHeight, onMove }: Options) {
  const [drag, setDrag] = useState<Drag | null>(null)
  const pressed = useSharedValue({ index: 0, x: 0, y: 0 })
  /** How far the finger has gone since it lifted the cell. */
  const travel = useSharedValue({ x: 0, y: 0 })

  const lift = useLatest((from: number) => {
    const id = ids[from]
    if (id === undefined || drag) return
    feel('lift')
    setDrag({ id, ids, from, to: from, released: false })
  })

  const enabled = onMove !== undefined
  const gesture = useMemo(() => {
    const release = (completed: boolean) =>
      setDrag((held) => held && { ...held, to: completed ? held.to : held.from, released: true })
    return Gesture.Pan()
      .enabled(enabled)
      .activateAfterLongPress(HOLD_MS)
      .onTouchesDown(({ allTouches: [touch], numberOfTouches }, manager) => {
        if (!touch || numberOfTouches > 1) return
        const index = slotAt(shape, touch.x, touch.y)
        const origin = slotOrigin(shape, index)
        if (touch.y - origin.y > gripHeight || touch.x - origin.x > shape.cellWidth) manager.fail()
        pressed.set({ index, x: touch.absoluteX, y: touch.absoluteY })
      })
      .onStart(() => {
        travel.set({ x: 0, y: 0 })
        scheduleOnRN(lift, pressed.get().index)
      })
      .onUpdate(({ absoluteX, absoluteY }) =>
        travel.set({ x: absoluteX - pressed.get().x, y: absoluteY - pressed.get().y }),
      )
      .onEnd((_, completed) => scheduleOnRN(release, completed))
  }, [enabled, shape, gripHeight, lift, pressed, travel])

  const store = useLatest(({ id, from, to }: Drag) => from !== to && onMove?.(id, to))
  useEffect(() => {
    if (!drag?.released) return
    const landed = new Promise((resolve) => setTimeout(resolve, PACE.steady))
    void Promise.all([store(drag), landed]).finally(() => setDrag(null))
  }, [drag, store])

  const hover = useLatest((to: number) => {
    feel('choose')
    setDrag((held) => (held && !held.released ? { ...held, to } : held))
  })

  return { drag, gesture, travel, hover }
}
