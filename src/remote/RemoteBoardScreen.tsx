// The host's board, drawn with the Board's own parts. Every touch becomes a command to the host.
import { router, useFocusEffect } from 'expo-router'
import { useCallback, useEffect } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useShallow } from 'zustand/react/shallow'
import { TileGrid } from '@/boards/TileGrid'
import { useCatalog } from '@/db/catalog'
import { preferencesOf } from '@/db/select'
import { keepScreenOn } from '@/platform/screenOn'
import { StopAll } from '@/playback/Dock'
import { PlaylistCards } from '@/playlists/PlaylistCards'
import { hueFor } from '@/ui/Artwork'
import { Blank } from '@/ui/Blank'
import { Button, GlyphButton } from '@/ui/Button'
import { Page } from '@/ui/Page'
import { themed } from '@/ui/paint'
import { space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { leaveHost, moveOnHost, sendToHost, useJoining } from './joining'
import { RemoteEffects } from './RemoteEffects'
import { showJoinTab } from './RemoteScreen'
import { renderRemoteTile } from './RemoteTile'

function backToJoin() {
  showJoinTab()
  router.dismissTo('/remote')
}

function Playlists() {
  const playlists = useJoining(({ board }) => board?.playlists) ?? []
  const summaries = playlists.map(({ track, ...playlist }) => ({
    ...playlist,
    trackName: track ? `Track ${track} of ${playlist.trackCount}` : null,
  }))
  return <PlaylistCards playlists={summaries} send={sendToHost} />
}

function Tiles() {
  const ids = useJoining(useShallow(({ board }) => board?.players.map(({ id }) => id) ?? []))
  const { left, right } = useSafeAreaInsets()
  const width = useWindowDimensions().width - left - right
  return ids.length > 0 ? (
    <TileGrid ids={ids} width={width} renderCell={renderRemoteTile} onMove={moveOnHost} />
  ) : (
    <Blank
      glyph="graphic-eq"
      title="No sounds yet"
      message="Open a board with players on the host, and they appear here."
    />
  )
}

function Controls({ hasBoard }: { hasBoard: boolean }) {
  const styles = useStyles()
  const playlistId = useJoining(
    ({ board }) => board?.playlists.find(({ state }) => state !== 'stopped')?.id,
  )
  const skip = (action: 'previous' | 'next') => ({
    glyph: `skip-${action}` as const,
    size: 26,
    onPress: () => sendToHost({ t: 'playlist', action, playlistId }),
  })
  return (
    <View style={styles.bar}>
      <View style={styles.effects}>{hasBoard && <RemoteEffects />}</View>
      <View style={styles.transport}>
        {playlistId && <GlyphButton label="Previous" {...skip('previous')} />}
        {playlistId && <GlyphButton label="Next" {...skip('next')} />}
      </View>
      <StopAll onPress={() => sendToHost({ t: 'stop' })} />
    </View>
  )
}

export function RemoteBoardScreen() {
  const styles = useStyles()
  const phase = useJoining((view) => view.phase)
  const id = useJoining(({ board }) => board?.id)
  const name = useJoining(({ board }) => board?.name)
  const keepAwake = useCatalog((catalog) => preferencesOf(catalog).keepAwake)
  const away = phase === 'reconnecting'

  useFocusEffect(useCallback(() => (keepAwake ? keepScreenOn() : undefined), [keepAwake]))
  useEffect(() => {
    const unsubscribe = useJoining.subscribe((view) => view.phase === 'idle' && backToJoin())
    return () => {
      unsubscribe()
      if (useJoining.getState().phase !== 'idle') leaveHost()
    }
  }, [])

  return (
    <Page
      fullWidth
      overline="Remote Board"
      title={name ?? 'No board'}
      parent="/remote"
      hue={id && hueFor(id)}
      actions={
        away && (
          <Txt kind="label" tone="danger" role="alert" style={styles.status}>
            Reconnecting…
          </Txt>
        )
      }
    >
      {phase === 'joined' || away ? (
        <View style={[styles.board, away && styles.away]}>
          <Playlists />
          <Tiles key={id} />
          <Controls hasBoard={id !== undefined} />
        </View>
      ) : (
        <Blank glyph="link-off" title="Not connected" message="Join a host to control its board.">
          <Button kind="main" label="Join a host" onPress={backToJoin} />
        </Blank>
      )}
    </Page>
  )
}

const useStyles = themed((paint) => ({
  board: { flex: 1, minHeight: 0 },
  away: { opacity: 0.5, pointerEvents: 'none' },
  status: { paddingHorizontal: space.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: paint.hairline,
    backgroundColor: paint.well,
  },
  effects: { width: 92, flexDirection: 'row' },
  transport: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
}))
