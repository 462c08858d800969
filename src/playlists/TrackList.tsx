import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { useCatalog } from '@/db/catalog'
import { tracksOf } from '@/db/select'
import type { Playlist } from '@/db/tables'
import { addToPlaylist } from '@/library/adding'
import { clockText, countText } from '@/lib/wording'
import { Button, GlyphButton } from '@/ui/Button'
import { DragGrid, type RenderCell } from '@/ui/DragGrid'
import { themed } from '@/ui/paint'
import { space, THUMB } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { useTextScale } from '@/ui/width'
import { moveTrack } from './edits'
import { showSortMenu } from './prompts'
import { TrackRow } from './TrackRow'

const renderTrack: RenderCell = (id, { move }) => <TrackRow trackId={id} move={move} />

export function TrackList({ playlist }: { playlist: Playlist }) {
  const styles = useStyles()
  const textScale = useTextScale()
  const tracks = useCatalog((catalog) => tracksOf(catalog, playlist.id))
  const files = useCatalog(({ audioFiles }) => audioFiles)
  const ids = useMemo(() => tracks.map(({ id }) => id), [tracks])
  const totalMs = useMemo(
    () => tracks.reduce((sum, track) => sum + (files.get(track.audioFileId)?.durationMs ?? 0), 0),
    [tracks, files],
  )
  // Opens at the track it is on, with two above it for bearings.
  const [startAt] = useState(() => Math.max(0, ids.indexOf(playlist.currentTrackId ?? '') - 2))

  return (
    <View style={styles.list}>
      <View style={styles.heading}>
        <Txt kind="meta" tone="muted" lines={2} style={styles.total}>
          {countText(tracks.length, 'track')} · {clockText(totalMs)}
        </Txt>
        {tracks.length > 1 && (
          <GlyphButton
            label="Sort tracks"
            glyph="sort"
            tone="muted"
            onPress={() => showSortMenu(playlist)}
          />
        )}
        <Button
          kind="quiet"
          label="Add tracks"
          glyph="add"
          style={styles.add}
          onPress={() => addToPlaylist(playlist.id, 'files')}
        />
      </View>
      <DragGrid
        ids={ids}
        cellHeight={Math.ceil(18 + 36 * textScale)}
        inset={space.sm}
        startAt={startAt}
        renderCell={renderTrack}
        onMove={moveTrack}
      />
    </View>
  )
}

const useStyles = themed(() => ({
  list: { flex: 1, minWidth: 0, minHeight: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  total: { flex: 1 },
  add: { minHeight: THUMB, gap: space.xs, paddingLeft: space.sm },
}))
