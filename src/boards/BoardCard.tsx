// A board on the Boards screen, as its cover.
import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import { router } from 'expo-router'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { readRows, useCatalog } from '@/db/catalog'
import { playersOf, playlistsOf } from '@/db/select'
import type { Soundboard } from '@/db/tables'
import { countText } from '@/lib/wording'
import { useLive } from '@/playback/live'
import { Jacket } from '@/ui/Artwork'
import { showMenu } from '@/ui/ask'
import { GlyphButton } from '@/ui/Button'
import { Glyph } from '@/ui/Glyph'
import { Press } from '@/ui/Press'
import { corner, space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { boardMenuEntries } from './boardActions'

function lastUsedText(at: number | null) {
  if (at === null) return 'Not used yet'
  if (isToday(at)) return 'Used today'
  if (isYesterday(at)) return 'Used yesterday'
  return `Used ${format(at, isThisYear(at) ? 'd MMM' : 'd MMM yyyy')}`
}

export const BoardCard = memo(function BoardCard({ board }: { board: Soundboard }) {
  const { id, name } = board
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
    <>
      <Press
        label={`Open ${name}`}
        accessibilityHint={`${counts}, ${status}`}
        flat
        style={styles.open}
        onPress={() => router.push(`/board/${id}`)}
      >
        <Jacket id={id} name={name} />
        <View style={styles.status}>
          {sounding && <Glyph name="graphic-eq" size={16} tone="onCover" />}
          <Txt kind="overline" tone="onCover">
            {status}
          </Txt>
        </View>
        <Txt kind="hero" tone="onCover" lines={2}>
          {name}
        </Txt>
        <Txt kind="meta" tone="onCover">
          {counts}
        </Txt>
      </Press>
      <GlyphButton
        label={`Options for ${name}`}
        glyph="more-vert"
        tone="onCover"
        style={styles.options}
        onPress={() => showMenu({ overline: 'Soundboard', title: name }, boardMenuEntries(board))}
      />
    </>
  )
})

const styles = StyleSheet.create({
  open: { flexGrow: 1, minHeight: 132, gap: 2, padding: space.lg, borderRadius: corner.sheet },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: 'auto',
    paddingBottom: space.md,
  },
  options: { position: 'absolute', top: space.xs, right: space.xs },
})
