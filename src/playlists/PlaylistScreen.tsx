// A playlist's tracks and its player: one above the other on a phone, side by side when wide.
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useCatalog } from '@/db/catalog'
import { tracksOf } from '@/db/select'
import { addToPlaylist } from '@/library/adding'
import { hueFor } from '@/ui/Artwork'
import { Blank } from '@/ui/Blank'
import { Button, GlyphButton } from '@/ui/Button'
import { Gone } from '@/ui/Gone'
import { Page } from '@/ui/Page'
import { themed } from '@/ui/paint'
import { useShortWindow } from '@/ui/width'
import { PlayerPane, PlayerShelf } from './Player'
import { showPlaylistMenu } from './prompts'
import { TrackList } from './TrackList'

/** An upright tablet already has room for the cover beside the list. */
const SIDE_BY_SIDE_FROM = 740

function NoTracks({ playlistId }: { playlistId: string }) {
  return (
    <Blank
      glyph="queue-music"
      title="No tracks yet"
      message="Add your own music. It is copied into the app and never uploaded."
    >
      <Button
        kind="main"
        label="Add tracks"
        glyph="add"
        onPress={() => addToPlaylist(playlistId, 'files')}
      />
      <Button label="Add a folder" onPress={() => addToPlaylist(playlistId, 'folder')} />
      <Button label="Add from Library" onPress={() => addToPlaylist(playlistId, 'library')} />
    </Blank>
  )
}

export function PlaylistScreen() {
  const { playlistId } = useLocalSearchParams<{ playlistId: string }>()
  const styles = useStyles()
  const stored = useCatalog(({ playlists }) => playlists.get(playlistId))
  // A deleted playlist stays on show while its screen slides away.
  const [opened] = useState(stored)
  const playlist = stored ?? opened
  const boardName = useCatalog(({ boards }) => boards.get(playlist?.boardId ?? '')?.name)
  const isEmpty = useCatalog((catalog) => tracksOf(catalog, playlistId).length === 0)
  const short = useShortWindow()
  const sideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM || short
  if (!playlist || boardName === undefined) return <Gone thing="playlist" />

  return (
    <Page
      overline={boardName}
      title={playlist.name}
      parent={`/board/${playlist.boardId}`}
      hue={hueFor(playlist.id)}
      fullWidth={sideBySide}
      actions={
        <GlyphButton
          label="Playlist options"
          glyph="more-vert"
          onPress={() => showPlaylistMenu(playlist)}
        />
      }
    >
      {isEmpty ? (
        <NoTracks playlistId={playlist.id} />
      ) : (
        <View style={[styles.fill, sideBySide && styles.panes]}>
          {sideBySide && <PlayerPane playlist={playlist} />}
          <TrackList playlist={playlist} />
          {!sideBySide && <PlayerShelf playlist={playlist} />}
        </View>
      )}
    </Page>
  )
}

const useStyles = themed(() => ({
  fill: { flex: 1, minHeight: 0 },
  panes: { flexDirection: 'row', width: '100%', maxWidth: 1200, alignSelf: 'center' },
}))
