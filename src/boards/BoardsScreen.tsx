import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import { router } from 'expo-router'
import { memo, useState } from 'react'
import { View } from 'react-native'
import { readRows, useCatalog } from '@/db/catalog'
import { boardsOf, playersOf, playlistsOf } from '@/db/select'
import type { Soundboard } from '@/db/tables'
import { causeText, countText } from '@/lib/wording'
import { useLive } from '@/playback/live'
import { Artwork, hueFor } from '@/ui/Artwork'
import { showMenu } from '@/ui/ask'
import { Blank } from '@/ui/Blank'
import { Button, GlyphButton } from '@/ui/Button'
import { Glyph } from '@/ui/Glyph'
import { notifyProblem } from '@/ui/notices'
import { Page, PageScroll } from '@/ui/Page'
import { themed, usePaint } from '@/ui/paint'
import { Press } from '@/ui/Press'
import { corner, space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { askForNewBoard, boardMenuEntries } from './boardActions'
import { addSampleBoard } from './sampleBoard'

function lastUsedText(at: number | null) {
  if (at === null) return 'Not used yet'
  if (isToday(at)) return 'Used today'
  if (isYesterday(at)) return 'Used yesterday'
  return `Used ${format(at, isThisYear(at) ? 'd MMM' : 'd MMM yyyy')}`
}

const BoardCard = memo(function BoardCard({ board }: { board: Soundboard }) {
  const { id, name } = board
  const styles = useStyles()
  const players = useCatalog((catalog) => playersOf(catalog, id).length)
  const playlists = useCatalog((catalog) => playlistsOf(catalog, id).length)
  const sounding = useLive(({ tiles, playlist }) => {
    const rows = readRows()
    const list = playlist?.state === 'playing' ? rows.playlists.get(playlist.playlistId) : undefined
    return (
      list?.boardId === id ||
      [...tiles.keys()].some((tile) => rows.players.get(tile)?.boardId === id)
    )
  })
  const counts = [countText(players, 'player'), playlists > 0 && countText(playlists, 'playlist')]
    .filter(Boolean)
    .join(' · ')
  const status = sounding ? 'Playing now' : lastUsedText(board.lastUsedAt)

  return (
    <View style={styles.card}>
      <Press
        label={`Open ${name}`}
        accessibilityHint={`${counts}, ${status}`}
        flat
        style={styles.open}
        onPress={() => router.push(`/board/${id}`)}
      >
        <Artwork id={id} name={name} size={72} />
        <View style={styles.words}>
          <Txt kind="title" lines={2}>
            {name}
          </Txt>
          <Txt kind="meta" tone="muted">
            {counts}
          </Txt>
          <View style={styles.status}>
            {sounding && <Glyph name="graphic-eq" size={14} tone="accentInk" />}
            <Txt kind="caption" tone={sounding ? 'accentInk' : 'muted'}>
              {status}
            </Txt>
          </View>
        </View>
      </Press>
      <GlyphButton
        label={`Options for ${name}`}
        glyph="more-vert"
        tone="muted"
        onPress={() => showMenu({ overline: 'Soundboard', title: name }, boardMenuEntries(board))}
      />
    </View>
  )
})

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
  const styles = useStyles()
  const { accent } = usePaint()
  const [latest] = [...boards].sort((a, b) => (b.lastUsedAt ?? 0) - (a.lastUsedAt ?? 0))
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
              <BoardCard key={board.id} board={board} />
            ))}
          </View>
        </PageScroll>
      )}
    </Page>
  )
}

const useStyles = themed((paint) => ({
  add: { marginRight: space.sm },
  list: { gap: space.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: paint.hairline,
    backgroundColor: paint.card,
  },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: space.md,
    borderRadius: corner.sheet,
  },
  words: { flex: 1, minWidth: 0, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}))
