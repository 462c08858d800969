import { router } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCatalog } from '@/db/catalog'
import { boardsOf, lastUsedBoard } from '@/db/select'
import { causeText } from '@/lib/wording'
import { hueFor } from '@/ui/Artwork'
import { Blank } from '@/ui/Blank'
import { Button, GlyphButton } from '@/ui/Button'
import { notifyProblem } from '@/ui/notices'
import { Page, PageScroll } from '@/ui/Page'
import { usePaint } from '@/ui/paint'
import { space } from '@/ui/tokens'
import { useWidthClass } from '@/ui/width'
import { askForNewBoard } from './boardActions'
import { BoardCard } from './BoardCard'
import { addSampleBoard } from './sampleBoard'

function SampleButton() {
  const [busy, setBusy] = useState(false)
  const open = () => {
    setBusy(true)
    addSampleBoard().then(
      (id) => router.push(`/board/${id}`),
      (error) => {
        setBusy(false)
        notifyProblem(`The sample board could not be added: ${causeText(error)}`)
      },
    )
  }
  return <Button label="Try a sample board" glyph="play-arrow" busy={busy} onPress={open} />
}

export function BoardsScreen() {
  const boards = useCatalog(boardsOf)
  const narrow = useWidthClass() === 'narrow'
  const { accent } = usePaint()
  const latest = useCatalog(lastUsedBoard)
  return (
    <Page
      overline="Tabletop Soundboard"
      title="Your boards"
      hue={latest ? hueFor(latest.id) : accent}
      actions={
        <GlyphButton
          filled
          label="New soundboard"
          glyph="add"
          style={styles.add}
          onPress={askForNewBoard}
        />
      }
    >
      {boards.length === 0 ? (
        <Blank
          glyph="grid-view"
          title="Set the scene"
          message="A soundboard holds one campaign’s effects, loops and playlists, made from your own audio. Nothing leaves this device."
        >
          <Button kind="main" label="Create your first soundboard" onPress={askForNewBoard} />
          <SampleButton />
        </Blank>
      ) : (
        <PageScroll>
          <View style={styles.list}>
            {boards.map((board) => (
              <View key={board.id} style={narrow ? styles.whole : styles.half}>
                <BoardCard board={board} />
              </View>
            ))}
          </View>
        </PageScroll>
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  add: { marginRight: space.sm },
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  whole: { width: '100%' },
  half: { flexGrow: 1, flexBasis: '40%', maxWidth: '50%' },
})
