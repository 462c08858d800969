import { within } from '@/lib/numbers'
import { DragGrid, type RenderCell } from '@/ui/DragGrid'
import { space, THUMB } from '@/ui/tokens'
import { useShortWindow, useTextScale } from '@/ui/width'
import { faceHeight } from './TileFace'

const LEAST_TILE_WIDTH = 170

interface Props {
  ids: readonly string[]
  width: number
  /** Renders a `Tile`. Keep it stable. */
  renderCell: RenderCell
  onMove?: (playerId: string, toIndex: number) => unknown
}

/** Tiles in as many columns as fit, with everything above their sliders a handle for dragging. */
export function TileGrid(props: Props) {
  const textScale = useTextScale()
  const face = faceHeight(useShortWindow(), textScale)
  return (
    <DragGrid
      {...props}
      columns={within(Math.floor((props.width - space.lg) / (LEAST_TILE_WIDTH * textScale)), 2, 6)}
      gap={10}
      cellHeight={face + THUMB}
      gripHeight={face}
    />
  )
}
