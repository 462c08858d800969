// Where the cells of a grid lie. These run on the UI thread during a drag.
import { within } from '@/lib/numbers'

export interface GridShape {
  count: number
  columns: number
  cellWidth: number
  cellHeight: number
  gap: number
  /** Between the cells and the sides of the grid. */
  inset: number
}

/** Room above the first row and below the last, so that a glow is not cut off. */
const GRID_MARGIN = 8

export function slotOrigin(
  { columns, cellWidth, cellHeight, gap, inset }: GridShape,
  index: number,
) {
  'worklet'
  return {
    x: inset + (index % columns) * (cellWidth + gap),
    y: GRID_MARGIN + Math.floor(index / columns) * (cellHeight + gap),
  }
}

export function gridHeight({ count, columns, cellHeight, gap }: GridShape) {
  'worklet'
  return 2 * GRID_MARGIN + Math.max(0, Math.ceil(count / columns) * (cellHeight + gap) - gap)
}

/** The slot under a point, or the nearest one. */
export function slotAt(shape: GridShape, x: number, y: number) {
  'worklet'
  const { count, columns, cellWidth, cellHeight, gap, inset } = shape
  const column = within(Math.floor((x - inset + gap / 2) / (cellWidth + gap)), 0, columns - 1)
  const row = Math.max(0, Math.floor((y - GRID_MARGIN + gap / 2) / (cellHeight + gap)))
  return Math.min(count - 1, row * columns + column)
}

/** The slot that the cell at `index` takes while the one at `from` is held over `to`. */
export function slotDuring(index: number, from: number, to: number) {
  if (index === from) return to
  if (from < index && index <= to) return index - 1
  return to <= index && index < from ? index + 1 : index
}
