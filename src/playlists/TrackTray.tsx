// One track's sheet: its trim, its place in the list, and removing it.
import { View } from 'react-native'
import { adjust, useCatalog } from '@/db/catalog'
import { tracksOf } from '@/db/select'
import { relink } from '@/library/relinking'
import { TitledFader } from '@/ui/Fader'
import { ListRow, RowGroup } from '@/ui/Rows'
import { Tray } from '@/ui/Tray'
import { openTray } from '@/ui/trays'
import { Txt } from '@/ui/Txt'
import { fileOfTrack } from './bookmarks'
import { moveTrack } from './edits'
import { removeTrack } from './removal'

const MOST_TRIM_DB = 12

export const trimText = (db: number) => `${db > 0 ? '+' : db < 0 ? '−' : ''}${Math.abs(db)} dB`

function TrackTray({ trackId, close }: { trackId: string; close: () => void }) {
  const track = useCatalog(({ tracks }) => tracks.get(trackId))
  const file = useCatalog((catalog) => fileOfTrack(catalog, trackId))
  const siblings = useCatalog((catalog) => tracksOf(catalog, track?.playlistId ?? ''))
  if (!track || !file) return null

  const index = siblings.indexOf(track)
  const last = siblings.length - 1
  const closing = (run: () => unknown) => () => {
    close()
    run()
  }
  return (
    <Tray overline={`Track ${index + 1} of ${last + 1}`} title={file.displayName} onClose={close}>
      <View>
        <TitledFader
          label="Trim"
          value={track.trimDb}
          min={-MOST_TRIM_DB}
          max={MOST_TRIM_DB}
          keyStep={1}
          describe={trimText}
          onChange={(trimDb) => adjust('tracks', trackId, { trimDb })}
        />
        <Txt kind="meta" tone="muted">
          Makes this track quieter or louder than the rest.
        </Txt>
      </View>
      <RowGroup>
        {file.missing && (
          <ListRow label="Relink" glyph="link" onPress={closing(() => relink(file.id))} />
        )}
        {index > 0 && (
          <ListRow
            label="Move to the top"
            detail="Or hold a track and drag it"
            glyph="vertical-align-top"
            onPress={closing(() => moveTrack(trackId, 0))}
          />
        )}
        {index < last && (
          <ListRow
            label="Move to the end"
            glyph="vertical-align-bottom"
            onPress={closing(() => moveTrack(trackId, last))}
          />
        )}
        <ListRow
          danger
          label="Remove"
          glyph="playlist-remove"
          onPress={closing(() => removeTrack(track, file.displayName))}
        />
      </RowGroup>
    </Tray>
  )
}

export const openTrackTray = (trackId: string) =>
  void openTray((close) => <TrackTray trackId={trackId} close={close} />)
