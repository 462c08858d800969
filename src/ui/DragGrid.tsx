// A grid that is reordered by long-press and drag; one column makes it a list. Only the rows near
// the window are mounted, so a thousand cells open as fast as twenty.
import { memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useAnimatedRef } from 'react-native-reanimated'
import { within } from '@/lib/numbers'
import { guardDrag } from '@/platform/dragGuard'
import { MovingView } from '@/platform/moving'
import { gridHeight, slotDuring, slotOrigin, type GridShape } from './gridSlots'
import { LiftedCell } from './LiftedCell'
import { glide, PACE, useCalm } from './motion'
import type { PressProps } from './Press'
import { space } from './tokens'
import { useGridDrag } from './useGridDrag'
import { useLatest } from './useLatest'

/** For a cell's main `Press`: moves it by Alt and an arrow key, or by a screen reader's actions. */
export type MoveProps = Pick<PressProps, 'onKey' | 'accessibilityActions' | 'onAccessibilityAction'>

export type RenderCell = (id: string, cell: { width: number; move: MoveProps }) => ReactNode

interface Props {
  ids: readonly string[]
  cellHeight: number
  columns?: number
  gap?: number
  inset?: number
  /** The grid's width, where it is known before layout: that saves a second render. */
  width?: number
  /** How far down a cell a drag may begin. Below that is left to sliders. */
  gripHeight?: number
  /** The index to open at. */
  startAt?: number
  /** Keep it stable, or every cell renders again. */
  renderCell: RenderCell
  /** The dragged order is shown until what this returns has settled. Without it, nothing moves. */
  onMove?: (id: string, toIndex: number) => unknown
}

const SWAP = glide('transform', PACE.slow)
const MOVES = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
]

interface CellProps {
  id: string
  width: number
  render: RenderCell
  nudge: (id: string, key: string) => boolean
}

const Cell = memo(function Cell({ id, width, render, nudge }: CellProps) {
  return render(id, {
    width,
    move: {
      onKey: (key, { alt }) => alt && nudge(id, key),
      accessibilityActions: MOVES,
      onAccessibilityAction: ({ nativeEvent }) => nudge(id, nativeEvent.actionName),
    },
  })
})

export function DragGrid(props: Props) {
  const { cellHeight, columns = 1, gap = 0, inset = space.lg, startAt = 0 } = props
  const { gripHeight = cellHeight, renderCell, onMove } = props
  const screen = useWindowDimensions()
  const calm = useCalm()
  const [measuredWidth, setMeasuredWidth] = useState(screen.width)
  const [firstRow] = useState(Math.floor(startAt / columns))
  const [topRow, setTopRow] = useState(firstRow)
  const list = useAnimatedRef<ScrollView>()
  const view = useRef({ top: 0, height: screen.height })

  const count = props.ids.length
  const cellWidth = ((props.width ?? measuredWidth) - 2 * inset - (columns - 1) * gap) / columns
  const shape: GridShape = useMemo(
    () => ({ count, columns, cellWidth, cellHeight, gap, inset }),
    [count, columns, cellWidth, cellHeight, gap, inset],
  )
  const { drag, gesture, travel, hover } = useGridDrag({
    ids: props.ids,
    shape,
    gripHeight,
    onMove,
  })
  const ids = drag?.ids ?? props.ids
  const rowHeight = cellHeight + gap

  const isDragging = useLatest(() => drag !== null)
  useEffect(
    () => (list.current ? guardDrag(list.current, isDragging) : undefined),
    [list, isDragging],
  )
  const openAtStart = useLatest(() =>
    list.current?.scrollTo({ y: firstRow * rowHeight, animated: false }),
  )
  useEffect(() => void (firstRow > 0 && openAtStart()), [firstRow, openAtStart])

  const nudge = useLatest((id: string, key: string) => {
    const keys = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -columns, ArrowDown: columns }
    const step = ({ ...keys, earlier: -1, later: 1 } as Record<string, number>)[key]
    if (!step || !onMove) return step !== undefined
    const to = within(ids.indexOf(id) + step, 0, count - 1)
    onMove(id, to)
    // The view follows, or the cell would be unmounted with the focus on it.
    const { top, height } = view.current
    const { y } = slotOrigin(shape, to)
    list.current?.scrollTo({ y: within(top, y + cellHeight - height, y), animated: false })
    return true
  })

  const rowsShown = Math.ceil(screen.height / rowHeight)
  const lastTopRow = Math.max(0, Math.ceil(ids.length / columns) - rowsShown)
  const first = Math.max(0, Math.min(topRow, lastTopRow) - 1) * columns
  const last = first + (rowsShown + 2) * columns
  const shown = ids.slice(first, last).map((id, offset) => ({ id, index: first + offset }))
  // The held cell stays mounted however far the grid scrolls: its touch dies with it.
  if (drag && drag.from < first) shown.unshift({ id: drag.id, index: drag.from })
  if (drag && drag.from >= last) shown.push({ id: drag.id, index: drag.from })

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent: { layout } }) => {
          view.current.height = layout.height
          // A screen that is covered by another measures nothing.
          if (props.width === undefined && layout.width > 0) setMeasuredWidth(layout.width)
        }}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          view.current.top = contentOffset.y
          setTopRow(Math.floor(contentOffset.y / rowHeight))
        }}
      >
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={[styles.cells, { height: gridHeight(shape) }]}>
            {shown.map(({ id, index }) => {
              const { x, y } = slotOrigin(
                shape,
                drag ? slotDuring(index, drag.from, drag.to) : index,
              )
              const transform = [{ translateX: x }, { translateY: y }]
              return (
                <MovingView
                  key={id}
                  style={[
                    styles.cell,
                    !calm && SWAP,
                    id === drag?.id && styles.vacated,
                    { width: cellWidth, height: cellHeight, transform },
                  ]}
                >
                  <Cell id={id} width={cellWidth} render={renderCell} nudge={nudge} />
                </MovingView>
              )
            })}
          </View>
        </GestureDetector>
      </ScrollView>
      {drag && (
        <LiftedCell
          {...{ drag, shape, travel, list }}
          readView={() => ({ ...view.current })}
          onHover={hover}
        >
          <Cell id={drag.id} width={cellWidth} render={renderCell} nudge={nudge} />
        </LiftedCell>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 0, overflow: 'hidden' },
  cells: { overflow: 'hidden' },
  cell: { position: 'absolute' },
  vacated: { opacity: 0.2 },
})
