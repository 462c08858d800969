// The Recaps tab, and one board's session history.
import { FlashList } from '@shopify/flash-list'
import { router, useLocalSearchParams } from 'expo-router'
import { StyleSheet } from 'react-native'
import { useCatalog } from '@/db/catalog'
import { hueFor } from '@/ui/Artwork'
import { Blank } from '@/ui/Blank'
import { Button } from '@/ui/Button'
import { Gone } from '@/ui/Gone'
import { Page } from '@/ui/Page'
import { space } from '@/ui/tokens'
import { recapsOf } from '../select'
import { HistoryRow } from './HistoryRow'
import { Totals } from './Totals'

function History({ boardId }: { boardId?: string }) {
  const recaps = useCatalog((catalog) => recapsOf(catalog, boardId))
  if (recaps.length === 0) {
    return (
      <Blank
        glyph="outlined-flag"
        title="No recaps yet"
        message="Press the flag on a board when the game begins, and again when it ends. The night becomes a card to send to your players."
      >
        <Button
          kind="main"
          label={boardId ? 'Go to the board' : 'Go to Boards'}
          onPress={() => (boardId ? router.dismissTo(`/board/${boardId}`) : router.navigate('/'))}
        />
      </Blank>
    )
  }
  return (
    <FlashList
      data={recaps}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<Totals boardId={boardId} recaps={recaps} />}
      renderItem={({ item }) => <HistoryRow session={item} />}
    />
  )
}

export const RecapsScreen = () => (
  <Page overline="Every campaign" title="Recaps">
    <History />
  </Page>
)

export function BoardHistoryScreen() {
  const { boardId } = useLocalSearchParams<{ boardId: string }>()
  const name = useCatalog(({ boards }) => boards.get(boardId)?.name)
  if (name === undefined) return <Gone thing="board" />
  return (
    <Page
      overline={name}
      title="Session history"
      parent={`/board/${boardId}`}
      hue={hueFor(boardId)}
    >
      <History boardId={boardId} />
    </Page>
  )
}

const styles = StyleSheet.create({ list: { padding: space.lg, paddingTop: space.sm } })
