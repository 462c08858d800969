// The type and the words that narrow an open board, and the tiles that they leave.
import { useState } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { useCatalog } from '@/db/catalog'
import { playersOf, typesOf } from '@/db/select'
import { visibleTiles, type TileFilter } from './filter'

export function useTileFilter(boardId: string) {
  /** Null while the search box is closed. */
  const [query, setQuery] = useState<string | null>(null)
  const [chosenType, onChoose] = useState<TileFilter['typeId']>()

  const types = useCatalog((catalog) => typesOf(catalog, boardId))
  const anyUntyped = useCatalog((rows) => playersOf(rows, boardId).some((tile) => !tile.typeId))
  // A filter whose chip has gone would hide every tile with no way to see why.
  const hasChip = chosenType === null ? anyUntyped : types.some((type) => type.id === chosenType)
  const filter = { typeId: hasChip ? chosenType : undefined, query: query ?? '' }
  const ids = useCatalog(
    useShallow((rows) => visibleTiles(playersOf(rows, boardId), filter).map((tile) => tile.id)),
  )

  return {
    ids,
    /** Changes with the filter, so that the grid starts again from its top. */
    key: `${filter.typeId} ${filter.query}`,
    chips: { types, anyUntyped, chosen: filter.typeId, onChoose },
    query,
    setQuery,
    clear: () => {
      setQuery(null)
      onChoose(undefined)
    },
  }
}
