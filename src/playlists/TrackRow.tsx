import { View } from 'react-native'
import { useCatalog } from '@/db/catalog'
import { tracksOf } from '@/db/select'
import { relink } from '@/library/relinking'
import { lengthText } from '@/lib/wording'
import { useLive } from '@/playback/live'
import { GlyphButton } from '@/ui/Button'
import type { MoveProps } from '@/ui/DragGrid'
import { feel } from '@/ui/feel'
import { Glyph } from '@/ui/Glyph'
import { themed } from '@/ui/paint'
import { Press } from '@/ui/Press'
import { corner, space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { fileOfTrack } from './bookmarks'
import { jumpToTrack, playlistState } from './deck'
import { openTrackTray, trimText } from './TrackTray'

export function TrackRow({ trackId, move }: { trackId: string; move: MoveProps }) {
  const styles = useStyles()
  const track = useCatalog(({ tracks }) => tracks.get(trackId))
  const playlistId = track?.playlistId ?? ''
  const file = useCatalog((catalog) => fileOfTrack(catalog, trackId))
  const index = useCatalog((catalog) => (track ? tracksOf(catalog, playlistId).indexOf(track) : 0))
  const isCurrent = useCatalog((rows) => rows.playlists.get(playlistId)?.currentTrackId === trackId)
  const playing = useLive((live) => isCurrent && playlistState(live, playlistId) === 'playing')
  if (!track || !file) return null

  const { displayName, missing } = file
  const detail = missing
    ? 'File missing · tap to relink'
    : [lengthText(file.durationMs), track.trimDb !== 0 && trimText(track.trimDb)]
        .filter(Boolean)
        .join(' · ')
  const jump = () => {
    feel('trigger')
    jumpToTrack(trackId)
  }
  return (
    <View style={[styles.row, isCurrent && styles.current]}>
      <Press
        flat
        label={missing ? `Relink ${displayName}` : `Play track ${displayName}`}
        accessibilityHint={isCurrent ? `Current track, ${detail}` : detail}
        aria-current={isCurrent}
        style={styles.main}
        onPress={missing ? () => relink(file.id) : jump}
        {...move}
      >
        <View style={styles.lead}>
          {missing ? (
            <Glyph name="link-off" size={20} tone="danger" />
          ) : isCurrent ? (
            <Glyph name={playing ? 'graphic-eq' : 'play-arrow'} size={20} tone="accentInk" />
          ) : (
            <Txt kind="mono" tone="muted" lines={1} maxFontSizeMultiplier={1.1}>
              {index + 1}
            </Txt>
          )}
        </View>
        <View style={styles.words}>
          <Txt kind="label" tone={missing ? 'muted' : isCurrent ? 'accentInk' : 'ink'} lines={1}>
            {displayName}
          </Txt>
          <Txt kind="meta" tone="muted" lines={1}>
            {detail}
          </Txt>
        </View>
      </Press>
      <GlyphButton
        label={`Edit track ${displayName}`}
        glyph="more-horiz"
        tone="muted"
        onPress={() => openTrackTray(trackId)}
      />
    </View>
  )
}

const useStyles = themed((paint) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: corner.row },
  current: { backgroundColor: paint.wash },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: corner.row,
  },
  lead: { width: 40, alignItems: 'center' },
  words: { flex: 1, minWidth: 0 },
}))
