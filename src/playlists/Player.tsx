// A playlist's player, as a shelf under its tracks or as a pane beside them.
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { adjust, useCatalog } from '@/db/catalog'
import { tracksOf } from '@/db/select'
import type { Catalog, Playlist } from '@/db/tables'
import { within } from '@/lib/numbers'
import { secondsText } from '@/lib/wording'
import { useLive } from '@/playback/live'
import { Artwork } from '@/ui/Artwork'
import { TitledFader } from '@/ui/Fader'
import { useToastLift } from '@/ui/notices'
import { themed } from '@/ui/paint'
import { corner, space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { bookmarkOf, fileOfTrack } from './bookmarks'
import { playlistState } from './deck'
import { SeekBar, Transport } from './Transport'

/** The file that plays, or that Play would start. A shuffle has not drawn its opener yet. */
function shownFile(catalog: Catalog, playlist: Playlist) {
  const current = fileOfTrack(catalog, playlist.currentTrackId)
  if (current && !current.missing) return current
  if (playlist.shuffle) return undefined
  return fileOfTrack(catalog, bookmarkOf(catalog, playlist)?.place.track.id ?? null)
}

function useNowPlaying(playlist: Playlist) {
  const state = useLive((live) => playlistState(live, playlist.id))
  const file = useCatalog((catalog) => shownFile(catalog, playlist))
  const allMissing = useCatalog((catalog) =>
    tracksOf(catalog, playlist.id).every(({ id }) => fileOfTrack(catalog, id)?.missing),
  )
  const waiting = playlist.resumeAtMs > 0 ? 'Left off at' : 'Starts with'
  return {
    status: allMissing
      ? 'Every file is missing'
      : { playing: 'Now playing', paused: 'Paused', stopped: waiting }[state],
    title: allMissing ? 'Tap a track to relink it' : (file?.displayName ?? 'A random track'),
    durationMs: file?.durationMs ?? 0,
  }
}

function Levels({ playlist }: { playlist: Playlist }) {
  const styles = useStyles()
  // Stored only on release: each new crossfade opens the next track afresh.
  const [draggedMs, setDraggedMs] = useState<number | null>(null)
  return (
    <View style={styles.levels}>
      <View style={styles.grow}>
        <TitledFader
          label="Volume"
          value={playlist.volume}
          onChange={(volume) => adjust('playlists', playlist.id, { volume })}
        />
      </View>
      <View style={styles.wider}>
        <TitledFader
          label="Crossfade"
          value={draggedMs ?? playlist.crossfadeMs}
          max={10_000}
          step={500}
          describe={secondsText}
          onChange={setDraggedMs}
          onRelease={(crossfadeMs) => {
            adjust('playlists', playlist.id, { crossfadeMs })
            setDraggedMs(null)
          }}
        />
      </View>
    </View>
  )
}

export function PlayerShelf({ playlist }: { playlist: Playlist }) {
  const styles = useStyles()
  const { status, title, durationMs } = useNowPlaying(playlist)
  const roomy = useWindowDimensions().height >= 700
  // An Undo would otherwise land on top of Next.
  const [height, setHeight] = useState(0)
  useFocusEffect(
    useCallback(() => {
      useToastLift.setState(height, true)
      return () => useToastLift.setState(0, true)
    }, [height]),
  )
  return (
    <View
      style={[styles.shelf, !roomy && styles.lowShelf]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {roomy ? (
        <View style={styles.identity}>
          <Artwork id={playlist.id} name={playlist.name} size={56} />
          <View style={styles.grow}>
            <Txt kind="overline" tone="gold" lines={1}>
              {status}
            </Txt>
            <Txt kind="title" lines={1}>
              {title}
            </Txt>
          </View>
        </View>
      ) : (
        <Txt kind="label" lines={1} style={styles.centred}>
          {title}
        </Txt>
      )}
      <SeekBar playlist={playlist} durationMs={durationMs} />
      <Transport playlist={playlist} playSize={roomy ? 72 : 56} />
      <Levels playlist={playlist} />
    </View>
  )
}

/** What the header, the dock and the pane's own controls take of the window's height. */
const HEIGHT_BESIDE_COVER = 480
const PANE_SHARE = 0.44

export function PlayerPane({ playlist }: { playlist: Playlist }) {
  const styles = useStyles()
  const { status, title, durationMs } = useNowPlaying(playlist)
  const { width, height } = useWindowDimensions()
  const widest = Math.min(340, Math.floor(width * PANE_SHARE) - space.xl * 2)
  const coverSize = within(height - HEIGHT_BESIDE_COVER, 0, widest)
  const roomy = coverSize >= 80
  return (
    <View style={styles.pane}>
      <ScrollView contentContainerStyle={styles.paneContent}>
        {roomy && (
          <View style={styles.cover}>
            <Artwork id={playlist.id} name={playlist.name} size={coverSize} />
          </View>
        )}
        <Txt kind="overline" tone="gold" lines={1} style={styles.centred}>
          {status}
        </Txt>
        <Txt kind={roomy ? 'hero' : 'title'} lines={1} style={styles.centred}>
          {title}
        </Txt>
        <View style={roomy && styles.spaced}>
          <SeekBar playlist={playlist} durationMs={durationMs} />
          <Transport playlist={playlist} playSize={roomy ? 80 : 56} />
          <Levels playlist={playlist} />
        </View>
      </ScrollView>
    </View>
  )
}

const useStyles = themed((paint) => ({
  shelf: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: paint.hairline,
    backgroundColor: paint.sheet,
  },
  lowShelf: { gap: 0, paddingTop: space.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1, minWidth: 0 },
  wider: { flex: 1.25, minWidth: 0 },
  centred: { textAlign: 'center' },
  levels: { flexDirection: 'row', gap: space.xxl, marginTop: space.md },
  pane: { width: `${PANE_SHARE * 100}%`, maxWidth: 460 },
  paneContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xl },
  cover: {
    alignSelf: 'center',
    marginBottom: space.xl,
    borderRadius: corner.sheet,
    boxShadow: `0 14px 24px -6px ${paint.scrim}`,
  },
  spaced: { gap: space.sm, marginTop: space.sm },
}))
