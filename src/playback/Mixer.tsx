// Every live sound's volume and stop, then a volume for each sound type and for the whole.
import { ScrollView, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { adjust, useCatalog } from '@/db/catalog'
import { preferencesOf, typesOf } from '@/db/select'
import { legibleOn } from '@/lib/colors'
import { stopPlaylist } from '@/playlists/deck'
import { askToSaveScene } from '@/scenes/sceneActions'
import { Button, GlyphButton } from '@/ui/Button'
import { TitledFader } from '@/ui/Fader'
import { themed, usePaint } from '@/ui/paint'
import { Part } from '@/ui/Rows'
import { corner, space } from '@/ui/tokens'
import { Tray } from '@/ui/Tray'
import { openTray } from '@/ui/trays'
import { Txt } from '@/ui/Txt'
import { useLive } from './live'
import { send, STOP_ALL_FADE_MS } from './send'
import { colorOf, playingTileIds } from './sounds'

export const MIXER_PANEL_WIDTH = 290

interface ChannelProps {
  name: string
  volume: number
  color: string
  onChange: (volume: number) => void
  onStop?: () => void
}

function Channel({ name, volume, color, onChange, onStop }: ChannelProps) {
  const styles = useStyles()
  const { sheet } = usePaint()
  return (
    <View style={styles.channel}>
      <View style={styles.fader}>
        <TitledFader
          label={`${name} level`}
          title={name}
          value={volume}
          color={legibleOn(sheet, color, 3)}
          onChange={onChange}
        />
      </View>
      {onStop && <GlyphButton filled label={`Silence ${name}`} glyph="stop" onPress={onStop} />}
    </View>
  )
}

function LiveChannel({ table, id }: { table: 'players' | 'playlists'; id: string }) {
  const sound = useCatalog((catalog) => catalog[table].get(id))
  const color = useCatalog((catalog) => colorOf(catalog, sound))
  if (!sound) return null
  return (
    <Channel
      name={sound.name}
      volume={sound.volume}
      color={color}
      onChange={(volume) => adjust(table, id, { volume })}
      onStop={() =>
        table === 'players' ? send({ t: 'stop', playerId: id }) : stopPlaylist(STOP_ALL_FADE_MS)
      }
    />
  )
}

function NowPlaying() {
  const tileIds = useLive(useShallow(playingTileIds))
  const playlistId = useLive(({ playlist }) => playlist?.playlistId)
  return (
    <Part title="Playing now">
      {playlistId && <LiveChannel table="playlists" id={playlistId} />}
      {[...tileIds].reverse().map((id) => (
        <LiveChannel key={id} table="players" id={id} />
      ))}
      {!playlistId && tileIds.length === 0 && (
        <Txt kind="meta" tone="muted">
          Sounds appear here while they play.
        </Txt>
      )}
    </Part>
  )
}

/** Its own part of the mixer, so that these sliders stay put as sounds come and go. */
function Levels({ onSaveScene }: { onSaveScene?: () => void }) {
  const boardId = useLive((live) => live.boardId)
  const types = useCatalog((catalog) => typesOf(catalog, boardId ?? ''))
  const preferences = useCatalog(preferencesOf)
  return (
    <Part title="Levels">
      <View>
        {types.map(({ id, name, volume, color }) => (
          <Channel
            key={id}
            {...{ name, volume, color }}
            onChange={(value) => adjust('soundTypes', id, { volume: value })}
          />
        ))}
        <TitledFader
          label="Master volume"
          value={preferences.masterVolume}
          onChange={(masterVolume) => adjust('settings', preferences.id, { masterVolume })}
        />
      </View>
      {boardId && types.length > 0 && (
        <Button
          label="Save as a scene"
          glyph="bookmark-add"
          onPress={() => {
            onSaveScene?.()
            askToSaveScene(boardId)
          }}
        />
      )}
    </Part>
  )
}

export const openMixer = () =>
  void openTray((close) => (
    <Tray title="Mixer" onClose={close}>
      <NowPlaying />
      <Levels onSaveScene={close} />
    </Tray>
  ))

/** The mixer beside the tiles, on a wide window. */
export function MixerPanel() {
  const styles = useStyles()
  return (
    <View style={styles.panel}>
      <ScrollView contentContainerStyle={styles.panelContent}>
        <Levels />
        <NowPlaying />
      </ScrollView>
    </View>
  )
}

const useStyles = themed((paint) => ({
  channel: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fader: { flex: 1, minWidth: 0 },
  panel: {
    width: MIXER_PANEL_WIDTH - space.lg,
    marginRight: space.lg,
    marginVertical: space.sm,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: paint.hairline,
    backgroundColor: paint.sheet,
  },
  panelContent: { gap: space.xl, padding: space.lg },
}))
