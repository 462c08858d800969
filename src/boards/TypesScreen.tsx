import { useLocalSearchParams } from 'expo-router'
import { useCatalog } from '@/db/catalog'
import { playersOf, typesOf } from '@/db/select'
import { UNTYPED } from '@/lib/colors'
import { countText } from '@/lib/wording'
import { hueFor } from '@/ui/Artwork'
import { Button } from '@/ui/Button'
import { Glyph } from '@/ui/Glyph'
import { Gone } from '@/ui/Gone'
import { Page, PageScroll } from '@/ui/Page'
import { ListRow, RowGroup } from '@/ui/Rows'
import { Txt } from '@/ui/Txt'
import { Swatch } from './Swatch'
import { editType } from './TypeTray'

export function TypesScreen() {
  const { boardId } = useLocalSearchParams<{ boardId: string }>()
  const board = useCatalog(({ boards }) => boards.get(boardId))
  const types = useCatalog((catalog) => typesOf(catalog, boardId))
  const players = useCatalog((catalog) => playersOf(catalog, boardId))
  if (!board) return <Gone thing="board" />

  const countOf = (typeId: string | null) => players.filter((tile) => tile.typeId === typeId).length
  return (
    <Page
      overline={board.name}
      title="Sound Types"
      parent={`/board/${boardId}`}
      hue={hueFor(boardId)}
      footer={
        <Button
          kind="main"
          label="Add type"
          glyph="add"
          style={{ flex: 1 }}
          onPress={() => void editType(boardId)}
        />
      }
    >
      <PageScroll>
        <RowGroup>
          {types.map((type) => (
            <ListRow
              key={type.id}
              label={`Edit ${type.name}`}
              text={type.name}
              detail={`${countText(countOf(type.id), 'player')}${type.builtIn ? ' · Built in' : ''}`}
              lead={<Swatch color={type.color} size={28} />}
              trail={<Glyph name="chevron-right" tone="muted" />}
              onPress={() => void editType(boardId, type)}
            />
          ))}
          {countOf(null) > 0 && (
            <ListRow
              label={UNTYPED.name}
              detail={countText(countOf(null), 'player')}
              lead={<Swatch color={UNTYPED.color} size={28} />}
            />
          )}
        </RowGroup>
        <Txt kind="meta" tone="muted">
          A type colours its tiles, filters the board, has its own volume in the mixer, and is a
          slice of the recap.
        </Txt>
      </PageScroll>
    </Page>
  )
}
